import { useOpenDirections } from '@pinecap/mobile/entities/position';
import { SpotTags } from '@pinecap/mobile/entities/spot';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { Avatar, Button, ButtonRow, Row, Text } from '@pinecap/mobile/shared/ui';
import { isFriendSpot, type MapSpot } from '../model/use-map-spots';
import { MapCard } from './MapCard';

export function PinCard({ spot, onClose }: { spot: MapSpot; onClose: () => void }) {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const openDirections = useOpenDirections();
  const { id: spotId, name, note } = spot;
  const point = { lat: spot.lat, lon: spot.lon };

  const secondaryAction = isFriendSpot(spot)
    ? { label: t('card.directions'), onPress: () => openDirections(point) }
    : { label: t('card.details'), onPress: () => navigation.navigate('SpotDetail', { spotId }) };
  const actions = (
    <ButtonRow>
      <Button variant="secondary" {...secondaryAction} />
      <Button
        icon="navigation-variant"
        label={t('card.go')}
        onPress={() => navigation.navigate('Go', { name, point })}
      />
    </ButtonRow>
  );

  return (
    <MapCard title={name} point={point} actions={actions} onClose={onClose}>
      {isFriendSpot(spot) ? (
        <Row
          leading={<Avatar name={spot.ownerName} />}
          title={t('card.sharedBy', { ownerName: spot.ownerName })}
          subtitle={note}
          subtitleLineCount={1}
          hasChevron
          onPress={() => navigation.navigate('SharedSpot', { spotId })}
        />
      ) : (
        <>
          {note !== '' && (
            <Text variant="bodySmall" numberOfLines={2}>
              {note}
            </Text>
          )}
          <SpotTags spot={spot} tone="accent" />
        </>
      )}
    </MapCard>
  );
}
