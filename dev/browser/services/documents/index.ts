import type { DocumentService } from '@pinecap/mobile/shared/platform';

export function createBrowserDocumentService(): DocumentService {
  return {};
}
