import type { CoreDependencies } from '../../core-dependencies.ts';
import type { ServerModule } from '../../server-module.ts';
import type { PurchaseVerifier } from './purchase-verifier.ts';

export interface SubscriptionsDependencies extends CoreDependencies {
  purchaseVerifier: PurchaseVerifier;
}

export function createSubscriptionsModule(_dependencies: SubscriptionsDependencies): ServerModule {
  return {};
}
