import { jwtVerify } from 'jose';
import { describe, expect, it } from 'vitest';
import { createFakeReceipt } from '../../../../dev/fakes/fake-receipt.ts';
import { createAppleSigners } from '../../../../test/support/providers/apple-signer.ts';
import {
  createAppleKey,
  writeTemporaryFile,
} from '../../../../test/support/providers/credentials.ts';
import {
  type ScriptedResponse,
  startLoopbackServer,
} from '../../../../test/support/providers/loopback-server.ts';
import { createPurchaseVerifier } from './index.ts';

const EXPIRY_TIME = new Date('2026-11-01T12:00Z');
const GRACE_END_TIME = new Date('2026-11-17T12:00Z');
const PURCHASE_ID = 'Production/2000000123';
const TRANSACTION = {
  transactionId: '2000000456',
  originalTransactionId: '2000000123',
  bundleId: 'app.pinecap',
  productId: 'pinecap_pro_monthly',
  type: 'Auto-Renewable Subscription',
  environment: 'Production',
  expiresDate: EXPIRY_TIME.getTime(),
  offerType: 1,
  offerDiscountType: 'FREE_TRIAL',
};

const { rootCertificate, signAsStore, signAsDeveloper } = createAppleSigners();

async function createStatusResponse(status: number, renewal: object = {}) {
  const lastTransaction = {
    status,
    originalTransactionId: TRANSACTION.originalTransactionId,
    signedTransactionInfo: await signAsStore(TRANSACTION),
    signedRenewalInfo: await signAsStore({ autoRenewStatus: 1, ...renewal }),
  };
  const data = [{ subscriptionGroupIdentifier: '21000000', lastTransactions: [lastTransaction] }];
  return { status: 200, body: { environment: 'Production', bundleId: 'app.pinecap', data } };
}

async function startAppStore(responses: ScriptedResponse[] = [], timeoutMs = '60000') {
  const { url, requests } = await startLoopbackServer(responses);
  const { keyFile, publicKey } = createAppleKey();
  const client = createPurchaseVerifier({
    APP_STORE_URL: `${url}/production`,
    APP_STORE_SANDBOX_URL: `${url}/sandbox`,
    APP_STORE_KEY_FILE: keyFile,
    APP_STORE_KEY_ID: 'KEY1234567',
    APP_STORE_ISSUER_ID: 'issuer',
    APP_STORE_ROOT_CERTIFICATE_FILE: writeTemporaryFile(rootCertificate),
    PROVIDER_TIMEOUT_MS: timeoutMs,
  }).getStoreClient('app_store')!;
  return { client, requests, publicKey };
}

describe('readPurchaseId', () => {
  async function createEditedReceipt() {
    const [header, , signature] = (await signAsStore(TRANSACTION)).split('.');
    const [, payload] = (await signAsStore({ ...TRANSACTION, originalTransactionId: '1' })).split(
      '.',
    );
    return [header, payload, signature].join('.');
  }

  it('returns the original transaction of a signed receipt', async () => {
    const { client } = await startAppStore();

    expect(await client.readPurchaseId(await signAsStore(TRANSACTION))).toBe(PURCHASE_ID);
  });

  it.each<[string, () => string | Promise<string>]>([
    ['a fake receipt', () => createFakeReceipt('monthly')],
    ['a bare transaction id', () => TRANSACTION.originalTransactionId],
    ['another app', () => signAsStore({ ...TRANSACTION, bundleId: 'app.other' })],
    ['an edited payload', createEditedReceipt],
    ['another root certificate', () => createAppleSigners().signAsStore(TRANSACTION)],
    ['a developer certificate', () => signAsDeveloper(TRANSACTION)],
    ['a date outside the certificate', () => signAsStore({ ...TRANSACTION, signedDate: 0 })],
  ])('returns null for %s', async (_description, createReceipt) => {
    const { client } = await startAppStore();

    expect(await client.readPurchaseId(await createReceipt())).toBeNull();
  });
});

describe('fetchSubscription', () => {
  it('returns an active trial', async () => {
    const { client } = await startAppStore([await createStatusResponse(1)]);

    expect(await client.fetchSubscription(PURCHASE_ID)).toEqual({
      productId: 'pinecap_pro_monthly',
      state: 'active',
      expiresAt: EXPIRY_TIME,
      willRenew: true,
      isTrial: true,
    });
  });

  it('authorizes the request for this app', async () => {
    const { client, requests, publicKey } = await startAppStore([await createStatusResponse(1)]);

    await client.fetchSubscription(PURCHASE_ID);

    const token = requests[0]!.headers.authorization!.replace('Bearer ', '');
    expect(await jwtVerify(token, publicKey)).toMatchObject({
      protectedHeader: { alg: 'ES256', kid: 'KEY1234567', typ: 'JWT' },
      payload: { iss: 'issuer', aud: 'appstoreconnect-v1', bid: 'app.pinecap' },
    });
  });

  it.each([
    ['Production/2000000123', '/production/inApps/v1/subscriptions/2000000123'],
    ['Sandbox/2000000123', '/sandbox/inApps/v1/subscriptions/2000000123'],
  ])('requests %s at %s', async (purchaseId, expectedPath) => {
    const { client, requests } = await startAppStore([await createStatusResponse(1)]);

    await client.fetchSubscription(purchaseId);

    expect(requests[0]?.url).toBe(expectedPath);
  });

  it.each([
    ['expired', 2, 'ended'],
    ['billing retry', 3, 'suspended'],
    ['revoked', 5, 'ended'],
  ])('maps %s (status %d) to %s', async (_description, status, expectedState) => {
    const { client } = await startAppStore([await createStatusResponse(status)]);

    expect((await client.fetchSubscription(PURCHASE_ID))?.state).toBe(expectedState);
  });

  it('extends the expiry to the end of a grace period', async () => {
    const renewal = { gracePeriodExpiresDate: GRACE_END_TIME.getTime() };
    const { client } = await startAppStore([await createStatusResponse(4, renewal)]);

    expect(await client.fetchSubscription(PURCHASE_ID)).toMatchObject({
      state: 'active',
      expiresAt: GRACE_END_TIME,
    });
  });

  it('returns null for an unknown transaction', async () => {
    const body = { errorCode: 4040010, errorMessage: 'Transaction id not found.' };
    const { client } = await startAppStore([{ status: 404, body }]);

    expect(await client.fetchSubscription(PURCHASE_ID)).toBeNull();
  });

  it.each([
    { status: 401, body: 'Unauthenticated' },
    { status: 404, body: { errorCode: 4040004, errorMessage: 'App not found. Please try again.' } },
    { status: 429, body: { errorCode: 4290000, errorMessage: 'Rate limit exceeded.' } },
    { status: 500, body: { errorCode: 5000000, errorMessage: 'An unknown error occurred.' } },
  ])('rejects on status $status', async (response) => {
    const { client } = await startAppStore([response]);

    await expect(client.fetchSubscription(PURCHASE_ID)).rejects.toThrow(`${response.status}`);
  });

  it('rejects when the App Store does not respond in time', async () => {
    const { client } = await startAppStore(['hang'], '100');

    await expect(client.fetchSubscription(PURCHASE_ID)).rejects.toThrow('timeout');
  });
});
