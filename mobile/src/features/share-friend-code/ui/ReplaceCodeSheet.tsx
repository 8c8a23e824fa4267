import type { OwnFriendCode } from '@pinecap/contracts/friends';
import { useAccount, useSetAccount } from '@pinecap/mobile/entities/account';
import { getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { ConfirmSheet, showToast } from '@pinecap/mobile/shared/ui';
import { useMutation } from '@tanstack/react-query';

export function ReplaceCodeSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('friends');
  const { api } = useServices();
  const account = useAccount();
  const setAccount = useSetAccount();
  const replacement = useMutation({
    mutationFn: async () => (await api.post<OwnFriendCode>('/accounts/me/friend-code', {})).data,
    async onSuccess({ friendCode }) {
      await setAccount({ ...account, friendCode });
      showToast(t('code.replaced'));
      onClose();
    },
  });
  return (
    <ConfirmSheet
      isOpen
      title={t('code.replaceTitle')}
      message={t('code.replaceMessage', { code: account.friendCode })}
      confirmLabel={t('code.replaceConfirm')}
      isLoading={replacement.isPending}
      error={replacement.isError ? getErrorMessage(replacement.error) : undefined}
      onConfirm={replacement.mutate}
      onClose={onClose}
    />
  );
}
