import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { AlertsTables } from '../../database/tables/alerts.tables.ts';

export function listReadings(
  database: Database,
  cellKeys: string[],
  sendDate: string,
  minReadAt: Date,
) {
  return database
    .selectFrom('weatherReadings')
    .select(['cellKey', 'weatherByDate'])
    .where('cellKey', '=', sql<string>`any(${cellKeys}::text[])`)
    .where('sendDate', '=', sendDate)
    .where('readAt', '>=', minReadAt)
    .execute();
}

export async function saveReading(database: Database, reading: AlertsTables['weatherReadings']) {
  await database
    .insertInto('weatherReadings')
    .values(reading)
    .onConflict((conflict) => conflict.columns(['cellKey', 'sendDate']).doUpdateSet(reading))
    .execute();
}

export async function deleteReadingsBefore(database: Database, sendDate: string): Promise<void> {
  await database.deleteFrom('weatherReadings').where('sendDate', '<', sendDate).execute();
}
