import type { Bounds } from '@pinecap/contracts/terrain';
import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { RasterDataset, RasterGrid } from './raster.ts';

interface NewRasterBlock {
  regionId: number;
  dataset: RasterDataset;
  minZoom: number;
  maxZoom: number;
  /** The area whose interpolated values depend on this block. */
  bounds: Bounds;
  grid: RasterGrid;
  data: Buffer;
}

export async function insertRasterBlock(
  database: Database,
  { minZoom, maxZoom, bounds, grid, ...block }: NewRasterBlock,
): Promise<void> {
  await database
    .insertInto('rasterBlocks')
    .values({
      ...block,
      zooms: `[${minZoom},${maxZoom}]`,
      bounds: bounds.join(),
      grid: JSON.stringify(grid),
    })
    .execute();
}

/** Lists the blocks that serve `bounds` at `zoom`, oldest first, without their samples. */
export function listRasterBlocks(
  database: Database,
  dataset: RasterDataset,
  bounds: Bounds,
  zoom: number,
): Promise<{ id: string; grid: RasterGrid }[]> {
  return database
    .selectFrom('rasterBlocks')
    .select(['id', 'grid'])
    .where('dataset', '=', dataset)
    .where(sql<boolean>`zooms @> ${zoom}::integer and bounds && ${bounds.join()}::box`)
    .orderBy('id')
    .execute();
}

export async function findRasterData(database: Database, id: string): Promise<Buffer | undefined> {
  const block = await database
    .selectFrom('rasterBlocks')
    .select('data')
    .where('id', '=', id)
    .executeTakeFirst();
  return block?.data;
}
