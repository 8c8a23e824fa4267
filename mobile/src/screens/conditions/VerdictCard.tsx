import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Card, MilkCap, Text, useIsLargeText } from '@pinecap/mobile/shared/ui';
import { StyleSheet, View } from 'react-native';

interface VerdictCardProps {
  areaName: string;
  conditions: { value: unknown; isMet: boolean }[];
}

function getVerdict(conditions: VerdictCardProps['conditions']) {
  const unmetConditions = conditions.filter(({ isMet }) => !isMet);
  if (unmetConditions.length === 0) return 'favorable';
  return unmetConditions.every(({ value }) => value === null) ? 'incomplete' : 'unfavorable';
}

export function VerdictCard({ areaName, conditions }: VerdictCardProps) {
  const { t } = useTranslation('alerts');
  const isLargeText = useIsLargeText();
  const verdict = getVerdict(conditions);
  const metCount = conditions.filter(({ isMet }) => isMet).length;
  return (
    <Card tone="accent" style={styles.card}>
      <View style={styles.texts}>
        <Text variant="captionStrong" color="accent">
          {areaName}
        </Text>
        <Text role="heading" variant="subheading">
          {t(`conditions.${verdict}`)}
        </Text>
        <Text variant="bodySmall" color="textSecondary">
          {t('conditions.metCount', { metCount, totalCount: conditions.length })}
        </Text>
      </View>
      {!isLargeText && (
        <View style={verdict !== 'favorable' && styles.faded}>
          <MilkCap width={84} />
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, gap: spacing.xs },
  faded: { opacity: 0.35 },
});
