import type { PushToken } from '@pinecap/contracts/alerts';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';

/** Replaces the token of `accountId`, and takes it from any other account that holds it. */
export async function savePushToken(
  database: Database,
  accountId: string,
  pushToken: PushToken,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await sql`select pg_advisory_xact_lock(hashtextextended(${pushToken.token}, 0))`.execute(
      transaction,
    );
    await releasePushToken(transaction, pushToken.token);
    await transaction
      .insertInto('pushTokens')
      .values({ accountId, ...pushToken })
      .onConflict((conflict) => conflict.column('accountId').doUpdateSet(pushToken))
      .execute();
  });
}

export async function releasePushToken(database: Database, token: string): Promise<void> {
  await database.deleteFrom('pushTokens').where('token', '=', token).execute();
}

/** Stops the pushes of `accountId` until a phone registers a token for it again. */
export async function deletePushToken(database: Database, accountId: string): Promise<void> {
  await database.deleteFrom('pushTokens').where('accountId', '=', accountId).execute();
}

export function findPushToken(database: Database, accountId: string) {
  return database
    .selectFrom('pushTokens')
    .select(['platform', 'token'])
    .where('accountId', '=', accountId)
    .executeTakeFirst();
}

export async function findLastAlertAt(database: Database, accountId: string) {
  const state = await database
    .selectFrom('alertStates')
    .select('lastAlertAt')
    .where('accountId', '=', accountId)
    .executeTakeFirst();
  return state?.lastAlertAt ?? null;
}
