import type { CoreDependencies } from '../../core-dependencies.ts';
import type { ServerModule } from '../../server-module.ts';
import { getSpeciesCatalog } from './species-catalog.ts';
import { registerSpeciesRoutes } from './species.routes.ts';
import { SpeciesService } from './species.service.ts';

export { importReferencePhotos } from './import-reference-photos.ts';
export { getSpeciesCatalog } from './species-catalog.ts';

export function createSpeciesModule(dependencies: CoreDependencies): ServerModule {
  const species = new SpeciesService(dependencies, getSpeciesCatalog());
  return { registerRoutes: (api) => registerSpeciesRoutes(api, species) };
}
