import type {
  DocumentService,
  PickedFile,
  SharedDownload,
  SharedFile,
} from '@pinecap/mobile/shared/platform';

export function createPickedFile(name: string, content: string | Uint8Array): PickedFile {
  const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
  return {
    name,
    sizeBytes: bytes.length,
    readText: async () => new TextDecoder().decode(bytes),
  };
}

export class FakeDocumentService implements DocumentService {
  /** The result of the next picks. Null simulates a cancelled picker. */
  pickedFile: PickedFile | null = null;
  readonly sharedFiles: SharedFile[] = [];
  readonly sharedDownloads: SharedDownload[] = [];

  async pickFile() {
    return this.pickedFile;
  }

  async shareFile(file: SharedFile) {
    this.sharedFiles.push(file);
  }

  async shareDownload(download: SharedDownload) {
    this.sharedDownloads.push(download);
  }
}
