import { Platform } from 'react-native';
import { createNotificationService } from '.';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(async () => ({ status: 'granted', canAskAgain: true })),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));
const expoNotifications = jest.requireMock('expo-notifications');
const service = createNotificationService();

afterEach(() => jest.useRealTimers());

test('a channel that the user switched off blocks alerts on Android only', async () => {
  expoNotifications.setNotificationChannelAsync.mockResolvedValue({ importance: 2 });

  expect(await service.getPermission()).toBe(Platform.OS === 'android' ? 'blocked' : 'granted');
});

test('returns the native token', async () => {
  expoNotifications.getDevicePushTokenAsync.mockResolvedValue({ type: Platform.OS, data: 'token' });

  expect(await service.getPushToken()).toBe('token');
});

test('rejects when the system returns no token in time', async () => {
  jest.useFakeTimers();
  expoNotifications.getDevicePushTokenAsync.mockReturnValue(new Promise(() => {}));

  const request = service.getPushToken();
  jest.runAllTimers();

  await expect(request).rejects.toThrow('no push token');
});

test('reports the tap that launched the app to the first subscriber only', () => {
  const { getLastNotificationResponse, clearLastNotificationResponse } = expoNotifications;
  getLastNotificationResponse.mockReturnValue({ actionIdentifier: 'default' });
  clearLastNotificationResponse.mockImplementation(() =>
    getLastNotificationResponse.mockReturnValue(null),
  );
  const listener = jest.fn();

  service.subscribeToTaps(listener);
  service.subscribeToTaps(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});
