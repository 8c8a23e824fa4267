import {
  coverageSchema,
  sunlightQuerySchema,
  sunlightSchema,
  terrainQuerySchema,
  terrainSchema,
} from '@pinecap/contracts/terrain';
import type { Api } from '../../http/api.ts';
import type { CoverageService } from './coverage.service.ts';
import type { TerrainService } from './terrain.service.ts';

export function registerTerrainRoutes(
  api: Api,
  terrain: TerrainService,
  coverage: CoverageService,
): void {
  api.get(
    '/terrain',
    {
      schema: {
        summary: 'Get the elevation, slope, illumination and conifer cover at a point',
        querystring: terrainQuerySchema,
        response: { 200: terrainSchema },
      },
    },
    ({ accountId, query: { time, ...point } }) => terrain.getTerrain(accountId, point, time),
  );

  api.get(
    '/terrain/sunlight',
    {
      schema: {
        summary: 'Get 24 hours of sun, shade and night at a point',
        querystring: sunlightQuerySchema,
        response: { 200: sunlightSchema },
      },
    },
    ({ accountId, query: { start, ...point } }) => terrain.getSunlight(accountId, point, start),
  );

  api.get(
    '/terrain/coverage',
    {
      schema: {
        summary: 'Get the areas in which each dataset has data, with their credits',
        response: { 200: coverageSchema },
      },
    },
    () => coverage.getCoverage(),
  );
}
