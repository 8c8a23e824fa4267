import { type CatalogSpecies, DangerFlag, SpeciesFigure } from '@pinecap/mobile/entities/species';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Text, Touchable } from '@pinecap/mobile/shared/ui';
import { StyleSheet, View } from 'react-native';

/** Half of a narrow screen fits no long word at a larger scale. The names repeat below. */
const MAX_NAME_SCALE = 1.3;

export function SpeciesColumns({ speciesPair }: { speciesPair: CatalogSpecies[] }) {
  const navigation = useAppNavigation();
  return (
    <View style={styles.columns}>
      {speciesPair.map((species) => (
        <Touchable
          key={species.scientific}
          onPress={() => navigation.push('Species', { scientific: species.scientific })}
          style={styles.column}
        >
          <SpeciesFigure species={species} aspectRatio={1}>
            <View>
              <Text variant="label" maxFontSizeMultiplier={MAX_NAME_SCALE}>
                {species.common}
              </Text>
              <Text
                variant="scientific"
                color="textSecondary"
                maxFontSizeMultiplier={MAX_NAME_SCALE}
              >
                {species.scientific}
              </Text>
            </View>
          </SpeciesFigure>
          <View style={styles.flag}>
            <DangerFlag edibility={species.edibility} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.md },
  column: { flex: 1 },
  flag: { position: 'absolute', top: spacing.sm, left: spacing.sm },
});
