import type { CoreDependencies } from '../../core-dependencies.ts';
import type { ServerModule } from '../../server-module.ts';

export function createSharedSpotsModule(_dependencies: CoreDependencies): ServerModule {
  return {};
}
