import { setImmediate as flushPromises } from 'node:timers/promises';
import * as Location from 'expo-location';
import { Magnetometer } from 'expo-sensors';
import { createLocationService } from '.';

jest.mock('expo-sensors', () => ({ Magnetometer: { isAvailableAsync: jest.fn() } }));
jest.mock('expo-location', () => ({
  Accuracy: { Highest: 5 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

const service = createLocationService();
const nativeLocation = jest.mocked(Location);
const subscription = { remove: jest.fn() };

beforeEach(() => {
  jest.clearAllMocks();
  jest.mocked(Magnetometer.isAvailableAsync).mockResolvedValue(true);
  nativeLocation.hasServicesEnabledAsync.mockResolvedValue(true);
  nativeLocation.watchHeadingAsync.mockResolvedValue(subscription);
});

async function getReportedHeading(heading: Partial<Location.LocationHeadingObject>) {
  const onHeading = jest.fn();
  service.watchHeading(onHeading);
  await flushPromises();
  const emitHeading = nativeLocation.watchHeadingAsync.mock.lastCall?.[0];
  emitHeading?.({ magHeading: 0, trueHeading: 0, accuracy: 3, ...heading });
  return onHeading.mock.lastCall?.[0];
}

it('reports 15° for a magnetic heading of 0° and a declination of 15° east', async () => {
  expect(await getReportedHeading({ trueHeading: 15 })).toMatchObject({ degrees: 15 });
});

it('reports no heading while true north is unknown', async () => {
  expect(await getReportedHeading({ trueHeading: -1 })).toBeNull();
});

it('accepts any other negative heading', async () => {
  expect(await getReportedHeading({ trueHeading: -3 })).toMatchObject({ degrees: -3 });
});

it('asks for calibration at a low accuracy', async () => {
  expect(await getReportedHeading({ accuracy: 1 })).toMatchObject({ needsCalibration: true });
});

it('reports no heading without a magnetometer', async () => {
  jest.mocked(Magnetometer.isAvailableAsync).mockResolvedValue(false);

  expect(await getReportedHeading({})).toBeNull();
});

it('reports that location is switched off', async () => {
  nativeLocation.hasServicesEnabledAsync.mockResolvedValue(false);
  const onUnavailable = jest.fn();

  service.watchPosition(jest.fn(), onUnavailable);
  await flushPromises();

  expect(onUnavailable).toHaveBeenCalled();
});

it('removes a native subscription that was still starting at unsubscribe', async () => {
  nativeLocation.watchPositionAsync.mockImplementation(async () => {
    unsubscribe();
    return subscription;
  });

  const unsubscribe = service.watchPosition(jest.fn(), jest.fn());
  await flushPromises();

  expect(subscription.remove).toHaveBeenCalled();
});

it('treats a fix without an accuracy as weak', async () => {
  const coords = { latitude: 42, longitude: 1, accuracy: null } as Location.LocationObjectCoords;
  nativeLocation.getLastKnownPositionAsync.mockResolvedValue({ coords, timestamp: 5 });

  expect(await service.getLastKnownFix()).toEqual({
    point: { lat: 42, lon: 1 },
    accuracyMeters: 1000,
    timestampMs: 5,
  });
});

describe.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
  'a permission of %j',
  (details) => {
    beforeEach(() => {
      const response = { granted: true, ...details } as Location.LocationPermissionResponse;
      nativeLocation.getForegroundPermissionsAsync.mockResolvedValue(response);
    });

    it('is approximate', async () => {
      expect(await service.isPermissionApproximate()).toBe(true);
    });

    it('is not requested again', async () => {
      await service.requestPermission();

      expect(nativeLocation.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    });
  },
);
