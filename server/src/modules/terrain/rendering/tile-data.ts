import type { Database } from '../../../database/connection.ts';
import { listLabels, readFeatureTile } from '../features/features.repository.ts';
import {
  decodeFeatures,
  FEATURE_SPECS,
  type FeatureLayer,
  type MapFeature,
  MAX_FEATURE_TILE_ZOOM,
} from '../features/map-feature.ts';
import type { MapLabel } from '../features/map-label.ts';
import {
  convertToPixels,
  getExtent,
  getLatitude,
  getLongitude,
  getTileBounds,
  getTileExtent,
  getTileSpan,
  hasOverlap,
  TILE_PIXELS,
  type TileAddress,
} from '../geometry/mercator.ts';
import { RasterStore } from '../rasters/raster-store.ts';
import type { RasterDataset } from '../rasters/raster.ts';
import { resampleMosaic } from '../rasters/resample.ts';

const FEATURE_MARGIN_PIXELS = 24;

/** A square of raster samples over a tile and its margin. */
export interface Field {
  values: Float64Array;
  /** Samples along one side, including both margins. */
  size: number;
  latitudes: number[];
}

/** Reads what a tile shows. Positions are in pixels from the tile's top left corner. */
export class TileData {
  private readonly rasters: RasterStore;

  constructor(private readonly database: Database) {
    this.rasters = new RasterStore(database);
  }

  /** The samples of neighbouring tiles coincide in their margins, so tiles join without a seam. */
  async readField(
    dataset: RasterDataset,
    tile: TileAddress,
    samplesPerTile: number,
    marginSamples: number,
  ): Promise<Field> {
    const size = samplesPerTile + 2 * marginSamples;
    const span = getTileSpan(tile.z);
    const offsets = Array.from(
      { length: size },
      (_, index) => (index - marginSamples + 0.5) / samplesPerTile,
    );
    const longitudes = offsets.map((offset) => getLongitude((tile.x + offset) * span));
    const latitudes = offsets.map((offset) => getLatitude((tile.y + offset) * span));
    const bounds = getTileBounds(tile, (marginSamples / samplesPerTile) * TILE_PIXELS);
    const mosaic = await this.rasters.readMosaic(dataset, bounds, tile.z);
    return { values: resampleMosaic(mosaic, longitudes, latitudes), size, latitudes };
  }

  async readFeatures(layer: FeatureLayer, tile: TileAddress): Promise<MapFeature[]> {
    const shift = Math.max(0, tile.z - MAX_FEATURE_TILE_ZOOM);
    const storedTile = { z: tile.z - shift, x: tile.x >> shift, y: tile.y >> shift };
    const extent = getTileExtent(tile, FEATURE_MARGIN_PIXELS);
    return decodeFeatures(await readFeatureTile(this.database, layer, storedTile))
      .filter(({ kind }) => tile.z >= FEATURE_SPECS[kind].minZoom)
      .filter(({ paths }) => paths.some((path) => hasOverlap(getExtent(path), extent)))
      .map(({ kind, paths }) => ({
        kind,
        paths: paths.map((path) => path.map((position) => convertToPixels(position, tile))),
      }));
  }

  /** Returns the labels of the tile and of its eight neighbours, highest priority first. */
  async readLabels(tile: TileAddress): Promise<MapLabel[]> {
    const labels = await listLabels(this.database, getTileExtent(tile, TILE_PIXELS), tile.z);
    return labels.map((label) => ({ ...label, ...convertToPixels(label, tile) }));
  }
}
