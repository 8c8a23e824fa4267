import { createUseStyles, radii, shadows, spacing } from '@pinecap/mobile/shared/theme';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';

const DURATION_MS_BY_TONE = { success: 2500, error: 6000 };

export function showToast(message: string, tone: 'success' | 'error' = 'success'): void {
  Toast.show({ type: tone, text1: message, visibilityTime: DURATION_MS_BY_TONE[tone] });
  AccessibilityInfo.announceForAccessibility(message);
}

const toastConfig: ToastConfig = {
  success: ({ text1 }) => <ToastMessage message={text1} isError={false} />,
  error: ({ text1 }) => <ToastMessage message={text1} isError />,
};

export function ToastHost() {
  return <Toast config={toastConfig} topOffset={useSafeAreaInsets().top + spacing.sm} />;
}

function ToastMessage({ message, isError }: { message?: string; isError: boolean }) {
  const styles = useStyles();
  if (!message) return null;
  const color = isError ? 'onDanger' : 'onActionPrimary';
  return (
    <View style={[styles.toast, isError && styles.error]}>
      {isError && <Icon name="alert-circle-outline" color={color} />}
      <Text variant="bodySmallStrong" color={color} style={styles.message}>
        {message}
      </Text>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  toast: {
    maxWidth: '90%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.row,
    backgroundColor: colors.actionPrimary,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.danger },
  message: { flexShrink: 1 },
}));
