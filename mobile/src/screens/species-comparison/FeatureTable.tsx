import { isDangerous, type Species } from '@pinecap/contracts/species';
import { SPECIES_FEATURES } from '@pinecap/mobile/entities/species';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Card, Icon, Text, useIsLargeText } from '@pinecap/mobile/shared/ui';
import { StyleSheet, View } from 'react-native';

/** Every cell names its species, because confusing the two columns could poison someone. */
export function FeatureTable({ speciesPair }: { speciesPair: Species[] }) {
  const { t } = useTranslation('species');
  const isLargeText = useIsLargeText();
  return SPECIES_FEATURES.map(({ key, icon }) => (
    <Card key={key}>
      <View style={styles.header}>
        <Icon name={icon} size={20} color="accent" />
        <Text role="heading" variant="label">
          {t(`features.${key}`)}
        </Text>
      </View>
      <View style={isLargeText ? styles.stackedCells : styles.cells}>
        {speciesPair.map((species) => (
          <View key={species.scientific} accessible style={!isLargeText && styles.cell}>
            <Text
              variant="captionStrong"
              color={isDangerous(species.edibility) ? 'danger' : 'textSecondary'}
            >
              {species.common}
            </Text>
            <Text variant="bodySmall">{species[key]}</Text>
          </View>
        ))}
      </View>
    </Card>
  ));
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  cells: { flexDirection: 'row', gap: spacing.lg },
  stackedCells: { gap: spacing.sm },
  cell: { flex: 1 },
});
