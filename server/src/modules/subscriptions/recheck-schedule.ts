import type { StoreSubscription } from './purchase-verifier.ts';

const RECHECK_INTERVAL_MS = 6 * 3_600_000;
export const RETRY_INTERVAL_MS = 30 * 60_000;

/** The regular check finds refunds. The check at the expiry finds the renewal. */
export function getNextCheckTime({ state, expiresAt }: StoreSubscription, now: Date): Date | null {
  if (state === 'ended') return null;
  const regularCheckAt = new Date(now.getTime() + RECHECK_INTERVAL_MS);
  if (state === 'suspended' || !expiresAt || expiresAt > regularCheckAt) return regularCheckAt;
  return expiresAt > now ? expiresAt : new Date(now.getTime() + RETRY_INTERVAL_MS);
}
