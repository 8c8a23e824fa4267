import type { PhotoService, StoredPhoto } from '@pinecap/mobile/shared/platform';
import { SAMPLE_PHOTO_URI } from './sample-photo-uri';

const JPEG_URI_PREFIX = 'data:image/jpeg;base64,';

/** Holds photos in memory as JPEG data URIs. Any other URI is an image that cannot be decoded. */
export class FakePhotoService implements PhotoService {
  /** What the user chooses in the picker. Null cancels it. */
  libraryPhotoUri: string | null = SAMPLE_PHOTO_URI;
  /** Set before a launch to simulate Android destroying the app behind the picker. */
  pendingLibraryPhotoUri: string | null = null;
  readonly uriByFileName = new Map<string, string>();
  private consumedPendingUri: string | null = null;
  private nextFileNumber = 1;

  async pickFromLibrary() {
    return this.libraryPhotoUri;
  }

  async isResumingFromPicker() {
    return this.pendingLibraryPhotoUri !== null;
  }

  async getPendingLibraryPhoto() {
    if (this.pendingLibraryPhotoUri === this.consumedPendingUri) return null;
    this.consumedPendingUri = this.pendingLibraryPhotoUri;
    return this.pendingLibraryPhotoUri;
  }

  async storePhoto(sourceUri: string) {
    if (!sourceUri.startsWith(JPEG_URI_PREFIX)) throw new Error(`cannot decode ${sourceUri}`);
    const fileName = `${this.nextFileNumber++}.jpg`;
    this.uriByFileName.set(fileName, sourceUri);
    return { fileName };
  }

  async getPhotoUri({ fileName }: StoredPhoto) {
    const uri = this.uriByFileName.get(fileName);
    if (!uri) throw new Error(`photo ${fileName} does not exist`);
    return uri;
  }

  async readPhoto(photo: StoredPhoto) {
    const base64 = (await this.getPhotoUri(photo)).slice(JPEG_URI_PREFIX.length);
    return Uint8Array.from(atob(base64), (character) => character.charCodeAt(0)).buffer;
  }

  async deletePhoto({ fileName }: StoredPhoto) {
    this.uriByFileName.delete(fileName);
  }

  async deleteAllFiles() {
    this.uriByFileName.clear();
  }
}
