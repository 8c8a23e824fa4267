import type { AdEventType, AdPlacement } from '@pinecap/contracts/ads';
import { type Insertable, sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { AdsTables } from '../../database/tables/ads.tables.ts';

const COUNTER_BY_EVENT_TYPE = { view: 'viewCount', tap: 'tapCount' } as const;

export async function insertAd(database: Database, ad: Insertable<AdsTables['ads']>) {
  await database.insertInto('ads').values(ad).execute();
}

export function findAd(database: Database, adId: string) {
  return database.selectFrom('ads').selectAll().where('id', '=', adId).executeTakeFirst();
}

export function listAds(database: Database) {
  return database.selectFrom('ads').selectAll().orderBy('createdAt').execute();
}

export function deleteAd(database: Database, adId: string) {
  return database.deleteFrom('ads').where('id', '=', adId).returning('id').executeTakeFirst();
}

export function findRandomUnreportedAd(
  database: Database,
  accountId: string,
  placement: AdPlacement,
) {
  const reportedAdIds = database
    .selectFrom('adReports')
    .select('adId')
    .where('accountId', '=', accountId);
  return database
    .selectFrom('ads')
    .select(['id', 'placement', 'advertiser', 'headline', 'linkUrl'])
    .where('placement', '=', placement)
    .where('id', 'not in', reportedAdIds)
    .orderBy(sql`random()`)
    .limit(1)
    .executeTakeFirst();
}

export function incrementCounter(database: Database, adId: string, eventType: AdEventType) {
  const counter = COUNTER_BY_EVENT_TYPE[eventType];
  return database
    .updateTable('ads')
    .set(counter, (expression) => expression(counter, '+', '1'))
    .where('id', '=', adId)
    .returning('id')
    .executeTakeFirst();
}

export async function saveReport(database: Database, report: AdsTables['adReports']) {
  await database
    .insertInto('adReports')
    .values(report)
    .onConflict((conflict) => conflict.columns(['accountId', 'adId']).doUpdateSet(report))
    .execute();
}

export function countReportsByReason(database: Database) {
  return database
    .selectFrom('adReports')
    .select(({ fn }) => ['adId', 'reason', fn.countAll<string>().as('reportCount')])
    .groupBy(['adId', 'reason'])
    .orderBy('reason')
    .execute();
}

export function listAccountReports(database: Database, accountId: string) {
  return database
    .selectFrom('adReports')
    .select(['adId', 'reason', 'createdAt'])
    .where('accountId', '=', accountId)
    .execute();
}
