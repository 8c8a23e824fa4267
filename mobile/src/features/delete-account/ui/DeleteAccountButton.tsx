import { useAccount } from '@pinecap/mobile/entities/account';
import { getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { ConfirmSheet, showToast, TextButton } from '@pinecap/mobile/shared/ui';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useEraseLocalData } from '../model/use-erase-local-data';

export function DeleteAccountButton() {
  const { t } = useTranslation('account', { keyPrefix: 'deleteAccount' });
  const { api } = useServices();
  const { name, isPro } = useAccount();
  const eraseLocalData = useEraseLocalData();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    async mutationFn() {
      await api.delete('/accounts/me');
      await eraseLocalData();
    },
    onSuccess: () => showToast(t('done')),
  });
  return (
    <>
      <TextButton color="danger" label={t('title')} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={t('confirmTitle', { name })}
        message={isPro ? `${t('message')} ${t('subscriptionNote')}` : t('message')}
        confirmLabel={t('confirm')}
        isLoading={deletion.isPending}
        error={deletion.error ? getErrorMessage(deletion.error) : undefined}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
