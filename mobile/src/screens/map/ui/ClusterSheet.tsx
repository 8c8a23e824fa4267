import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { Row, Sheet, Text } from '@pinecap/mobile/shared/ui';
import { isFriendSpot, type MapSpot } from '../model/use-map-spots';

const MAX_ROW_COUNT = 30;

interface ClusterSheetProps {
  spots: MapSpot[];
  onSelect: (spot: MapSpot) => void;
  onClose: () => void;
}

/** Lists spots that lie too close together for separate pins. */
export function ClusterSheet({ spots, onSelect, onClose }: ClusterSheetProps) {
  const { t } = useTranslation('map');
  return (
    <Sheet
      isOpen={spots.length > 0}
      title={t('card.clusterTitle', { count: spots.length })}
      onClose={onClose}
    >
      {spots.slice(0, MAX_ROW_COUNT).map((spot) => (
        <Row
          key={spot.id}
          icon={isFriendSpot(spot) ? 'account' : 'mushroom'}
          title={spot.name}
          subtitle={
            isFriendSpot(spot) ? t('card.sharedBy', { ownerName: spot.ownerName }) : spot.note
          }
          subtitleLineCount={1}
          hasChevron
          onPress={() => onSelect(spot)}
        />
      ))}
      {spots.length > MAX_ROW_COUNT && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('card.clusterOverflow', { count: spots.length - MAX_ROW_COUNT })}
        </Text>
      )}
    </Sheet>
  );
}
