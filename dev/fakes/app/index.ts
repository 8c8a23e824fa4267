import { createApiClient } from '@pinecap/mobile/shared/api';
import type { AppServices } from '@pinecap/mobile/shared/platform';
import { FakeAdProvider } from './ads';
import { FakeBilling } from './billing';
import { FakeCameraService } from './camera';
import { FakeDocumentService } from './documents';
import { FakeNetwork } from './fake-network';
import { FakeSystem } from './fake-system';
import { FakeGeocoder } from './geocoder';
import { FakeLocationService } from './location';
import { FakeMapService } from './map';
import { MemoryStorage } from './memory-storage';
import { FakeNotificationService } from './notifications';
import { FakePhotoService } from './photos';

/** Creates the services of a simulated phone that talks to the real server at `apiUrl`. */
export function createFakeServices(apiUrl: string) {
  const api = createApiClient(apiUrl);
  return {
    api,
    ads: new FakeAdProvider(),
    billing: new FakeBilling(),
    camera: new FakeCameraService(),
    documents: new FakeDocumentService(),
    geocoder: new FakeGeocoder(),
    location: new FakeLocationService(),
    map: new FakeMapService(),
    notifications: new FakeNotificationService(),
    photos: new FakePhotoService(),
    network: new FakeNetwork(api),
    secureStorage: new MemoryStorage(),
    storage: new MemoryStorage(),
    system: new FakeSystem(),
  } satisfies AppServices;
}

export type FakeServices = ReturnType<typeof createFakeServices>;
