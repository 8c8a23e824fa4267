import { type MapCamera, useServices } from '@pinecap/mobile/shared/platform';
import { type Preference, usePreference } from '@pinecap/mobile/shared/storage';
import { createFlatCamera } from '../lib/map-camera';

const EUROPE_OVERVIEW = createFlatCamera({ lat: 46, lon: 6 }, 4);

const cameraPreference: Preference<MapCamera | null> = {
  scope: 'account',
  key: 'mapCamera',
  defaultValue: null,
};

/** The camera of the Map screen with its setter. It is null until that map has moved. */
export function useStoredCamera() {
  return usePreference(cameraPreference);
}

/** Returns where the Map screen was left, or the default camera. */
export function useLastCamera(): MapCamera {
  const { defaultCamera = EUROPE_OVERVIEW } = useServices().map;
  return useStoredCamera()[0] ?? defaultCamera;
}
