import { getExtent, type Position } from '../../geometry/mercator.ts';
import {
  type CellWindow,
  copyCells,
  createEmptyRaster,
  getWindowGrid,
  type Raster,
  type RasterGrid,
  splitWindow,
} from '../../rasters/raster.ts';
import type { GeoTiffBand } from './geotiff-reader.ts';

/** Positions are projected exactly at this spacing along a row, and interpolated in between. */
const PROJECTION_STRIDE_CELLS = 64;
/** Bounds the memory for a file whose cells are much smaller than those of the target. */
const MAX_READ_SIZE_CELLS = 2048;

/** A raster of any size that is read one window at a time. */
export interface RasterSource {
  grid: RasterGrid;
  readWindow(window: CellWindow): Promise<Raster>;
}

/** Converts a sample of the file to the stored value. NaN means no data. */
type SampleConverter = (sample: number) => number;

/** Reads the cells of `band`, which lie on `grid`, without resampling. */
export function createDirectSource(
  band: GeoTiffBand,
  grid: RasterGrid,
  convertSample: SampleConverter,
): RasterSource {
  return {
    grid,
    readWindow: async (window) => ({
      grid: getWindowGrid(grid, window),
      values: await readValues(band, window, convertSample),
    }),
  };
}

/** Resamples `band` bilinearly from its own projection to `grid`. */
export function createWarpedSource(
  band: GeoTiffBand,
  grid: RasterGrid,
  convertSample: SampleConverter,
): RasterSource {
  const partSize = Math.ceil((MAX_READ_SIZE_CELLS * band.cellHeightDegrees) / grid.latStep);
  return {
    grid,
    async readWindow(window) {
      const raster = createEmptyRaster(getWindowGrid(grid, window));
      for (const part of splitWindow(window, partSize))
        copyCells(await warpBand(band, getWindowGrid(grid, part), convertSample), raster);
      return raster;
    },
  };
}

async function readValues(band: GeoTiffBand, window: CellWindow, convertSample: SampleConverter) {
  const values = new Float32Array(await band.readWindow(window));
  for (let index = 0; index < values.length; index++) values[index] = convertSample(values[index]!);
  return values;
}

async function warpBand(band: GeoTiffBand, grid: RasterGrid, convertSample: SampleConverter) {
  const raster = createEmptyRaster(grid);
  const anchorRows = projectAnchors(band, grid);
  const [minX, minY, maxX, maxY] = getExtent(anchorRows.flat());
  const left = Math.max(0, Math.floor(minX) - 1);
  const top = Math.max(0, Math.floor(minY) - 1);
  const right = Math.min(band.width, Math.ceil(maxX) + 1);
  const bottom = Math.min(band.height, Math.ceil(maxY) + 1);
  if (!(left < right && top < bottom)) return raster;

  const values = await readValues(band, [left, top, right, bottom], convertSample);
  anchorRows.forEach((anchors, row) => {
    for (let column = 0; column < grid.width; column++) {
      const anchorIndex = Math.floor(column / PROJECTION_STRIDE_CELLS);
      const fraction = column / PROJECTION_STRIDE_CELLS - anchorIndex;
      const start = anchors[anchorIndex]!;
      const end = anchors[anchorIndex + 1]!;
      const x = start.x + (end.x - start.x) * fraction - left;
      const y = start.y + (end.y - start.y) * fraction - top;
      raster.values[row * grid.width + column] = interpolateCells(values, right - left, x, y);
    }
  });
  return raster;
}

function projectAnchors(band: GeoTiffBand, grid: RasterGrid): Position[][] {
  const anchorCount = Math.ceil(grid.width / PROJECTION_STRIDE_CELLS) + 1;
  return Array.from({ length: grid.height }, (_row, row) =>
    Array.from({ length: anchorCount }, (_anchor, anchorIndex) =>
      band.locatePoint({
        lat: grid.north - (row + 0.5) * grid.latStep,
        lon: grid.west + (anchorIndex * PROJECTION_STRIDE_CELLS + 0.5) * grid.lonStep,
      }),
    ),
  );
}

/** Interpolates bilinearly, or takes the nearest cell when a neighbour has no data. */
function interpolateCells(values: Float32Array, width: number, x: number, y: number): number {
  const height = values.length / width;
  if (!(x >= 0 && x < width && y >= 0 && y < height)) return NaN;
  const centerX = Math.min(Math.max(x - 0.5, 0), width - 1);
  const centerY = Math.min(Math.max(y - 0.5, 0), height - 1);
  const left = Math.floor(centerX);
  const right = Math.ceil(centerX);
  const upperOffset = Math.floor(centerY) * width;
  const lowerOffset = Math.ceil(centerY) * width;
  const upper = mixValues(
    values[upperOffset + left]!,
    values[upperOffset + right]!,
    centerX - left,
  );
  const lower = mixValues(
    values[lowerOffset + left]!,
    values[lowerOffset + right]!,
    centerX - left,
  );
  const value = mixValues(upper, lower, centerY - Math.floor(centerY));
  return Number.isNaN(value) ? values[Math.floor(y) * width + Math.floor(x)]! : value;
}

function mixValues(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}
