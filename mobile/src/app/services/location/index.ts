import type { LocationService } from '@pinecap/mobile/shared/platform';

export function createLocationService(): LocationService {
  return {};
}
