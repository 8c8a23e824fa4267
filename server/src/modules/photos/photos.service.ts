import { PHOTO_SIZES, type PhotoSize } from '@pinecap/contracts/photos';
import type { CoreDependencies } from '../../core-dependencies.ts';
import { ApiError, requireFound } from '../../lib/api-error.ts';
import type { RateLimitRule } from '../../lib/rate-limiter.ts';
import { normalizePhoto } from './normalize-photo.ts';
import * as repository from './photos.repository.ts';

const PHOTO_UPLOAD_LIMIT: RateLimitRule = {
  name: 'photo upload',
  maxCount: 300,
  windowSeconds: 3600,
};

export class PhotosService {
  constructor(private readonly dependencies: CoreDependencies) {}

  /** Stores an upload at every size and returns its id. */
  async savePhoto(ownerId: string, upload: Buffer): Promise<string> {
    const { database, photoStore, rateLimiter, getTime } = this.dependencies;
    await rateLimiter.consume(PHOTO_UPLOAD_LIMIT, ownerId);
    const photo = await normalizePhoto(upload);
    // The row comes first, so the cleanup job finds the files of an interrupted upload.
    const photoId = await repository.insertPhoto(database, ownerId, getTime());
    await Promise.all(
      PHOTO_SIZES.map((size) => photoStore.putObject(getPhotoKey(photoId, size), photo[size])),
    ).catch(throwStorageError);
    return photoId;
  }

  listReferencedPhotoIds(ownerId: string): Promise<string[]> {
    return repository.listReferencedPhotoIds(this.dependencies.database, ownerId);
  }

  /** The caller must have checked that the requesting account may see `photoId`. */
  async readPhoto(photoId: string, size: PhotoSize): Promise<Buffer> {
    const jpeg = await this.dependencies.photoStore
      .getObject(getPhotoKey(photoId, size))
      .catch(throwStorageError);
    return requireFound(jpeg, 'photo');
  }
}

export function getPhotoKey(photoId: string, size: PhotoSize): string {
  return `photos/${photoId.slice(0, 2)}/${photoId}-${size}.jpg`;
}

function throwStorageError(cause: unknown): never {
  throw new ApiError('service_unavailable', 'photo storage is unavailable', { cause });
}
