import { type Plan, PLANS, PRODUCT_IDS } from '@pinecap/contracts/subscriptions';
import type { Billing } from '@pinecap/mobile/shared/platform';
import { Platform } from 'react-native';
import { getStoreBillingModule, type NativeOffer } from '../../../../modules/store-billing';

const TRIAL_PERIODS = ['P1W', 'P7D'];

function isTrialOffer({ introPhases }: NativeOffer): boolean {
  return (
    introPhases.length === 1 &&
    introPhases.every(({ isFree, period }) => isFree && TRIAL_PERIODS.includes(period))
  );
}

/** The App Store has one offer per product, which is the fallback with or without a trial. */
function selectOffer(offers: NativeOffer[], plan: Plan, prefersTrial: boolean) {
  const planOffers = offers.filter(({ productId }) => productId === PRODUCT_IDS[plan]);
  const trialOffer = prefersTrial ? planOffers.find(isTrialOffer) : undefined;
  const baseOffer = planOffers.find(({ introPhases }) => introPhases.length === 0);
  return trialOffer ?? baseOffer ?? planOffers[0];
}

export function createBilling(): Billing {
  return {
    store: Platform.OS === 'ios' ? 'app_store' : 'google_play',
    async listOffers() {
      const offers = await getStoreBillingModule().listOffers(Object.values(PRODUCT_IDS));
      return PLANS.flatMap((plan) => {
        const offer = selectOffer(offers, plan, true);
        return offer ? [{ plan, price: offer.recurringPrice, hasTrial: isTrialOffer(offer) }] : [];
      });
    },
    async purchaseOffer({ plan, hasTrial }) {
      const offers = await getStoreBillingModule().listOffers([PRODUCT_IDS[plan]]);
      const offer = selectOffer(offers, plan, hasTrial);
      if (!offer) throw new Error(`the store has no offer for product ${PRODUCT_IDS[plan]}`);
      return getStoreBillingModule().purchaseOffer(offer.productId, offer.offerToken);
    },
    listPurchases: () => getStoreBillingModule().listPurchases(),
    refreshPurchases: () => getStoreBillingModule().refreshPurchases(),
    acknowledgePurchase: (purchaseId) => getStoreBillingModule().acknowledgePurchase(purchaseId),
    subscribeToChanges(listener) {
      const subscription = getStoreBillingModule().addListener('onPurchasesChange', listener);
      return () => subscription.remove();
    },
  };
}
