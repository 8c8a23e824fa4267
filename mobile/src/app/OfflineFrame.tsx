import { useIsOnline } from '@pinecap/mobile/shared/api';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { createUseStyles, spacing } from '@pinecap/mobile/shared/theme';
import { Icon, Text } from '@pinecap/mobile/shared/ui';
import { type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

/** Shows the offline bar above `children`. The bar takes over the top inset and covers nothing. */
export function OfflineFrame({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(
    () => (isOnline ? insets : { ...insets, top: 0 }),
    [insets, isOnline],
  );
  return (
    <>
      {!isOnline && (
        <View role="alert" style={[styles.bar, { paddingTop: insets.top + spacing.xs }]}>
          <Icon name="cloud-off-outline" size={16} />
          <Text variant="captionStrong">{t('offline')}</Text>
        </View>
      )}
      <SafeAreaInsetsContext value={contentInsets}>
        <View style={styles.content}>{children}</View>
      </SafeAreaInsetsContext>
    </>
  );
}

const useStyles = createUseStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingBottom: 6,
    backgroundColor: colors.warningSurface,
  },
  content: { flex: 1 },
}));
