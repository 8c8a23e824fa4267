import type { Bounds, Coverage } from '@pinecap/contracts/terrain';
import { hasOverlap, intersectExtents, mergeExtents } from '../../geometry/mercator.ts';
import {
  createAlignedGrid,
  createEmptyRaster,
  getGridBounds,
  getWindowGrid,
  type Raster,
  splitWindow,
} from '../../rasters/raster.ts';
import { COVERAGE_CELLS_PER_DEGREE } from '../coverage-grid.ts';
import { isInEurope } from '../europe.ts';
import type { ImportContext } from '../import-context.ts';
import { createFileError, type InputFile } from '../input-file.ts';
import { type ConiferScheme, COVER_BY_CLASS, detectConiferScheme } from './conifer-classes.ts';
import { type GeoTiffBand, readGeoTiff } from './geotiff-reader.ts';
import { storePyramid } from './raster-pyramid.ts';
import { createWarpedSource } from './raster-source.ts';

/** A cell is about 55 m high, half the size of the published data's cells. */
const CELLS_PER_DEGREE = 2048;

/** Stores the conifer cover around `regionBoxes`, as far as it lies in Europe. */
export function importConifers(
  context: ImportContext,
  file: InputFile,
  regionBoxes: Bounds[],
  chosenScheme?: ConiferScheme,
): Promise<Coverage['areas'][number]> {
  return readGeoTiff(file, async (band) => {
    const convertClass = createClassConverter(file, band, chosenScheme);
    const sharedBounds = intersectExtents(mergeExtents(regionBoxes), band.bounds);
    if (!sharedBounds) throw createFileError(file, 'it does not overlap the region');

    const bounds = getGridBounds(createAlignedGrid(sharedBounds, 1 / COVERAGE_CELLS_PER_DEGREE));
    const grid = createAlignedGrid(bounds, 1 / CELLS_PER_DEGREE);
    const source = createWarpedSource(band, grid, convertClass);
    const boxes = await storePyramid(context, 'conifers', file.name, {
      grid,
      async readWindow(window) {
        // The rectangle around a country with distant islands is mostly sea.
        const windowGrid = getWindowGrid(grid, window);
        const isNeeded = regionBoxes.some((box) => hasOverlap(box, getGridBounds(windowGrid)));
        if (!isNeeded) return createEmptyRaster(windowGrid);
        return eraseOutsideEurope(await source.readWindow(window));
      },
    });
    return { dataset: 'conifers', credit: 'Copernicus', boxes };
  });
}

function createClassConverter(file: InputFile, band: GeoTiffBand, chosenScheme?: ConiferScheme) {
  const scheme = chosenScheme ?? detectConiferScheme(file.name, band.projectionCode);
  if (!scheme) {
    throw createFileError(
      file,
      'its classes are ambiguous. Pass --conifer-classes leaf-type (2 is conifer) or ' +
        '--conifer-classes forest-type (1 and 3 are conifer, 5 is mixed).',
    );
  }
  const coverByClass = COVER_BY_CLASS[scheme];
  return function convertClass(sample: number): number {
    const cover = coverByClass[sample];
    if (cover !== undefined) return cover;
    if (sample === band.noDataValue || Number.isNaN(sample)) return NaN;
    throw createFileError(file, `the value ${sample} is not a class of ${scheme}`);
  };
}

/** Erases whole coverage cells, so the shading ends exactly where "no data" is reported. */
function eraseOutsideEurope(raster: Raster): Raster {
  const { grid, values } = raster;
  const size = CELLS_PER_DEGREE / COVERAGE_CELLS_PER_DEGREE;
  for (const [left, top, right, bottom] of splitWindow([0, 0, grid.width, grid.height], size)) {
    const lat = grid.north - ((top + bottom) / 2) * grid.latStep;
    const lon = grid.west + ((left + right) / 2) * grid.lonStep;
    if (isInEurope({ lat, lon })) continue;
    for (let row = top; row < bottom; row++)
      values.fill(NaN, row * grid.width + left, row * grid.width + right);
  }
  return raster;
}
