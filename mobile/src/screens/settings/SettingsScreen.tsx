import { useAccount } from '@pinecap/mobile/entities/account';
import { DeleteAccountButton } from '@pinecap/mobile/features/delete-account';
import { ExportDataRow } from '@pinecap/mobile/features/export-data';
import { AlertsSettings } from '@pinecap/mobile/features/receive-alerts';
import { useTranslation, useUnits } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import {
  Notice,
  Row,
  Screen,
  SectionHeader,
  SegmentedControl,
  Text,
} from '@pinecap/mobile/shared/ui';
import { version } from '../../../package.json';

export function SettingsScreen() {
  const { t } = useTranslation(['account', 'about', 'common']);
  const { navigate } = useAppNavigation();
  const { name, hasRecoveryCode } = useAccount();
  const { unitSystem, setUnitSystem } = useUnits();
  return (
    <Screen title={t('profile.settings')}>
      <AlertsSettings />

      <SectionHeader title={t('settings.units')} />
      <SegmentedControl
        label={t('settings.units')}
        options={[
          { value: 'metric', label: t('settings.metric') },
          { value: 'imperial', label: t('settings.imperial') },
        ]}
        value={unitSystem}
        onChange={setUnitSystem}
      />

      <SectionHeader title={t('settings.account')} />
      <Row
        icon="account-outline"
        title={t('name.change')}
        subtitle={name}
        hasChevron
        onPress={() => navigate('ChangeName')}
      />
      <Row
        icon="key-outline"
        title={t('recoveryCode.title')}
        subtitle={t(hasRecoveryCode ? 'recoveryCode.present' : 'recoveryCode.missing')}
        hasChevron
        onPress={() => navigate('RecoveryCode')}
      />
      <Row
        icon="account-cancel-outline"
        title={t('settings.blocked')}
        hasChevron
        onPress={() => navigate('BlockedAccounts')}
      />
      <ExportDataRow />

      <SectionHeader title={t('settings.about')} />
      <Notice icon="shield-alert-outline" message={t('common:standingNotice')} />
      <Row
        icon="hospital-box-outline"
        title={t('settings.poisoningHelp')}
        subtitle={t('settings.poisoningHelpHint')}
        hasChevron
        onPress={() => navigate('PoisoningHelp')}
      />
      <Row
        icon="lock-outline"
        title={t('about:privacy.title')}
        hasChevron
        onPress={() => navigate('Privacy')}
      />
      <Row
        icon="text-box-outline"
        title={t('about:terms.title')}
        hasChevron
        onPress={() => navigate('Terms')}
      />
      <Row
        icon="database-outline"
        title={t('about:credits.title')}
        hasChevron
        onPress={() => navigate('Credits')}
      />

      <DeleteAccountButton />
      <Text variant="caption" color="textSecondary" align="center">
        {t('settings.version', { version })}
      </Text>
    </Screen>
  );
}
