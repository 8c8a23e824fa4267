import { Readable } from 'node:stream';
import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { createPlaceBatches, type PlaceBatch, type PlaceRecords } from './place-batch.ts';

export const TOWNS_SOURCE = 'bundled:towns';

export interface BundledSource {
  source: string;
  version: string;
}

/**
 * Replaces all places of `source` with `records` inside `transaction`, and returns their count.
 * It holds a few batches in memory. Searches see the old places until the commit.
 */
export async function replacePlaces(
  transaction: Database,
  source: string,
  records: PlaceRecords,
): Promise<number> {
  await sql`select pg_advisory_xact_lock(hashtext('places'))`.execute(transaction);
  const firstId = await getNextPlaceId(transaction);
  let placeCount = 0;
  // The stream reads ahead, so the next batch is parsed while PostgreSQL inserts this one.
  const batches: AsyncIterable<PlaceBatch> = Readable.from(
    createPlaceBatches(source, records, firstId),
    { highWaterMark: 2 },
  );
  for await (const batch of batches) {
    await insertBatch(transaction, batch);
    placeCount += batch.places.length;
  }
  // With statistics that lack the new rows, the joins below would be planned as nested loops.
  await sql`analyze places (id, source, geonames_id, country_code), place_terms`.execute(
    transaction,
  );
  await deleteReplacedPlaces(transaction, source, firstId);
  await inferMissingAreas(transaction, firstId);
  return placeCount;
}

/** Replaces the places of a bundled source and records its version, in one transaction. */
export async function replaceBundledPlaces(
  database: Database,
  bundle: BundledSource,
  records: PlaceRecords,
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await replacePlaces(transaction, bundle.source, records);
    await transaction
      .insertInto('bundledPlaceSources')
      .values(bundle)
      .onConflict((conflict) => conflict.column('source').doUpdateSet(bundle))
      .execute();
  });
}

export async function isBundleLoaded(database: Database, bundle: BundledSource): Promise<boolean> {
  const stored = await database
    .selectFrom('bundledPlaceSources')
    .select('version')
    .where('source', '=', bundle.source)
    .executeTakeFirst();
  return stored?.version === bundle.version;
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

/**
 * OpenStreetMap nodes name no country or region. Each new place without a country takes those
 * that its three nearest towns, within about 15 km, agree on.
 */
async function inferMissingAreas(transaction: Database, firstNewId: number): Promise<void> {
  await sql`
    with added as materialized (
      select id, lat, lon,
        floor(lat * 10) + row_offset as grid_row, floor(lon * 10) + column_offset as grid_column
      from places, generate_series(-1, 1) as row_offset, generate_series(-1, 1) as column_offset
      where id >= ${firstNewId} and country_code is null
    ), neighbors as (
      select added.id, towns.country_code, towns.region, towns.area_words, row_number() over (
        partition by added.id
        order by point(towns.lat - added.lat, (towns.lon - added.lon) * cosd(added.lat)) <-> point(0, 0)
      ) as distance_rank
      from added join places towns
        on floor(towns.lat * 10) = grid_row and floor(towns.lon * 10) = grid_column
      where towns.source = ${TOWNS_SOURCE}
    ), areas as (
      select id, min(country_code) as country_code,
        case when min(region) = max(region) then min(region) end as region,
        string_agg(distinct area_words, ' ') as area_words
      from neighbors where distance_rank <= 3
      group by id having min(country_code) = max(country_code)
    )
    update places
    set country_code = areas.country_code, region = areas.region, area_words = areas.area_words
    from areas where places.id = areas.id
  `.execute(transaction);
}
