import type { PurchaseVerifier } from '../../modules/subscriptions/purchase-verifier.ts';
import type { Environment } from '../../settings.ts';

export function createPurchaseVerifier(_environment: Environment): PurchaseVerifier {
  return {};
}
