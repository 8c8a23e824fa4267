import { radii, spacing, useColors } from '@pinecap/mobile/shared/theme';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONE_COLORS = {
  plain: { background: 'background', border: 'background', content: 'textPrimary' },
  outline: { background: 'background', border: 'borderStrong', content: 'textPrimary' },
  accent: { background: 'actionSecondary', border: 'actionSecondary', content: 'textPrimary' },
  strong: { background: 'accent', border: 'accent', content: 'onAccent' },
  danger: { background: 'danger', border: 'danger', content: 'onDanger' },
} as const;

interface TagProps {
  label: string;
  icon?: IconName;
  tone?: keyof typeof TONE_COLORS;
  style?: StyleProp<ViewStyle>;
}

export function Tag({ label, icon, tone = 'plain', style }: TagProps) {
  const colors = useColors();
  const { background, border, content } = TONE_COLORS[tone];
  return (
    <View style={[styles.container, style]}>
      <View
        style={[styles.tag, { backgroundColor: colors[background], borderColor: colors[border] }]}
      >
        {icon && <Icon name={icon} size={14} color={content} />}
        <Text variant="tag" color={content} style={styles.label}>
          {label}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: 'row', maxWidth: '100%' },
  tag: {
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderWidth: 1,
    borderRadius: radii.row,
  },
  label: { flexShrink: 1 },
});
