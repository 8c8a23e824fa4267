import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { type PlanOffer, useServices } from '@pinecap/mobile/shared/platform';
import { showToast } from '@pinecap/mobile/shared/ui';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { PURCHASE_SYNC_QUERY_KEY, useSubmitPurchases } from './use-submit-purchases';

export type PurchaseProblem =
  | 'cancelled'
  | 'pending'
  | 'failed'
  | 'already_owned'
  | 'unconfirmed'
  | 'nothing_to_restore'
  | 'restore_failed';

export function usePurchaseFlow() {
  const { t } = useTranslation('subscription');
  const { billing } = useServices();
  const submitPurchases = useSubmitPurchases();
  const queryClient = useQueryClient();
  const [problem, setProblem] = useState<PurchaseProblem | null>(null);

  async function purchaseOffer(offer: PlanOffer): Promise<PurchaseProblem | null> {
    // Google Play would sell the other plan as a second subscription.
    const [existingPurchase] = await billing.listPurchases();
    if (existingPurchase) return existingPurchase.isPending ? 'pending' : 'already_owned';
    const status = await billing.purchaseOffer(offer);
    if (status !== 'purchased') return status;
    // The user has paid by now, so a failure must not read as a failed payment.
    const result = await submitPurchases({ allowsTransfer: true }).catch(() => null);
    if (result?.isPro) return null;
    return result?.hasPendingPurchase ? 'pending' : 'unconfirmed';
  }

  async function restorePurchases(): Promise<PurchaseProblem | null> {
    const hasPurchases = (await billing.listPurchases()).length > 0;
    if (!hasPurchases) await billing.refreshPurchases();
    const { isPro, hasPendingPurchase } = await submitPurchases({ allowsTransfer: true });
    if (isPro) return null;
    return hasPendingPurchase ? 'pending' : 'nothing_to_restore';
  }

  function showOutcome(nextProblem: PurchaseProblem | null) {
    setProblem(nextProblem);
    if (!nextProblem) showToast(t('activated'));
    if (nextProblem === 'unconfirmed') {
      void queryClient.invalidateQueries({ queryKey: PURCHASE_SYNC_QUERY_KEY });
    }
  }

  const callbacks = { onMutate: () => setProblem(null), onSuccess: showOutcome };
  const purchase = useMutation({
    ...callbacks,
    mutationFn: purchaseOffer,
    onError: () => setProblem('failed'),
  });
  const restore = useMutation({
    ...callbacks,
    mutationFn: restorePurchases,
    onError: () => setProblem('restore_failed'),
  });
  return { problem, purchase, restore };
}
