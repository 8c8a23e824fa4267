import type { Account } from '@pinecap/contracts/accounts';
import { afterAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import { createFakeReceipt } from '../../../../dev/fakes/fake-receipt.ts';
import { createTestServer, type TestUser } from '../../../../test/support/test-server.ts';
import { createPurchaseVerifier } from '../../adapters/stores/index.ts';
import { enqueueJob } from '../../database/job-queue.ts';
import { RECHECK_TASK } from './index.ts';

const PURCHASE_TIME = '2026-10-01T12:00:00.000Z';
const EXPIRY_TIME = '2026-10-31T12:00:00.000Z';

const server = await createTestServer();
const { changesByReceipt } = server.fakes.purchaseVerifier;
afterAll(server.close);
beforeEach(() => server.setTime(PURCHASE_TIME));

function createReceipt(isTrial = false): string {
  return createFakeReceipt('monthly', isTrial, new Date(PURCHASE_TIME));
}

function submitReceipt(user: TestUser, receipt: string, allowsTransfer?: boolean) {
  return user.request('POST', '/purchases', { store: 'google_play', receipt, allowsTransfer });
}

async function createSubscriber(receipt = createReceipt()) {
  const user = await server.createUser();
  await submitReceipt(user, receipt);
  return { user, receipt };
}

async function getAccount(user: TestUser): Promise<Account> {
  return (await user.request('GET', '/accounts/me')).json();
}

async function runRecheck(time: string): Promise<void> {
  server.setTime(time);
  await enqueueJob(server.dependencies.database, RECHECK_TASK, {});
  await server.runDueJobs();
}

describe('POST /purchases', () => {
  it('grants Pro until the expiry that the store reports', async () => {
    const response = await submitReceipt(await server.createUser(), createReceipt());

    expect(response.json()).toMatchObject({ isPro: true, proUntil: EXPIRY_TIME, trialUsed: false });
  });

  it('marks the trial as used', async () => {
    const { user } = await createSubscriber(createReceipt(true));

    expect(await getAccount(user)).toMatchObject({ isPro: true, trialUsed: true });
  });

  it('accepts the same receipt again', async () => {
    const { user, receipt } = await createSubscriber();

    expect((await submitReceipt(user, receipt)).json().proUntil).toBe(EXPIRY_TIME);
  });

  it('rejects a receipt that the store does not know', async () => {
    const response = await submitReceipt(await server.createUser(), 'x'.repeat(40));

    expect(response.json().code).toBe('invalid_purchase');
  });

  it('rejects the purchase of another product', async () => {
    const receipt = createReceipt();
    changesByReceipt.set(receipt, { productId: 'another_product' });

    const response = await submitReceipt(await server.createUser(), receipt);

    expect(response.json().code).toBe('invalid_purchase');
  });

  it('answers 503 when the store fails', async () => {
    const receipt = createReceipt();
    changesByReceipt.set(receipt, 'failure');

    expect((await submitReceipt(await server.createUser(), receipt)).statusCode).toBe(503);
  });

  it('binds a receipt that two accounts submit at once to one of them', async () => {
    const users = [await server.createUser(), await server.createUser()];
    const receipt = createReceipt();

    const responses = await Promise.all(users.map((user) => submitReceipt(user, receipt)));

    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });

  it('moves Pro to the account that restores it', async () => {
    const { user: oldUser, receipt } = await createSubscriber();
    const newUser = await server.createUser();

    await submitReceipt(newUser, receipt, true);

    expect((await getAccount(oldUser)).isPro).toBe(false);
    expect((await getAccount(newUser)).isPro).toBe(true);
  });

  it('rejects a fake receipt with the production verifier', async () => {
    const production = await createTestServer({
      overrides: { purchaseVerifier: createPurchaseVerifier({}) },
    });
    onTestFinished(production.close);

    const response = await submitReceipt(await production.createUser(), createReceipt());

    expect(response.json().code).toBe('invalid_purchase');
  });
});

it('GET /subscription prefers an active subscription to a refunded longer one', async () => {
  const { user } = await createSubscriber();
  const refundedReceipt = createFakeReceipt('yearly');
  changesByReceipt.set(refundedReceipt, { state: 'ended' });
  await submitReceipt(user, refundedReceipt);

  const { subscription } = (await user.request('GET', '/subscription')).json();

  expect(subscription).toMatchObject({ plan: 'monthly', state: 'active', expiresAt: EXPIRY_TIME });
});

it('ends Pro at proUntil without a recheck', async () => {
  const { user } = await createSubscriber();

  server.setTime(EXPIRY_TIME);

  expect((await getAccount(user)).isPro).toBe(false);
});

describe('recheck', () => {
  it('finds a renewal at the expiry, an hour after the previous check', async () => {
    const { user, receipt } = await createSubscriber();
    await runRecheck('2026-10-31T11:00Z');

    changesByReceipt.set(receipt, { expiresAt: new Date('2026-11-30T12:00Z') });
    await runRecheck(EXPIRY_TIME);

    expect((await getAccount(user)).proUntil).toBe('2026-11-30T12:00:00.000Z');
  });

  it('ends Pro within six hours of a refund', async () => {
    const { user, receipt } = await createSubscriber();

    changesByReceipt.set(receipt, { state: 'ended' });
    await runRecheck('2026-10-01T18:00Z');

    expect((await getAccount(user)).isPro).toBe(false);
  });

  it('keeps Pro while the store fails', async () => {
    const { user, receipt } = await createSubscriber();

    changesByReceipt.set(receipt, 'failure');
    await runRecheck('2026-10-02T12:00Z');

    expect((await getAccount(user)).isPro).toBe(true);
  });

  it('grants Pro when a suspended subscription is paid', async () => {
    const receipt = createReceipt();
    changesByReceipt.set(receipt, { state: 'suspended' });
    const { user } = await createSubscriber(receipt);
    expect((await getAccount(user)).isPro).toBe(false);

    changesByReceipt.delete(receipt);
    await runRecheck('2026-10-02T12:00Z');

    expect((await getAccount(user)).isPro).toBe(true);
  });
});
