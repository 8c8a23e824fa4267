import { FriendsRow } from '@pinecap/mobile/entities/friend';
import { SubscriptionRow } from '@pinecap/mobile/features/subscribe';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { spacing } from '@pinecap/mobile/shared/theme';
import { Row, SectionHeader, useBottomInset } from '@pinecap/mobile/shared/ui';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ProfileHeader } from './ProfileHeader';

export function ProfileScreen() {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  const topInset = useSafeAreaInsets().top;
  const bottomInset = useBottomInset();
  return (
    <ScrollView
      style={{ marginTop: topInset }}
      contentContainerStyle={[styles.content, { paddingBottom: bottomInset + spacing.lg }]}
    >
      <ProfileHeader />
      <SectionHeader title={t('profile.community')} />
      <Row
        icon="image-multiple-outline"
        title={t('profile.finds')}
        subtitle={t('profile.findsHint')}
        hasChevron
        onPress={() => navigation.navigate('Finds')}
      />
      <FriendsRow />
      <SectionHeader title={t('profile.app')} />
      <Row
        icon="cog-outline"
        title={t('profile.settings')}
        subtitle={t('profile.settingsHint')}
        hasChevron
        onPress={() => navigation.navigate('Settings')}
      />
      <SubscriptionRow />
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md, padding: spacing.page } });
