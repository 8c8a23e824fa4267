import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import type { Bounds } from '@pinecap/contracts/terrain';
import { z } from 'zod';
import { DownloadError, downloadFile } from '../../lib/download-file.ts';
import { OperatorError } from '../../lib/operator-error.ts';
import { readGeoTiff } from '../../modules/terrain/import/geotiff/geotiff-reader.ts';
import type { RasterPublishers } from '../../modules/terrain/import/import-region.ts';
import type { InputFile } from '../../modules/terrain/import/input-file.ts';
import { type Environment, parseEnvironment } from '../../settings.ts';
import { baseUrlSchema } from '../providers/provider-settings.ts';

const publisherSettingsSchema = z.object({
  GEOFABRIK_URL: baseUrlSchema.default('https://download.geofabrik.de'),
  COPERNICUS_DEM_URL: baseUrlSchema.default('https://copernicus-dem-30m.s3.amazonaws.com'),
  FOREST_TYPE_URL: baseUrlSchema.default(
    'https://zenodo.org/records/3939050/files/PROBAV_LC100_global_v3.0.1_2019-nrt_Forest-Type-layer_EPSG-4326.tif',
  ),
});

/** The public sources of a region's data. Their rasters never change, so downloads are kept. */
export class Publishers implements RasterPublishers {
  private readonly urls;
  private readonly cacheDirectory;

  constructor(environment: Environment, dataDirectory: string) {
    this.urls = parseEnvironment(publisherSettingsSchema, environment);
    this.cacheDirectory = join(dataDirectory, 'region-downloads');
  }

  getOsmUrl(geofabrikName: string): string {
    return `${this.urls.GEOFABRIK_URL}/${geofabrikName}-latest.osm.pbf`;
  }

  downloadConifers(): Promise<InputFile> {
    return this.downloadRaster(this.urls.FOREST_TYPE_URL);
  }

  /** Downloads the one-degree tiles under `boxes`. The publisher has none over open sea. */
  async downloadElevation(boxes: Bounds[]): Promise<InputFile[]> {
    const files: InputFile[] = [];
    for (const tile of listElevationTiles(boxes)) {
      try {
        files.push(
          await this.downloadRaster(`${this.urls.COPERNICUS_DEM_URL}/${tile}/${tile}.tif`),
        );
      } catch (error) {
        if (!(error instanceof DownloadError && error.status === 404)) throw error;
      }
    }
    if (files.length > 0) return files;
    throw new OperatorError(
      `${this.urls.COPERNICUS_DEM_URL} has no elevation tile for this region. Pass --elevation.`,
    );
  }

  private async downloadRaster(url: string): Promise<InputFile> {
    const name = basename(new URL(url).pathname);
    const path = join(this.cacheDirectory, name);
    if (!existsSync(path)) {
      await downloadFile(url, path, {
        validateFile: (temporaryPath) => readGeoTiff({ path: temporaryPath, name }, async () => {}),
      });
    }
    return { path, name };
  }
}

/** Returns the names of the Copernicus DEM tiles, which carry their south-west corner. */
export function listElevationTiles(boxes: Bounds[]): string[] {
  const tiles = new Set<string>();
  for (const [west, south, east, north] of boxes) {
    for (let lat = Math.floor(south); lat < north; lat++) {
      for (let lon = Math.floor(west); lon < east; lon++) {
        const latName = (lat < 0 ? 'S' : 'N') + String(Math.abs(lat)).padStart(2, '0');
        const lonName = (lon < 0 ? 'W' : 'E') + String(Math.abs(lon)).padStart(3, '0');
        tiles.add(`Copernicus_DSM_COG_10_${latName}_00_${lonName}_00_DEM`);
      }
    }
  }
  return [...tiles];
}
