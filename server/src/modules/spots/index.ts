import type { CoreDependencies } from '../../core-dependencies.ts';
import type { ServerModule } from '../../server-module.ts';
import { registerSpotsRoutes } from './spots.routes.ts';
import { SpotsService } from './spots.service.ts';

export function createSpotsModule(dependencies: CoreDependencies): ServerModule {
  const spots = new SpotsService(dependencies);
  return {
    registerRoutes: (api) => registerSpotsRoutes(api, spots),
    exportAccountData: (accountId) => spots.exportSpots(accountId),
  };
}
