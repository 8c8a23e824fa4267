import { ALERT_THRESHOLDS, type AlertDecision } from '@pinecap/contracts/alerts';
import { useTranslation, useUnits } from '@pinecap/mobile/shared/i18n';
import { type IconName, Row, SectionHeader, Tag } from '@pinecap/mobile/shared/ui';
import dayjs from 'dayjs';
import { View } from 'react-native';

export function ConditionList({ decision: { date, conditions } }: { decision: AlertDecision }) {
  const { t } = useTranslation('alerts', { keyPrefix: 'conditions' });
  const { formatRainfall, formatTemperature } = useUnits();
  const { season, recentRainMm, tomorrowMinCelsius, tomorrowMaxCelsius, tomorrowRainMm } =
    conditions;
  const formatValue = (value: number | null, formatQuantity: (value: number) => string) => ({
    value: value === null ? t('unknown') : formatQuantity(value),
  });

  return (
    <>
      <ConditionRow
        icon="water-outline"
        title={t('recentRain.title', formatValue(recentRainMm.value, formatRainfall))}
        hint={t('recentRain.hint', { min: formatRainfall(ALERT_THRESHOLDS.minRecentRainMm) })}
        condition={recentRainMm}
      />
      <ConditionRow
        icon="leaf-maple"
        title={t(season.isMet ? 'season.in' : 'season.out')}
        hint={t(`season.${season.value}`)}
        condition={season}
      />
      <SectionHeader title={t('tomorrow', { date: dayjs(date).add(1, 'day').format('D MMMM') })} />
      <ConditionRow
        icon="snowflake-thermometer"
        title={t('low.title', formatValue(tomorrowMinCelsius.value, formatTemperature))}
        hint={t('low.hint', { min: formatTemperature(ALERT_THRESHOLDS.frostCelsius) })}
        condition={tomorrowMinCelsius}
      />
      <ConditionRow
        icon="sun-thermometer-outline"
        title={t('high.title', formatValue(tomorrowMaxCelsius.value, formatTemperature))}
        hint={t('high.hint', {
          min: formatTemperature(ALERT_THRESHOLDS.minDaytimeCelsius),
          max: formatTemperature(ALERT_THRESHOLDS.maxDaytimeCelsius),
        })}
        condition={tomorrowMaxCelsius}
      />
      <ConditionRow
        icon="weather-pouring"
        title={t('tomorrowRain.title', formatValue(tomorrowRainMm.value, formatRainfall))}
        hint={t('tomorrowRain.hint', { max: formatRainfall(ALERT_THRESHOLDS.heavyRainMm) })}
        condition={tomorrowRainMm}
      />
    </>
  );
}

interface ConditionRowProps {
  icon: IconName;
  title: string;
  hint: string;
  condition: { value: unknown; isMet: boolean };
}

function ConditionRow({ icon, title, hint, condition }: ConditionRowProps) {
  return (
    <View accessible>
      <Row icon={icon} title={title} subtitle={hint} trailing={<ConditionTag {...condition} />} />
    </View>
  );
}

function ConditionTag({ value, isMet }: ConditionRowProps['condition']) {
  const { t } = useTranslation('alerts', { keyPrefix: 'conditions' });
  if (isMet) return <Tag icon="check" label={t('met')} />;
  if (value === null) return <Tag tone="outline" label={t('noData')} />;
  return <Tag tone="strong" icon="close" label={t('notMet')} />;
}
