import type { CoreDependencies } from '../../core-dependencies.ts';
import type { ServerModule } from '../../server-module.ts';
import { PhotosService } from '../photos/index.ts';
import { registerFeedsRoutes } from './feeds.routes.ts';
import { FeedsService } from './feeds.service.ts';
import { registerFindsRoutes } from './finds.routes.ts';
import { FindsService } from './finds.service.ts';

export { replaceFindWithTombstone } from './finds.repository.ts';

export function createFindsModule(dependencies: CoreDependencies): ServerModule {
  const finds = new FindsService(dependencies, new PhotosService(dependencies));
  const feeds = new FeedsService(dependencies.database);
  return {
    registerRoutes(api) {
      registerFindsRoutes(api, finds);
      registerFeedsRoutes(api, feeds);
    },
    exportAccountData: async (accountId) => ({ finds: await finds.exportFinds(accountId) }),
  };
}
