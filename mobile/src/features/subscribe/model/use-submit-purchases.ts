import type { Account } from '@pinecap/contracts/accounts';
import type { PurchaseRequest } from '@pinecap/contracts/subscriptions';
import { useSetAccount } from '@pinecap/mobile/entities/account';
import { SUBSCRIPTION_QUERY_KEY } from '@pinecap/mobile/entities/subscription';
import { getErrorCode } from '@pinecap/mobile/shared/api';
import { type StorePurchase, useServices } from '@pinecap/mobile/shared/platform';
import { useQueryClient } from '@tanstack/react-query';

/** Invalidate this key to make `PurchaseSync` run again. */
export const PURCHASE_SYNC_QUERY_KEY = ['billing', 'sync'];

/** Returns a function that hands each paid purchase of the store account to the server. */
export function useSubmitPurchases() {
  const { api, billing } = useServices();
  const setAccount = useSetAccount();
  const queryClient = useQueryClient();

  /** Returns null when the server has stored the purchase for another account. */
  async function postPurchase(request: PurchaseRequest): Promise<Account | null> {
    try {
      return (await api.post<Account>('/purchases', request)).data;
    } catch (error) {
      if (getErrorCode(error) === 'conflict') return null;
      throw error;
    }
  }

  async function submitPurchase(purchase: StorePurchase, allowsTransfer: boolean) {
    const { id, receipt, isAcknowledged } = purchase;
    const account = await postPurchase({ store: billing.store, receipt, allowsTransfer });
    if (account) await setAccount(account);
    void queryClient.invalidateQueries({ queryKey: SUBSCRIPTION_QUERY_KEY });
    // Until this call the store delivers the purchase again, and Google Play refunds it in 3 days.
    if (!isAcknowledged) await billing.acknowledgePurchase(id);
    return account;
  }

  return async function submitPurchases({ allowsTransfer }: { allowsTransfer: boolean }) {
    const purchases = await billing.listPurchases();
    const paidPurchases = purchases.filter(({ isPending }) => !isPending);
    const accounts = await Promise.all(
      paidPurchases.map((purchase) => submitPurchase(purchase, allowsTransfer)),
    );
    return {
      isPro: accounts.some((account) => account?.isPro),
      hasPendingPurchase: paidPurchases.length < purchases.length,
    };
  };
}
