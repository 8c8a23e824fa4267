import { createUseStyles, radii } from '@pinecap/mobile/shared/theme';
import { Icon, ServerImage } from '@pinecap/mobile/shared/ui';
import { View } from 'react-native';
import { useCatalog } from '../api/species.queries';

interface SpeciesImageProps {
  scientific: string;
  size: number;
}

/** A square thumbnail. The drawing lies under the photo, so it shows when that cannot load. */
export function SpeciesImage({ scientific, size }: SpeciesImageProps) {
  const styles = useStyles();
  const species = useCatalog().catalog?.findSpecies(scientific);
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <Icon name="mushroom-outline" size={size / 2} color="accent" />
      {species?.photo && (
        <ServerImage path={`${species.photo.url}?size=thumbnail`} style={styles.photo} />
      )}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.small,
    backgroundColor: colors.actionSecondary,
  },
  photo: { position: 'absolute', width: '100%', height: '100%', backgroundColor: 'transparent' },
}));
