import type { Point } from '@pinecap/contracts/common';
import { MAX_SPOT_NAME_LENGTH } from '@pinecap/contracts/spots';
import { POINT_ZOOM, StaticMap } from '@pinecap/mobile/entities/map';
import { CoordinatesButton, useOpenDirections } from '@pinecap/mobile/entities/position';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import type { MapTileLayer } from '@pinecap/mobile/shared/platform';
import { Button, ButtonRow, Touchable } from '@pinecap/mobile/shared/ui';

interface LocationSectionProps extends Point {
  name: string;
  isOwn: boolean;
  tileLayers: MapTileLayer[];
}

/** The small map of a find or a shared spot, with the ways to get there and to keep it. */
export function LocationSection({ name, lat, lon, isOwn, tileLayers }: LocationSectionProps) {
  const { t } = useTranslation('finds');
  const navigation = useAppNavigation();
  const openDirections = useOpenDirections();
  const point = { lat, lon };

  function showOnMap() {
    navigation.popTo('Tabs', {
      screen: 'Map',
      params: { target: { point, name, zoom: POINT_ZOOM } },
    });
  }

  function saveAsSpot() {
    navigation.navigate('SpotEdit', { point, name: name.slice(0, MAX_SPOT_NAME_LENGTH) });
  }

  return (
    <>
      <Touchable aria-label={t('location.showOnMap')} onPress={showOnMap}>
        <StaticMap
          point={point}
          pinKind={isOwn ? 'own' : 'friend'}
          tileLayers={tileLayers}
          height={160}
        />
      </Touchable>
      <CoordinatesButton point={point} />
      <Button
        icon="navigation-variant"
        label={t('location.go')}
        onPress={() => navigation.navigate('Go', { name, point })}
      />
      <ButtonRow>
        <Button
          variant="secondary"
          icon="map-marker-plus-outline"
          label={t('location.saveAsSpot')}
          onPress={saveAsSpot}
        />
        <Button
          variant="secondary"
          icon="car-outline"
          label={t('location.directions')}
          onPress={() => openDirections(point)}
        />
      </ButtonRow>
    </>
  );
}
