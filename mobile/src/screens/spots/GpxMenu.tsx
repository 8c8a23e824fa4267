import type { OwnSpot } from '@pinecap/mobile/entities/spot';
import { useExportSpots } from '@pinecap/mobile/features/export-spots';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { IconButton, Row, Sheet } from '@pinecap/mobile/shared/ui';
import { useState } from 'react';

export function GpxMenu({ spots }: { spots: OwnSpot[] }) {
  const { t } = useTranslation('spots');
  const navigation = useAppNavigation();
  const exportSpots = useExportSpots();
  const [isOpen, setIsOpen] = useState(false);

  function openImport() {
    setIsOpen(false);
    navigation.navigate('SpotImport');
  }

  function exportAllSpots() {
    setIsOpen(false);
    exportSpots(spots);
  }

  return (
    <>
      <IconButton icon="dots-horizontal" label={t('gpx.menu')} onPress={() => setIsOpen(true)} />
      <Sheet isOpen={isOpen} title={t('gpx.menu')} onClose={() => setIsOpen(false)}>
        <Row
          icon="tray-arrow-down"
          title={t('gpx.import')}
          subtitle={t('gpx.importHint')}
          hasChevron
          onPress={openImport}
        />
        <Row
          icon="tray-arrow-up"
          title={t('gpx.exportAll')}
          subtitle={t('gpx.exportAllHint', { count: spots.length })}
          isDisabled={spots.length === 0}
          onPress={exportAllSpots}
        />
      </Sheet>
    </>
  );
}
