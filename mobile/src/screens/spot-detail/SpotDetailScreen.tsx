import { useOpenDirections } from '@pinecap/mobile/entities/position';
import { useSpot } from '@pinecap/mobile/entities/spot';
import { DeleteSpotButton } from '@pinecap/mobile/features/delete-spot';
import { useExportSpots } from '@pinecap/mobile/features/export-spots';
import { SharingControls } from '@pinecap/mobile/features/share-spot';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation, useRouteParams } from '@pinecap/mobile/shared/navigation';
import { Button, IconButton, Row, Screen, SectionHeader } from '@pinecap/mobile/shared/ui';
import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { RejectionNotice } from './RejectionNotice';
import { SpotOverview } from './SpotOverview';

export function SpotDetailScreen() {
  const { t } = useTranslation(['spots', 'map', 'common']);
  const navigation = useAppNavigation();
  const { spotId } = useRouteParams<'SpotDetail'>();
  const spot = useSpot(spotId);
  const isFocused = useIsFocused();
  const openDirections = useOpenDirections();
  const exportSpots = useExportSpots();

  useEffect(() => {
    if (!spot && isFocused) navigation.goBack();
  }, [spot, isFocused, navigation]);
  if (!spot) return null;

  const point = { lat: spot.lat, lon: spot.lon };
  return (
    <Screen
      title={t('detail.title')}
      headerAction={
        <IconButton
          icon="pencil-outline"
          label={t('common:actions.edit')}
          onPress={() => navigation.navigate('SpotEdit', { spotId })}
        />
      }
      footer={
        <Button
          icon="navigation-variant"
          label={t('map:card.go')}
          onPress={() => navigation.navigate('Go', { name: spot.name, point })}
        />
      }
    >
      <RejectionNotice spot={spot} />
      <SpotOverview spot={spot} />
      <Row
        icon="car-outline"
        title={t('map:go.directions')}
        hasChevron
        onPress={() => openDirections(point)}
      />
      <Row
        icon="weather-partly-rainy"
        title={t('detail.conditions')}
        subtitle={t('detail.conditionsHint')}
        hasChevron
        onPress={() => navigation.navigate('Conditions', { spotId })}
      />
      <SectionHeader title={t('detail.share')} />
      <SharingControls spot={spot} />
      <Row
        icon="tray-arrow-up"
        title={t('share.gpx')}
        subtitle={t('share.gpxHint')}
        hasChevron
        onPress={() => exportSpots([spot])}
      />
      <DeleteSpotButton spot={spot} />
    </Screen>
  );
}
