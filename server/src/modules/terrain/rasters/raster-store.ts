import type { Bounds } from '@pinecap/contracts/terrain';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../../database/connection.ts';
import { createMosaic, type Mosaic } from './mosaic.ts';
import { decodeValues } from './raster-codec.ts';
import type { RasterDataset } from './raster.ts';
import { findRasterData, listRasterBlocks } from './rasters.repository.ts';

const MAX_CACHE_BYTES = 48 * 1024 * 1024;

/** Reads raster blocks. A block never changes and its id is never reused, so none goes stale. */
export class RasterStore {
  private readonly valuesByBlockId = new LRUCache<string, Float32Array>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (values) => values.byteLength,
  });

  constructor(private readonly database: Database) {}

  /** Returns the data around `bounds`, at the resolution that suits tiles of `zoom`. */
  async readMosaic(dataset: RasterDataset, bounds: Bounds, zoom: number): Promise<Mosaic> {
    const blocks = await listRasterBlocks(this.database, dataset, bounds, zoom);
    const rasters = await Promise.all(
      blocks.map(async ({ id, grid }) => {
        const values = await this.readValues(id);
        return values ? [{ grid, values }] : [];
      }),
    );
    return createMosaic(rasters.flat(), bounds);
  }

  /** Returns undefined when an import has replaced the block since it was listed. */
  private async readValues(blockId: string): Promise<Float32Array | undefined> {
    const cachedValues = this.valuesByBlockId.get(blockId);
    if (cachedValues) return cachedValues;
    const data = await findRasterData(this.database, blockId);
    if (!data) return undefined;
    const values = await decodeValues(data);
    this.valuesByBlockId.set(blockId, values);
    return values;
  }
}
