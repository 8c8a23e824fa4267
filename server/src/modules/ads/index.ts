import type { CoreDependencies } from '../../core-dependencies.ts';
import type { ServerModule } from '../../server-module.ts';
import { registerAdsRoutes } from './ads.routes.ts';
import { AdsService } from './ads.service.ts';

export function createAdsModule(dependencies: CoreDependencies): ServerModule {
  const ads = new AdsService(dependencies);
  return {
    registerRoutes: (api) => registerAdsRoutes(api, ads),
    exportAccountData: (accountId) => ads.exportAccountData(accountId),
  };
}
