import { useTranslation, useUnits } from '@pinecap/mobile/shared/i18n';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Card, MilkCap, Text } from '@pinecap/mobile/shared/ui';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

interface ArrivalCardProps {
  radiusMeters: number;
  minHeight: number;
}

export function ArrivalCard({ radiusMeters, minHeight }: ArrivalCardProps) {
  const { t } = useTranslation('map');
  const { formatDistance } = useUnits();
  const title = t('go.arrived');
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);
  return (
    <Card tone="accent" style={[styles.card, { minHeight }]}>
      <MilkCap width={minHeight / 2} />
      <Text variant="heading">{title}</Text>
      <Text variant="bodySmall" color="textSecondary" align="center">
        {t('go.arrivedHint', { distance: formatDistance(radiusMeters) })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', justifyContent: 'center', gap: spacing.xs },
});
