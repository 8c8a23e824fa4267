import type { LocationService } from '@pinecap/mobile/shared/platform';

export function createBrowserLocationService(): LocationService {
  return {};
}
