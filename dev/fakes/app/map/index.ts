import type { MapService } from '@pinecap/mobile/shared/platform';

export class FakeMapService implements MapService {}
