import type { Account } from '@pinecap/contracts/accounts';
import { subscribeToAppFocus } from '@pinecap/mobile/shared/lib';
import { useSyncExternalStore } from 'react';

/**
 * Compares `proUntil` with the phone's clock on each render and return to the app, so a cached
 * account stays Pro offline until the paid period ends.
 */
export function useIsPro({ proUntil }: Pick<Account, 'proUntil'>): boolean {
  return useSyncExternalStore(
    subscribeToAppFocus,
    () => proUntil !== null && Date.parse(proUntil) > Date.now(),
  );
}
