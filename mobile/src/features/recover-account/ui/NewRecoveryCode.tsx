import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { spacing } from '@pinecap/mobile/shared/theme';
import {
  Avatar,
  Button,
  ButtonRow,
  Card,
  Notice,
  showToast,
  Text,
} from '@pinecap/mobile/shared/ui';
import { StyleSheet, View } from 'react-native';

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
        <View style={styles.groups}>
          {code.split('-').map((group, index) => (
            <Text key={index} variant="code" align="center" style={styles.group}>
              {group}
            </Text>
          ))}
        </View>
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

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
  groups: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  group: { minWidth: '40%' },
});
