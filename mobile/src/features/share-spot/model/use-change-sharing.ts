import { type SharingFlag, useSpotActions } from '@pinecap/mobile/entities/spot';
import { getErrorCode, useIsOnline } from '@pinecap/mobile/shared/api';
import { getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { showToast } from '@pinecap/mobile/shared/ui';
import { useMutation } from '@tanstack/react-query';

interface SharingChange {
  flag: SharingFlag;
  isShared: boolean;
}

export function useChangeSharing(spotId: string) {
  const { t } = useTranslation(['spots', 'common']);
  const { setSharing } = useSpotActions();
  const isOnline = useIsOnline();
  const showOfflineToast = () => showToast(t('common:needsInternet'), 'error');
  const { mutate, isPending, variables } = useMutation({
    mutationFn: ({ flag, isShared }: SharingChange) => setSharing(spotId, flag, isShared),
    onSuccess: (_result, { flag, isShared }) =>
      showToast(t(`share.changed.${flag}.${isShared ? 'on' : 'off'}`)),
    onError(error) {
      if (getErrorCode(error) === 'network') showOfflineToast();
      else showToast(getErrorMessage(error), 'error');
    },
  });
  return {
    changeSharing: (change: SharingChange) => (isOnline ? mutate(change) : showOfflineToast()),
    pendingFlag: isPending ? variables.flag : null,
  };
}
