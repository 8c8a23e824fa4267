import { stat } from 'node:fs/promises';
import { fromFile, type GeoTIFFImage, type TypedArray } from 'geotiff';
import type { CellWindow } from '../../rasters/raster.ts';
import { createFileError, type InputFile } from '../input-file.ts';
import { type Georeference, readGeoreference } from './georeference.ts';

/** The first band of a GeoTIFF. */
export interface GeoTiffBand extends Georeference {
  width: number;
  height: number;
  bitsPerSample: number;
  noDataValue: number | null;
  readWindow(window: CellWindow): Promise<TypedArray>;
}

/** Opens and validates `file`, passes it to `action`, and closes it. */
export async function readGeoTiff<Result>(
  file: InputFile,
  action: (band: GeoTiffBand) => Promise<Result>,
): Promise<Result> {
  const throwFileError = (error: unknown): never => {
    throw createFileError(file, error);
  };
  const tiff = await fromFile(file.path).catch((error: Error) =>
    throwFileError(`it is not a readable GeoTIFF (${error.message})`),
  );
  try {
    const image = await tiff.getImage().catch(throwFileError);
    return await action(await openBand(image, file).catch(throwFileError));
  } finally {
    await tiff.close();
  }
}

async function openBand(image: GeoTIFFImage, file: InputFile): Promise<GeoTiffBand> {
  await assertComplete(image, file);
  const bandCount = image.getSamplesPerPixel();
  if (bandCount > 2) throw new Error(`expected one band of values, found ${bandCount} bands`);
  return {
    ...readGeoreference(image),
    width: image.getWidth(),
    height: image.getHeight(),
    bitsPerSample: image.getBitsPerSample(),
    noDataValue: image.getGDALNoData(),
    readWindow: (window) =>
      image.readRasters({ window, samples: [0], interleave: true }).catch((error: unknown) => {
        throw createFileError(file, `its image data cannot be decoded (${String(error)})`);
      }),
  };
}

/** The library reads missing bytes as zeros, which would pass for sea level. */
async function assertComplete({ fileDirectory, isTiled }: GeoTIFFImage, file: InputFile) {
  const offsets = await fileDirectory.loadValue(isTiled ? 'TileOffsets' : 'StripOffsets');
  const byteCounts = await fileDirectory.loadValue(isTiled ? 'TileByteCounts' : 'StripByteCounts');
  if (!offsets || !byteCounts) throw new Error('it is truncated or has no image data');
  const { size } = await stat(file.path);
  for (let index = 0; index < offsets.length; index++) {
    const end = Number(offsets[index]) + Number(byteCounts[index]);
    if (end > size)
      throw new Error(`it is truncated: expected ${end} bytes or more, found ${size}`);
  }
}
