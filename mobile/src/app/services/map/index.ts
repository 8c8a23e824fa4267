import type { MapService } from '@pinecap/mobile/shared/platform';

export function createMapService(): MapService {
  return {};
}
