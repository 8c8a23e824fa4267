import { ALERT_THRESHOLDS, type AlertDecision } from '@pinecap/contracts/alerts';
import { formatDate, useTranslation, useUnits } from '@pinecap/mobile/shared/i18n';
import { createUseStyles, spacing } from '@pinecap/mobile/shared/theme';
import { Card, Text } from '@pinecap/mobile/shared/ui';
import dayjs from 'dayjs';
import { View, type ViewStyle } from 'react-native';

const PLOT_HEIGHT = 112;
const THRESHOLD_MM = ALERT_THRESHOLDS.minRecentRainMm;
const AXIS_MARGIN_FACTOR = 1.12;

function sumKnownRainMm(rainDays: AlertDecision['rainDays']): number {
  return rainDays.reduce((totalMm, { rainMm }) => totalMm + (rainMm ?? 0), 0);
}

/** The threshold applies to the sum, so each day's rain is stacked on that of the earlier days. */
export function RainChart({ decision: { rainDays, conditions } }: { decision: AlertDecision }) {
  const styles = useStyles();
  const { t } = useTranslation('alerts', { keyPrefix: 'conditions' });
  const { formatRainfall } = useUnits();
  const axisMm = AXIS_MARGIN_FACTOR * Math.max(THRESHOLD_MM, sumKnownRainMm(rainDays));
  const getHeight = (rainMm: number) => (PLOT_HEIGHT * rainMm) / axisMm;
  const formatRain = (rainMm: number | null) =>
    rainMm === null ? t('noData') : formatRainfall(rainMm);
  const descriptions = rainDays.map(({ date, rainMm }) =>
    t('chart.dayDescription', { date: formatDate(date), rain: formatRain(rainMm) }),
  );

  return (
    <Card>
      <View style={styles.header}>
        <Text role="heading" variant="label">
          {t('chart.title')}
        </Text>
        <Text variant="bodyStrong">{formatRain(conditions.recentRainMm.value)}</Text>
      </View>
      <View accessible role="img" aria-label={descriptions.join(', ')} style={styles.chart}>
        {rainDays.map(({ date, rainMm }, index) => (
          <View key={date} style={styles.column}>
            <View style={styles.bar}>
              {rainMm === null && <AxisLabel text="?" />}
              <View style={[styles.daily, { height: getHeight(rainMm ?? 0) }]} />
              <View
                style={[
                  styles.earlier,
                  { height: getHeight(sumKnownRainMm(rainDays.slice(0, index))) },
                ]}
              />
            </View>
            <AxisLabel text={dayjs(date).format('D')} />
          </View>
        ))}
        <View
          style={[styles.threshold, styles.line, { top: getHeight(axisMm - THRESHOLD_MM) - 1 }]}
        />
      </View>
      <View style={styles.legend}>
        <LegendItem label={t('chart.daily')} swatchStyle={styles.daily} />
        <LegendItem label={t('chart.earlier')} swatchStyle={styles.earlier} />
        <LegendItem
          label={t('chart.threshold', { rain: formatRainfall(THRESHOLD_MM) })}
          swatchStyle={styles.threshold}
        />
      </View>
    </Card>
  );
}

function AxisLabel({ text }: { text: string }) {
  return (
    <Text variant="tag" color="textSecondary" align="center" maxFontSizeMultiplier={1.3}>
      {text}
    </Text>
  );
}

function LegendItem({ label, swatchStyle }: { label: string; swatchStyle: ViewStyle }) {
  const styles = useStyles();
  return (
    <View style={styles.legendItem}>
      <View style={[styles.swatch, swatchStyle]} />
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  chart: { flexDirection: 'row', gap: spacing.xs, marginTop: spacing.xs },
  column: { flex: 1, gap: spacing.xs },
  bar: {
    height: PLOT_HEIGHT,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    borderRadius: 6,
    backgroundColor: colors.background,
  },
  daily: { backgroundColor: colors.accent },
  earlier: { backgroundColor: colors.ownMarker, opacity: 0.4 },
  threshold: { height: 2, backgroundColor: colors.textPrimary },
  line: { position: 'absolute', left: -spacing.xs, right: -spacing.xs },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.md },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
}));
