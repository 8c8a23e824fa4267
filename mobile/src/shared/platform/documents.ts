export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Decodes the file as UTF-8. */
  readText(): Promise<string>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface SharedDownload extends Omit<SharedFile, 'text'> {
  url: string;
  headers: Record<string, string>;
}

export interface DocumentService {
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the system's share sheet with a file. */
  shareFile(file: SharedFile): Promise<void>;
  /** Downloads a file and opens the share sheet with it. Rejects on a status other than 2xx. */
  shareDownload(download: SharedDownload): Promise<void>;
}
