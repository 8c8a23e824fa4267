import type { MapHandle, MapViewProps } from '@pinecap/mobile/shared/platform';
import { act, render, screen, waitFor } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, View } from 'react-native';
import NativeMapView, { Marker, Polyline, UrlTile } from 'react-native-maps';
import { GoogleMapView } from './GoogleMapView';

// The real library is used. It only needs its native module and view to exist.
jest.mock('react-native-maps', () => {
  const { NativeModules, UIManager } = jest.requireActual('react-native');
  NativeModules.RNMapsAirModule = {};
  UIManager.hasViewManagerConfig = () => true;
  return jest.requireActual('react-native-maps');
});

const POINT = { lat: 42.5, lon: 1.5 };
const LAT_LNG = { latitude: 42.5, longitude: 1.5 };
const CAMERA = { center: POINT, zoom: 14, heading: 20, pitch: 45 };
const BASE_PROPS = { label: 'Map', initialCamera: CAMERA };
const TRAILS = {
  id: 'trails',
  urlTemplate: 'http://127.0.0.1/{z}/{x}/{y}?v=1',
  minZoom: 11,
  maxZoom: 20,
};

const animateCamera = jest.spyOn(NativeMapView.prototype, 'animateCamera').mockImplementation();
jest.spyOn(NativeMapView.prototype, 'getCamera').mockResolvedValue({ ...CAMERA, center: LAT_LNG });
beforeEach(() => animateCamera.mockClear());

const getNativeProps = () => screen.UNSAFE_getByType(NativeMapView).props;

async function emitNativeEvent(handlerName: string, nativeEvent: object = {}) {
  await act(async () => screen.root.props[handlerName]({ nativeEvent }));
}

async function renderReadyMap(props: Partial<MapViewProps> = {}) {
  render(<GoogleMapView {...BASE_PROPS} {...props} />);
  await emitNativeEvent('onMapReady');
}

it('shows Google’s satellite map at the initial camera', async () => {
  await renderReadyMap();

  expect(getNativeProps()).toMatchObject({
    provider: 'google',
    mapType: 'satellite',
    pitchEnabled: true,
    initialCamera: { ...CAMERA, center: LAT_LNG },
  });
});

it('reports the camera with its pitch and heading after a move', async () => {
  const onCameraIdle = jest.fn();
  await renderReadyMap({ onCameraIdle });
  onCameraIdle.mockClear();

  await emitNativeEvent('onRegionChangeComplete');

  expect(onCameraIdle).toHaveBeenCalledWith(CAMERA);
});

it('defers a camera move until the map is ready', async () => {
  const ref = createRef<MapHandle>();
  render(<GoogleMapView {...BASE_PROPS} ref={ref} />);
  ref.current?.moveCamera({ center: POINT });
  expect(animateCamera).not.toHaveBeenCalled();

  await emitNativeEvent('onMapReady');

  expect(animateCamera).toHaveBeenCalledWith({ center: LAT_LNG }, expect.anything());
});

it('repeats a running move when the padding changes', async () => {
  const ref = createRef<MapHandle>();
  await renderReadyMap({ ref });
  const clock = jest.spyOn(Date, 'now').mockReturnValue(0);
  ref.current?.moveCamera({ zoom: 16 });

  screen.rerender(<GoogleMapView {...BASE_PROPS} ref={ref} padding={{ top: 0, bottom: 300 }} />);
  clock.mockRestore();

  expect(animateCamera).toHaveBeenNthCalledWith(2, { zoom: 16 }, expect.anything());
});

it('reports the point of a long press', async () => {
  const onLongPress = jest.fn();
  await renderReadyMap({ onLongPress });

  await emitNativeEvent('onLongPress', { coordinate: LAT_LNG });

  expect(onLongPress).toHaveBeenCalledWith(POINT);
});

it('does not report a marker press as a map press', async () => {
  const onPress = jest.fn();
  await renderReadyMap({ onPress });

  await emitNativeEvent('onPress', { action: 'marker-press' });

  expect(onPress).not.toHaveBeenCalled();
});

it('stops tracking a marker’s view after its first draw', async () => {
  await renderReadyMap({
    markers: [{ id: 'pin', point: POINT, label: 'Pin', anchor: 'bottom', content: <View /> }],
  });

  await waitFor(() => expect(screen.UNSAFE_getByType(Marker).props.tracksViewChanges).toBe(false));
});

it('draws the line as a geodesic', async () => {
  await renderReadyMap({ line: [POINT, POINT] });

  expect(screen.UNSAFE_getByType(Polyline).props).toMatchObject({
    geodesic: true,
    coordinates: [LAT_LNG, LAT_LNG],
  });
});

it('caches each version of a tile layer in its own directory', async () => {
  await renderReadyMap({ tileLayers: [TRAILS] });

  expect(screen.UNSAFE_getByType(UrlTile).props.tileCachePath).toMatch(/\/tiles\/trails\/v-1$/);
});

it('omits minimumZ on Android, whose tile cache crashes below it', async () => {
  await renderReadyMap({ tileLayers: [TRAILS] });

  const { minimumZ, maximumZ } = screen.UNSAFE_getByType(UrlTile).props;

  expect([minimumZ, maximumZ]).toEqual([Platform.OS === 'android' ? undefined : 11, 20]);
});

it('remounts a tile layer whose URL changes', async () => {
  await renderReadyMap({ tileLayers: [TRAILS] });
  const { instance } = screen.UNSAFE_getByType(UrlTile);

  const tileLayers = [{ ...TRAILS, urlTemplate: TRAILS.urlTemplate.replace('v=1', 'v=2') }];
  screen.rerender(<GoogleMapView {...BASE_PROPS} tileLayers={tileLayers} />);

  expect(screen.UNSAFE_getByType(UrlTile).instance === instance).toBe(false);
});
