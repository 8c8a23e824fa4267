import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { illustrationColors, radii, spacing } from '@pinecap/mobile/shared/theme';
import { Icon, MilkCap, Text, useIsLargeText } from '@pinecap/mobile/shared/ui';
import { StyleSheet, View } from 'react-native';

const BENEFITS = ['banner', 'appOpen'] as const;

/** Keeps its dark brown in both themes, like the app icon. */
export function ProCard() {
  const { t } = useTranslation('subscription');
  const isLargeText = useIsLargeText();
  return (
    <View style={styles.card}>
      <View style={styles.texts}>
        <Text role="heading" variant="title" style={styles.title}>
          {t('productName')}
        </Text>
        {BENEFITS.map((benefit) => (
          <View key={benefit} style={styles.benefit}>
            <Icon name="check" size={18} color="onMedia" />
            <Text variant="bodySmall" color="onMedia" style={styles.benefitText}>
              {t(`benefits.${benefit}`)}
            </Text>
          </View>
        ))}
      </View>
      {!isLargeText && <MilkCap width={96} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    paddingLeft: 20,
    paddingRight: 10,
    paddingBottom: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: illustrationColors.soil,
  },
  texts: { flex: 1, gap: spacing.sm, paddingVertical: 20 },
  title: { marginBottom: spacing.xs, color: illustrationColors.sun },
  benefit: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  benefitText: { flex: 1 },
});
