import type { Coverage } from '@pinecap/contracts/terrain';
import { createAlignedGrid } from '../../rasters/raster.ts';
import type { ImportContext } from '../import-context.ts';
import { createFileError, type InputFile } from '../input-file.ts';
import { type GeoTiffBand, readGeoTiff } from './geotiff-reader.ts';
import { storePyramid } from './raster-pyramid.ts';
import { createDirectSource, createWarpedSource, type RasterSource } from './raster-source.ts';

/** Files mark voids with values such as -32768 or -9999, and do not always declare them. */
const MIN_ELEVATION_METERS = -500;
const MAX_ELEVATION_METERS = 9000;
/** About 7 m. Finer files are resampled to it. */
const MIN_CELL_DEGREES = 2 ** -14;

const CREDITS_BY_FILE_NAME = [
  { pattern: /copernicus/i, credit: 'Copernicus' },
  { pattern: /srtm/i, credit: 'NASA SRTM' },
];

export async function importElevation(
  context: ImportContext,
  file: InputFile,
): Promise<Coverage['areas'][number]> {
  const boxes = await readGeoTiff(file, (band) => {
    if (band.bitsPerSample <= 8)
      throw createFileError(file, 'expected elevations in metres, found an 8-bit image');
    return storePyramid(context, 'elevation', file.name, createElevationSource(band));
  });
  if (boxes.length === 0) {
    throw createFileError(
      file,
      `it has no elevation between ${MIN_ELEVATION_METERS} and ${MAX_ELEVATION_METERS} m`,
    );
  }
  const credit = CREDITS_BY_FILE_NAME.find(({ pattern }) => pattern.test(file.name))?.credit;
  return { dataset: 'elevation', credit: credit ?? null, boxes };
}

function createElevationSource(band: GeoTiffBand): RasterSource {
  const { noDataValue, geographicGrid, cellHeightDegrees } = band;
  const convertSample = (sample: number) =>
    sample !== noDataValue && sample >= MIN_ELEVATION_METERS && sample <= MAX_ELEVATION_METERS
      ? sample
      : NaN;
  if (geographicGrid && cellHeightDegrees >= MIN_CELL_DEGREES)
    return createDirectSource(band, geographicGrid, convertSample);

  // A power of two puts all files of similar resolution on one grid.
  const step = Math.max(MIN_CELL_DEGREES, 2 ** Math.floor(Math.log2(cellHeightDegrees)));
  return createWarpedSource(band, createAlignedGrid(band.bounds, step), convertSample);
}
