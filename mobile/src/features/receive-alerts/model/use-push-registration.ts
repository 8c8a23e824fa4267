import { useAccount } from '@pinecap/mobile/entities/account';
import { useServices } from '@pinecap/mobile/shared/platform';
import { type Preference, usePreference } from '@pinecap/mobile/shared/storage';
import { useQuery } from '@tanstack/react-query';
import { useNotificationPermission } from './use-notification-permission';

/** Outlives the account, so that the next account on this phone can end the registration. */
const registrationPreference: Preference<{ accountId: string; token: string } | null> = {
  scope: 'device',
  key: 'pushRegistration',
  defaultValue: null,
};

/**
 * Keeps this phone's token on the server exactly while alerts can be shown. As a query, it repeats
 * on each return to the app and each reconnection, which covers token rotation and failures.
 */
export function usePushRegistration() {
  const { api, notifications } = useServices();
  const { id: accountId, alertsOn } = useAccount();
  const { status } = useNotificationPermission();
  const [registration, setRegistration] = usePreference(registrationPreference);
  const shouldRegister = alertsOn && status === 'granted';

  async function syncRegistration(signal: AbortSignal): Promise<boolean> {
    if (registration && (!shouldRegister || registration.accountId !== accountId)) {
      await api.post('/alerts/push-token/release', { token: registration.token }, { signal });
      await setRegistration(null);
    }
    if (!shouldRegister) return false;
    const token = await notifications.getPushToken();
    // Stored first, because the server may register the token although its response is lost.
    await setRegistration({ accountId, token });
    await api.put('/alerts/push-token', { platform: notifications.platform, token }, { signal });
    return true;
  }

  const query = useQuery({
    queryKey: ['notifications', 'registration', shouldRegister],
    queryFn: ({ signal }) => syncRegistration(signal),
    enabled: status !== undefined,
    staleTime: 0,
  });
  return {
    hasFailed: shouldRegister && query.isLoadingError,
    retryRegistration: () => void query.refetch(),
  };
}
