import type { CoreDependencies } from '../../core-dependencies.ts';
import type { ServerModule } from '../../server-module.ts';

export type { PlaceRecord } from './place-record.ts';
export { replacePlaces } from './place-sources.repository.ts';

export function createPlacesModule(_dependencies: CoreDependencies): ServerModule {
  return {};
}
