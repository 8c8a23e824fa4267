import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { SubscriptionsTables } from '../../database/tables/subscriptions.tables.ts';
import { lockAccounts } from '../accounts/index.ts';

export type Purchase = SubscriptionsTables['purchases'];
export type PurchaseKey = Pick<Purchase, 'store' | 'purchaseId'>;

/** The lock is advisory, because the row may not exist yet. It lasts until `transaction` ends. */
export async function lockPurchase(transaction: Database, { store, purchaseId }: PurchaseKey) {
  await sql`select pg_advisory_xact_lock(hashtextextended(${purchaseId}, 0))`.execute(transaction);
  return transaction
    .selectFrom('purchases')
    .selectAll()
    .where('store', '=', store)
    .where('purchaseId', '=', purchaseId)
    .executeTakeFirst();
}

/** Stores `purchase`, and derives `proUntil` and `trialUsed` of its owner and its former owner. */
export async function savePurchase(
  transaction: Database,
  purchase: Purchase,
  formerAccountId = purchase.accountId,
): Promise<void> {
  const accountIds = [purchase.accountId, formerAccountId];
  await lockAccounts(transaction, accountIds);
  await transaction
    .insertInto('purchases')
    .values(purchase)
    .onConflict((conflict) => conflict.columns(['store', 'purchaseId']).doUpdateSet(purchase))
    .execute();
  await sql`
    update accounts set
      pro_until = (
        select max(expires_at) from purchases where account_id = accounts.id and state = 'active'
      ),
      trial_used = trial_used
        or exists (select from purchases where account_id = accounts.id and is_trial)
    where id = any(${accountIds}::uuid[])
  `.execute(transaction);
}

/** Postpones due checks to `retryAt` and returns them, so a failed check is repeated then. */
export async function claimDueChecks(database: Database, now: Date, retryAt: Date, limit: number) {
  const { rows } = await sql<PurchaseKey>`
    with due as (
      select store, purchase_id from purchases where next_check_at <= ${now}
      order by next_check_at limit ${limit} for update skip locked
    )
    update purchases set next_check_at = ${retryAt}
    where (store, purchase_id) in (select * from due)
    returning store, purchase_id
  `.execute(database);
  return rows;
}

/** Active subscriptions come first, and among those the one that lasts longest. */
export function listSubscriptions(database: Database, accountId: string) {
  return database
    .selectFrom('purchases')
    .select(['store', 'plan', 'state', 'expiresAt', 'willRenew', 'isTrial'])
    .where('accountId', '=', accountId)
    .orderBy(sql`state = 'active'`, 'desc')
    .orderBy('expiresAt', 'desc')
    .execute();
}
