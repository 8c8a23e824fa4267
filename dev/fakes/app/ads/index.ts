import type { AdProvider } from '@pinecap/mobile/shared/platform';

export class FakeAdProvider implements AdProvider {}
