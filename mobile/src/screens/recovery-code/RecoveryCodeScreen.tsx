import { RecoveryCodeSetup } from '@pinecap/mobile/features/recover-account';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { Screen } from '@pinecap/mobile/shared/ui';

export function RecoveryCodeScreen() {
  const { t } = useTranslation('account');
  const navigation = useAppNavigation();
  return (
    <Screen title={t('recoveryCode.title')}>
      <RecoveryCodeSetup onDone={() => navigation.goBack()} />
    </Screen>
  );
}
