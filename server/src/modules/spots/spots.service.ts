import type { Page, PageQuery } from '@pinecap/contracts/common';
import { MAX_SPOTS_PER_ACCOUNT, type SaveSpotRequest, type Spot } from '@pinecap/contracts/spots';
import type { CoreDependencies } from '../../core-dependencies.ts';
import type { Database } from '../../database/connection.ts';
import { ApiError, requireFound } from '../../lib/api-error.ts';
import { createPage, decodeCursor, getTimeCursor, timeCursorSchema } from '../../lib/pagination.ts';
import type { RateLimitRule } from '../../lib/rate-limiter.ts';
import { lockAccount } from '../accounts/index.ts';
import * as repository from './spots.repository.ts';

/** Per account. The largest GPX import uploads 10,000 spots. */
const SPOT_WRITE_LIMIT: RateLimitRule = {
  name: 'spot changes',
  maxCount: 12_000,
  windowSeconds: 3600,
};

export class SpotsService {
  constructor(private readonly dependencies: CoreDependencies) {}

  async listSpots(ownerId: string, { cursor, limit }: PageQuery): Promise<Page<Spot>> {
    const sortKey = decodeCursor(cursor, timeCursorSchema);
    const spots = await repository.listSpots(this.dependencies.pool, ownerId, limit + 1, sortKey);
    return createPage(spots, limit, getTimeCursor);
  }

  saveSpot(ownerId: string, spotId: string, request: SaveSpotRequest): Promise<Spot> {
    return this.runWrite(ownerId, async (transaction) => {
      const stored = await repository.findSpot(transaction, ownerId, spotId);
      if (!stored) return this.createSpot(transaction, ownerId, spotId, request);
      if (request.revision !== undefined && request.revision <= stored.revision) return stored;
      const { createdAt, ...changes } = request;
      const updatedAt = this.dependencies.getTime();
      return repository.updateSpot(transaction, spotId, { ...changes, updatedAt });
    });
  }

  async deleteSpot(ownerId: string, spotId: string): Promise<void> {
    const { wasStored } = await this.runWrite(ownerId, (transaction) =>
      repository.replaceSpotWithTombstone(transaction, ownerId, spotId),
    );
    if (!wasStored) throw new ApiError('not_found', 'spot not found');
  }

  async exportSpots(ownerId: string) {
    const { pool, database } = this.dependencies;
    return {
      spots: await repository.listSpots(pool, ownerId, MAX_SPOTS_PER_ACCOUNT),
      deletedSpotIds: await repository.listDeletedSpotIds(database, ownerId),
    };
  }

  private async createSpot(
    transaction: Database,
    ownerId: string,
    spotId: string,
    request: SaveSpotRequest,
  ): Promise<Spot> {
    if (await repository.findTombstone(transaction, ownerId, spotId))
      throw new ApiError('spot_deleted', `spot ${spotId} was deleted`);
    if ((await repository.countSpots(transaction, ownerId)) >= MAX_SPOTS_PER_ACCOUNT)
      throw new ApiError('limit_reached', `an account has at most ${MAX_SPOTS_PER_ACCOUNT} spots`);
    const now = this.dependencies.getTime();
    const requestedCreatedAt = new Date(request.createdAt ?? now);
    const spot = await repository.insertSpot(transaction, {
      ...request,
      id: spotId,
      ownerId,
      createdAt: requestedCreatedAt < now ? requestedCreatedAt : now,
      updatedAt: now,
    });
    return requireFound(spot, 'spot');
  }

  /** Serializes the writes of one account, so a save cannot race a delete or the spot limit. */
  private async runWrite<Result>(
    ownerId: string,
    write: (transaction: Database) => Promise<Result>,
  ): Promise<Result> {
    const { database, rateLimiter } = this.dependencies;
    await rateLimiter.consume(SPOT_WRITE_LIMIT, ownerId);
    return database.transaction().execute(async (transaction) => {
      requireFound(await lockAccount(transaction, ownerId), 'account');
      return write(transaction);
    });
  }
}
