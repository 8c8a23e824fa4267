import type { Coverage } from '@pinecap/contracts/terrain';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';

/** Makes other imports and removals wait until `transaction` ends. Readers do not wait. */
export async function lockRegions(transaction: Database): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtext('regions'))`.execute(transaction);
}

export async function insertRegion(
  database: Database,
  name: string,
  importedAt: Date,
): Promise<number> {
  const { id } = await database
    .insertInto('regions')
    .values({ name, importedAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function updateCoverage(
  database: Database,
  regionId: number,
  areas: Coverage['areas'],
): Promise<void> {
  await database
    .updateTable('regions')
    .set({ coverage: JSON.stringify(areas) })
    .where('id', '=', regionId)
    .execute();
}

/** Deletes the region with all its data, and returns whether it existed. */
export async function deleteRegion(database: Database, name: string): Promise<boolean> {
  const result = await database.deleteFrom('regions').where('name', '=', name).executeTakeFirst();
  return result.numDeletedRows > 0;
}

export function listRegions(database: Database) {
  return database
    .selectFrom('regions')
    .select(['id', 'name', 'importedAt'])
    .orderBy('id')
    .execute();
}

export async function listCoverageAreas(database: Database): Promise<Coverage['areas']> {
  const regions = await database.selectFrom('regions').select('coverage').orderBy('id').execute();
  return regions.flatMap(({ coverage }) => coverage);
}
