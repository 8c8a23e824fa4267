import { StartOverButton } from '@pinecap/mobile/features/delete-account';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { Button, ContentState, Screen } from '@pinecap/mobile/shared/ui';

/** Replaces the app when the server refuses the phone's token. */
export function SignedOutScreen() {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useAppNavigation();
  return (
    <Screen variant="tab" title={t('common:appName')}>
      <ContentState
        icon="cellphone-key"
        title={t('signedOut.title')}
        message={t('signedOut.message')}
      />
      <Button label={t('recover.link')} onPress={() => navigation.navigate('RecoverAccount')} />
      <StartOverButton />
    </Screen>
  );
}
