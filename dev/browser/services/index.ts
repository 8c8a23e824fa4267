import { createGeocoder } from '@pinecap/mobile/app/services/geocoder';
import { createApiClient } from '@pinecap/mobile/shared/api';
import type { AppServices } from '@pinecap/mobile/shared/platform';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { FakeAdProvider, PREVIEW_AD_OPTIONS } from '../../fakes/app/ads';
import { FakeBilling } from '../../fakes/app/billing';
import { FakeNotificationService } from '../../fakes/app/notifications';
import { createBrowserCameraService } from './camera';
import { createBrowserDocumentService } from './documents';
import { createBrowserLocationService } from './location';
import { createBrowserMapService } from './map';
import { browserNetwork } from './network';
import { createBrowserPhotoService } from './photos';
import { browserSystem } from './system';

export function createBrowserServices(apiUrl: string): AppServices {
  const api = createApiClient(apiUrl);
  return {
    api,
    ads: new FakeAdProvider(PREVIEW_AD_OPTIONS),
    billing: new FakeBilling(),
    camera: createBrowserCameraService(),
    documents: createBrowserDocumentService(),
    geocoder: createGeocoder(api),
    location: createBrowserLocationService(),
    map: createBrowserMapService(api),
    network: browserNetwork,
    notifications: new FakeNotificationService(),
    photos: createBrowserPhotoService(),
    secureStorage: AsyncStorage,
    storage: AsyncStorage,
    system: browserSystem,
  };
}
