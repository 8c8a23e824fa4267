import type { PushPlatform, PushToken } from '@pinecap/contracts/alerts';
import type { Point } from '@pinecap/contracts/common';
import { sql } from 'kysely';
import type { Pool } from 'pg';
import type { Database } from '../../database/connection.ts';

/** An account with alerts on, at the centre of its alert area. */
export interface Recipient extends Point {
  accountId: string;
  lastAlertAt: Date | null;
}

/** Runs `action` unless another process is running the job. A crash releases the lock. */
export async function runIfLockAcquired(pool: Pool, action: () => Promise<void>): Promise<void> {
  const client = await pool.connect();
  try {
    const { rows } = await client.query<{ isLocked: boolean }>(
      `select pg_try_advisory_lock(hashtext('alert job')) as "isLocked"`,
    );
    if (!rows[0]?.isLocked) return;
    await action().finally(() => client.query('select pg_advisory_unlock_all()'));
  } finally {
    client.release(true);
  }
}

/** Lists each time zone that has alerts on, with the scheduled time of its last completed run. */
export function listTimeZones(database: Database) {
  return database
    .with('zones', (builder) =>
      builder.selectFrom('accounts').select('timeZone').distinct().where('alertsOn', '=', true),
    )
    .selectFrom('zones')
    .leftJoin('alertRuns', 'alertRuns.timeZone', 'zones.timeZone')
    .select(['zones.timeZone', 'alertRuns.scheduledAt as lastRunAt'])
    .execute();
}

export async function saveCompletedRun(database: Database, timeZone: string, scheduledAt: Date) {
  await database
    .insertInto('alertRuns')
    .values({ timeZone, scheduledAt })
    .onConflict((conflict) => conflict.column('timeZone').doUpdateSet({ scheduledAt }))
    .execute();
}

/** The centre is the newest spot, or else the last position. Accounts with neither are left out. */
export async function listRecipients(
  database: Database,
  timeZone: string,
  page: { afterAccountId?: string; limit: number },
): Promise<Recipient[]> {
  const { rows } = await sql<Recipient>`
    select
      accounts.id as account_id,
      coalesce(newest_spot.lat, last_lat) as lat,
      coalesce(newest_spot.lon, last_lon) as lon,
      (select last_alert_at from alert_states where account_id = accounts.id)
    from accounts
    left join lateral (
      select lat, lon from spots where owner_id = accounts.id
      order by created_at desc, id desc limit 1
    ) newest_spot on true
    where alerts_on and time_zone = ${timeZone}
      and coalesce(newest_spot.lat, last_lat) is not null
      ${page.afterAccountId ? sql`and accounts.id > ${page.afterAccountId}` : sql``}
    order by accounts.id
    limit ${page.limit}
  `.execute(database);
  return rows;
}

/**
 * Records the alert before it is sent, so that no crash or repeated run can send it twice. Returns
 * the tokens of the accounts that still have alerts on and had no attempt at `scheduledAt`.
 */
export async function claimAlerts(
  database: Database,
  accountIds: string[],
  platforms: readonly PushPlatform[],
  scheduledAt: Date,
) {
  const { rows } = await sql<PushToken & { accountId: string; previousAlertAt: Date | null }>`
    with candidates as (
      select account_id, platform, token,
        (select last_alert_at from alert_states where account_id = accounts.id) as previous_alert_at
      from push_tokens join accounts on accounts.id = account_id
      where account_id = any(${accountIds}::uuid[]) and accounts.id = any(${accountIds}::uuid[])
        and alerts_on and platform = any(${platforms}::text[])
      for key share of accounts
    ), claims as (
      insert into alert_states (account_id, last_attempt_at, last_alert_at)
      select account_id, ${scheduledAt}, ${scheduledAt} from candidates
      on conflict (account_id) do update
        set last_attempt_at = excluded.last_attempt_at, last_alert_at = excluded.last_alert_at
        where alert_states.last_attempt_at < excluded.last_attempt_at
      returning account_id
    )
    select candidates.* from candidates join claims using (account_id)
  `.execute(database);
  return rows;
}

export async function restoreLastAlertAt(
  database: Database,
  accountId: string,
  lastAlertAt: Date | null,
): Promise<void> {
  await database
    .updateTable('alertStates')
    .set({ lastAlertAt })
    .where('accountId', '=', accountId)
    .execute();
}
