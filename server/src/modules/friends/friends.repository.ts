import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { createCursorCondition } from '../../database/cursor-condition.ts';
import type { TimeCursor } from '../../lib/pagination.ts';
import { selectVisibleFinds, selectVisibleSpots } from '../visibility/index.ts';

const ROW_COUNT = sql<number>`count(*)::integer`.as('rowCount');

export async function areFriends(
  database: Database,
  accountId: string,
  friendId: string,
): Promise<boolean> {
  const friendship = await database
    .selectFrom('friendships')
    .select('friendId')
    .where('accountId', '=', accountId)
    .where('friendId', '=', friendId)
    .executeTakeFirst();
  return friendship !== undefined;
}

export async function countFriends(database: Database, accountId: string): Promise<number> {
  const { rowCount } = await database
    .selectFrom('friendships')
    .select(ROW_COUNT)
    .where('accountId', '=', accountId)
    .executeTakeFirstOrThrow();
  return rowCount;
}

function selectFriends(database: Database, accountId: string) {
  return database
    .selectFrom('friendships')
    .innerJoin('accounts', 'accounts.id', 'friendships.friendId')
    .select(['accounts.id', 'accounts.name', 'friendships.createdAt'])
    .where('friendships.accountId', '=', accountId)
    .orderBy('friendships.createdAt', 'desc')
    .orderBy('accounts.id', 'desc');
}

export function listAllFriends(database: Database, accountId: string) {
  return selectFriends(database, accountId).execute();
}

export function listFriends(
  database: Database,
  accountId: string,
  cursor: TimeCursor | undefined,
  rowCount: number,
) {
  const friendId = sql.ref<string>('accounts.id');
  const sharedSpotCount = selectVisibleSpots(database, accountId)
    .select(ROW_COUNT)
    .where('spots.ownerId', '=', friendId)
    .where('spots.sharedFriends', '=', true);
  const findCount = selectVisibleFinds(database, accountId)
    .select(ROW_COUNT)
    .where('finds.ownerId', '=', friendId);
  return selectFriends(database, accountId)
    .select([
      'friendships.isNew',
      sharedSpotCount.$asScalar().as('sharedSpotCount'),
      findCount.$asScalar().as('findCount'),
    ])
    .where(createCursorCondition('friendships.createdAt', 'accounts.id', cursor))
    .limit(rowCount)
    .execute();
}

/** Also lifts a removal of `addedId` by `adderId`. */
export async function insertFriendship(
  transaction: Database,
  adderId: string,
  addedId: string,
  createdAt: Date,
): Promise<void> {
  await transaction
    .insertInto('friendships')
    .values([
      { accountId: adderId, friendId: addedId, isNew: false, createdAt },
      { accountId: addedId, friendId: adderId, isNew: true, createdAt },
    ])
    .execute();
  await transaction
    .deleteFrom('friendRemovals')
    .where('removerId', '=', adderId)
    .where('removedId', '=', addedId)
    .execute();
}

/** Also records the removal, when the friendship existed. */
export async function deleteFriendship(
  transaction: Database,
  removerId: string,
  removedId: string,
): Promise<void> {
  const { numDeletedRows } = await transaction
    .deleteFrom('friendships')
    .where('accountId', 'in', [removerId, removedId])
    .where('friendId', 'in', [removerId, removedId])
    .executeTakeFirstOrThrow();
  if (numDeletedRows === 0n) return;
  await transaction.insertInto('friendRemovals').values({ removerId, removedId }).execute();
}

export async function markFriendsSeen(
  database: Database,
  accountId: string,
  friendIds: string[],
): Promise<void> {
  await database
    .updateTable('friendships')
    .set({ isNew: false })
    .where('accountId', '=', accountId)
    .where('friendId', 'in', friendIds)
    .execute();
}

export async function listRemovedIds(database: Database, removerId: string): Promise<string[]> {
  const removals = await database
    .selectFrom('friendRemovals')
    .select('removedId')
    .where('removerId', '=', removerId)
    .execute();
  return removals.map(({ removedId }) => removedId);
}
