import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { radii, spacing } from '@pinecap/mobile/shared/theme';
import { Text } from '@pinecap/mobile/shared/ui';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { CatalogSpecies } from '../model/catalog';
import { SpeciesPicture } from './SpeciesPicture';

interface SpeciesFigureProps {
  species: CatalogSpecies;
  aspectRatio: number;
  /** Shown between the picture and its caption. */
  children?: ReactNode;
}

/** A large picture, captioned with the photo's credit or as a drawing. */
export function SpeciesFigure({ species, aspectRatio, children }: SpeciesFigureProps) {
  const { t } = useTranslation('species');
  const [loadedUrl, setLoadedUrl] = useState<string>();
  const { photo } = species;
  return (
    <View style={styles.figure}>
      <SpeciesPicture
        species={species}
        photoSize="full"
        onPhotoLoad={() => setLoadedUrl(photo?.url)}
        style={[styles.picture, { aspectRatio }]}
      />
      {children}
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1.5}>
        {photo && photo.url === loadedUrl
          ? t('photo.credit', { author: photo.author, license: photo.license })
          : t('photo.drawingCaption')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { gap: spacing.xs },
  picture: { width: '100%', borderRadius: radii.card },
});
