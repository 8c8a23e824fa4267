import type { CoreDependencies } from '../../core-dependencies.ts';
import type { ServerModule } from '../../server-module.ts';
import { registerRecoveryRoutes } from './recovery.routes.ts';
import { RecoveryService } from './recovery.service.ts';

export function createRecoveryModule(dependencies: CoreDependencies): ServerModule {
  const recovery = new RecoveryService(dependencies);
  return { registerRoutes: (api) => registerRecoveryRoutes(api, recovery) };
}
