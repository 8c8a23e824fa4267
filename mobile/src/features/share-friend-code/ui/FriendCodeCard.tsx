import { createInvitationLink } from '@pinecap/contracts/friends';
import { useAccount } from '@pinecap/mobile/entities/account';
import { getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { createUseStyles, radii, sizes, spacing, useColors } from '@pinecap/mobile/shared/theme';
import {
  Button,
  Card,
  Icon,
  showToast,
  Text,
  TextButton,
  Touchable,
} from '@pinecap/mobile/shared/ui';
import { useState } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { ReplaceCodeSheet } from './ReplaceCodeSheet';

const QR_CODE_SIZE = 124;

function showError(error: unknown): void {
  showToast(getErrorMessage(error), 'error');
}

export function FriendCodeCard() {
  const styles = useStyles();
  const colors = useColors();
  const { t } = useTranslation('friends');
  const { system } = useServices();
  const code = useAccount().friendCode;
  const link = createInvitationLink(code);
  const [isReplacing, setIsReplacing] = useState(false);

  const copyCode = () => system.copyText(code).then(() => showToast(t('code.copied')), showError);
  const shareCode = () => system.shareText(t('code.invitation', { code, link })).catch(showError);

  return (
    <Card tone="accent" style={styles.card}>
      <View accessible role="img" aria-label={t('code.qrLabel')} style={styles.qrFrame}>
        <QRCode
          value={link}
          size={QR_CODE_SIZE}
          color={colors.onMarker}
          backgroundColor={colors.onMedia}
        />
      </View>
      <View>
        <Text variant="caption" color="textSecondary" align="center">
          {t('code.title')}
        </Text>
        <Touchable
          aria-label={t('code.copy', { code })}
          onPress={copyCode}
          style={styles.codeButton}
        >
          <Text variant="code" maxFontSizeMultiplier={1.25}>
            {code}
          </Text>
          <Icon name="content-copy" size={18} color="accent" />
        </Touchable>
        <Text variant="caption" color="textSecondary" align="center">
          {t('code.hint')}
        </Text>
      </View>
      <View>
        <Button
          variant="secondary"
          icon="share-variant-outline"
          label={t('code.share')}
          onPress={shareCode}
        />
        <TextButton label={t('code.replace')} onPress={() => setIsReplacing(true)} />
      </View>
      {isReplacing && <ReplaceCodeSheet onClose={() => setIsReplacing(false)} />}
    </Card>
  );
}

const useStyles = createUseStyles((colors) => ({
  card: { gap: spacing.md, paddingBottom: spacing.xs },
  qrFrame: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radii.row,
    backgroundColor: colors.onMedia,
  },
  codeButton: {
    minHeight: sizes.touchTarget,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    marginVertical: -spacing.xs,
  },
}));
