import { createQueryClient } from '@pinecap/mobile/shared/api';
import { ServicesContext } from '@pinecap/mobile/shared/platform';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import { createFakeServices, type FakeServices } from '../../../../../dev/fakes/app';
import { useFreshFix } from './use-fresh-fix';

jest.mock('./fix-quality', () => ({ ...jest.requireActual('./fix-quality'), FIX_TIMEOUT_MS: 20 }));

const START = { lat: 42, lon: 1 };

function renderFreshFix(locationState: Partial<FakeServices['location']>) {
  const services = createFakeServices('http://127.0.0.1');
  const location = Object.assign(services.location, locationState);
  const queryClient = createQueryClient();
  const { result } = renderHook(() => useFreshFix(), {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
      </ServicesContext>
    ),
  });
  return { result, location };
}

it('times out without a fix, and still accepts a later one', async () => {
  const { result, location } = renderFreshFix({ position: null });
  await waitFor(() => expect(result.current.problem).toBe('timeout'));

  act(() => location.emitFix(START));

  expect(result.current).toMatchObject({ problem: null, fix: { point: START } });
});

it('reports that location is switched off', async () => {
  const { result } = renderFreshFix({ isEnabled: false });

  await waitFor(() => expect(result.current.problem).toBe('unavailable'));
});

it('reports an approximate permission beside its weak fix', async () => {
  const { result } = renderFreshFix({ isApproximate: true, accuracyMeters: 2000 });

  await waitFor(() =>
    expect(result.current).toMatchObject({ problem: 'approximate', isWeak: true }),
  );
});

it('does not follow a user who walks away from an acceptable fix', async () => {
  const { result, location } = renderFreshFix({ position: START, accuracyMeters: 15 });
  await waitFor(() => expect(result.current.fix).not.toBeNull());

  act(() => location.emitFix({ lat: 42.001, lon: 1 }, 5));

  expect(result.current.fix?.point).toEqual(START);
});

it('stops the GPS at an accurate fix', async () => {
  const { result, location } = renderFreshFix({ accuracyMeters: 8 });

  await waitFor(() => expect(result.current.fix).not.toBeNull());

  await waitFor(() => expect(location.watcherCount).toBe(0));
});
