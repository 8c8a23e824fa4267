import { type OwnSpot, useSpotActions, useSpotSyncState } from '@pinecap/mobile/entities/spot';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { Notice, showToast } from '@pinecap/mobile/shared/ui';
import { useMutation } from '@tanstack/react-query';

/** Says why the server rejected the last change of `spot`, and offers to send it again. */
export function RejectionNotice({ spot }: { spot: OwnSpot }) {
  const { t } = useTranslation(['spots', 'common']);
  const actions = useSpotActions();
  const { rejection } = useSpotSyncState(spot.id);
  const needsNewId = rejection === 'deletedElsewhere';

  async function saveUnderNewId() {
    const { id, sharedFriends, onWall, ...draft } = spot;
    await actions.createSpots([draft]);
    await actions.deleteSpot(id);
    showToast(t('form.saved'));
  }

  const retry = useMutation({
    mutationFn: () => (needsNewId ? saveUnderNewId() : actions.retryRejectedChange(spot.id)),
    onError: () => showToast(t('storageError'), 'error'),
  });
  if (!rejection || retry.isPending) return null;
  return (
    <Notice
      tone="danger"
      title={t('rejections.title')}
      message={t(`rejections.${rejection}`)}
      action={{
        label: t(needsNewId ? 'rejections.keep' : 'common:actions.retry'),
        onPress: () => retry.mutate(),
      }}
    />
  );
}
