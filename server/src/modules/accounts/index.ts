import type { CoreDependencies } from '../../core-dependencies.ts';
import type { ServerModule } from '../../server-module.ts';
import { registerAccountsRoutes } from './accounts.routes.ts';
import { AccountsService } from './accounts.service.ts';

export { lockAccount, lockAccounts } from './accounts.repository.ts';
export { AccountsService };

export function createAccountsModule(dependencies: CoreDependencies): ServerModule {
  const accounts = new AccountsService(dependencies);
  return {
    registerRoutes: (api) => registerAccountsRoutes(api, accounts),
    exportAccountData: async (accountId) => ({ account: await accounts.getAccount(accountId) }),
  };
}
