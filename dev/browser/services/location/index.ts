import type {
  LocationService,
  PermissionStatus,
  PositionFix,
} from '@pinecap/mobile/shared/platform';

const FIX_INTERVAL_MS = 2000;
const STATUS_BY_STATE: Record<PermissionState, PermissionStatus> = {
  granted: 'granted',
  prompt: 'undetermined',
  denied: 'blocked',
};

export function createBrowserLocationService(): LocationService {
  return {
    async getPermission() {
      const { state } = await navigator.permissions.query({ name: 'geolocation' });
      return STATUS_BY_STATE[state];
    },
    requestPermission: () =>
      new Promise((resolve) =>
        navigator.geolocation.getCurrentPosition(
          () => resolve('granted'),
          (error) => resolve(error.code === error.PERMISSION_DENIED ? 'blocked' : 'granted'),
          { maximumAge: Infinity, timeout: 500 },
        ),
      ),
    isPermissionApproximate: async () => false,
    getLastKnownFix: async () => null,
    watchPosition: createSharedWatch(),
    /** `?heading=15` sets the simulated compass, and `?heading=none` removes it. */
    watchHeading(onHeading) {
      const degrees = Number(new URLSearchParams(window.location.search).get('heading'));
      onHeading(Number.isNaN(degrees) ? null : { degrees, needsCalibration: false });
      return () => undefined;
    },
  };
}

/**
 * A browser reports only changes, also to a second watch. All listeners therefore share one watch,
 * whose last position is repeated as a phone's GPS would.
 */
function createSharedWatch(): LocationService['watchPosition'] {
  const listeners = new Set<(fix: PositionFix) => void>();
  let coordinates: GeolocationCoordinates | undefined;
  let stopWatch: (() => void) | undefined;

  function reportFix() {
    if (!coordinates) return;
    const { latitude: lat, longitude: lon, accuracy: accuracyMeters } = coordinates;
    const fix = { point: { lat, lon }, accuracyMeters, timestampMs: Date.now() };
    for (const listener of listeners) listener(fix);
  }

  function startWatch() {
    const watchId = navigator.geolocation.watchPosition(
      (position) => {
        coordinates = position.coords;
        reportFix();
      },
      () => (coordinates = undefined),
      { enableHighAccuracy: true },
    );
    const timer = setInterval(reportFix, FIX_INTERVAL_MS);
    return () => {
      navigator.geolocation.clearWatch(watchId);
      clearInterval(timer);
      coordinates = undefined;
    };
  }

  return (onFix) => {
    if (listeners.size === 0) stopWatch = startWatch();
    listeners.add(onFix);
    queueMicrotask(reportFix);
    return () => {
      if (listeners.delete(onFix) && listeners.size === 0) stopWatch?.();
    };
  };
}
