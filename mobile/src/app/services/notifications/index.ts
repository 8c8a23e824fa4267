import { ALERT_CHANNEL_ID } from '@pinecap/contracts/alerts';
import { i18n } from '@pinecap/mobile/shared/i18n';
import {
  mapPermissionResponse,
  type NotificationService,
  type PermissionStatus,
} from '@pinecap/mobile/shared/platform';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

const TOKEN_TIMEOUT_MS = 20_000;

export function createNotificationService(): NotificationService {
  // Without a handler, an alert that arrives while the app is open is not shown.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    getPermission,
    requestPermission,
    getPushToken,
    subscribeToTaps,
  };
}

/** Creating the channel again keeps what the user has changed. iOS has no channels. */
async function createAlertChannel() {
  if (Platform.OS !== 'android') return null;
  return Notifications.setNotificationChannelAsync(ALERT_CHANNEL_ID, {
    name: i18n.t('alerts:settings.switch'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });
}

async function getPermission(): Promise<PermissionStatus> {
  const channel = await createAlertChannel();
  if (channel?.importance === Notifications.AndroidImportance.NONE) return 'blocked';
  return mapPermissionResponse(await Notifications.getPermissionsAsync());
}

async function requestPermission(): Promise<PermissionStatus> {
  // Android 13 shows no prompt until a channel exists.
  await createAlertChannel();
  await Notifications.requestPermissionsAsync();
  return getPermission();
}

/** iOS never answers while APNs is unreachable, hence the timeout. */
function getPushToken(): Promise<string> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(
      () => reject(new Error(`no push token within ${TOKEN_TIMEOUT_MS} ms`)),
      TOKEN_TIMEOUT_MS,
    );
    Notifications.getDevicePushTokenAsync()
      .finally(() => clearTimeout(timer))
      .then(({ data }) => resolve(String(data)), reject);
  });
}

function subscribeToTaps(listener: () => void): () => void {
  function handleTap() {
    Notifications.clearLastNotificationResponse();
    listener();
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(handleTap);
  if (Notifications.getLastNotificationResponse()) handleTap();
  return () => subscription.remove();
}
