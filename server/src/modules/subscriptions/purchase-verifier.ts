import type { Store, Subscription } from '@pinecap/contracts/subscriptions';

export interface StoreSubscription extends Pick<Subscription, 'state' | 'willRenew' | 'isTrial'> {
  productId: string;
  /** Includes a billing grace period. */
  expiresAt: Date | null;
}

/** Accepts only the purchases of this app. A method rejects when the store fails. */
export interface StoreClient {
  /** Returns an id that stays the same across renewals, or null when `receipt` is not authentic. */
  readPurchaseId(receipt: string): Promise<string | null>;
  /** Returns null when the store does not know `purchaseId`. */
  fetchSubscription(purchaseId: string): Promise<StoreSubscription | null>;
}

export interface PurchaseVerifier {
  /** Returns null when this deployment has no credentials for `store`. */
  getStoreClient(store: Store): StoreClient | null;
}
