import type { PhotoSize } from '@pinecap/contracts/photos';
import { createUseStyles, illustrationColors } from '@pinecap/mobile/shared/theme';
import { Icon, ServerImage } from '@pinecap/mobile/shared/ui';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { lightenColor, mixColors } from '../drawing/layers';
import type { CatalogSpecies } from '../model/catalog';
import { SpeciesDrawing } from './SpeciesDrawing';

interface SpeciesPictureProps {
  species: CatalogSpecies | undefined;
  photoSize: PhotoSize;
  onPhotoLoad?: () => void;
  style: StyleProp<ViewStyle>;
}

/** The drawing lies under the reference photo, so it shows whenever that cannot load. */
export function SpeciesPicture({ species, photoSize, onPhotoLoad, style }: SpeciesPictureProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.frame, style]}>
      {species ? (
        <SpeciesDrawing drawing={species.drawing} />
      ) : (
        <Icon name="mushroom-outline" size={28} color="accent" />
      )}
      {species?.photo && (
        <ServerImage
          path={`${species.photo.url}?size=${photoSize}`}
          onLoad={onPhotoLoad}
          style={styles.photo}
        />
      )}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    // Pale in the dark theme too, since most species are brown or black.
    backgroundColor: mixColors(lightenColor(illustrationColors.sun, 0.4), colors.background, 0.15),
  },
  photo: { position: 'absolute', width: '100%', height: '100%', backgroundColor: 'transparent' },
}));
