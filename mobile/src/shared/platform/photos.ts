/** The longest side of a stored photo, in pixels. It keeps an upload small on a weak signal. */
const MAX_PHOTO_SIDE = 1280;
export const PHOTO_JPEG_QUALITY = 0.8;

/** A JPEG in the app's own storage. It has no absolute path, so it can be persisted as JSON. */
export interface StoredPhoto {
  fileName: string;
}

export type PhotoSource = 'camera' | 'library';

export interface PhotoService {
  /** Opens the system's photo picker. Resolves to a temporary URI, or null when cancelled. */
  pickFromLibrary(): Promise<string | null>;
  /** True when this process started because Android destroyed the app behind the picker. */
  isResumingFromPicker(): Promise<boolean>;
  /** Returns the photo that was chosen in that picker. Later calls return null. */
  getPendingLibraryPhoto(): Promise<string | null>;
  /**
   * Stores the image at `sourceUri` as an upright, resized JPEG without metadata, outside the cache.
   * Rejects when the image cannot be decoded or written.
   */
  storePhoto(sourceUri: string): Promise<StoredPhoto>;
  /** Returns a URI for display. It is valid until the app exits. */
  getPhotoUri(photo: StoredPhoto): Promise<string>;
  /** Returns the body of an `image/jpeg` upload. */
  readPhoto(photo: StoredPhoto): Promise<ArrayBuffer>;
  /** Does nothing when the photo does not exist. */
  deletePhoto(photo: StoredPhoto): Promise<void>;
  /** Deletes the stored photos and every cached file that can hold private data. */
  deleteAllFiles(): Promise<void>;
}

interface ImageSize {
  width: number;
  height: number;
}

/** Returns the size at which an image is stored. It keeps the aspect ratio and never enlarges. */
export function getStoredPhotoSize({ width, height }: ImageSize): ImageSize {
  const scale = Math.min(1, MAX_PHOTO_SIDE / Math.max(width, height));
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}
