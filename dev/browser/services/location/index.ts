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
    getLastKnownFix: async () => null,
    watchPosition,
    /** `?heading=15` sets the simulated compass, and `?heading=none` removes it. */
    watchHeading(onHeading) {
      const degrees = Number(new URLSearchParams(window.location.search).get('heading'));
      onHeading(Number.isNaN(degrees) ? null : { degrees, needsCalibration: false });
      return () => undefined;
    },
  };
}

/** A browser reports only changes, so the last position is repeated as a phone's GPS would. */
function watchPosition(onFix: (fix: PositionFix) => void, onUnavailable: () => void) {
  let coordinates: GeolocationCoordinates | undefined;
  function reportFix() {
    if (!coordinates) return;
    onFix({
      point: { lat: coordinates.latitude, lon: coordinates.longitude },
      accuracyMeters: coordinates.accuracy,
      timestampMs: Date.now(),
    });
  }
  const watchId = navigator.geolocation.watchPosition(
    (position) => {
      coordinates = position.coords;
      reportFix();
    },
    (error) => {
      coordinates = undefined;
      if (error.code === error.PERMISSION_DENIED) onUnavailable();
    },
    { enableHighAccuracy: true },
  );
  const timer = setInterval(reportFix, FIX_INTERVAL_MS);
  return () => {
    navigator.geolocation.clearWatch(watchId);
    clearInterval(timer);
  };
}
