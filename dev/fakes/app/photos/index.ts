import type { PhotoService } from '@pinecap/mobile/shared/platform';

export class FakePhotoService implements PhotoService {}
