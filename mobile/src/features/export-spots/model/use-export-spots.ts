import type { OwnSpot } from '@pinecap/mobile/entities/spot';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { showToast } from '@pinecap/mobile/shared/ui';
import { buildGpx } from './gpx-writer';

/** Returns a function that opens the share sheet with `spots` as a GPX file. It works offline. */
export function useExportSpots() {
  const { documents } = useServices();
  const { t } = useTranslation('spots');
  return (spots: OwnSpot[]): void => {
    const spotName = spots.length === 1 ? spots[0]?.name : undefined;
    const baseName = spotName?.replace(/[^\p{L}\p{M}\p{N}]+/gu, ' ').trim();
    documents
      .shareFile({
        fileName: `${baseName || t('gpx.allSpotsFileName')}.gpx`,
        mimeType: 'application/gpx+xml',
        text: buildGpx(spots),
      })
      .catch(() => showToast(t('gpx.exportError'), 'error'));
  };
}
