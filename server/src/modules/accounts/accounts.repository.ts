import { type Insertable, type Selectable, sql, type Updateable } from 'kysely';
import type { Pool } from 'pg';
import type { Database } from '../../database/connection.ts';
import type { AccountsTables } from '../../database/tables/accounts.tables.ts';

type AccountsTable = AccountsTables['accounts'];
export type AccountRow = Selectable<AccountsTable>;

/** Returns undefined when `values.friendCode` is already taken. */
export function insertAccount(database: Database, values: Insertable<AccountsTable>) {
  return database
    .insertInto('accounts')
    .values(values)
    .onConflict((conflict) => conflict.column('friendCode').doNothing())
    .returningAll()
    .executeTakeFirst();
}

/** Runs on every request, so it is a prepared statement, which Kysely does not offer. */
export async function findAccountIdByTokenHash(pool: Pool, tokenHash: Buffer) {
  const { rows } = await pool.query<{ id: string }>({
    name: 'find-account-id',
    text: 'select id from accounts where token_hash = $1',
    values: [tokenHash],
  });
  return rows[0]?.id;
}

export function findAccount(database: Database, accountId: string) {
  return database.selectFrom('accounts').selectAll().where('id', '=', accountId).executeTakeFirst();
}

export function lockAccount(transaction: Database, accountId: string) {
  return transaction
    .selectFrom('accounts')
    .selectAll()
    .where('id', '=', accountId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function updateAccount(
  database: Database,
  accountId: string,
  values: Updateable<AccountsTable>,
) {
  return database
    .updateTable('accounts')
    .set(values)
    .where('id', '=', accountId)
    .returningAll()
    .executeTakeFirst();
}

/** Serializes changes between accounts, in id order to avoid a deadlock. Returns those that exist. */
export function lockAccounts(transaction: Database, accountIds: string[]) {
  return transaction
    .selectFrom('accounts')
    .select('id')
    .where('id', 'in', accountIds)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function deleteAccount(transaction: Database, accountId: string): Promise<void> {
  // The cascades of two friends would lock their friendship rows in opposite orders.
  await sql`select pg_advisory_xact_lock(hashtext('account deletion'))`.execute(transaction);
  await transaction.deleteFrom('accounts').where('id', '=', accountId).execute();
}
