import { useRequiredContext } from '@pinecap/mobile/shared/lib';
import type { AxiosInstance } from 'axios';
import { createContext } from 'react';
import type { AdProvider } from './ads';
import type { Billing } from './billing';
import type { CameraService } from './camera';
import type { DocumentService } from './documents';
import type { Geocoder } from './geocoder';
import type { LocationService } from './location';
import type { MapService } from './map';
import type { NetworkMonitor } from './network';
import type { NotificationService } from './notifications';
import type { PhotoService } from './photos';
import type { KeyValueStorage, SecureStorage } from './storage';
import type { SystemService } from './system';

/** Everything outside the app's own code. An entry point passes it to `App`. */
export interface AppServices {
  api: AxiosInstance;
  ads: AdProvider;
  billing: Billing;
  camera: CameraService;
  documents: DocumentService;
  geocoder: Geocoder;
  location: LocationService;
  map: MapService;
  network: NetworkMonitor;
  notifications: NotificationService;
  photos: PhotoService;
  secureStorage: SecureStorage;
  storage: KeyValueStorage;
  system: SystemService;
}

export const ServicesContext = createContext<AppServices | null>(null);

export function useServices(): AppServices {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
