import {
  type CompassHeading,
  type LocationService,
  mapPermissionResponse,
  type PositionFix,
} from '@pinecap/mobile/shared/platform';
import * as Location from 'expo-location';
import { Magnetometer } from 'expo-sensors';

/** Other negative values of `trueHeading` are valid. */
const UNKNOWN_TRUE_HEADING = -1;
/** On expo-location's scale from 0 (none) to 3 (high). */
const MIN_CALIBRATED_ACCURACY = 2;
const UNKNOWN_ACCURACY_METERS = 1000;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  distanceInterval: 0,
  // Android's dialog asks for network location, and declining it would also cancel the GPS watch.
  mayShowUserSettingsDialog: false,
};

export function createLocationService(): LocationService {
  return {
    getPermission: () => Location.getForegroundPermissionsAsync().then(mapPermissionResponse),
    async requestPermission() {
      // With approximate location, Android would prompt for precise location on every request.
      if ((await Location.getForegroundPermissionsAsync()).granted) return 'granted';
      return mapPermissionResponse(await Location.requestForegroundPermissionsAsync());
    },
    async isPermissionApproximate() {
      const { ios, android } = await Location.getForegroundPermissionsAsync();
      return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse';
    },
    async getLastKnownFix() {
      const location = await Location.getLastKnownPositionAsync().catch(() => null);
      return location && mapFix(location);
    },
    watchPosition: (onFix, onUnavailable) =>
      startWatch({
        checkAvailability: () => Location.hasServicesEnabledAsync(),
        subscribe: () =>
          Location.watchPositionAsync(WATCH_OPTIONS, (location) => onFix(mapFix(location))),
        onUnavailable,
      }),
    watchHeading: (onHeading) =>
      startWatch({
        checkAvailability: () => Magnetometer.isAvailableAsync(),
        subscribe: () => Location.watchHeadingAsync((heading) => onHeading(mapHeading(heading))),
        onUnavailable: () => onHeading(null),
      }),
  };
}

interface Watch {
  checkAvailability: () => Promise<boolean>;
  subscribe: () => Promise<Location.LocationSubscription>;
  onUnavailable: () => void;
}

/** Returns an `unsubscribe` that also removes a native subscription that is still starting. */
function startWatch({ checkAvailability, subscribe, onUnavailable }: Watch): () => void {
  let isStopped = false;
  const pendingSubscription = checkAvailability()
    .then((isAvailable) => (isAvailable && !isStopped ? subscribe() : null))
    .catch(() => null);
  void pendingSubscription.then((subscription) => {
    if (!subscription && !isStopped) onUnavailable();
  });
  return () => {
    isStopped = true;
    void pendingSubscription.then((subscription) => subscription?.remove());
  };
}

function mapFix({ coords, timestamp }: Location.LocationObject): PositionFix {
  const accuracyMeters = coords.accuracy ?? 0;
  return {
    point: { lat: coords.latitude, lon: coords.longitude },
    accuracyMeters: accuracyMeters > 0 ? accuracyMeters : UNKNOWN_ACCURACY_METERS,
    timestampMs: timestamp,
  };
}

function mapHeading(heading: Location.LocationHeadingObject): CompassHeading | null {
  if (heading.trueHeading === UNKNOWN_TRUE_HEADING) return null;
  return {
    degrees: heading.trueHeading,
    needsCalibration: heading.accuracy < MIN_CALIBRATED_ACCURACY,
  };
}
