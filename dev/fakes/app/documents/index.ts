import type { DocumentService } from '@pinecap/mobile/shared/platform';

export class FakeDocumentService implements DocumentService {}
