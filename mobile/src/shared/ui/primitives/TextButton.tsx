import { type ColorToken, sizes } from '@pinecap/mobile/shared/theme';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface Action {
  label: string;
  onPress: () => void;
}

interface TextButtonProps extends Action {
  color?: ColorToken;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function TextButton({
  label,
  onPress,
  color = 'accent',
  isDisabled,
  style,
}: TextButtonProps) {
  return (
    <Touchable disabled={isDisabled} onPress={() => onPress()} style={[styles.button, style]}>
      <Text variant="bodySmallStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
