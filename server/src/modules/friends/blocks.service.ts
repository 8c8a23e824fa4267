import type { Page, PageQuery } from '@pinecap/contracts/common';
import type { PublicProfile } from '@pinecap/contracts/friends';
import type { CoreDependencies } from '../../core-dependencies.ts';
import { ApiError } from '../../lib/api-error.ts';
import { createPage, decodeCursor, getTimeCursor, timeCursorSchema } from '../../lib/pagination.ts';
import type { RateLimitRule } from '../../lib/rate-limiter.ts';
import { lockAccounts } from '../accounts/index.ts';
import * as repository from './blocks.repository.ts';
import { deleteFriendship } from './friends.repository.ts';

const BLOCK_LIMIT: RateLimitRule = { name: 'blocking', maxCount: 100, windowSeconds: 86_400 };

export class BlocksService {
  constructor(private readonly dependencies: CoreDependencies) {}

  async blockAccount(blockerId: string, blockedId: string): Promise<void> {
    const { database, rateLimiter, getTime } = this.dependencies;
    if (blockerId === blockedId)
      throw new ApiError('validation_failed', 'id: must not be the id of the caller');
    await rateLimiter.consume(BLOCK_LIMIT, blockerId);
    await database.transaction().execute(async (transaction) => {
      const accounts = await lockAccounts(transaction, [blockerId, blockedId]);
      if (accounts.length < 2) throw new ApiError('not_found', 'account not found');
      await deleteFriendship(transaction, blockerId, blockedId);
      await repository.insertBlock(transaction, { blockerId, blockedId, createdAt: getTime() });
    });
  }

  /** Does not restore a friendship that the block ended. */
  unblockAccount(blockerId: string, blockedId: string): Promise<void> {
    return repository.deleteBlock(this.dependencies.database, blockerId, blockedId);
  }

  async listBlockedAccounts(
    blockerId: string,
    { cursor, limit }: PageQuery,
  ): Promise<Page<PublicProfile>> {
    const rows = await repository.listBlockedAccounts(
      this.dependencies.database,
      blockerId,
      decodeCursor(cursor, timeCursorSchema),
      limit + 1,
    );
    return createPage(rows, limit, getTimeCursor);
  }

  exportBlockedAccounts(blockerId: string) {
    return repository.listAllBlockedAccounts(this.dependencies.database, blockerId);
  }
}
