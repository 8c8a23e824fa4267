import { useAccount } from '@pinecap/mobile/entities/account';
import { ALERT_RADIUS_METERS, type AlertArea, getAlertArea } from '@pinecap/mobile/entities/alert';
import { useCurrentPosition, useLocationPermission } from '@pinecap/mobile/entities/position';
import { useSpots } from '@pinecap/mobile/entities/spot';
import { useTranslation, useUnits } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { Notice, Row } from '@pinecap/mobile/shared/ui';

/** Names the area being watched, or says what is needed to have one. */
export function AlertAreaStatus() {
  const [newestSpot] = useSpots();
  const area = getAlertArea(newestSpot, useAccount());
  return (
    <>
      {area && <AreaRow area={area} />}
      {!newestSpot && <PositionNotice hasStoredPosition={area !== undefined} />}
    </>
  );
}

function AreaRow({ area: { name, lat, lon } }: { area: AlertArea }) {
  const { t } = useTranslation('alerts');
  const radius = useUnits().formatDistance(ALERT_RADIUS_METERS);
  const coordinates = `${lat.toFixed(2)}, ${lon.toFixed(2)}`;
  return (
    <Row
      tone="accent"
      icon="map-marker-radius-outline"
      title={name ? t('area.watching', { name }) : t('area.watchingPosition')}
      subtitle={
        name ? t('area.spotHint', { radius }) : t('area.positionHint', { radius, coordinates })
      }
    />
  );
}

function PositionNotice({ hasStoredPosition }: { hasStoredPosition: boolean }) {
  const { t } = useTranslation(['alerts', 'common']);
  const { system } = useServices();
  const { status, requestPermission } = useLocationPermission();
  const { point, isLoading } = useCurrentPosition();

  if (point || isLoading) {
    return hasStoredPosition ? null : <Notice icon="crosshairs-gps" message={t('area.locating')} />;
  }
  const textKey = hasStoredPosition ? 'area.outdated' : 'area.missing';
  const action =
    status === 'undetermined'
      ? { label: t('area.allowLocation'), onPress: () => void requestPermission() }
      : { label: t('common:actions.openSettings'), onPress: () => void system.openSettings() };
  return (
    <Notice
      tone="warning"
      icon="map-marker-off-outline"
      title={t(`${textKey}.title`)}
      message={t(`${textKey}.message`)}
      action={action}
    />
  );
}
