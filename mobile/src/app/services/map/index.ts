import type { MapService } from '@pinecap/mobile/shared/platform';
import { GoogleMapView } from './GoogleMapView';

export function createMapService(): MapService {
  return { MapView: GoogleMapView };
}
