import type { Find } from '@pinecap/contracts/finds';
import { FindPhoto } from '@pinecap/mobile/entities/find';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { radii } from '@pinecap/mobile/shared/theme';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

const DEFAULT_ASPECT_RATIO = 4 / 3;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 16 / 9;

/** Shows the thumbnail, which the feed has already loaded, until the full size covers it. */
export function FullPhoto({ find }: { find: Find }) {
  const { t } = useTranslation('finds');
  const [photoRatio, setPhotoRatio] = useState(DEFAULT_ASPECT_RATIO);
  const aspectRatio = Math.min(MAX_ASPECT_RATIO, Math.max(MIN_ASPECT_RATIO, photoRatio));
  return (
    <View style={[styles.frame, { aspectRatio }]}>
      <FindPhoto
        path={find.thumbnailUrl}
        onLoad={({ source }) => setPhotoRatio(source.width / source.height)}
        style={StyleSheet.absoluteFill}
      />
      <FindPhoto
        path={find.photoUrl}
        accessibilityLabel={t('page.photo')}
        style={styles.fullSize}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', overflow: 'hidden', borderRadius: radii.card },
  fullSize: { flex: 1, backgroundColor: 'transparent' },
});
