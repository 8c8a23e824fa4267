import { expect, it } from 'vitest';
import { createServiceAccount } from '../../../../test/support/providers/credentials.ts';
import {
  type ScriptedResponse,
  startLoopbackServer,
} from '../../../../test/support/providers/loopback-server.ts';
import { createPurchaseVerifier } from './index.ts';

const PURCHASE_TOKEN = 'abcdefghijklmnop.AO-J1O_token';

function createPurchaseResponse(state: string, lineItemChanges: object = {}) {
  const lineItem = {
    productId: 'pinecap_pro_yearly',
    expiryTime: '2026-11-01T12:00:00.123456789Z',
    autoRenewingPlan: { autoRenewEnabled: true },
    offerDetails: { basePlanId: 'yearly', offerId: 'trial' },
    offerPhase: { freeTrial: {} },
    ...lineItemChanges,
  };
  const body = {
    kind: 'androidpublisher#subscriptionPurchaseV2',
    regionCode: 'ES',
    subscriptionState: `SUBSCRIPTION_STATE_${state}`,
    acknowledgementState: 'ACKNOWLEDGEMENT_STATE_PENDING',
    lineItems: [lineItem],
  };
  return { status: 200, body };
}

function createErrorResponse(status: number, reason: string) {
  const errors = [{ domain: 'androidpublisher', reason, message: 'Request failed.' }];
  return { status, body: { error: { code: status, message: 'Request failed.', errors } } };
}

async function fetchSubscription(response: ScriptedResponse, timeoutMs = '60000') {
  const { url, requests } = await startLoopbackServer([response]);
  const client = createPurchaseVerifier({
    GOOGLE_PLAY_URL: url,
    GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: (await createServiceAccount()).keyFile,
    PROVIDER_TIMEOUT_MS: timeoutMs,
  }).getStoreClient('google_play')!;
  return { subscription: await client.fetchSubscription(PURCHASE_TOKEN), requests };
}

it('requests the token under the package name of this app', async () => {
  const { requests } = await fetchSubscription(createPurchaseResponse('ACTIVE'));

  expect(requests).toMatchObject([
    {
      method: 'GET',
      url: `/androidpublisher/v3/applications/app.pinecap/purchases/subscriptionsv2/tokens/${PURCHASE_TOKEN}`,
      headers: { authorization: 'Bearer access-1' },
    },
  ]);
});

it('returns an active trial', async () => {
  const { subscription } = await fetchSubscription(createPurchaseResponse('ACTIVE'));

  expect(subscription).toEqual({
    productId: 'pinecap_pro_yearly',
    state: 'active',
    expiresAt: new Date('2026-11-01T12:00:00.123Z'),
    willRenew: true,
    isTrial: true,
  });
});

it('keeps a cancelled subscription active without a renewal', async () => {
  const lineItem = { autoRenewingPlan: {}, offerPhase: { basePrice: {} } };

  const { subscription } = await fetchSubscription(createPurchaseResponse('CANCELED', lineItem));

  expect(subscription).toMatchObject({ state: 'active', willRenew: false, isTrial: false });
});

it('returns no expiry for a pending purchase', async () => {
  const response = createPurchaseResponse('PENDING', { expiryTime: undefined });

  const { subscription } = await fetchSubscription(response);

  expect(subscription).toMatchObject({ state: 'suspended', expiresAt: null });
});

it.each([
  ['IN_GRACE_PERIOD', 'active'],
  ['ON_HOLD', 'suspended'],
  ['PAUSED', 'suspended'],
  ['EXPIRED', 'ended'],
])('maps %s to %s', async (state, expectedState) => {
  const { subscription } = await fetchSubscription(createPurchaseResponse(state));

  expect(subscription?.state).toBe(expectedState);
});

it.each([
  [400, 'invalid'],
  [400, 'purchaseTokenDoesNotMatchPackageName'],
  [410, 'subscriptionPurchaseNoLongerAvailable'],
])('returns null on %d %s', async (status, reason) => {
  const { subscription } = await fetchSubscription(createErrorResponse(status, reason));

  expect(subscription).toBeNull();
});

it.each([
  [401, 'permissionDenied'],
  [404, 'applicationNotFound'],
  [429, 'rateLimitExceeded'],
  [503, 'backendError'],
])('rejects on %d %s', async (status, reason) => {
  await expect(fetchSubscription(createErrorResponse(status, reason))).rejects.toThrow(`${status}`);
});

it('rejects when Google Play does not respond in time', async () => {
  await expect(fetchSubscription('hang', '300')).rejects.toThrow('timeout');
});
