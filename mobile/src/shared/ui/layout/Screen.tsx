import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { createUseStyles, sizes, spacing } from '@pinecap/mobile/shared/theme';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { useBottomInset } from './use-bottom-inset';

interface HeaderProps {
  title: string;
  headerAction?: ReactNode;
}

interface ScreenProps extends HeaderProps, Pick<ScrollViewProps, 'refreshControl'> {
  /** `tab` has a large title. `stack` has a back button and a centred title. */
  variant?: 'tab' | 'stack';
  /** Pass false when `children` holds its own list, and pad that list with `useBottomInset`. */
  isScrollable?: boolean;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

export function Screen({
  variant = 'stack',
  isScrollable = true,
  refreshControl,
  footer,
  children,
  ...headerProps
}: ScreenProps) {
  const styles = useStyles();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <View style={[styles.screen, { paddingTop: topInset }]}>
      {variant === 'tab' ? <TabHeader {...headerProps} /> : <StackHeader {...headerProps} />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={footerHeight + spacing.xxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: (footer ? 0 : bottomInset) + spacing.lg },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.screen}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottomInset }}>
          <View
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

function TabHeader({ title, headerAction }: HeaderProps) {
  return (
    <View style={useStyles().tabHeader}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      {headerAction}
    </View>
  );
}

function StackHeader({ title, headerAction }: HeaderProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.stackHeader}>
      <IconButton
        icon="chevron-left"
        label={t('actions.back')}
        onPress={() => navigation.goBack()}
      />
      <Text
        role="heading"
        variant="subheading"
        align="center"
        numberOfLines={2}
        maxFontSizeMultiplier={1.5}
        style={styles.stackTitle}
      >
        {title}
      </Text>
      <View style={styles.stackAction}>{headerAction}</View>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.page },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.page,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
  tabHeader: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
  },
  stackHeader: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
    paddingBottom: spacing.sm,
  },
  stackTitle: { flex: 1 },
  stackAction: { minWidth: sizes.touchTarget },
}));
