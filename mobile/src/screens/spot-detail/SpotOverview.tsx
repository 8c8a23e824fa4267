import { POINT_ZOOM, StaticMap } from '@pinecap/mobile/entities/map';
import { CoordinatesButton, useDistanceFormatter } from '@pinecap/mobile/entities/position';
import { type OwnSpot, SpotTags } from '@pinecap/mobile/entities/spot';
import { TerrainSummary } from '@pinecap/mobile/entities/terrain';
import { useTileLayers } from '@pinecap/mobile/features/map-layers';
import { formatDate, useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Text, Touchable } from '@pinecap/mobile/shared/ui';
import { StyleSheet, View } from 'react-native';

export function SpotOverview({ spot }: { spot: OwnSpot }) {
  const { t } = useTranslation(['spots', 'map']);
  const navigation = useAppNavigation();
  const tileLayers = useTileLayers();
  const point = { lat: spot.lat, lon: spot.lon };
  const distance = useDistanceFormatter()(point);
  const facts = [
    distance && t('map:card.distance', { distance }),
    t(`detail.savedFrom.${spot.source}`, { date: formatDate(spot.createdAt) }),
  ];

  function showOnMap() {
    const target = { point, zoom: POINT_ZOOM, spotId: spot.id };
    navigation.popTo('Tabs', { screen: 'Map', params: { target } });
  }

  return (
    <>
      <Touchable aria-label={t('detail.showOnMap')} onPress={showOnMap}>
        <StaticMap point={point} tileLayers={tileLayers} />
      </Touchable>
      <View style={styles.heading}>
        <Text role="heading" variant="heading">
          {spot.name}
        </Text>
        <Text variant="caption" color="textSecondary">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        <SpotTags spot={spot} tone="accent" />
      </View>
      {spot.note !== '' && <Text selectable>{spot.note}</Text>}
      <CoordinatesButton point={point} />
      <TerrainSummary point={point} />
    </>
  );
}

const styles = StyleSheet.create({ heading: { gap: spacing.xs } });
