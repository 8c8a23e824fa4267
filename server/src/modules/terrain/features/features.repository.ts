import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { Extent, TileAddress } from '../geometry/mercator.ts';
import type { FeatureLayer } from './map-feature.ts';
import type { MapLabel } from './map-label.ts';

const INSERT_BATCH_SIZE = 1000;

/** Some of the encoded features of one tile. */
export interface TileFragment extends TileAddress {
  layer: FeatureLayer;
  data: Buffer;
}

/** Creates the table in which `transaction` collects fragments, in the order of the source file. */
export async function createFragmentTable(transaction: Database): Promise<void> {
  await sql`
    create temporary table tile_fragments (layer text, z smallint, x integer, y integer, data bytea)
    on commit drop;
    alter table tile_fragments alter data set storage external;
  `.execute(transaction);
}

export async function insertFragments(
  transaction: Database,
  fragments: TileFragment[],
): Promise<void> {
  for (const batch of splitIntoBatches(fragments)) {
    await transaction
      .withTables<{ tileFragments: TileFragment }>()
      .insertInto('tileFragments')
      .values(batch)
      .execute();
  }
}

/** Joins the fragments into one row for each tile. PostgreSQL sorts on disk when it must. */
export async function mergeFragments(transaction: Database, regionId: number): Promise<void> {
  await sql`
    insert into feature_tiles (layer, z, x, y, region_id, data)
    select layer, z, x, y, ${regionId}, string_agg(data, '')
    from tile_fragments
    group by layer, z, x, y
  `.execute(transaction);
}

/** Returns the encoded features of a stored tile, from all regions. */
export async function readFeatureTile(
  database: Database,
  layer: FeatureLayer,
  { z, x, y }: TileAddress,
): Promise<Buffer> {
  const rows = await database
    .selectFrom('featureTiles')
    .select('data')
    .where(({ and }) => and({ layer, z, x, y }))
    .orderBy('regionId')
    .execute();
  return Buffer.concat(rows.map(({ data }) => data));
}

export async function insertLabels(
  database: Database,
  regionId: number,
  labels: MapLabel[],
): Promise<void> {
  for (const batch of splitIntoBatches(labels)) {
    await database
      .insertInto('mapLabels')
      .values(batch.map((label) => ({ ...label, regionId })))
      .execute();
  }
}

export function listLabels(
  database: Database,
  [minX, minY, maxX, maxY]: Extent,
  zoom: number,
): Promise<MapLabel[]> {
  // A list of zooms, unlike a range, lets the index narrow each of them down by x.
  const minZooms = Array.from({ length: zoom + 1 }, (_, index) => index);
  return database
    .selectFrom('mapLabels')
    .select(['kind', 'name', 'elevationMeters', 'priority', 'minZoom', 'x', 'y'])
    .where('minZoom', 'in', minZooms)
    .where(({ between }) => between('x', Math.floor(minX), Math.ceil(maxX)))
    .where(({ between }) => between('y', Math.floor(minY), Math.ceil(maxY)))
    .orderBy('priority', 'desc')
    .orderBy('x')
    .orderBy('y')
    .orderBy('name')
    .execute();
}

function* splitIntoBatches<Item>(items: Item[]): Generator<Item[]> {
  for (let start = 0; start < items.length; start += INSERT_BATCH_SIZE)
    yield items.slice(start, start + INSERT_BATCH_SIZE);
}
