import type { Database } from '../../database/connection.ts';

/** Finds no owner who has removed or blocked `requesterId`, so neither action can be detected. */
export function findCodeOwner(database: Database, friendCode: string, requesterId: string) {
  return database
    .selectFrom('accounts')
    .select(['id', 'name'])
    .where('friendCode', '=', friendCode)
    .where(
      'id',
      'not in',
      database
        .selectFrom('friendRemovals')
        .select('removerId')
        .where('removedId', '=', requesterId),
    )
    .where(
      'id',
      'not in',
      database.selectFrom('blocks').select('blockerId').where('blockedId', '=', requesterId),
    )
    .executeTakeFirst();
}

export async function isCodeTaken(database: Database, friendCode: string): Promise<boolean> {
  const owner = await database
    .selectFrom('accounts')
    .select('id')
    .where('friendCode', '=', friendCode)
    .executeTakeFirst();
  return owner !== undefined;
}

export async function updateFriendCode(database: Database, accountId: string, friendCode: string) {
  await database.updateTable('accounts').set({ friendCode }).where('id', '=', accountId).execute();
}
