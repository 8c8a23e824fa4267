import type { Point } from '@pinecap/contracts/common';
import type { RasterGrid } from '@pinecap/server/modules/terrain/rasters/raster.ts';
import { type GeotiffWriterMetadata, writeArrayBuffer } from 'geotiff';

/** Returns the centre of each cell, row by row from the north-west. */
export function listCellCenters(grid: RasterGrid): Point[] {
  return Array.from({ length: grid.width * grid.height }, (_, index) => ({
    lat: grid.north - (Math.floor(index / grid.width) + 0.5) * grid.latStep,
    lon: grid.west + ((index % grid.width) + 0.5) * grid.lonStep,
  }));
}

/** Encodes one band in EPSG:4326, unless `metadata` says otherwise. */
export function encodeGeoTiff(
  grid: RasterGrid,
  values: Float32Array | Uint8Array,
  metadata?: GeotiffWriterMetadata,
): Buffer {
  const bytes = writeArrayBuffer(values, {
    width: grid.width,
    height: grid.height,
    ModelPixelScale: [grid.lonStep, grid.latStep, 0],
    ModelTiepoint: [0, 0, 0, grid.west, grid.north, 0],
    GTModelTypeGeoKey: 2,
    GeographicTypeGeoKey: 4326,
    ...metadata,
  });
  return Buffer.from(bytes);
}
