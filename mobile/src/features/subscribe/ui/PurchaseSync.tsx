import { useServices } from '@pinecap/mobile/shared/platform';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { PURCHASE_SYNC_QUERY_KEY, useSubmitPurchases } from '../model/use-submit-purchases';

const MIN_SYNC_INTERVAL_MS = 10 * 60_000;

/**
 * Completes purchases that a crash, a lost connection or a pending payment interrupted. It runs at
 * launch, on a return to the app, on a reconnection and when the store reports a change.
 */
export function PurchaseSync() {
  const { billing } = useServices();
  const submitPurchases = useSubmitPurchases();
  const { refetch } = useQuery({
    queryKey: PURCHASE_SYNC_QUERY_KEY,
    queryFn: () => submitPurchases({ allowsTransfer: false }),
    staleTime: ({ state }) => (state.data?.hasPendingPurchase ? 0 : MIN_SYNC_INTERVAL_MS),
  });
  useEffect(() => billing.subscribeToChanges(() => void refetch()), [billing, refetch]);
  return null;
}
