import { useAccount } from '@pinecap/mobile/entities/account';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { type Preference, usePreference } from '@pinecap/mobile/shared/storage';
import { radii, spacing } from '@pinecap/mobile/shared/theme';
import { Card, Text, TextButton } from '@pinecap/mobile/shared/ui';
import { StyleSheet, View } from 'react-native';

const MIN_SPOT_COUNT = 3;

const isAnsweredPreference: Preference<boolean> = {
  scope: 'account',
  key: 'isRecoverySuggestionAnswered',
  defaultValue: false,
};

/** Suggests a recovery code from the third spot on, until the user answers once. */
export function RecoverySuggestion({ spotCount }: { spotCount: number }) {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const { hasRecoveryCode } = useAccount();
  const [isAnswered, setIsAnswered] = usePreference(isAnsweredPreference);
  if (spotCount < MIN_SPOT_COUNT || hasRecoveryCode || isAnswered) return null;

  function acceptSuggestion() {
    void setIsAnswered(true);
    navigation.navigate('RecoveryCode');
  }

  return (
    <Card tone="accent" style={styles.card}>
      <Text variant="label">{t('recoveryCode.heading')}</Text>
      <Text variant="caption" color="textSecondary">
        {t('recoveryCode.suggestion')}
      </Text>
      <View style={styles.actions}>
        <TextButton label={t('recoveryCode.create')} onPress={acceptSuggestion} />
        <TextButton
          label={t('recoveryCode.notNow')}
          color="textSecondary"
          onPress={() => setIsAnswered(true)}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: spacing.xs, borderRadius: radii.row },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xl },
});
