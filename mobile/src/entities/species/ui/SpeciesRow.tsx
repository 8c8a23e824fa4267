import type { Edibility } from '@pinecap/contracts/species';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { radii, spacing } from '@pinecap/mobile/shared/theme';
import { Text, Touchable, useIsLargeText } from '@pinecap/mobile/shared/ui';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { useCatalog } from '../api/species.queries';
import { DangerFlag } from './DangerFlag';
import { SpeciesPicture } from './SpeciesPicture';

interface SpeciesRowProps {
  species: { scientific: string; common: string; edibility: Edibility };
  /** Shown in red above `description`. */
  warning?: string;
  /** Shown under the names, for example how to tell the species from another. */
  description?: string | null;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
}

/** A species' picture, names and danger flag. It has no background, so that it fits any card. */
export function SpeciesRow({ species, warning, description, onPress, style }: SpeciesRowProps) {
  const { t } = useTranslation('species');
  const isLargeText = useIsLargeText();
  const catalogSpecies = useCatalog().catalog?.findSpecies(species.scientific);
  const photo = catalogSpecies?.photo;
  return (
    <Touchable onPress={() => onPress()} style={[isLargeText ? styles.column : styles.row, style]}>
      <SpeciesPicture species={catalogSpecies} photoSize="thumbnail" style={styles.picture} />
      <View style={!isLargeText && styles.texts}>
        <View style={styles.title}>
          <Text variant="label" style={styles.name}>
            {species.common}
          </Text>
          <DangerFlag edibility={species.edibility} />
        </View>
        <Text variant="scientific" color="textSecondary">
          {species.scientific}
        </Text>
        {Boolean(warning) && (
          <Text variant="captionStrong" color="danger">
            {warning}
          </Text>
        )}
        {Boolean(description) && <Text variant="caption">{description}</Text>}
        {photo && (
          <Text variant="caption" color="textSecondary" numberOfLines={2}>
            {t('photo.credit', { author: photo.author, license: photo.license })}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { gap: spacing.xs },
  picture: { width: 56, height: 56, borderRadius: radii.small },
  texts: { flex: 1, justifyContent: 'center' },
  title: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});
