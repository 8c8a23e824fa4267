import { buildShareMessage, type OwnSpot, useSpotSyncState } from '@pinecap/mobile/entities/spot';
import { useIsOnline } from '@pinecap/mobile/shared/api';
import { getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { ConfirmSheet, Notice, Row, showToast, SwitchRow } from '@pinecap/mobile/shared/ui';
import { useState } from 'react';
import { useChangeSharing } from '../model/use-change-sharing';

export function SharingControls({ spot }: { spot: OwnSpot }) {
  const { t } = useTranslation(['spots', 'common']);
  const { system } = useServices();
  const isOnline = useIsOnline();
  const { status } = useSpotSyncState(spot.id);
  const { changeSharing, pendingFlag } = useChangeSharing(spot.id);
  const isPending = pendingFlag !== null;
  const [isConfirmingWall, setIsConfirmingWall] = useState(false);
  const isDisabled = !isOnline || isPending || status === 'rejected';

  function handleWallChange(isShared: boolean) {
    if (isShared) setIsConfirmingWall(true);
    else changeSharing({ flag: 'onWall', isShared });
  }

  function confirmWall() {
    setIsConfirmingWall(false);
    changeSharing({ flag: 'onWall', isShared: true });
  }

  function shareMessage() {
    system
      .shareText(buildShareMessage(spot))
      .catch((error) => showToast(getErrorMessage(error), 'error'));
  }

  return (
    <>
      {!isOnline && (
        <Notice
          icon="cloud-off-outline"
          title={t('common:needsInternet')}
          message={t('share.offlineHint')}
        />
      )}
      {status === 'sharingUnconfirmed' && !isPending && (
        <Notice tone="warning" message={t('share.unconfirmed')} />
      )}
      <SwitchRow
        icon="account-multiple-outline"
        title={t('share.friends')}
        subtitle={t(pendingFlag === 'sharedFriends' ? 'share.saving' : 'share.friendsHint')}
        value={spot.sharedFriends}
        isDisabled={isDisabled}
        onChange={(isShared) => changeSharing({ flag: 'sharedFriends', isShared })}
      />
      <SwitchRow
        icon="earth"
        title={t('share.wall')}
        subtitle={t(pendingFlag === 'onWall' ? 'share.saving' : 'share.wallHint')}
        value={spot.onWall}
        isDisabled={isDisabled}
        onChange={handleWallChange}
      />
      <Row
        icon="message-text-outline"
        title={t('share.message')}
        subtitle={t('share.messageHint')}
        hasChevron
        onPress={shareMessage}
      />
      <ConfirmSheet
        isOpen={isConfirmingWall}
        title={t('share.wallConfirmTitle')}
        message={t('share.wallConfirmMessage', { name: spot.name })}
        confirmLabel={t('share.wallConfirm')}
        onConfirm={confirmWall}
        onClose={() => setIsConfirmingWall(false)}
      />
    </>
  );
}
