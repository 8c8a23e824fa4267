import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { createPlaceBatches, type PlaceBatch, type PlaceRecords } from './place-batch.ts';

/**
 * Replaces all places of `source` with `records` inside `transaction`, and returns their count.
 * It holds one batch in memory. Searches see the old places until the commit.
 */
export async function replacePlaces(
  transaction: Database,
  source: string,
  records: PlaceRecords,
): Promise<number> {
  await sql`select pg_advisory_xact_lock(hashtext('places'))`.execute(transaction);
  const firstId = await getNextPlaceId(transaction);
  let placeCount = 0;
  for await (const batch of createPlaceBatches(source, records, firstId)) {
    await insertBatch(transaction, batch);
    placeCount += batch.places.length;
  }
  await deleteReplacedPlaces(transaction, source, firstId);
  return placeCount;
}

async function getNextPlaceId(transaction: Database): Promise<number> {
  const { maxId } = await transaction
    .selectFrom('places')
    .select(({ fn }) => fn.max<string | null>('id').as('maxId'))
    .executeTakeFirstOrThrow();
  return Number(maxId) + 1;
}

async function insertBatch(transaction: Database, { places, terms }: PlaceBatch): Promise<void> {
  await sql`
    with inserted_places as (
      insert into places
      select * from json_populate_recordset(null::places, ${JSON.stringify(places)})
    )
    insert into place_terms (place_id, cell, origin, term)
    select
      unnest(${terms.placeIds}::bigint[]),
      unnest(${terms.cells}::integer[]),
      unnest(${terms.origins}::smallint[]),
      unnest(${terms.texts}::text[])
  `.execute(transaction);
}

async function deleteReplacedPlaces(transaction: Database, source: string, firstNewId: number) {
  await sql`
    with replaced as (
      select id from places where id < ${firstNewId} and source = ${source}
      union
      select stored.id
      from places stored join places added using (geonames_id)
      where stored.id < ${firstNewId} and added.id >= ${firstNewId}
    ), deleted_places as (
      delete from places where id in (select id from replaced)
    )
    delete from place_terms
    where exists (select from replaced) and place_id in (select id from replaced)
  `.execute(transaction);
}
