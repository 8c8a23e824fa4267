import { useLocationPermission } from '@pinecap/mobile/entities/position';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { Notice } from '@pinecap/mobile/shared/ui';

export function MapCenterNotice() {
  const { t } = useTranslation(['finds', 'common']);
  const { system } = useServices();
  const { status, requestPermission } = useLocationPermission();
  const action =
    status === 'blocked'
      ? { label: t('common:actions.openSettings'), onPress: () => system.openSettings() }
      : { label: t('mapCenter.allow'), onPress: requestPermission };
  return (
    <Notice
      icon="map-outline"
      title={t('mapCenter.title')}
      message={t('mapCenter.message')}
      action={status === 'granted' ? undefined : action}
    />
  );
}
