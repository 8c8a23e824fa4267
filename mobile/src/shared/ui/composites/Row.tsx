import { createUseStyles, radii, spacing } from '@pinecap/mobile/shared/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useIsLargeText } from '../layout/use-is-large-text';
import { Avatar } from '../primitives/Avatar';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Touchable, type TouchableProps } from '../primitives/Touchable';

export interface RowProps extends Pick<
  TouchableProps,
  'role' | 'aria-checked' | 'aria-label' | 'style'
> {
  title: string;
  subtitle?: string;
  subtitleLineCount?: number;
  icon?: IconName;
  /** Shown in place of `icon`. */
  leading?: ReactNode;
  trailing?: ReactNode;
  hasChevron?: boolean;
  tone?: 'neutral' | 'accent';
  isDisabled?: boolean;
  onPress?: () => void;
  /** Shown under the subtitle. */
  children?: ReactNode;
}

export function Row({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  leading,
  trailing,
  hasChevron,
  tone = 'neutral',
  isDisabled,
  onPress,
  children,
  style,
  ...accessibilityProps
}: RowProps) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const rowStyle = [styles.row, styles[tone], style];
  const content = (
    <>
      {leading ?? (icon && !isLargeText && <Avatar icon={icon} />)}
      <View style={styles.texts}>
        <Text variant="label">{title}</Text>
        {Boolean(subtitle) && (
          <Text variant="caption" color="textSecondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </Text>
        )}
        {children}
        {isLargeText && <View style={styles.stackedTrailing}>{trailing}</View>}
      </View>
      {!isLargeText && trailing}
      {hasChevron && <Icon name="chevron-right" color="textSecondary" />}
    </>
  );
  if (!onPress) return <View style={rowStyle}>{content}</View>;
  return (
    <Touchable
      disabled={isDisabled}
      onPress={() => onPress()}
      style={rowStyle}
      {...accessibilityProps}
    >
      {content}
    </Touchable>
  );
}

const useStyles = createUseStyles((colors) => ({
  row: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: radii.row,
  },
  neutral: { backgroundColor: colors.surface },
  accent: { backgroundColor: colors.surfaceAccent },
  texts: { flex: 1 },
  stackedTrailing: { alignItems: 'flex-start' },
}));
