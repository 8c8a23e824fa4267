import { MIN_SAMPLE_WEIGHT, type Mosaic } from './mosaic.ts';
import type { Raster } from './raster.ts';

/** The cells along one axis that contribute to one output position. */
interface Kernel {
  outputIndex: number;
  firstCell: number;
  weights: number[];
}

interface WeightedSums {
  sums: Float64Array;
  weights: Float64Array;
}

/**
 * Samples `mosaic` at each pair of `latitudes` and `longitudes`, row by row. The cubic B-spline
 * has a smooth slope, so the cells do not show in a hillshade or a contour at any zoom.
 */
export function resampleMosaic(
  mosaic: Mosaic,
  longitudes: number[],
  latitudes: number[],
): Float64Array {
  const output = createWeightedSums(longitudes.length * latitudes.length);
  for (const raster of mosaic) {
    const { west, north, lonStep, latStep, width, height } = raster.grid;
    const columns = longitudes.map((lon) => (lon - west) / lonStep - 0.5);
    const rows = latitudes.map((lat) => (north - lat) / latStep - 0.5);
    const resampledRows = resampleRows(raster, createKernels(columns, width), columns.length);
    addResampledColumns(resampledRows, createKernels(rows, height), columns.length, output);
  }
  const { sums, weights } = output;
  for (let index = 0; index < sums.length; index++) {
    const weight = weights[index]!;
    sums[index] = weight < MIN_SAMPLE_WEIGHT ? NaN : sums[index]! / weight;
  }
  return sums;
}

function createWeightedSums(length: number): WeightedSums {
  return { sums: new Float64Array(length), weights: new Float64Array(length) };
}

function getSplineWeight(distance: number): number {
  return distance < 1 ? 2 / 3 - distance ** 2 + distance ** 3 / 2 : (2 - distance) ** 3 / 6;
}

function createKernels(cellPositions: number[], cellCount: number): Kernel[] {
  return cellPositions.flatMap((position, outputIndex) => {
    const firstCell = Math.max(0, Math.floor(position) - 1);
    const lastCell = Math.min(cellCount - 1, Math.floor(position) + 2);
    const weights: number[] = [];
    for (let cell = firstCell; cell <= lastCell; cell++)
      weights.push(getSplineWeight(Math.abs(position - cell)));
    return weights.length > 0 ? [{ outputIndex, firstCell, weights }] : [];
  });
}

function resampleRows({ grid, values }: Raster, kernels: Kernel[], outputWidth: number) {
  const { sums, weights } = createWeightedSums(grid.height * outputWidth);
  for (let row = 0; row < grid.height; row++) {
    for (const kernel of kernels) {
      const index = row * outputWidth + kernel.outputIndex;
      for (let tap = 0; tap < kernel.weights.length; tap++) {
        const value = values[row * grid.width + kernel.firstCell + tap]!;
        if (Number.isNaN(value)) continue;
        sums[index]! += value * kernel.weights[tap]!;
        weights[index]! += kernel.weights[tap]!;
      }
    }
  }
  return { sums, weights };
}

function addResampledColumns(
  rows: WeightedSums,
  kernels: Kernel[],
  width: number,
  output: WeightedSums,
): void {
  for (const kernel of kernels) {
    for (let column = 0; column < width; column++) {
      let sum = 0;
      let weight = 0;
      for (let tap = 0; tap < kernel.weights.length; tap++) {
        const rowIndex = (kernel.firstCell + tap) * width + column;
        sum += rows.sums[rowIndex]! * kernel.weights[tap]!;
        weight += rows.weights[rowIndex]! * kernel.weights[tap]!;
      }
      const index = kernel.outputIndex * width + column;
      const share = Math.min(weight, 1 - output.weights[index]!);
      if (share <= 0) continue;
      output.sums[index]! += (sum / weight) * share;
      output.weights[index]! += share;
    }
  }
}
