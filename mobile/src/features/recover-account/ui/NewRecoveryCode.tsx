import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import {
  Avatar,
  Button,
  ButtonRow,
  Card,
  Notice,
  showToast,
  Text,
} from '@pinecap/mobile/shared/ui';
import { StyleSheet } from 'react-native';

/** Two groups with their dashes. */
const LINE_PATTERN = /(\w{4}-){2}/g;

export function NewRecoveryCode({ code, onDone }: { code: string; onDone: () => void }) {
  const { t } = useTranslation('account');
  const { system } = useServices();

  async function copyCode() {
    await system.copyText(code);
    showToast(t('profile.codeCopied'));
  }

  return (
    <>
      <Card tone="accent" style={styles.card}>
        <Avatar icon="key-outline" size={56} />
        <Text variant="caption" color="textSecondary">
          {t('recoveryCode.createdHeading')}
        </Text>
        <Text variant="code" align="center">
          {code.replace(LINE_PATTERN, '$&\n')}
        </Text>
      </Card>
      <Notice
        tone="warning"
        title={t('recoveryCode.shownOnce')}
        message={t('recoveryCode.keepPrivate')}
      />
      <ButtonRow>
        <Button variant="secondary" label={t('recoveryCode.copy')} onPress={copyCode} />
        <Button
          variant="secondary"
          label={t('recoveryCode.send')}
          onPress={() => system.shareText(t('recoveryCode.message', { code }))}
        />
      </ButtonRow>
      <Button label={t('recoveryCode.done')} onPress={onDone} />
    </>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center' } });
