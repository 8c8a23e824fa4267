import type { Point } from '@pinecap/contracts/common';
import type { Bounds } from '@pinecap/contracts/terrain';
import { intersectExtents } from '../geometry/mercator.ts';
import type { Raster } from '../rasters/raster.ts';

export const COVERAGE_CELLS_PER_DEGREE = 32;
const SAMPLES_PER_CELL_SIDE = 8;
const WORLD_BOUNDS: Bounds = [-180, -90, 180, 90];

/** Records where a dataset has data, in cells of about 3 km. */
export class CoverageGrid {
  private readonly columnsByRow = new Map<number, Set<number>>();

  /** Up to `maxGapCells` empty cells between two cells of a row count as covered. */
  constructor(private readonly maxGapCells = 0) {}

  addPoint({ lat, lon }: Point): void {
    const row = Math.floor(lat * COVERAGE_CELLS_PER_DEGREE);
    const columns = this.columnsByRow.get(row) ?? new Set();
    this.columnsByRow.set(row, columns.add(Math.floor(lon * COVERAGE_CELLS_PER_DEGREE)));
  }

  addRaster({ grid, values }: Raster): void {
    const sampleStep = 1 / (COVERAGE_CELLS_PER_DEGREE * SAMPLES_PER_CELL_SIDE);
    const strideX = grid.width / Math.ceil((grid.width * grid.lonStep) / sampleStep);
    const strideY = grid.height / Math.ceil((grid.height * grid.latStep) / sampleStep);
    for (let y = strideY / 2; y < grid.height; y += strideY) {
      for (let x = strideX / 2; x < grid.width; x += strideX) {
        if (Number.isNaN(values[Math.floor(y) * grid.width + Math.floor(x)])) continue;
        this.addPoint({ lat: grid.north - y * grid.latStep, lon: grid.west + x * grid.lonStep });
      }
    }
  }

  /** Returns the covered cells inside `clipBounds` as few rectangles. */
  getBoxes(clipBounds = WORLD_BOUNDS): Bounds[] {
    const cellBoxes: Bounds[] = [];
    const lastBoxByRun = new Map<string, Bounds>();
    for (const [row, columns] of [...this.columnsByRow].sort(
      ([first], [second]) => first - second,
    )) {
      for (const run of this.getRuns(columns)) {
        const lastBox = lastBoxByRun.get(run.join());
        if (lastBox?.[3] === row) {
          lastBox[3] = row + 1;
        } else {
          const box: Bounds = [run[0], row, run[1], row + 1];
          lastBoxByRun.set(run.join(), box);
          cellBoxes.push(box);
        }
      }
    }
    return cellBoxes
      .map((box) => box.map((edge) => edge / COVERAGE_CELLS_PER_DEGREE) as Bounds)
      .map((box) => intersectExtents(box, clipBounds))
      .filter((box) => box !== undefined);
  }

  private getRuns(columns: Set<number>): [start: number, end: number][] {
    const runs: [number, number][] = [];
    for (const column of [...columns].sort((first, second) => first - second)) {
      const lastRun = runs.at(-1);
      if (lastRun && column - lastRun[1] <= this.maxGapCells) lastRun[1] = column + 1;
      else runs.push([column, column + 1]);
    }
    return runs;
  }
}
