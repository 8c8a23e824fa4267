import { type Plan, PLANS } from '@pinecap/contracts/subscriptions';

const MS_PER_DAY = 86_400_000;
const PERIOD_DAYS = { trial: 7, monthly: 30, yearly: 365 };

/** The receipt carries the whole purchase from `FakeBilling` to `FakePurchaseVerifier`. */
export function createFakeReceipt(plan: Plan, isTrial = false, purchasedAt = new Date()): string {
  const expiresAtMs = purchasedAt.getTime() + PERIOD_DAYS[isTrial ? 'trial' : plan] * MS_PER_DAY;
  const nonce = Math.random().toString(36).slice(2);
  return ['fake', plan, isTrial ? 'trial' : 'paid', expiresAtMs, nonce].join('.');
}

export function parseFakeReceipt(receipt: string) {
  const [, planName, offer, expiresAtMs] =
    /^fake\.(\w+)\.(\w+)\.(\d{13})\.\w{0,20}$/.exec(receipt) ?? [];
  const plan = PLANS.find((name) => name === planName);
  return plan && { plan, isTrial: offer === 'trial', expiresAt: new Date(Number(expiresAtMs)) };
}
