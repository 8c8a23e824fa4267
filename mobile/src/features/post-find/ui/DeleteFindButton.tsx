import type { Find } from '@pinecap/contracts/finds';
import { refreshFinds, removeCachedFinds } from '@pinecap/mobile/entities/find';
import { getErrorCode } from '@pinecap/mobile/shared/api';
import { getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { useServices } from '@pinecap/mobile/shared/platform';
import { ConfirmSheet, showToast, TextButton } from '@pinecap/mobile/shared/ui';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';

/** Deletes `find` after a confirmation, and leaves the screen. */
export function DeleteFindButton({ find }: { find: Find }) {
  const { t } = useTranslation(['finds', 'common']);
  const { api } = useServices();
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () =>
      api.delete(`/finds/${find.id}`).catch((error: unknown) => {
        if (getErrorCode(error) !== 'not_found') throw error;
      }),
    onSuccess() {
      showToast(t('deletion.done'));
      if (navigation.isFocused()) navigation.goBack();
      removeCachedFinds(queryClient, ({ id }) => id === find.id);
      void refreshFinds(queryClient);
    },
  });
  return (
    <>
      <TextButton
        color="danger"
        label={t('deletion.action')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        isDestructive
        title={t('deletion.title', { species: find.species })}
        message={t('deletion.message')}
        confirmLabel={t('common:actions.delete')}
        isLoading={deletion.isPending}
        error={deletion.isError ? getErrorMessage(deletion.error) : undefined}
        onConfirm={deletion.mutate}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
