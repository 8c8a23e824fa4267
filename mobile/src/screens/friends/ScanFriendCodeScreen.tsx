import { CodeScanner } from '@pinecap/mobile/features/add-friend';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { Screen } from '@pinecap/mobile/shared/ui';

export function ScanFriendCodeScreen() {
  const { t } = useTranslation('friends');
  const navigation = useAppNavigation();
  return (
    <Screen title={t('scan.title')}>
      <CodeScanner onAdded={() => navigation.goBack()} />
    </Screen>
  );
}
