import type { FailureReason } from '@pinecap/contracts/analyses';
import { type Insertable, type Selectable, sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { createCursorCondition } from '../../database/cursor-condition.ts';
import type { AnalysesTables } from '../../database/tables/analyses.tables.ts';
import type { TimeCursor } from '../../lib/pagination.ts';
import type { Identification } from './identifier.ts';

const COLUMNS = [
  'id',
  'accountId',
  'photoId',
  'previousAnalysisId',
  'status',
  'failureReason',
  'identification',
  'createdAt',
] as const;

type AnalysesTable = AnalysesTables['analyses'];
export type AnalysisRow = Pick<Selectable<AnalysesTable>, (typeof COLUMNS)[number]>;

function selectAnalyses(database: Database, accountId: string) {
  return database.selectFrom('analyses').select(COLUMNS).where('accountId', '=', accountId);
}

export function findAnalysis(database: Database, accountId: string, analysisId: string) {
  return selectAnalyses(database, accountId).where('id', '=', analysisId).executeTakeFirst();
}

export function findAnalysisByKey(database: Database, accountId: string, idempotencyKey: string) {
  return selectAnalyses(database, accountId)
    .where('idempotencyKey', '=', idempotencyKey)
    .executeTakeFirst();
}

/** Newest first. Without `limit`, it returns every row. */
export function listAnalyses(
  database: Database,
  accountId: string,
  { cursor, limit }: { cursor?: TimeCursor; limit?: number } = {},
) {
  return selectAnalyses(database, accountId)
    .where(createCursorCondition('createdAt', 'id', cursor))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(limit ?? null)
    .execute();
}

export async function insertAnalysis(
  transaction: Database,
  values: Insertable<AnalysesTable>,
): Promise<string> {
  const { id } = await transaction
    .insertInto('analyses')
    .values(values)
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export function deleteAnalysis(database: Database, accountId: string, analysisId: string) {
  return database
    .deleteFrom('analyses')
    .where('accountId', '=', accountId)
    .where('id', '=', analysisId)
    .returning('id')
    .executeTakeFirst();
}

function updatePending(database: Pick<Database, 'updateTable'>, analysisId: string) {
  return database
    .updateTable('analyses')
    .where('id', '=', analysisId)
    .where('status', '=', 'pending');
}

/** Returns undefined when the analysis was deleted or is no longer pending. */
export function markStarted(database: Database, analysisId: string, startedAt: Date) {
  return updatePending(database, analysisId)
    .set({ startedAt })
    .returning(COLUMNS)
    .executeTakeFirst();
}

export async function markDone(
  database: Database,
  analysisId: string,
  identification: Identification,
): Promise<void> {
  await updatePending(database, analysisId).set({ status: 'done', identification }).execute();
}

/** One statement changes the status and the count, so an analysis is refunded at most once. */
export async function markFailedAndRefund(
  database: Database,
  analysisId: string,
  failureReason: FailureReason,
): Promise<void> {
  await database
    .with('failed', (query) =>
      updatePending(query, analysisId)
        .set({ status: 'failed', failureReason })
        .returning(['accountId', 'quotaDate']),
    )
    .updateTable('dailyQuotas')
    .from('failed')
    .set({ count: sql`count - 1` })
    .whereRef('dailyQuotas.accountId', '=', 'failed.accountId')
    .whereRef('dailyQuotas.date', '=', 'failed.quotaDate')
    .execute();
}

/** Returns the pending analyses with no progress since `cutoff`. An advancing queue is progress. */
export function listStalledAnalyses(database: Database, cutoff: Date, accountId?: string) {
  const isQueueIdle = sql`not exists (select from analyses where started_at >= ${cutoff})`;
  // A worker that is killed after it locks a job, and before it starts it, leaves this state.
  const wasSkipped = sql`exists (
    select from analyses as later
    where later.created_at > analyses.created_at
      and later.started_at between analyses.created_at and ${cutoff}
  )`;
  const query = database
    .selectFrom('analyses')
    .select('id')
    .where('status', '=', 'pending')
    .where(sql<Date>`coalesce(started_at, created_at)`, '<', cutoff)
    .where(sql<boolean>`(started_at is not null or ${isQueueIdle} or ${wasSkipped})`);
  return (accountId ? query.where('accountId', '=', accountId) : query).execute();
}
