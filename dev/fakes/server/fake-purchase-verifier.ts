import { PRODUCT_IDS } from '@pinecap/contracts/subscriptions';
import type {
  PurchaseVerifier,
  StoreClient,
  StoreSubscription,
} from '@pinecap/server/modules/subscriptions/purchase-verifier.ts';
import { parseFakeReceipt } from '../fake-receipt.ts';

/** Stands in for both stores, and accepts the receipts of `FakeBilling`. */
export class FakePurchaseVerifier implements PurchaseVerifier, StoreClient {
  /** What the store reports differently since the purchase, or that it is unreachable. */
  readonly changesByReceipt = new Map<string, Partial<StoreSubscription> | 'failure'>();

  getStoreClient(): StoreClient {
    return this;
  }

  async readPurchaseId(receipt: string) {
    return receipt;
  }

  async fetchSubscription(receipt: string): Promise<StoreSubscription | null> {
    const changes = this.changesByReceipt.get(receipt);
    if (changes === 'failure') throw new Error('the fake store is set to fail');
    const purchase = parseFakeReceipt(receipt);
    if (!purchase) return null;
    const { plan, ...period } = purchase;
    return {
      productId: PRODUCT_IDS[plan],
      state: 'active',
      willRenew: true,
      ...period,
      ...changes,
    };
  }
}
