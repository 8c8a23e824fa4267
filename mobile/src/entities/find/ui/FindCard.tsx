import type { Find } from '@pinecap/contracts/finds';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { createUseStyles, radii, spacing } from '@pinecap/mobile/shared/theme';
import { Text, Touchable, useIsLargeText } from '@pinecap/mobile/shared/ui';
import { View } from 'react-native';
import { FindPhoto } from './FindPhoto';
import { VisibilityTag } from './VisibilityTag';

export function FindCard({ find, caption }: { find: Find; caption: string }) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const isLargeText = useIsLargeText();
  return (
    <Touchable onPress={() => navigation.navigate('Find', { findId: find.id })} style={styles.card}>
      <FindPhoto path={find.thumbnailUrl} style={styles.photo} />
      <View style={[styles.details, !isLargeText && styles.inlineDetails]}>
        <View style={styles.texts}>
          <Text variant="label" numberOfLines={2}>
            {find.species}
          </Text>
          <Text variant="caption" color="textSecondary">
            {caption}
          </Text>
        </View>
        <VisibilityTag visibility={find.visibility} />
      </View>
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  card: { overflow: 'hidden', borderRadius: radii.row, backgroundColor: colors.surface },
  photo: { width: '100%', aspectRatio: 16 / 9 },
  details: { gap: spacing.sm, paddingHorizontal: 14, paddingVertical: 10 },
  inlineDetails: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  texts: { flexShrink: 1 },
}));
