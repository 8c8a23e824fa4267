import type { Account } from '@pinecap/contracts/accounts';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

function subscribeToFocus(listener: () => void): () => void {
  return focusManager.subscribe(listener);
}

/**
 * Compares `proUntil` with the phone's clock on each render and return to the app, so a cached
 * account stays Pro offline until the paid period ends.
 */
export function useIsPro({ proUntil }: Pick<Account, 'proUntil'>): boolean {
  return useSyncExternalStore(
    subscribeToFocus,
    () => proUntil !== null && Date.parse(proUntil) > Date.now(),
  );
}
