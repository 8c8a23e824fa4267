import {
  createUseStyles,
  radii,
  sizes,
  spacing,
  TextScaleContext,
  textVariants,
  useColors,
} from '@pinecap/mobile/shared/theme';
import { type ReactNode, type Ref, useContext, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean;
  hint?: string;
  error?: string;
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  error,
  icon,
  trailing,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const fontSize = textVariants.body.fontSize * useContext(TextScaleContext);
  const message = error ?? hint;
  return (
    <View style={styles.field}>
      {!isLabelHidden && <Text variant="label">{label}</Text>}
      <View
        style={[styles.frame, isFocused && styles.focused, error !== undefined && styles.invalid]}
      >
        {icon && <Icon name={icon} size={20} color="textSecondary" />}
        <TextInput
          aria-label={label}
          maxFontSizeMultiplier={2}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { fontSize }, inputProps.multiline && styles.multiline]}
          {...inputProps}
        />
        {trailing}
      </View>
      {message !== undefined && (
        <Text
          variant="caption"
          color={error ? 'danger' : 'textSecondary'}
          role={error ? 'alert' : undefined}
        >
          {message}
        </Text>
      )}
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  field: { gap: spacing.sm },
  frame: {
    minHeight: sizes.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.accent, backgroundColor: colors.background },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.md,
    fontFamily: textVariants.body.fontFamily,
    color: colors.textPrimary,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: 104, textAlignVertical: 'top' },
}));
