import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Tag } from '@pinecap/mobile/shared/ui';
import { StyleSheet, View } from 'react-native';
import type { OwnSpot } from '../model/spot-record';
import { useSpotSyncState } from '../model/use-spots';

interface SpotTagsProps {
  spot: OwnSpot;
  tone?: 'plain' | 'accent';
}

/** Shows who sees `spot`, and whether the server has its latest version. */
export function SpotTags({ spot, tone = 'plain' }: SpotTagsProps) {
  const { t } = useTranslation('spots');
  const { status } = useSpotSyncState(spot.id);
  const isUnconfirmed = status === 'sharingUnconfirmed';
  const isPrivate = !spot.sharedFriends && !spot.onWall && !isUnconfirmed;
  return (
    <View style={styles.tags}>
      {isPrivate && <Tag tone={tone} icon="lock-outline" label={t('tags.private')} />}
      {spot.sharedFriends && (
        <Tag tone={tone} icon="account-multiple-outline" label={t('tags.friends')} />
      )}
      {spot.onWall && <Tag tone={tone} icon="earth" label={t('tags.wall')} />}
      {isUnconfirmed && <Tag tone={tone} icon="eye-outline" label={t('tags.unconfirmed')} />}
      {status === 'pending' && (
        <Tag tone={tone} icon="cloud-upload-outline" label={t('tags.pending')} />
      )}
      {status === 'rejected' && (
        <Tag tone="danger" icon="cloud-alert-outline" label={t('tags.rejected')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
