import { useIsOnline } from '@pinecap/mobile/shared/api';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { createUseStyles, radii, shadows, spacing } from '@pinecap/mobile/shared/theme';
import { Icon, IconButton, Text, Touchable } from '@pinecap/mobile/shared/ui';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

interface ResultTopBarProps {
  isOpaque: boolean;
  /** Without its label, the help button covers less of the photo. */
  hasHelpLabel: boolean;
}

/** Back and the poisoning help. They float over the photo and stay in reach at any scroll offset. */
export function ResultTopBar({ isOpaque, hasHelpLabel }: ResultTopBarProps) {
  const styles = useStyles();
  const { t } = useTranslation(['identify', 'common']);
  const navigation = useAppNavigation();
  const topInset = useSafeAreaInsets().top;
  const isFocused = useIsFocused();
  // Offline, the status bar is over the offline bar, not over the photo.
  const isOnline = useIsOnline();
  return (
    <View style={[styles.container, isOpaque && styles.opaque]}>
      {isFocused && isOnline && !isOpaque && <StatusBar style="light" />}
      <View style={[{ height: topInset }, !isOpaque && styles.statusBarScrim]} />
      <View style={styles.bar}>
        <IconButton
          variant="floating"
          icon="chevron-left"
          label={t('common:actions.back')}
          onPress={() => navigation.goBack()}
        />
        <Touchable
          aria-label={t('help.link')}
          onPress={() => navigation.navigate('PoisoningHelp')}
          style={styles.help}
        >
          <Icon name="phone-alert-outline" size={22} color="danger" />
          {hasHelpLabel && (
            <Text
              variant="captionStrong"
              color="danger"
              maxFontSizeMultiplier={1.4}
              style={styles.helpLabel}
            >
              {t('help.link')}
            </Text>
          )}
        </Touchable>
      </View>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  container: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    pointerEvents: 'box-none',
  },
  opaque: {
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.background,
    pointerEvents: 'auto',
  },
  statusBarScrim: { opacity: 0.6, backgroundColor: colors.scrim },
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.sm,
    pointerEvents: 'box-none',
  },
  help: {
    minHeight: 48,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 13,
    borderRadius: radii.round,
    backgroundColor: colors.background,
    boxShadow: shadows.floating,
  },
  helpLabel: { flexShrink: 1 },
}));
