import type { CoreDependencies } from '../../core-dependencies.ts';
import type { ServerModule } from '../../server-module.ts';
import { GazetteerLoader } from './bundled/gazetteer-loader.ts';
import { registerPlacesRoutes } from './places.routes.ts';
import { PlacesService } from './places.service.ts';

export type { PlaceRecord } from './place-record.ts';
export { replacePlaces } from './place-sources.repository.ts';

export function createPlacesModule(dependencies: CoreDependencies): ServerModule {
  const places = new PlacesService(dependencies);
  const loader = new GazetteerLoader(dependencies);
  return {
    registerRoutes: (api) => registerPlacesRoutes(api, places),
    prepareApi: () => loader.loadMissingSources(),
    close: () => loader.stopLoading(),
  };
}
