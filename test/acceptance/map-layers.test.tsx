import type { Point } from '@pinecap/contracts/common';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import type { FakeServices } from '../../dev/fakes/app';
import {
  createSignedInPhone,
  launchApp,
  pressButton,
  restartApp,
  setOnline,
} from './support/app-driver';

const CANADA = { lat: 51.18, lon: -115.57 };
/** See support/server/terrain-region.ts. */
const TEST_SLOPE = { lat: 47, lon: 11 };
const LAYER_NAMES = [
  /Pine forests/,
  /Towns and roads/,
  /Trails and tracks/,
  /Streams and springs/,
  /Contour lines/,
];

async function launchMapAt(position: Point): Promise<FakeServices> {
  const { phone } = await createSignedInPhone();
  phone.location.position = position;
  await launchApp(phone);
  await waitFor(() => expect(phone.map.camera.center).toMatchObject(position));
  await waitFor(() => expect(getTileLayerIds(phone)).toContain('hillshade'));
  return phone;
}

function getTileLayerIds(phone: FakeServices): string[] {
  return phone.map.props.tileLayers?.map(({ id }) => id) ?? [];
}

function toggleLayer(name: RegExp): void {
  fireEvent.press(screen.getByRole('switch', { name }));
}

test('acceptance check 7: the pine layer in Canada shows "No data in this region"', async () => {
  await launchMapAt(CANADA);
  await pressButton('Map layers');
  LAYER_NAMES.forEach(toggleLayer);
  expect(screen.queryByText('No data in this region', { includeHiddenElements: true })).toBeNull();

  toggleLayer(/Pine forests/);
  await pressButton('Close');

  expect(await screen.findByText('No data in this region')).toBeVisible();
});

test('a layer that is switched off stays off after a restart without a connection', async () => {
  const phone = await launchMapAt(TEST_SLOPE);
  await pressButton('Map layers');
  toggleLayer(/Towns and roads/);
  setOnline(phone, false);

  await restartApp(phone);

  expect(getTileLayerIds(phone)).toEqual(['conifers', 'hillshade', 'contours', 'trails', 'water']);
});

test('the map credits the data that it draws', async () => {
  await launchMapAt(TEST_SLOPE);

  expect(screen.getByText('© OpenStreetMap · Copernicus')).toBeVisible();
});

test('the readout shows elevation, slope and illumination at the crosshair', async () => {
  await launchMapAt(TEST_SLOPE);

  expect(await screen.findByText('1,742 m')).toBeVisible();
  expect(screen.getByText('24° W')).toBeVisible();
  expect(screen.getByText(/^(Sun|Shade|Night)$/)).toBeVisible();
});

test('the readout is hidden when contours are off', async () => {
  await launchMapAt(TEST_SLOPE);
  await pressButton('Map layers');

  toggleLayer(/Contour lines/);
  await pressButton('Close');

  expect(screen.queryByText('Elevation')).toBeNull();
});

test('the readout drops its values as soon as the map moves', async () => {
  const phone = await launchMapAt(TEST_SLOPE);
  await screen.findByText('1,742 m');

  act(() => phone.map.props.onCameraMove?.());

  expect(screen.queryByText('1,742 m')).toBeNull();
});

test('the readout of a new position without a connection shows no earlier value', async () => {
  const phone = await launchMapAt(TEST_SLOPE);
  await screen.findByText('1,742 m');
  setOnline(phone, false);

  act(() => phone.map.moveCamera({ center: { lat: 47, lon: 11.01 } }));

  expect(await screen.findByText('Elevation and slope need internet')).toBeVisible();
  expect(screen.queryByText('1,742 m')).toBeNull();
});

test('tapping the readout shows the hours of sun, and the slider selects a time', async () => {
  await launchMapAt(TEST_SLOPE);
  await pressButton(/1,742 m/);
  expect(await screen.findByText(/^\d+\sh(\s\d+\smin)?$/)).toBeVisible();

  fireEvent(screen.getByLabelText('Time of day'), 'valueChange', 30);

  expect(screen.getByText(/^(Sun|Shade|Night) at 00:30$/)).toBeVisible();
});

test('the point card shows the conifer cover', async () => {
  const phone = await launchMapAt(TEST_SLOPE);

  act(() => phone.map.emitLongPress({ lat: 47.01, lon: 11.01 }));

  expect(await screen.findByLabelText('Conifer cover: 100%')).toBeVisible();
});
