import type {
  Billing,
  PlanOffer,
  PurchaseStatus,
  StorePurchase,
} from '@pinecap/mobile/shared/platform';
import { createFakeReceipt } from '../../fake-receipt';

/** A store account. Its receipts are accepted by `FakePurchaseVerifier` only. */
export class FakeBilling implements Billing {
  readonly store = 'google_play';
  isTrialEligible = true;
  /** What happens in the payment sheet. */
  purchaseStatus: PurchaseStatus | 'failed' = 'purchased';
  purchases: StorePurchase[] = [];
  private readonly listeners = new Set<() => void>();

  async listOffers(): Promise<PlanOffer[]> {
    return [
      { plan: 'yearly', price: '€19.99', hasTrial: this.isTrialEligible },
      { plan: 'monthly', price: '€2.99', hasTrial: this.isTrialEligible },
    ];
  }

  async purchaseOffer({ plan, hasTrial }: Omit<PlanOffer, 'price'>) {
    const status = this.purchaseStatus;
    if (status === 'failed') throw new Error('purchaseStatus is set to failed');
    if (status === 'purchased' || status === 'pending') {
      const receipt = createFakeReceipt(plan, hasTrial);
      const isPending = status === 'pending';
      this.purchases.push({ id: receipt, receipt, isPending, isAcknowledged: false });
    }
    return status;
  }

  async listPurchases() {
    return this.purchases.map((purchase) => ({ ...purchase }));
  }

  async refreshPurchases() {}

  async acknowledgePurchase(purchaseId: string) {
    for (const purchase of this.purchases) purchase.isAcknowledged ||= purchase.id === purchaseId;
  }

  subscribeToChanges(listener: () => void) {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  completePendingPurchases(): void {
    for (const purchase of this.purchases) purchase.isPending = false;
    for (const listener of this.listeners) listener();
  }
}
