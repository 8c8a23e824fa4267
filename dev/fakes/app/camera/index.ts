import type { CameraService } from '@pinecap/mobile/shared/platform';

export class FakeCameraService implements CameraService {}
