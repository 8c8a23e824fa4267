import type { Point } from '@pinecap/contracts/common';
import { useOpenDirections } from '@pinecap/mobile/entities/position';
import { TerrainSummary } from '@pinecap/mobile/entities/terrain';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { Button, ButtonRow } from '@pinecap/mobile/shared/ui';
import { MapCard } from './MapCard';

interface PointCardProps {
  point: Point;
  name?: string;
  onClose: () => void;
}

export function PointCard({ point, name, onClose }: PointCardProps) {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const openDirections = useOpenDirections();

  function openSpotForm() {
    onClose();
    navigation.navigate('SpotEdit', { point, name });
  }

  const actions = (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('card.directions')}
        onPress={() => openDirections(point)}
      />
      <Button label={t('card.saveSpot')} onPress={openSpotForm} />
    </ButtonRow>
  );
  return (
    <MapCard title={name ?? t('card.pointTitle')} point={point} actions={actions} onClose={onClose}>
      <TerrainSummary point={point} />
    </MapCard>
  );
}
