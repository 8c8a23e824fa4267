import type { Point } from '@pinecap/contracts/common';
import { type LocationService, useServices } from '@pinecap/mobile/shared/platform';
import { useMutation, useQuery } from '@tanstack/react-query';
import { FIX_TIMEOUT_MS, isFixFresh } from './fix-quality';
import { useLocationPermission } from './use-location-permission';
import type { LocationProblem } from './use-position-watch';

const REFRESH_INTERVAL_MS = 15_000;

type LocateResult = { point: Point; problem?: never } | { point?: never; problem: LocationProblem };

/** Runs the GPS until its first fresh fix. */
function measurePosition(location: LocationService, signal?: AbortSignal): Promise<LocateResult> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolveResult({ problem: 'timeout' }), FIX_TIMEOUT_MS);
    const unsubscribe = location.watchPosition(
      (fix) => isFixFresh(fix) && resolveResult({ point: fix.point }),
      () => resolveResult({ problem: 'unavailable' }),
    );
    signal?.addEventListener('abort', () => resolveResult({ problem: 'timeout' }));

    function resolveResult(result: LocateResult) {
      clearTimeout(timer);
      unsubscribe();
      resolve(result);
    }
  });
}

/**
 * Returns an approximate position for distances and sorting, and never prompts. `point` is null
 * without permission or any fix. With `isLive`, it is measured again periodically.
 */
export function useCurrentPosition({ isLive = false } = {}) {
  const { location } = useServices();
  const { status } = useLocationPermission();
  const options = { enabled: status === 'granted', networkMode: 'always', staleTime: 0 } as const;
  const cached = useQuery({
    ...options,
    queryKey: ['location', 'cached'],
    queryFn: async () => (await location.getLastKnownFix())?.point ?? null,
  });
  const measured = useQuery({
    ...options,
    queryKey: ['location', 'measured'],
    queryFn: ({ signal }) => measurePosition(location, signal),
    refetchInterval: isLive && REFRESH_INTERVAL_MS,
  });
  if (!options.enabled) return { point: null, isLoading: status === undefined };
  const point = measured.data?.point ?? cached.data ?? null;
  return { point, isLoading: point === null && measured.isPending };
}

/** A mutation that prompts for permission if needed and resolves to a fresh point or a problem. */
export function useLocateUser() {
  const { location } = useServices();
  const { requestPermission } = useLocationPermission();
  return useMutation({
    async mutationFn(): Promise<LocateResult> {
      const status = await requestPermission();
      if (status === 'granted') return measurePosition(location);
      return { problem: status === 'blocked' ? 'blocked' : 'denied' };
    },
  });
}
