import { useUnsyncedSpots } from '@pinecap/mobile/entities/spot';
import { StartOverButton } from '@pinecap/mobile/features/delete-account';
import { useExportSpots } from '@pinecap/mobile/features/export-spots';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { Button, ContentState, Notice, Screen } from '@pinecap/mobile/shared/ui';

/** Replaces the app when the server refuses the phone's token. */
export function SignedOutScreen() {
  const { t } = useTranslation(['account', 'common']);
  const navigation = useAppNavigation();
  const unsyncedSpots = useUnsyncedSpots();
  const exportSpots = useExportSpots();
  return (
    <Screen variant="tab" title={t('common:appName')}>
      <ContentState
        icon="cellphone-key"
        title={t('signedOut.title')}
        message={t('signedOut.message')}
      />
      {unsyncedSpots.length > 0 && (
        <Notice
          tone="warning"
          message={t('signedOut.unsynced', { count: unsyncedSpots.length })}
          action={{ label: t('signedOut.exportSpots'), onPress: () => exportSpots(unsyncedSpots) }}
        />
      )}
      <Button label={t('recover.link')} onPress={() => navigation.navigate('RecoverAccount')} />
      <StartOverButton />
    </Screen>
  );
}
