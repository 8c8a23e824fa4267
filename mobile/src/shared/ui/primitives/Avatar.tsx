import { createUseStyles, radii } from '@pinecap/mobile/shared/theme';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type AvatarProps = { size?: number } & ({ name: string } | { icon: IconName });

/** An amber disc with an icon or the initial of a name. */
export function Avatar({ size = 40, ...content }: AvatarProps) {
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      {'icon' in content ? (
        <Icon name={content.icon} size={size * 0.56} color="accent" />
      ) : (
        <Text
          variant="bodyStrong"
          color="accent"
          maxFontSizeMultiplier={1}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.56 }}
        >
          {Array.from(content.name)[0]?.toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.actionSecondary,
  },
}));
