import type { Point } from '@pinecap/contracts/common';
import { MAX_TILE_ZOOM, type Sunlight, type Terrain } from '@pinecap/contracts/terrain';
import type { CoreDependencies } from '../../core-dependencies.ts';
import { ApiError } from '../../lib/api-error.ts';
import type { RateLimitRule } from '../../lib/rate-limiter.ts';
import { getSurroundingBounds, offsetPoint } from './geometry/sphere.ts';
import { sampleMosaic } from './rasters/mosaic.ts';
import { RasterStore } from './rasters/raster-store.ts';
import {
  calculateIllumination,
  calculateSunlight,
  FAR_RADIUS_METERS,
  NEAR_RADIUS_METERS,
  type Site,
} from './readout/illumination.ts';
import { calculateRelief } from './readout/relief.ts';

const READOUT_RATE_LIMIT: RateLimitRule = { name: 'terrain', maxCount: 300, windowSeconds: 60 };
/** Selects cells of about 200 m, which is enough for distant ridges. */
const FAR_TERRAIN_ZOOM = 10;
/** Conifer cover is the mean of nine samples within the hectare around a point. */
const CONIFER_OFFSETS_METERS = [-50, 0, 50];

export class TerrainService {
  private readonly rasters: RasterStore;

  constructor(private readonly dependencies: CoreDependencies) {
    this.rasters = new RasterStore(dependencies.database);
  }

  async getTerrain(accountId: string, point: Point, time?: string): Promise<Terrain> {
    await this.dependencies.rateLimiter.consume(READOUT_RATE_LIMIT, accountId);
    const [site, coniferCoverPercent] = await Promise.all([
      this.loadSite(point),
      this.getConiferCover(point),
    ]);
    const date = time === undefined ? this.dependencies.getTime() : new Date(time);
    return { ...site.relief, illumination: calculateIllumination(site, date), coniferCoverPercent };
  }

  async getSunlight(accountId: string, point: Point, start: string): Promise<Sunlight> {
    await this.dependencies.rateLimiter.consume(READOUT_RATE_LIMIT, accountId);
    return calculateSunlight(await this.loadSite(point), new Date(start));
  }

  private async loadSite(point: Point): Promise<Site> {
    const readElevation = (radiusMeters: number, zoom: number) =>
      this.rasters.readMosaic('elevation', getSurroundingBounds(point, radiusMeters), zoom);
    const nearTerrain = await readElevation(NEAR_RADIUS_METERS, MAX_TILE_ZOOM);
    const relief = calculateRelief(nearTerrain, point);
    if (!relief) throw new ApiError('no_data', 'no elevation data covers lat and lon');
    const farTerrain = await readElevation(FAR_RADIUS_METERS, FAR_TERRAIN_ZOOM);
    return { point, relief, nearTerrain, farTerrain };
  }

  private async getConiferCover(point: Point): Promise<number | null> {
    const bounds = getSurroundingBounds(point, Math.max(...CONIFER_OFFSETS_METERS));
    const mosaic = await this.rasters.readMosaic('conifers', bounds, MAX_TILE_ZOOM);
    const samples = CONIFER_OFFSETS_METERS.flatMap((east) =>
      CONIFER_OFFSETS_METERS.map((north) => sampleMosaic(mosaic, offsetPoint(point, east, north))),
    ).filter((sample) => !Number.isNaN(sample));
    if (samples.length === 0) return null;
    return Math.round(samples.reduce((sum, sample) => sum + sample) / samples.length);
  }
}
