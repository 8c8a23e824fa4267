import { useAccount } from '@pinecap/mobile/entities/account';
import {
  ALERT_RADIUS_METERS,
  type AlertArea,
  getAlertArea,
  useConditionsQuery,
} from '@pinecap/mobile/entities/alert';
import { useSpot, useSpots } from '@pinecap/mobile/entities/spot';
import { getErrorCode } from '@pinecap/mobile/shared/api';
import { formatDate, useTranslation, useUnits } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation, useRouteParams } from '@pinecap/mobile/shared/navigation';
import { ContentState, Notice, QueryState, Screen, Text } from '@pinecap/mobile/shared/ui';
import dayjs from 'dayjs';
import { ConditionList } from './ConditionList';
import { RainChart } from './RainChart';
import { VerdictCard } from './VerdictCard';

export function ConditionsScreen() {
  const { t } = useTranslation('alerts');
  const navigation = useAppNavigation();
  const chosenSpot = useSpot(useRouteParams<'Conditions'>()?.spotId);
  const [newestSpot] = useSpots();
  const area = getAlertArea(chosenSpot ?? newestSpot, useAccount());
  return (
    <Screen title={t('conditions.title')}>
      {area ? (
        <AreaConditions area={area} isAlertArea={!chosenSpot || chosenSpot.id === newestSpot?.id} />
      ) : (
        <ContentState
          icon="map-marker-radius-outline"
          title={t('conditions.noArea.title')}
          message={t('conditions.noArea.message')}
          action={{
            label: t('conditions.noArea.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Map' }),
          }}
        />
      )}
    </Screen>
  );
}

function AreaConditions({ area, isAlertArea }: { area: AlertArea; isAlertArea: boolean }) {
  const { t } = useTranslation('alerts');
  const { formatDistance } = useUnits();
  const query = useConditionsQuery(area);
  const { data: decision } = query;

  if (getErrorCode(query.error) === 'no_data') {
    return (
      <ContentState
        icon="weather-cloudy-alert"
        title={t('conditions.unavailable.title')}
        message={t('conditions.unavailable.message')}
      />
    );
  }
  if (!decision) return <QueryState query={query} skeletonRowCount={4} skeletonRowHeight={120} />;

  const { daysSinceLastAlert, ...forecastConditions } = decision.conditions;
  return (
    <>
      {!dayjs().isSame(query.dataUpdatedAt, 'day') && (
        <Notice
          tone="warning"
          icon="clock-alert-outline"
          message={t('conditions.outdated', { date: formatDate(decision.date) })}
        />
      )}
      <VerdictCard
        areaName={area.name ?? t('area.positionName')}
        conditions={Object.values(forecastConditions)}
      />
      {isAlertArea && !daysSinceLastAlert.isMet && (
        <Notice
          icon="bell-outline"
          message={t('conditions.interval', { count: daysSinceLastAlert.value ?? 0 })}
        />
      )}
      <RainChart decision={decision} />
      <ConditionList decision={decision} />
      <Text variant="caption" color="textSecondary">
        {t('conditions.footnote', { radius: formatDistance(ALERT_RADIUS_METERS) })}
      </Text>
    </>
  );
}
