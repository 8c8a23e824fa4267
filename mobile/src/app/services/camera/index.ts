import type { CameraService } from '@pinecap/mobile/shared/platform';

export function createCameraService(): CameraService {
  return {};
}
