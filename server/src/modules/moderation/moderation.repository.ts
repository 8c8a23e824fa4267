import type { ContentType, CreateReportRequest } from '@pinecap/contracts/finds';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { selectVisibleFinds, selectVisibleSpots } from '../visibility/index.ts';

/** The lock keeps the content from being deleted before the transaction commits. */
export function lockVisibleContent(
  transaction: Database,
  viewerId: string,
  { contentType, contentId }: CreateReportRequest,
) {
  const query =
    contentType === 'find'
      ? selectVisibleFinds(transaction, viewerId).select('ownerId').where('id', '=', contentId)
      : selectVisibleSpots(transaction, viewerId).select('ownerId').where('id', '=', contentId);
  return query.forKeyShare().executeTakeFirst();
}

export async function insertReport(
  database: Database,
  reporterId: string,
  { contentType, contentId, reason }: CreateReportRequest,
  createdAt: Date,
): Promise<void> {
  const content = contentType === 'find' ? { findId: contentId } : { spotId: contentId };
  await database
    .insertInto('reports')
    .values({ ...content, reporterId, reason, createdAt })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export function listReportsByReporter(database: Database, reporterId: string) {
  return database
    .selectFrom('reports')
    .select(['findId', 'spotId', 'reason', 'createdAt'])
    .where('reporterId', '=', reporterId)
    .execute();
}

/** Returns one row for each find or spot with open reports, the most reported first. */
export function listReportedContent(database: Database, rowCount: number) {
  return database
    .selectFrom('reports')
    .leftJoin('finds', 'finds.id', 'reports.findId')
    .leftJoin('spots', 'spots.id', 'reports.spotId')
    .innerJoin('accounts', (join) =>
      join.on('accounts.id', '=', sql<string>`coalesce(finds.owner_id, spots.owner_id)`),
    )
    .select([
      sql<ContentType>`case when finds.id is null then 'spot' else 'find' end`.as('type'),
      'reports.contentId as id',
      'accounts.name as ownerName',
      sql<string>`concat_ws(': ', finds.species, spots.name, nullif(spots.note, ''))`.as('text'),
      sql<number>`count(*)::integer`.as('reportCount'),
      sql<string>`string_agg(distinct reports.reason, ', ')`.as('reasons'),
      sql<Date>`min(reports.created_at)`.as('firstReportedAt'),
    ])
    .where('reports.resolvedAt', 'is', null)
    .groupBy(['reports.contentId', 'finds.id', 'spots.id', 'accounts.id'])
    .orderBy('reportCount', 'desc')
    .orderBy('firstReportedAt')
    .limit(rowCount)
    .execute();
}

export function findReportedPhoto(database: Database, findId: string) {
  return database
    .selectFrom('finds')
    .innerJoin('reports', 'reports.findId', 'finds.id')
    .select('finds.photoId')
    .where('finds.id', '=', findId)
    .executeTakeFirst();
}

/** Returns the number of reports that were open. */
export async function resolveReports(
  database: Database,
  contentType: ContentType,
  contentId: string,
  resolvedAt: Date,
): Promise<number> {
  const { numUpdatedRows } = await database
    .updateTable('reports')
    .set({ resolvedAt })
    .where(contentType === 'find' ? 'findId' : 'spotId', '=', contentId)
    .where('resolvedAt', 'is', null)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}

export function clearOnWall(database: Database, spotId: string) {
  return database
    .updateTable('spots')
    .set({ onWall: false })
    .where('id', '=', spotId)
    .returning('id')
    .executeTakeFirst();
}

export async function insertWallRemoval(database: Database, spotId: string): Promise<void> {
  await database
    .insertInto('wallRemovals')
    .values({ spotId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
