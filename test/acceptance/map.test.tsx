import { act, screen, waitFor } from '@testing-library/react-native';
import { SAMPLE_AREA_CENTER } from '../../dev/seed/sample-area';
import { enterText, launchApp, openTab, pressButton, restartApp } from './support/app-driver';
import {
  createPhoneWithSpots,
  launchAppWithSpots,
  openSpotDetail,
  PINE_RIDGE,
  waitForServerSpots,
} from './support/spots-driver';

const POINT = { lat: PINE_RIDGE.lat, lon: PINE_RIDGE.lon };

/** Launches the app and waits until the first launch has centred the map on the user. */
async function openMap(...variations: Parameters<typeof launchAppWithSpots>) {
  const { phone, user } = await launchAppWithSpots(...variations);
  await waitFor(() => expect(phone.map.camera.center).toEqual(SAMPLE_AREA_CENTER));
  return { phone, user };
}

test('acceptance check 2: a spot saved from a long press is a pin and is in Spots', async () => {
  const { phone, user } = await openMap();

  act(() => phone.map.emitLongPress(POINT));
  await pressButton('Save spot');
  await enterText('Name', 'Pine ridge');
  await pressButton('Save');

  expect(await screen.findByRole('button', { name: 'Pin: Pine ridge' })).toBeVisible();
  await openTab('Spots');
  expect(await screen.findByText('Pine ridge')).toBeVisible();
  await waitForServerSpots(user, [{ ...PINE_RIDGE, source: 'map', sharedFriends: false }]);
});

test('the point card shows the distance and copies its coordinates', async () => {
  const { phone } = await openMap();

  act(() => phone.map.emitLongPress(POINT));
  await pressButton(/^Copy coordinates/);

  expect(await screen.findByText('1.2 km away')).toBeVisible();
  expect(phone.system.clipboardText).toBe('42.56430, 1.55440');
});

test('Directions opens the maps app at the point', async () => {
  const { phone } = await openMap();

  act(() => phone.map.emitLongPress(POINT));
  await pressButton('Directions');

  expect(phone.system.openedUrls).toEqual([expect.stringContaining('=42.564300,1.554400')]);
});

test('the map reopens at the last camera', async () => {
  const { phone } = await openMap();
  const camera = { center: POINT, zoom: 12.5, heading: 80, pitch: 30 };
  act(() => phone.map.moveCamera(camera));

  await restartApp(phone);

  expect(phone.map.camera).toEqual(camera);
});

test('the camera buttons tilt the map and turn it north', async () => {
  const { phone } = await openMap();
  act(() => phone.map.moveCamera({ heading: 80 }));

  await pressButton('3D view');
  await pressButton('Turn the map north');

  expect(phone.map.camera).toMatchObject({ pitch: 55, heading: 0 });
});

test('a first launch without location centres on the newest spot', async () => {
  const { phone } = await createPhoneWithSpots({});
  phone.location.permission = 'blocked';

  await launchApp(phone);

  await waitFor(() => expect(phone.map.camera.center).toEqual(POINT));
});

test('My position leads to the system settings when location is blocked', async () => {
  const { phone } = await createPhoneWithSpots();
  phone.location.permission = 'blocked';
  await launchApp(phone);

  await pressButton('My position');
  await pressButton('Open settings');

  expect(phone.system.settingsOpenCount).toBe(1);
});

test('two spots at one position can be told apart from their cluster', async () => {
  await openMap({}, { name: 'Same tree' });

  await pressButton('Group of 2 spots');
  await pressButton('Group of 2 spots');
  await pressButton('Same tree');
  await pressButton('Details');

  expect(await screen.findByRole('button', { name: 'Edit' })).toBeVisible();
  expect(screen.getByText('Same tree')).toBeVisible();
});

test('Spot detail shows its spot on the map', async () => {
  const { phone } = await openMap({});
  await openSpotDetail();

  await pressButton('Show on the map');

  expect(await screen.findByRole('button', { name: 'Details' })).toBeVisible();
  expect(phone.map.camera.center).toEqual(POINT);
});

test('the pin of a friend’s spot offers Go and Directions', async () => {
  const { user: friend } = await createPhoneWithSpots({ sharedFriends: true });
  const { phone, user } = await createPhoneWithSpots();
  await user.api.post('/friends', { friendCode: friend.friendCode });
  await launchApp(phone);

  await pressButton('Pin: Pine ridge, shared by Ana');

  expect(screen.getAllByRole('button', { name: /^(Go|Directions)$/ })).toHaveLength(2);
});
