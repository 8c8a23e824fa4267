import { formatBearing } from '@pinecap/mobile/entities/position';
import { useTranslation, useUnits } from '@pinecap/mobile/shared/i18n';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Text } from '@pinecap/mobile/shared/ui';
import { StyleSheet, View } from 'react-native';
import type { Guidance } from '../model/guidance';

export function GuidanceFigures({ status, distanceMeters, bearingDegrees }: Guidance) {
  const { t } = useTranslation('map');
  const { formatDistance } = useUnits();
  const isStale = status === 'stale';
  const figures = [
    {
      label: t(isStale ? 'go.staleDistance' : 'go.distance'),
      value: formatDistance(distanceMeters),
    },
    {
      label: t('go.bearing'),
      // Within the error radius, the bearing is noise.
      value: status === 'arrived' ? t('go.unknownValue') : formatBearing(bearingDegrees),
    },
  ];
  return (
    <View style={styles.figures}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible role="group" aria-label={`${label}: ${value}`}>
          <Text variant="title" color={isStale ? 'textSecondary' : 'textPrimary'} align="center">
            {value}
          </Text>
          <Text variant="caption" color="textSecondary" align="center">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
    columnGap: spacing.md,
  },
});
