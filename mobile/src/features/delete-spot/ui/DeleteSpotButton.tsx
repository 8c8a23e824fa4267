import { type OwnSpot, useSpotActions } from '@pinecap/mobile/entities/spot';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { ConfirmSheet, showToast, TextButton } from '@pinecap/mobile/shared/ui';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

export function DeleteSpotButton({ spot }: { spot: OwnSpot }) {
  const { t } = useTranslation(['spots', 'common']);
  const { deleteSpot } = useSpotActions();
  const [isConfirming, setIsConfirming] = useState(false);
  const deletion = useMutation({
    mutationFn: () => deleteSpot(spot.id),
    onSuccess: () => showToast(t('delete.done')),
  });
  return (
    <>
      <TextButton
        color="danger"
        label={t('common:actions.delete')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={t('delete.title', { name: spot.name })}
        message={t(spot.sharedFriends || spot.onWall ? 'delete.sharedMessage' : 'delete.message')}
        confirmLabel={t('delete.confirm')}
        isLoading={deletion.isPending}
        error={deletion.isError ? t('storageError') : undefined}
        onConfirm={() => deletion.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
