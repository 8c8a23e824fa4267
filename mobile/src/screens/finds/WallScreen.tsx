import { useWallSpots } from '@pinecap/mobile/entities/friend';
import { SharedSpotRow, useCaptions } from '@pinecap/mobile/features/browse-community';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { PagedList } from '@pinecap/mobile/shared/paging';
import { ContentState, Screen } from '@pinecap/mobile/shared/ui';
import { MapCenterNotice } from './MapCenterNotice';
import { useFeedCenter } from './use-feed-center';

export function WallScreen() {
  const { t } = useTranslation('finds');
  const navigation = useAppNavigation();
  const { center, isReady, isMapCenter } = useFeedCenter();
  const wall = useWallSpots(center, isReady);
  const { formatSpotCaption } = useCaptions();
  return (
    <Screen title={t('wall.title')} isScrollable={false}>
      <PagedList
        query={wall}
        header={isMapCenter && <MapCenterNotice />}
        renderItem={(spot) => <SharedSpotRow spot={spot} caption={formatSpotCaption(spot)} />}
        emptyState={
          <ContentState
            icon="map-marker-outline"
            title={t('wall.emptyTitle')}
            message={t('wall.emptyMessage')}
            action={{
              label: t('wall.shareSpot'),
              onPress: () => navigation.popTo('Tabs', { screen: 'Spots' }),
            }}
          />
        }
      />
    </Screen>
  );
}
