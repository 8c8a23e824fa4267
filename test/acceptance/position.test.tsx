import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/app';
import { SAMPLE_AREA_CENTER } from '../../dev/seed/sample-area';
import { enterText, launchApp, openTab, pressButton, setOnline } from './support/app-driver';
import { createPhoneWithSpots, openSpotDetail, waitForServerSpots } from './support/spots-driver';

const METERS_PER_DEGREE = 111_319.5;
const TEN_MINUTES_MS = 600_000;

/** Returns the point at an offset from the fake phone's initial position. */
function getOffsetPoint(northMeters: number, eastMeters = 0) {
  const { lat, lon } = SAMPLE_AREA_CENTER;
  return {
    lat: lat + northMeters / METERS_PER_DEGREE,
    lon: lon + eastMeters / METERS_PER_DEGREE / Math.cos((lat * Math.PI) / 180),
  };
}

afterEach(() => jest.restoreAllMocks());

describe('Add here', () => {
  async function openForm(location: Partial<FakeServices['location']> = {}) {
    const { phone, user } = await createPhoneWithSpots();
    Object.assign(phone.location, location);
    await launchApp(phone);
    await openTab('Spots');
    await pressButton('Add here');
    await enterText('Name', 'First');
    return { phone, user };
  }

  test('saves two spots 300 m apart, although the first fix is still cached', async () => {
    const { phone, user } = await openForm();
    await pressButton('Save');
    phone.location.fixAgeMs = 240_000;

    await pressButton('Add here');
    await enterText('Name', 'Second');
    expect(screen.getByText('Finding your position…')).toBeVisible();
    act(() => phone.location.emitFix(getOffsetPoint(300)));
    await pressButton('Save');

    await waitForServerSpots(user, [getOffsetPoint(300), SAMPLE_AREA_CENTER]);
  });

  test('warns at ±900 m, keeps listening, and saves the fix of ±8 m', async () => {
    const { phone, user } = await openForm({ accuracyMeters: 900 });
    expect(await screen.findByText('Weak GPS signal: ±900 m')).toBeVisible();
    await pressButton('Save');
    await screen.findByText('Waiting for a better signal');

    act(() => phone.location.emitFix(getOffsetPoint(500), 8));

    await waitForServerSpots(user, [{ ...getOffsetPoint(500), source: 'gps' }]);
  });

  test('saves a weak fix after a confirmation', async () => {
    const { user } = await openForm({ accuracyMeters: 900 });

    await pressButton('Save');
    await pressButton('Save now anyway');

    await waitForServerSpots(user, [SAMPLE_AREA_CENTER]);
  });

  test('explains a denied permission, and saves a point chosen on the map', async () => {
    const { phone, user } = await openForm({ permission: 'blocked' });
    expect(await screen.findByText('Pinecap can’t see your location')).toBeVisible();

    await pressButton('Choose on the map');
    act(() => phone.map.moveCamera({ center: getOffsetPoint(50) }));
    await pressButton('Use this point');
    await pressButton('Save');

    await waitForServerSpots(user, [{ ...getOffsetPoint(50), source: 'map' }]);
  });
});

describe('Go', () => {
  async function openGo(location: Partial<FakeServices['location']> = {}) {
    const { phone } = await createPhoneWithSpots(getOffsetPoint(0, 80));
    Object.assign(phone.location, location);
    await launchApp(phone);
    await openSpotDetail();
    setOnline(phone, false);
    await pressButton('Go');
    await screen.findByLabelText('Distance: 80 m');
    return phone;
  }

  test('tells a screen reader the distance and "to your right" for a target east', async () => {
    await openGo();

    expect(await screen.findByRole('img', { name: '80 m, to your right' })).toBeVisible();
  });

  test('draws a line from the user to the spot', async () => {
    const phone = await openGo();

    expect(phone.map.props.line).toEqual([SAMPLE_AREA_CENTER, getOffsetPoint(0, 80)]);
  });

  test('follows the heading', async () => {
    const phone = await openGo();

    act(() => phone.location.emitHeading(95));

    expect(screen.getByRole('img', { name: '80 m, straight ahead' })).toBeVisible();
  });

  test('shows the bearing only without a compass', async () => {
    await openGo({ heading: null });

    expect(screen.getByLabelText('Bearing: 90° E')).toBeVisible();
    expect(screen.queryByRole('img', { name: /^80/ })).toBeNull();
  });

  test('marks the distance as out of date on resuming with a ten-minute-old fix', async () => {
    const phone = await openGo();
    act(() => focusManager.setFocused(false));
    const getRealTimeMs = Date.now;
    jest.spyOn(Date, 'now').mockImplementation(() => getRealTimeMs() + TEN_MINUTES_MS);
    phone.location.position = null;

    act(() => focusManager.setFocused(true));
    act(() => phone.location.emitHeading(10));

    expect(screen.getByLabelText('Distance, out of date: 80 m')).toBeVisible();
  });

  test('reports the arrival', async () => {
    const phone = await openGo();

    act(() => phone.location.emitFix(getOffsetPoint(0, 75)));

    expect(screen.getByText('You’re here')).toBeVisible();
  });

  test('stops the sensors when it is left', async () => {
    const phone = await openGo();

    await pressButton('Back');

    await waitFor(() => expect(phone.location.watcherCount).toBe(0));
  });
});

test.each([
  ['US', 'imperial', '328 ft'],
  ['DE', 'metric', '100 m'],
] as const)(
  'a fresh install in %s uses %s units on every screen',
  async (regionCode, unitSystem, expected) => {
    const { phone } = await createPhoneWithSpots(getOffsetPoint(100));
    phone.system.locale = { ...phone.system.locale, regionCode, unitSystem };
    await launchApp(phone);

    await pressButton('Pin: Pine ridge');
    expect(await screen.findByText(`${expected} away`)).toBeVisible();
    await openTab('Spots');
    expect(await screen.findByText(expected)).toBeVisible();
    await pressButton(/^Pine ridge/);
    expect(await screen.findByText(`${expected} away · Saved`, { exact: false })).toBeVisible();
    await pressButton('Go');
    expect(await screen.findByLabelText(`Distance: ${expected}`)).toBeVisible();
  },
);
