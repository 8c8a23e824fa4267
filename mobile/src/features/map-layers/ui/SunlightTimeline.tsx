import type { Sunlight } from '@pinecap/contracts/terrain';
import { useTranslation, useUnits } from '@pinecap/mobile/shared/i18n';
import { createUseStyles, radii, sizes, spacing, useColors } from '@pinecap/mobile/shared/theme';
import { Card, Icon, Text } from '@pinecap/mobile/shared/ui';
import Slider from '@react-native-community/slider';
import type { Dayjs } from 'dayjs';
import { useState } from 'react';
import { View } from 'react-native';
import { getIlluminationAt } from '../model/sunlight';
import { ILLUMINATION_ICONS } from './illumination-icons';

interface SunlightTimelineProps {
  sunlight: Sunlight;
  initialTime: Dayjs;
}

const MINUTES_PER_DAY = 24 * 60;
const STEP_MINUTES = 10;
const AXIS_HOURS = [6, 12, 18];
const MAX_AXIS_FONT_SCALE = 1.4;

/** A bar of the day's night, shade and sun, with a slider that selects a time on it. */
export function SunlightTimeline({ sunlight, initialTime }: SunlightTimelineProps) {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useTranslation('layers');
  const { unitSystem } = useUnits();
  const dayStart = initialTime.startOf('day');
  const initialMinute = initialTime.diff(dayStart, 'minute');
  const [minute, setMinute] = useState(initialMinute);

  const time = dayStart.add(minute, 'minute');
  const illumination = getIlluminationAt(sunlight, time.valueOf());
  const selection = t('sunlight.atTime', {
    illumination: t(`illumination.${illumination}`),
    time: time.format(t(`sunlight.timeFormat.${unitSystem}`)),
  });

  return (
    <Card>
      <View style={styles.selection}>
        <Icon name={ILLUMINATION_ICONS[illumination]} color="accent" />
        <Text variant="label" style={styles.selectionText}>
          {selection}
        </Text>
      </View>
      <View>
        <View aria-hidden style={styles.axis}>
          {AXIS_HOURS.map((hour) => (
            <Text
              key={hour}
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={MAX_AXIS_FONT_SCALE}
              style={styles.axisLabel}
            >
              {dayStart.add(hour, 'hour').format(t(`sunlight.hourFormat.${unitSystem}`))}
            </Text>
          ))}
        </View>
        <View aria-hidden style={styles.bar}>
          {sunlight.periods.map((period) => (
            <View
              key={period.start}
              style={[
                styles[period.illumination],
                { flex: Date.parse(period.end) - Date.parse(period.start) },
              ]}
            />
          ))}
          <View style={[styles.cursor, { left: `${(100 * minute) / MINUTES_PER_DAY}%` }]} />
        </View>
        <Slider
          accessibilityLabel={t('sunlight.slider')}
          accessibilityValue={{ text: selection }}
          aria-valuenow={minute}

          minimumValue={0}
          maximumValue={MINUTES_PER_DAY - STEP_MINUTES}
          step={STEP_MINUTES}
          tapToSeek
          value={initialMinute}
          onValueChange={setMinute}
          minimumTrackTintColor={colors.borderStrong}
          maximumTrackTintColor={colors.borderStrong}
          thumbTintColor={colors.actionPrimary}
          style={styles.slider}
        />
      </View>
      <View aria-hidden style={styles.legend}>
        {(['sun', 'shade', 'night'] as const).map((kind) => (
          <View key={kind} style={styles.legendEntry}>
            <View style={[styles.swatch, styles[kind]]} />
            <Text variant="caption" color="textSecondary">
              {t(`illumination.${kind}`)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

/** Half the width of the slider's thumb, by which its track is inset. */
const TRACK_INSET = 12;

const useStyles = createUseStyles((colors) => ({
  selection: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  selectionText: { flexShrink: 1 },
  axis: { flexDirection: 'row', justifyContent: 'center', marginHorizontal: TRACK_INSET },
  axisLabel: { width: '25%' },
  bar: {
    height: 28,
    flexDirection: 'row',
    overflow: 'hidden',
    marginTop: spacing.xs,
    marginHorizontal: TRACK_INSET,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  cursor: {
    position: 'absolute',
    width: 2,
    height: '100%',
    marginLeft: -1,
    backgroundColor: colors.onMedia,
  },
  sun: { backgroundColor: colors.ownMarker },
  shade: { backgroundColor: colors.borderStrong },
  night: { backgroundColor: colors.onMarker },
  slider: { height: sizes.touchTarget },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  legendEntry: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  swatch: {
    width: 12,
    height: 12,
    borderRadius: radii.round,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
}));
