import type { CameraService } from '@pinecap/mobile/shared/platform';

export function createBrowserCameraService(): CameraService {
  return {};
}
