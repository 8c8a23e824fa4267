import { NEARBY_RADIUS_METERS } from '@pinecap/contracts/finds';
import { type FeedName, FEED_NAMES, useFeed } from '@pinecap/mobile/entities/find';
import { useWallSpots } from '@pinecap/mobile/entities/friend';
import { FindList } from '@pinecap/mobile/features/browse-community';
import { useTranslation, useUnits } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { shadows, sizes, spacing } from '@pinecap/mobile/shared/theme';
import {
  Button,
  ContentState,
  Screen,
  SegmentedControl,
  useBottomInset,
} from '@pinecap/mobile/shared/ui';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapCenterNotice } from './MapCenterNotice';
import { useFeedCenter } from './use-feed-center';
import { WallStrip } from './WallStrip';

export function FindsScreen() {
  const { t } = useTranslation('finds');
  const { formatDistance } = useUnits();
  const navigation = useAppNavigation();
  const bottomInset = useBottomInset();
  const [feedName, setFeedName] = useState<FeedName>('nearby');
  const { center, isReady, isMapCenter } = useFeedCenter();
  const isNearby = feedName === 'nearby';
  const feed = useFeed(feedName, isNearby ? center : null, isReady || !isNearby);
  const wall = useWallSpots(center, isReady);

  const header = feedName !== 'mine' && (
    <>
      {isNearby && isMapCenter && <MapCenterNotice />}
      <WallStrip query={wall} />
    </>
  );
  const emptyState = (
    <ContentState
      icon="basket-outline"
      title={t(`empty.${feedName}.title`, { distance: formatDistance(NEARBY_RADIUS_METERS) })}
      message={t(`empty.${feedName}.message`)}
      action={
        isNearby ? { label: t('empty.seeLatest'), onPress: () => setFeedName('latest') } : undefined
      }
    />
  );

  return (
    <Screen title={t('title')} isScrollable={false}>
      <View style={styles.tabs}>
        <SegmentedControl
          label={t('feeds.label')}
          options={FEED_NAMES.map((value) => ({ value, label: t(`feeds.${value}`) }))}
          value={feedName}
          onChange={setFeedName}
        />
      </View>
      <FindList
        key={feedName}
        query={feed}
        header={header}
        emptyState={emptyState}
        overlayHeight={sizes.button + spacing.xl}
        onRefresh={wall.refetch}
      />
      <Button
        icon="plus"
        label={t('post')}
        onPress={() => navigation.navigate('PostFind')}
        style={[styles.postButton, { bottom: bottomInset + spacing.lg }]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: spacing.page, paddingBottom: spacing.md },
  postButton: {
    position: 'absolute',
    right: spacing.page,
    paddingHorizontal: spacing.xl,
    boxShadow: shadows.floating,
  },
});
