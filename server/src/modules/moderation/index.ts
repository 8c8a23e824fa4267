import type { CoreDependencies } from '../../core-dependencies.ts';
import type { ServerModule } from '../../server-module.ts';
import { registerModerationRoutes } from './moderation.routes.ts';
import { ModerationService } from './moderation.service.ts';

export { ModerationService };

export function createModerationModule(dependencies: CoreDependencies): ServerModule {
  const moderation = new ModerationService(dependencies);
  return {
    registerRoutes: (api) => registerModerationRoutes(api, moderation),
    exportAccountData: async (accountId) => ({
      reports: await moderation.exportReports(accountId),
    }),
  };
}
