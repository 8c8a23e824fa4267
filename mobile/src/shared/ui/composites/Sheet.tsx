import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { createUseStyles, radii, spacing } from '@pinecap/mobile/shared/theme';
import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, useContext, useEffect, useRef } from 'react';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../layout/use-back-button';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';

interface SheetProps {
  isOpen: boolean;
  /** Called when the user dismisses the sheet. */
  onClose: () => void;
  title: string;
  /** Rendered in a portal, outside the contexts of the current screen. */
  children: ReactNode;
}

export function Sheet({ isOpen, ...props }: SheetProps) {
  return isOpen ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ onClose, title, children }: Omit<SheetProps, 'isOpen'>) {
  const styles = useStyles();
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const navigation = useContext(NavigationContext);

  useBackButton(onClose);
  // The portal is above the navigator, so the sheet would cover a screen that opens meanwhile.
  useEffect(() => navigation?.addListener('blur', onClose), [navigation, onClose]);
  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  // The modal also reports the dismissal that follows its own unmount, when the ref is null.
  function handleDismiss() {
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      // A horizontal drag belongs to the content, such as a slider.
      activeOffsetY={[-10, 10]}
      failOffsetX={[-10, 10]}
      topInset={insets.top + spacing.xl}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, { paddingBottom: insets.bottom + spacing.lg }]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label={t('actions.close')} onPress={onClose} />
          </View>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  );
}

function Background({ style }: BottomSheetBackgroundProps) {
  return <View style={[style, useStyles().background]} />;
}

function Handle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createUseStyles((colors) => ({
  background: {
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
    backgroundColor: colors.background,
  },
  handle: {
    width: 40,
    height: 4,
    alignSelf: 'center',
    marginTop: 10,
    marginBottom: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.border,
  },
  content: { gap: spacing.md, paddingHorizontal: spacing.page },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
    marginBottom: -spacing.xs,
  },
  title: { flex: 1 },
}));
