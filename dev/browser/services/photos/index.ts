import type { PhotoService } from '@pinecap/mobile/shared/platform';

export function createBrowserPhotoService(): PhotoService {
  return {};
}
