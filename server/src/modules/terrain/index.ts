import type { CoreDependencies } from '../../core-dependencies.ts';
import type { ServerModule } from '../../server-module.ts';
import { CoverageService } from './coverage.service.ts';
import { registerTerrainRoutes } from './terrain.routes.ts';
import { TerrainService } from './terrain.service.ts';
import { RenderPool } from './tiles/render-pool.ts';
import { RenderQueue } from './tiles/render-queue.ts';
import { registerTilesRoutes } from './tiles/tiles.routes.ts';
import { TilesService } from './tiles/tiles.service.ts';

export { listRegions } from './regions.repository.ts';

export function createTerrainModule(dependencies: CoreDependencies): ServerModule {
  const coverage = new CoverageService(dependencies.database);
  const terrain = new TerrainService(dependencies);
  const renderPool = new RenderPool(dependencies);
  const renderQueue = new RenderQueue(renderPool, dependencies.settings.rateLimitMultiplier);
  const tiles = new TilesService(coverage, renderQueue);
  return {
    registerRoutes(api) {
      registerTerrainRoutes(api, terrain, coverage);
      registerTilesRoutes(api, tiles);
    },
    close: () => renderPool.close(),
  };
}
