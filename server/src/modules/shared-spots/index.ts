import type { CoreDependencies } from '../../core-dependencies.ts';
import type { ServerModule } from '../../server-module.ts';
import { registerSharedSpotsRoutes } from './shared-spots.routes.ts';
import { SharedSpotsService } from './shared-spots.service.ts';

export function createSharedSpotsModule(dependencies: CoreDependencies): ServerModule {
  const sharedSpots = new SharedSpotsService(dependencies.database);
  return { registerRoutes: (api) => registerSharedSpotsRoutes(api, sharedSpots) };
}
