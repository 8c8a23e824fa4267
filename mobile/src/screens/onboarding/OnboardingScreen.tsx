import { CreateAccountForm } from '@pinecap/mobile/features/create-account';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { spacing } from '@pinecap/mobile/shared/theme';
import {
  ForestScene,
  Text,
  TextButton,
  useBottomInset,
  useIsLargeText,
} from '@pinecap/mobile/shared/ui';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

const FORM_HEIGHT = 470;
const MIN_SCENE_HEIGHT = 190;
/** Keeps the Start button above the keyboard. */
const KEYBOARD_OFFSET = 140;

export function OnboardingScreen() {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useAppNavigation();
  const { height } = useWindowDimensions();
  const freeHeight = useIsLargeText() ? 0 : height - FORM_HEIGHT;
  const bottomInset = useBottomInset();
  return (
    <KeyboardAwareScrollView
      bounces={false}
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
    >
      <ForestScene height={Math.max(MIN_SCENE_HEIGHT, freeHeight)} />
      <View style={[styles.content, { paddingBottom: bottomInset + spacing.sm }]}>
        <Text role="heading" variant="display">
          {t('common:appName')}
        </Text>
        <Text color="textSecondary" style={styles.tagline}>
          {t('onboarding.tagline')}
        </Text>
        <CreateAccountForm />
        <Text variant="caption" color="textSecondary" align="center">
          {t('common:standingNotice')}
        </Text>
        <TextButton
          label={t('recover.link')}
          onPress={() => navigation.navigate('RecoverAccount')}
        />
      </View>
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: spacing.xl, paddingHorizontal: spacing.page },
  tagline: { marginBottom: spacing.xs },
});
