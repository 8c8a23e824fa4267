import { createApiClient } from '@pinecap/mobile/shared/api';
import type { AppServices } from '@pinecap/mobile/shared/platform';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAdProvider } from './ads';
import { createBilling } from './billing';
import { createCameraService } from './camera';
import { createDocumentService } from './documents';
import { createGeocoder } from './geocoder';
import { createLocationService } from './location';
import { createMapService } from './map';
import { createNetworkMonitor } from './network';
import { createNotificationService } from './notifications';
import { createPhotoService } from './photos';
import { secureStorage } from './secure-storage';
import { system } from './system';

/** Creates the production services of an iOS or Android phone. */
export function createDeviceServices(apiUrl: string | undefined): AppServices {
  if (!apiUrl) throw new Error('EXPO_PUBLIC_API_URL must be set when the app is bundled');
  const api = createApiClient(apiUrl);
  return {
    api,
    ads: createAdProvider(api),
    billing: createBilling(),
    camera: createCameraService(),
    documents: createDocumentService(),
    geocoder: createGeocoder(api),
    location: createLocationService(),
    map: createMapService(),
    notifications: createNotificationService(),
    photos: createPhotoService(),
    network: createNetworkMonitor(api),
    secureStorage,
    storage: AsyncStorage,
    system,
  };
}
