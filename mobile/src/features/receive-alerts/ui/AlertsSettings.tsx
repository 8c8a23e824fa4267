import { useAccount } from '@pinecap/mobile/entities/account';
import { useAreAlertsUnavailable } from '@pinecap/mobile/entities/alert';
import { useIsOnline } from '@pinecap/mobile/shared/api';
import { getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { useServices } from '@pinecap/mobile/shared/platform';
import { Notice, Row, SectionHeader, SwitchRow, Text } from '@pinecap/mobile/shared/ui';
import { useAlertsSwitch } from '../model/use-alerts-switch';
import { useNotificationPermission } from '../model/use-notification-permission';
import { usePushRegistration } from '../model/use-push-registration';
import { AlertAreaStatus } from './AlertAreaStatus';

export function AlertsSettings() {
  const { t } = useTranslation(['alerts', 'common']);
  const { navigate } = useAppNavigation();
  const { alertsOn } = useAccount();
  const isOnline = useIsOnline();
  const isUnavailable = useAreAlertsUnavailable();
  const { isOn, isSaving, error, setIsOn, needsNotifications } = useAlertsSwitch();
  const { hasFailed, retryRegistration } = usePushRegistration();

  function getSwitchHint(): string {
    if (isUnavailable) return t('settings.unavailable');
    return isOnline ? t('settings.switchHint') : t('common:needsInternet');
  }

  return (
    <>
      <SectionHeader title={t('settings.title')} />
      <SwitchRow
        icon="bell-outline"
        title={t('settings.switch')}
        subtitle={getSwitchHint()}
        value={isOn}
        isDisabled={isSaving || !isOnline || (isUnavailable && !isOn)}
        onChange={setIsOn}
      />
      {error && <Notice tone="danger" message={getErrorMessage(error)} />}
      {needsNotifications && <NotificationsOffNotice />}
      {hasFailed && (
        <Notice
          tone="warning"
          title={t('settings.registrationFailed.title')}
          message={t('settings.registrationFailed.message')}
          action={{ label: t('common:actions.retry'), onPress: retryRegistration }}
        />
      )}
      {alertsOn && !isUnavailable && <AlertAreaStatus />}
      <Row
        icon="weather-partly-rainy"
        title={t('conditions.title')}
        subtitle={t('settings.conditionsHint')}
        hasChevron
        onPress={() => navigate('Conditions')}
      />
      <Text variant="caption" color="textSecondary">
        {t('settings.footnote')}
      </Text>
    </>
  );
}

function NotificationsOffNotice() {
  const { t } = useTranslation(['alerts', 'common']);
  const { system } = useServices();
  const { status, requestPermission } = useNotificationPermission();
  // A recovered account has never prompted on this phone, and iOS lists no setting until it does.
  const action =
    status === 'undetermined'
      ? { label: t('settings.notificationsOff.allow'), onPress: () => void requestPermission() }
      : { label: t('common:actions.openSettings'), onPress: () => void system.openSettings() };
  return (
    <Notice
      tone="warning"
      icon="bell-off-outline"
      title={t('settings.notificationsOff.title')}
      message={t('settings.notificationsOff.message')}
      action={action}
    />
  );
}
