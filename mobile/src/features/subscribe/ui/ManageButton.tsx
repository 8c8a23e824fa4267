import type { Store } from '@pinecap/contracts/subscriptions';
import { useSubscriptionQuery } from '@pinecap/mobile/entities/subscription';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { showToast, TextButton } from '@pinecap/mobile/shared/ui';
import { useQueryClient } from '@tanstack/react-query';
import { PURCHASE_SYNC_QUERY_KEY } from '../model/use-submit-purchases';

const MANAGE_URLS: Record<Store, string> = {
  app_store: 'https://apps.apple.com/account/subscriptions',
  google_play: 'https://play.google.com/store/account/subscriptions',
};

/** Opens the store that sold the subscription, which can differ from the store of this phone. */
export function ManageButton() {
  const { t } = useTranslation('subscription');
  const { billing, system } = useServices();
  const queryClient = useQueryClient();
  const store = useSubscriptionQuery().data?.subscription?.store ?? billing.store;

  function openStore() {
    // The return to the app then picks up whatever the user changed in the store.
    void queryClient.invalidateQueries({ queryKey: PURCHASE_SYNC_QUERY_KEY, refetchType: 'none' });
    system.openUrl(MANAGE_URLS[store]).catch(() => showToast(t('manageFailed'), 'error'));
  }

  return <TextButton label={t('manage')} onPress={openStore} />;
}
