import { radii, spacing, useColors } from '@pinecap/mobile/shared/theme';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { type Action, TextButton } from '../primitives/TextButton';

const TONES = {
  info: { background: 'surface', color: 'accent', icon: 'information-outline' },
  warning: { background: 'warningSurface', color: 'accent', icon: 'alert-circle-outline' },
  danger: { background: 'dangerSurface', color: 'danger', icon: 'alert' },
} as const;

interface NoticeProps {
  title?: string;
  message?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  action?: Action;
}

export function Notice({ title, message, tone = 'info', icon, action }: NoticeProps) {
  const colors = useColors();
  const { background, color, icon: defaultIcon } = TONES[tone];
  return (
    <View
      role={tone === 'info' ? undefined : 'alert'}
      style={[styles.notice, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? defaultIcon} color={color} />
      <View style={styles.texts}>
        {title !== undefined && <Text variant="bodySmallStrong">{title}</Text>}
        {message !== undefined && (
          <Text variant={tone === 'info' ? 'caption' : 'bodySmall'}>{message}</Text>
        )}
        {action && <TextButton {...action} color={color} style={styles.action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: 10,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
  },
  texts: { flex: 1, justifyContent: 'center' },
  action: { alignSelf: 'flex-start', marginBottom: -spacing.sm },
});
