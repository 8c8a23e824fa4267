import type { LocationService } from '@pinecap/mobile/shared/platform';

export class FakeLocationService implements LocationService {}
