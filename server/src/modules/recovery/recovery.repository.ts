import type { Database } from '../../database/connection.ts';

export async function updateRecoveryCodeHash(
  database: Database,
  accountId: string,
  recoveryCodeHash: Buffer,
): Promise<void> {
  await database
    .updateTable('accounts')
    .set({ recoveryCodeHash })
    .where('id', '=', accountId)
    .execute();
}

/** Returns the id of the account that has `recoveryCodeHash`, if there is one. */
export async function replaceTokenHash(
  database: Database,
  recoveryCodeHash: Buffer,
  tokenHash: Buffer,
) {
  const row = await database
    .updateTable('accounts')
    .set({ tokenHash })
    .where('recoveryCodeHash', '=', recoveryCodeHash)
    .returning('id')
    .executeTakeFirst();
  return row?.id;
}
