import { useAccount } from '@pinecap/mobile/entities/account';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { createUseStyles, radii, sizes, spacing } from '@pinecap/mobile/shared/theme';
import { Avatar, Icon, showToast, Text, Touchable } from '@pinecap/mobile/shared/ui';
import { View } from 'react-native';

export function ProfileHeader() {
  const styles = useStyles();
  const { t } = useTranslation('account');
  const { system } = useServices();
  const { name, friendCode } = useAccount();

  async function copyFriendCode() {
    await system.copyText(friendCode);
    showToast(t('profile.codeCopied'));
  }

  return (
    <View style={styles.header}>
      <Avatar name={name} size={104} />
      <Text role="heading" variant="title" align="center" style={styles.name}>
        {name}
      </Text>
      <Touchable
        aria-label={t('profile.copyCode', { code: friendCode })}
        onPress={copyFriendCode}
        style={styles.codeButton}
      >
        <Text variant="bodyStrong" style={styles.code}>
          {friendCode}
        </Text>
        <Icon name="content-copy" size={16} />
      </Touchable>
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  header: { alignItems: 'center', gap: spacing.sm },
  name: { alignSelf: 'stretch' },
  codeButton: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
    backgroundColor: colors.actionSecondary,
  },
  code: { letterSpacing: 1.5 },
}));
