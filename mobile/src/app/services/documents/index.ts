import type { DocumentService } from '@pinecap/mobile/shared/platform';

export function createDocumentService(): DocumentService {
  return {};
}
