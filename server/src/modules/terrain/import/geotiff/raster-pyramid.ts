import { type Bounds, MAX_TILE_ZOOM, TILE_LAYER_SPECS } from '@pinecap/contracts/terrain';
import { INTERPOLATION_MARGIN_CELLS } from '../../rasters/mosaic.ts';
import { encodeValues } from '../../rasters/raster-codec.ts';
import {
  type CellWindow,
  copyCells,
  createEmptyRaster,
  downsampleRaster,
  getGridBounds,
  getWindowGrid,
  type Raster,
  type RasterDataset,
  splitWindow,
} from '../../rasters/raster.ts';
import { insertRasterBlock } from '../../rasters/rasters.repository.ts';
import { CoverageGrid } from '../coverage-grid.ts';
import { type ImportContext, type ProgressCallback, runWithProgress } from '../import-context.ts';
import type { RasterSource } from './raster-source.ts';

const BLOCK_SIZE = 256;
const READ_WINDOW_SIZE = 1024;
const MIN_RASTER_ZOOM = TILE_LAYER_SPECS.hillshade.minZoom;

/**
 * Stores `source` as level 0, and one level of half the resolution for each lower zoom. The levels
 * are built depth first, so memory holds one window for each. Returns the boxes that have data.
 */
export async function storePyramid(
  context: ImportContext,
  dataset: RasterDataset,
  label: string,
  source: RasterSource,
): Promise<Bounds[]> {
  const { width, height, latStep } = source.grid;
  // From this zoom, a tile spans at most one block of level 0.
  const nativeZoom = Math.max(MIN_RASTER_ZOOM, Math.ceil(Math.log2(360 / (BLOCK_SIZE * latStep))));
  const coverage = new CoverageGrid();

  async function storeLevel(level: number, window: CellWindow, onProgress: ProgressCallback) {
    let raster: Raster;
    if (level === 0) {
      raster = await source.readWindow(window);
      coverage.addRaster(raster);
      onProgress(raster.values.length);
    } else {
      raster = createOverview(source, window, 2 ** level);
      for (const quadrant of splitWindow(window, READ_WINDOW_SIZE * 2 ** (level - 1)))
        copyCells(downsampleRaster(await storeLevel(level - 1, quadrant, onProgress)), raster);
    }
    const minZoom = nativeZoom - level;
    const maxZoom = level === 0 ? MAX_TILE_ZOOM : minZoom;
    await storeBlocks(context, raster, { dataset, minZoom, maxZoom });
    return raster;
  }

  await runWithProgress(context, label, width * height, (onProgress) =>
    storeLevel(nativeZoom - MIN_RASTER_ZOOM, [0, 0, width, height], onProgress),
  );
  return coverage.getBoxes(getGridBounds(source.grid));
}

function createOverview(source: RasterSource, window: CellWindow, scale: number): Raster {
  const grid = getWindowGrid(source.grid, window);
  return createEmptyRaster({
    ...grid,
    lonStep: grid.lonStep * scale,
    latStep: grid.latStep * scale,
    width: Math.ceil(grid.width / scale),
    height: Math.ceil(grid.height / scale),
  });
}

async function storeBlocks(
  { transaction, regionId }: ImportContext,
  raster: Raster,
  level: { dataset: RasterDataset; minZoom: number; maxZoom: number },
): Promise<void> {
  for (const window of splitWindow([0, 0, raster.grid.width, raster.grid.height], BLOCK_SIZE)) {
    const block = createEmptyRaster(getWindowGrid(raster.grid, window));
    copyCells(raster, block);
    if (block.values.every(Number.isNaN)) continue;
    await insertRasterBlock(transaction, {
      ...level,
      regionId,
      grid: block.grid,
      bounds: getGridBounds(block.grid, INTERPOLATION_MARGIN_CELLS),
      data: await encodeValues(block.values),
    });
  }
}
