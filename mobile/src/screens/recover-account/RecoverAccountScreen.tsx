import { RecoverAccountForm } from '@pinecap/mobile/features/recover-account';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { Notice, Screen } from '@pinecap/mobile/shared/ui';

export function RecoverAccountScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen title={t('recover.title')}>
      <Notice icon="key-outline" message={t('recover.explanation')} />
      <RecoverAccountForm />
    </Screen>
  );
}
