import type { FailureReason } from '@pinecap/contracts/analyses';
import { type Insertable, type Selectable, sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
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
  let query = selectAnalyses(database, accountId)
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc');
  if (cursor)
    query = query.where(sql<boolean>`(created_at, id) < (${cursor.createdAt}, ${cursor.id})`);
  return query.limit(limit ?? null).execute();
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

/**
 * Returns the pending analyses that a worker started before `cutoff`, and those queued before
 * `cutoff` when no worker has started any analysis since. A long queue that advances is not stalled.
 */
export function listStalledAnalyses(database: Database, cutoff: Date, accountId?: string) {
  const query = database
    .selectFrom('analyses')
    .select('id')
    .where('status', '=', 'pending')
    .where(
      sql<Date>`coalesce(started_at, greatest(created_at, (select max(started_at) from analyses)))`,
      '<',
      cutoff,
    );
  return (accountId ? query.where('accountId', '=', accountId) : query).execute();
}
