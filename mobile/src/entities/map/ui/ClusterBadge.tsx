import { createUseStyles, radii, sizes, spacing } from '@pinecap/mobile/shared/theme';
import { Text } from '@pinecap/mobile/shared/ui';
import { View } from 'react-native';

interface ClusterBadgeProps {
  itemCount: number;
  kind: 'own' | 'friend';
}

export function ClusterBadge({ itemCount, kind }: ClusterBadgeProps) {
  const styles = useStyles();
  return (
    <View style={[styles.badge, styles[kind]]}>
      <Text variant="bodySmallStrong" color="onMarker" maxFontSizeMultiplier={1}>
        {itemCount}
      </Text>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  badge: {
    minWidth: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderWidth: 3,
    borderColor: colors.onMedia,
    borderRadius: radii.round,
  },
  own: { backgroundColor: colors.ownMarker },
  friend: { backgroundColor: colors.friendMarker },
}));
