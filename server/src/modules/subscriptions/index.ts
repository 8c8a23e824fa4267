import type { CoreDependencies } from '../../core-dependencies.ts';
import type { ServerModule } from '../../server-module.ts';
import type { PurchaseVerifier } from './purchase-verifier.ts';
import { registerSubscriptionsRoutes } from './subscriptions.routes.ts';
import { SubscriptionsService } from './subscriptions.service.ts';

export const RECHECK_TASK = 'recheck-purchases';

export interface SubscriptionsDependencies extends CoreDependencies {
  purchaseVerifier: PurchaseVerifier;
}

export function createSubscriptionsModule(dependencies: SubscriptionsDependencies): ServerModule {
  const subscriptions = new SubscriptionsService(dependencies, dependencies.purchaseVerifier);
  return {
    registerRoutes: (api) => registerSubscriptionsRoutes(api, subscriptions),
    tasks: {
      [RECHECK_TASK]: (_payload, { abortSignal }) => subscriptions.recheckDuePurchases(abortSignal),
    },
    cronItems: [{ task: RECHECK_TASK, match: '*/5 * * * *', options: { maxAttempts: 1 } }],
    exportAccountData: async (accountId) => ({
      subscriptions: await subscriptions.listSubscriptions(accountId),
    }),
  };
}
