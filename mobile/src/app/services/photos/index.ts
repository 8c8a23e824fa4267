import type { PhotoService } from '@pinecap/mobile/shared/platform';

export function createPhotoService(): PhotoService {
  return {};
}
