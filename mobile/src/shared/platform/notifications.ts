import type { PushPlatform } from '@pinecap/contracts/alerts';
import type { PermissionStatus } from './permission';

export interface NotificationService {
  readonly platform: PushPlatform;
  getPermission(): Promise<PermissionStatus>;
  requestPermission(): Promise<PermissionStatus>;
  /** Returns the native APNs or FCM token, which can change at any time. */
  getPushToken(): Promise<string>;
  /** Reports the tap that launched the app, and each later one. Returns `unsubscribe`. */
  subscribeToTaps(listener: () => void): () => void;
}
