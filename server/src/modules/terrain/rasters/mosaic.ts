import type { Point } from '@pinecap/contracts/common';
import type { Bounds } from '@pinecap/contracts/terrain';
import { intersectExtents, mergeExtents } from '../geometry/mercator.ts';
import {
  copyCells,
  createEmptyRaster,
  getEnclosingGrid,
  getGridBounds,
  type Raster,
  type RasterGrid,
} from './raster.ts';

/**
 * One raster for each cell alignment in an area, newest first. A sample takes its weight from the
 * first raster, and from the next ones only what the first lacks. Newer data therefore hides older
 * data, and files with different grids blend along their common edge.
 */
export type Mosaic = Raster[];

/** How many cells beyond a position its interpolation reads. */
export const INTERPOLATION_MARGIN_CELLS = 3;

/** A sample with less weight lies outside the data. The weight is 0.25 at a corner of the data. */
export const MIN_SAMPLE_WEIGHT = 0.24;

const ALIGNMENT_STEPS_PER_CELL = 100;

/** Joins `blocks`, which are ordered oldest first, around `bounds`. */
export function createMosaic(blocks: Raster[], bounds: Bounds): Mosaic {
  const groups = new Map<string, Raster[]>();
  for (const block of blocks.toReversed()) {
    const key = getAlignmentKey(block.grid);
    groups.set(key, [block, ...(groups.get(key) ?? [])]);
  }
  return [...groups.values()].flatMap((alignedBlocks) => joinBlocks(alignedBlocks, bounds) ?? []);
}

function getAlignmentKey({ west, north, lonStep, latStep }: RasterGrid): string {
  const getPhase = (cellCount: number) =>
    Math.round((cellCount - Math.floor(cellCount)) * ALIGNMENT_STEPS_PER_CELL) %
    ALIGNMENT_STEPS_PER_CELL;
  return [
    lonStep.toPrecision(7),
    latStep.toPrecision(7),
    getPhase(west / lonStep),
    getPhase(north / latStep),
  ].join();
}

function joinBlocks(blocks: Raster[], bounds: Bounds): Raster | undefined {
  const blockBounds = blocks.map(({ grid }) => getGridBounds(grid, INTERPOLATION_MARGIN_CELLS));
  const sharedBounds = intersectExtents(bounds, mergeExtents(blockBounds));
  if (!sharedBounds) return undefined;
  const raster = createEmptyRaster(
    getEnclosingGrid(blocks[0]!.grid, sharedBounds, INTERPOLATION_MARGIN_CELLS),
  );
  for (const block of blocks) copyCells(block, raster);
  return raster;
}

/** Interpolates bilinearly, so the centre of a cell has that cell's value. NaN means no data. */
export function sampleMosaic(mosaic: Mosaic, { lat, lon }: Point): number {
  let totalSum = 0;
  let totalWeight = 0;
  for (const { grid, values } of mosaic) {
    const x = (lon - grid.west) / grid.lonStep - 0.5;
    const y = (grid.north - lat) / grid.latStep - 0.5;
    const lastColumn = Math.min(grid.width - 1, Math.ceil(x));
    const lastRow = Math.min(grid.height - 1, Math.ceil(y));
    let sum = 0;
    let weight = 0;
    for (let row = Math.max(0, Math.floor(y)); row <= lastRow; row++) {
      for (let column = Math.max(0, Math.floor(x)); column <= lastColumn; column++) {
        const value = values[row * grid.width + column]!;
        if (Number.isNaN(value)) continue;
        const cellWeight = (1 - Math.abs(x - column)) * (1 - Math.abs(y - row));
        sum += value * cellWeight;
        weight += cellWeight;
      }
    }
    const share = Math.min(weight, 1 - totalWeight);
    if (share <= 0) continue;
    totalSum += (sum / weight) * share;
    totalWeight += share;
  }
  return totalWeight < MIN_SAMPLE_WEIGHT ? NaN : totalSum / totalWeight;
}
