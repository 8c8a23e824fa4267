import type { Bounds, Dataset } from '@pinecap/contracts/terrain';

export type RasterDataset = Exclude<Dataset, 'osm'>;

/** A longitude and latitude grid. `west` and `north` are the outer edges of the first cell. */
export interface RasterGrid {
  west: number;
  north: number;
  lonStep: number;
  latStep: number;
  width: number;
  height: number;
}

export interface Raster {
  grid: RasterGrid;
  /** Row by row from the north-west. NaN means no data. */
  values: Float32Array;
}

/** A range of cells. `right` and `bottom` are exclusive. */
export type CellWindow = [left: number, top: number, right: number, bottom: number];

export function createEmptyRaster(grid: RasterGrid): Raster {
  return { grid, values: new Float32Array(grid.width * grid.height).fill(NaN) };
}

export function getGridBounds(grid: RasterGrid, marginCells = 0): Bounds {
  return [
    grid.west - marginCells * grid.lonStep,
    grid.north - (grid.height + marginCells) * grid.latStep,
    grid.west + (grid.width + marginCells) * grid.lonStep,
    grid.north + marginCells * grid.latStep,
  ];
}

/** Returns the grid of `window`, which may extend beyond `grid`. */
export function getWindowGrid(
  grid: RasterGrid,
  [left, top, right, bottom]: CellWindow,
): RasterGrid {
  return {
    ...grid,
    west: grid.west + left * grid.lonStep,
    north: grid.north - top * grid.latStep,
    width: right - left,
    height: bottom - top,
  };
}

/** Returns the smallest grid that is aligned with `grid` and contains `bounds` and a margin. */
export function getEnclosingGrid(grid: RasterGrid, bounds: Bounds, marginCells = 0): RasterGrid {
  const [west, south, east, north] = bounds;
  return getWindowGrid(grid, [
    Math.floor((west - grid.west) / grid.lonStep) - marginCells,
    Math.floor((grid.north - north) / grid.latStep) - marginCells,
    Math.ceil((east - grid.west) / grid.lonStep) + marginCells,
    Math.ceil((grid.north - south) / grid.latStep) + marginCells,
  ]);
}

/** Returns a grid over `bounds` whose cell edges are multiples of `step` degrees. */
export function createAlignedGrid(bounds: Bounds, step: number): RasterGrid {
  const origin = { west: 0, north: 0, lonStep: step, latStep: step, width: 0, height: 0 };
  return getEnclosingGrid(origin, bounds);
}

/** Copies the cells of `source` that have data into `target`. The two grids must be aligned. */
export function copyCells(source: Raster, target: Raster): void {
  const left = Math.round((source.grid.west - target.grid.west) / target.grid.lonStep);
  const top = Math.round((target.grid.north - source.grid.north) / target.grid.latStep);
  const right = Math.min(target.grid.width, left + source.grid.width);
  const bottom = Math.min(target.grid.height, top + source.grid.height);
  for (let row = Math.max(0, top); row < bottom; row++) {
    const sourceOffset = (row - top) * source.grid.width - left;
    for (let column = Math.max(0, left); column < right; column++) {
      const value = source.values[sourceOffset + column]!;
      if (!Number.isNaN(value)) target.values[row * target.grid.width + column] = value;
    }
  }
}

/** Halves the resolution. Each cell is the mean of those of its four cells that have data. */
export function downsampleRaster({ grid, values }: Raster): Raster {
  const width = Math.ceil(grid.width / 2);
  const height = Math.ceil(grid.height / 2);
  const sums = new Float32Array(width * height);
  const counts = new Uint8Array(width * height);
  for (let row = 0; row < grid.height; row++) {
    for (let column = 0; column < grid.width; column++) {
      const value = values[row * grid.width + column]!;
      if (Number.isNaN(value)) continue;
      const index = (row >> 1) * width + (column >> 1);
      sums[index]! += value;
      counts[index]!++;
    }
  }
  return {
    grid: { ...grid, lonStep: grid.lonStep * 2, latStep: grid.latStep * 2, width, height },
    values: sums.map((sum, index) => sum / counts[index]!),
  };
}

/** Splits `window` into squares of `size` cells. Those at the right and bottom may be smaller. */
export function splitWindow([left, top, right, bottom]: CellWindow, size: number): CellWindow[] {
  const windows: CellWindow[] = [];
  for (let y = top; y < bottom; y += size) {
    for (let x = left; x < right; x += size)
      windows.push([x, y, Math.min(right, x + size), Math.min(bottom, y + size)]);
  }
  return windows;
}
