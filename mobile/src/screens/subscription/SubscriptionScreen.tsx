import { SubscriptionPanel } from '@pinecap/mobile/features/subscribe';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Screen, Text, TextButton } from '@pinecap/mobile/shared/ui';
import { StyleSheet, View } from 'react-native';
import { ProCard } from './ProCard';

export function SubscriptionScreen() {
  const { t } = useTranslation('subscription');
  const { navigate } = useAppNavigation();
  return (
    <Screen title={t('title')}>
      <ProCard />
      <Text variant="caption" color="textSecondary">
        {t('unchanged')}
      </Text>
      <SubscriptionPanel />
      <View style={styles.links}>
        <TextButton label={t('terms')} color="textSecondary" onPress={() => navigate('Terms')} />
        <TextButton
          label={t('privacy')}
          color="textSecondary"
          onPress={() => navigate('Privacy')}
        />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.xl,
    marginTop: -spacing.md,
  },
});
