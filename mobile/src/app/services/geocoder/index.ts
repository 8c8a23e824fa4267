import type { Geocoder } from '@pinecap/mobile/shared/platform';
import type { AxiosInstance } from 'axios';

export function createGeocoder(_api: AxiosInstance): Geocoder {
  return {};
}
