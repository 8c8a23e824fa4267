import type { Plan, Store } from '@pinecap/contracts/subscriptions';

export interface PlanOffer {
  plan: Plan;
  /** The recurring price, formatted by the store in the currency of the user. */
  price: string;
  hasTrial: boolean;
}

export interface StorePurchase {
  id: string;
  /** The proof of purchase that the server verifies. */
  receipt: string;
  /** True while the payment is incomplete. */
  isPending: boolean;
  isAcknowledged: boolean;
}

export type PurchaseStatus = 'purchased' | 'pending' | 'cancelled' | 'already_owned';

/** The store of this phone. Each promise rejects when the store fails. */
export interface Billing {
  readonly store: Store;
  /** `hasTrial` is true when the store would give its account 7 free days. */
  listOffers(): Promise<PlanOffer[]>;
  /** Opens the store's payment sheet. A new purchase then appears in `listPurchases`. */
  purchaseOffer(offer: PlanOffer): Promise<PurchaseStatus>;
  /** Lists the current and the unacknowledged purchases of the store account. Never prompts. */
  listPurchases(): Promise<StorePurchase[]>;
  /** Downloads the purchases again, and can prompt for the password of the store account. */
  refreshPurchases(): Promise<void>;
  acknowledgePurchase(purchaseId: string): Promise<void>;
  /** Reports changes outside `purchaseOffer`, such as a renewal. Returns `unsubscribe`. */
  subscribeToChanges(listener: () => void): () => void;
}
