import type { Find, SaveFindRequest } from '@pinecap/contracts/finds';
import type { PhotoSize } from '@pinecap/contracts/photos';
import type { CoreDependencies } from '../../core-dependencies.ts';
import { ApiError, requireFound } from '../../lib/api-error.ts';
import type { RateLimitRule } from '../../lib/rate-limiter.ts';
import type { PhotosService } from '../photos/index.ts';
import * as repository from './finds.repository.ts';
import { mapFind } from './map-find.ts';

const FIND_SAVE_LIMIT: RateLimitRule = { name: 'saving finds', maxCount: 120, windowSeconds: 3600 };

export class FindsService {
  constructor(
    private readonly dependencies: CoreDependencies,
    private readonly photos: PhotosService,
  ) {}

  async saveFind(ownerId: string, findId: string, request: SaveFindRequest): Promise<Find> {
    const { database, rateLimiter, getTime } = this.dependencies;
    await rateLimiter.consume(FIND_SAVE_LIMIT, ownerId);
    await database.transaction().execute(async (transaction) => {
      requireFound(await repository.lockOwnPhoto(transaction, ownerId, request.photoId), 'photoId');
      const values = { ...request, id: findId, ownerId, createdAt: getTime() };
      requireFound(await repository.upsertFind(transaction, values), 'find');
      // The upsert waits for a concurrent delete, so only a check after it sees that tombstone.
      if (await repository.hasTombstone(transaction, ownerId, findId))
        throw new ApiError('not_found', 'find not found');
    });
    return this.getFind(ownerId, findId);
  }

  async getFind(viewerId: string, findId: string): Promise<Find> {
    const row = await repository.getVisibleFind(this.dependencies.database, viewerId, findId);
    return mapFind(requireFound(row, 'find'));
  }

  async readPhoto(
    viewerId: string,
    findId: string,
    photoId: string,
    size: PhotoSize,
  ): Promise<Buffer> {
    const find = await this.getFind(viewerId, findId);
    if (find.photoId !== photoId) throw new ApiError('not_found', 'photo not found');
    return this.photos.readPhoto(find.photoId, size);
  }

  async deleteFind(ownerId: string, findId: string): Promise<void> {
    const row = await repository.replaceFindWithTombstone(
      this.dependencies.database,
      findId,
      ownerId,
    );
    requireFound(row, 'find');
  }

  async exportFinds(ownerId: string): Promise<Find[]> {
    const rows = await repository.listAllOwnFinds(this.dependencies.database, ownerId);
    return rows.map(mapFind);
  }
}
