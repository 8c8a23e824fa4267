import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { QuotaPeriod } from './quota-period.ts';

function selectPeriods(database: Database, accountId: string) {
  // pg parses a date column as midnight in the process's time zone, so it is read as text.
  return database
    .selectFrom('dailyQuotas')
    .select([sql<string>`to_char(date, 'YYYY-MM-DD')`.as('date'), 'count', 'resetsAt'])
    .where('accountId', '=', accountId)
    .orderBy('dailyQuotas.date', 'desc');
}

export function findLastPeriod(database: Database, accountId: string) {
  return selectPeriods(database, accountId).limit(1).executeTakeFirst();
}

export function listPeriods(database: Database, accountId: string) {
  return selectPeriods(database, accountId).execute();
}

export async function chargePeriod(
  transaction: Database,
  accountId: string,
  { date, resetsAt }: QuotaPeriod,
): Promise<void> {
  await transaction
    .insertInto('dailyQuotas')
    .values({ accountId, date, resetsAt, count: 1 })
    .onConflict((conflict) =>
      conflict.columns(['accountId', 'date']).doUpdateSet({ count: sql`daily_quotas.count + 1` }),
    )
    .execute();
}
