import { radii, shadows, sizes, useColors } from '@pinecap/mobile/shared/theme';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  onPress: () => void;
  /** `floating` and `primary` are raised discs for use over a map or a photo. */
  variant?: 'plain' | 'floating' | 'primary';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  isDisabled,
  style,
}: IconButtonProps) {
  const colors = useColors();
  const backgroundColor = {
    plain: undefined,
    floating: colors.background,
    primary: colors.actionPrimary,
  }[variant];
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.button, styles[variant], { backgroundColor }, style]}
    >
      <Icon
        name={icon}
        size={variant === 'primary' ? 28 : 24}
        color={variant === 'primary' ? 'onActionPrimary' : 'textPrimary'}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.round },
  plain: { width: sizes.touchTarget, height: sizes.touchTarget },
  floating: { width: 48, height: 48, boxShadow: shadows.floating },
  primary: { width: 56, height: 56, boxShadow: shadows.floating },
});
