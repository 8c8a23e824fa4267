import type { Database } from '../../database/connection.ts';
import { createCursorCondition } from '../../database/cursor-condition.ts';
import type { FriendsTables } from '../../database/tables/friends.tables.ts';
import type { TimeCursor } from '../../lib/pagination.ts';

export async function insertBlock(database: Database, block: FriendsTables['blocks']) {
  await database
    .insertInto('blocks')
    .values(block)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function deleteBlock(database: Database, blockerId: string, blockedId: string) {
  await database
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
}

export async function hasBlocked(database: Database, blockerId: string, blockedId: string) {
  const block = await database
    .selectFrom('blocks')
    .select('blockedId')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .executeTakeFirst();
  return block !== undefined;
}

function selectBlockedAccounts(database: Database, blockerId: string) {
  return database
    .selectFrom('blocks')
    .innerJoin('accounts', 'accounts.id', 'blocks.blockedId')
    .select(['accounts.id', 'accounts.name', 'blocks.createdAt'])
    .where('blocks.blockerId', '=', blockerId)
    .orderBy('blocks.createdAt', 'desc')
    .orderBy('accounts.id', 'desc');
}

export function listAllBlockedAccounts(database: Database, blockerId: string) {
  return selectBlockedAccounts(database, blockerId).execute();
}

export function listBlockedAccounts(
  database: Database,
  blockerId: string,
  cursor: TimeCursor | undefined,
  rowCount: number,
) {
  return selectBlockedAccounts(database, blockerId)
    .where(createCursorCondition('blocks.createdAt', 'accounts.id', cursor))
    .limit(rowCount)
    .execute();
}
