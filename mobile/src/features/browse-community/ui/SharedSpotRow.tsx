import type { SharedSpot } from '@pinecap/contracts/friends';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { Row, Text } from '@pinecap/mobile/shared/ui';

export function SharedSpotRow({ spot, caption }: { spot: SharedSpot; caption: string }) {
  const navigation = useAppNavigation();
  return (
    <Row
      icon="map-marker"
      title={spot.name}
      subtitle={caption}
      hasChevron
      onPress={() => navigation.navigate('SharedSpot', { spotId: spot.id })}
    >
      {spot.note !== '' && (
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {spot.note}
        </Text>
      )}
    </Row>
  );
}
