import type { Species } from '@pinecap/contracts/species';
import { SPECIES_FEATURES } from '@pinecap/mobile/entities/species';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Card, Icon, SectionHeader, Text } from '@pinecap/mobile/shared/ui';
import { StyleSheet, View } from 'react-native';

export function Features({ species }: { species: Species }) {
  const { t } = useTranslation('species');
  return (
    <>
      <SectionHeader isProminent title={t('page.features')} />
      <Card tone="accent" style={styles.card}>
        {SPECIES_FEATURES.map(({ key, icon }) => (
          <View key={key} accessible style={styles.feature}>
            <Icon name={icon} color="accent" />
            <View style={styles.texts}>
              <Text variant="captionStrong" color="accent">
                {t(`features.${key}`)}
              </Text>
              <Text variant="bodySmall">{species[key]}</Text>
            </View>
          </View>
        ))}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  feature: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1 },
});
