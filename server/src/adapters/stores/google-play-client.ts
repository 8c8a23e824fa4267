import { z } from 'zod';
import type {
  StoreClient,
  StoreSubscription,
} from '../../modules/subscriptions/purchase-verifier.ts';
import type { GoogleClient } from '../providers/google-client.ts';
import type { ProviderResponse } from '../providers/provider-response.ts';

/** Any other state (pending, paused, on hold) gives no access, but can become active. */
const STATES: Record<string, StoreSubscription['state']> = {
  SUBSCRIPTION_STATE_ACTIVE: 'active',
  SUBSCRIPTION_STATE_IN_GRACE_PERIOD: 'active',
  // A cancelled subscription lasts until its expiry time.
  SUBSCRIPTION_STATE_CANCELED: 'active',
  SUBSCRIPTION_STATE_EXPIRED: 'ended',
  SUBSCRIPTION_STATE_PENDING_PURCHASE_CANCELED: 'ended',
};

const lineItemSchema = z.object({
  productId: z.string(),
  expiryTime: z.coerce.date().nullish(),
  autoRenewingPlan: z.object({ autoRenewEnabled: z.boolean().nullish() }).nullish(),
  offerPhase: z.object({ freeTrial: z.object({}).nullish() }).nullish(),
});
const purchaseSchema = z.object({
  subscriptionState: z.string(),
  lineItems: z.tuple([lineItemSchema], z.unknown()),
});
const errorSchema = z.object({
  error: z.object({ errors: z.array(z.object({ reason: z.string() })).default([]) }),
});

/** Calls the Google Play Developer API. A purchase id is the purchase token. */
export class GooglePlayClient implements StoreClient {
  constructor(
    private readonly google: GoogleClient,
    private readonly options: { baseUrl: string; appId: string },
  ) {}

  /** A purchase token is an unguessable secret, which only Google Play can check. */
  async readPurchaseId(receipt: string): Promise<string> {
    return receipt;
  }

  async fetchSubscription(purchaseToken: string): Promise<StoreSubscription | null> {
    const appUrl = `${this.options.baseUrl}/androidpublisher/v3/applications/${this.options.appId}`;
    const response = await this.google.sendRequest(
      `${appUrl}/purchases/subscriptionsv2/tokens/${encodeURIComponent(purchaseToken)}`,
    );
    if (isTokenUnknown(response)) return null;
    if (response.status !== 200) {
      throw new Error(`Google Play Developer API responded with status ${response.status}`);
    }

    const { subscriptionState, lineItems } = purchaseSchema.parse(response.body);
    const [{ productId, expiryTime, autoRenewingPlan, offerPhase }] = lineItems;
    return {
      productId,
      state: STATES[subscriptionState] ?? 'suspended',
      expiresAt: expiryTime ?? null,
      willRenew: autoRenewingPlan?.autoRenewEnabled === true,
      isTrial: Boolean(offerPhase?.freeTrial),
    };
  }
}

/** `applicationNotFound` is a fault in our settings, and must not end anyone's subscription. */
function isTokenUnknown({ status, body }: ProviderResponse): boolean {
  const errors = errorSchema.safeParse(body).data?.error.errors;
  if (!errors || ![400, 404, 410].includes(status)) return false;
  return errors.every(({ reason }) => reason !== 'applicationNotFound');
}
