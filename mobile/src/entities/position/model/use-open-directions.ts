import type { Point } from '@pinecap/contracts/common';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { showToast } from '@pinecap/mobile/shared/ui';
import { Platform } from 'react-native';

function buildDirectionsUrl({ lat, lon }: Point): string {
  const destination = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  return Platform.OS === 'ios'
    ? `https://maps.apple.com/?daddr=${destination}&dirflg=d`
    : `https://www.google.com/maps/dir/?api=1&destination=${destination}&travelmode=driving`;
}

/** Returns a function that opens driving directions in the phone's maps app. */
export function useOpenDirections() {
  const { system } = useServices();
  const { t } = useTranslation('map');
  return (destination: Point): void => {
    system
      .openUrl(buildDirectionsUrl(destination))
      .catch(() => showToast(t('position.noMapsApp'), 'error'));
  };
}
