import type { Page, PageQuery } from '@pinecap/contracts/common';
import { type AddedFriend, type Friend, MAX_FRIEND_COUNT } from '@pinecap/contracts/friends';
import type { CoreDependencies } from '../../core-dependencies.ts';
import type { Database } from '../../database/connection.ts';
import { ApiError } from '../../lib/api-error.ts';
import { createPage, decodeCursor, getTimeCursor, timeCursorSchema } from '../../lib/pagination.ts';
import { lockAccounts } from '../accounts/index.ts';
import { hasBlocked } from './blocks.repository.ts';
import { type FriendCodesService, requireCodeOwner } from './friend-codes.service.ts';
import * as repository from './friends.repository.ts';

export class FriendsService {
  constructor(
    private readonly dependencies: CoreDependencies,
    private readonly friendCodes: FriendCodesService,
  ) {}

  async addFriend(
    accountId: string,
    friendCode: string,
    clientAddress: string,
  ): Promise<AddedFriend> {
    const { database, getTime } = this.dependencies;
    const friend = await this.friendCodes.resolveCode(accountId, friendCode, clientAddress);
    if (friend.id === accountId)
      throw new ApiError('own_friend_code', 'friendCode: belongs to the caller');

    return database.transaction().execute(async (transaction) => {
      await lockAccounts(transaction, [accountId, friend.id]);
      // A removal, a block or a new code may have been committed before the lock was granted.
      await requireCodeOwner(transaction, friendCode, accountId);
      const wasAlreadyFriend = await repository.areFriends(transaction, accountId, friend.id);
      if (!wasAlreadyFriend) {
        await validateNewFriendship(transaction, accountId, friend.id);
        await repository.insertFriendship(transaction, accountId, friend.id, getTime());
      }
      return { ...friend, wasAlreadyFriend };
    });
  }

  async listFriends(accountId: string, { cursor, limit }: PageQuery): Promise<Page<Friend>> {
    const rows = await repository.listFriends(
      this.dependencies.database,
      accountId,
      decodeCursor(cursor, timeCursorSchema),
      limit + 1,
    );
    const friends = rows.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
    return createPage(friends, limit, getTimeCursor);
  }

  markFriendsSeen(accountId: string, friendIds: string[]): Promise<void> {
    return repository.markFriendsSeen(this.dependencies.database, accountId, friendIds);
  }

  removeFriend(accountId: string, friendId: string): Promise<void> {
    return this.dependencies.database.transaction().execute(async (transaction) => {
      await lockAccounts(transaction, [accountId, friendId]);
      await repository.deleteFriendship(transaction, accountId, friendId);
    });
  }

  async exportFriends(accountId: string) {
    const { database } = this.dependencies;
    return {
      friends: await repository.listAllFriends(database, accountId),
      removedFriendIds: await repository.listRemovedIds(database, accountId),
    };
  }
}

async function validateNewFriendship(transaction: Database, accountId: string, friendId: string) {
  if (await hasBlocked(transaction, accountId, friendId))
    throw new ApiError('conflict', 'friendCode: belongs to an account that the caller has blocked');
  for (const id of [accountId, friendId]) {
    if ((await repository.countFriends(transaction, id)) >= MAX_FRIEND_COUNT)
      throw new ApiError(
        'limit_reached',
        `an account can have at most ${MAX_FRIEND_COUNT} friends`,
      );
  }
}
