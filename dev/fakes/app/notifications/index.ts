import type { NotificationService, PermissionStatus } from '@pinecap/mobile/shared/platform';

export class FakeNotificationService implements NotificationService {
  readonly platform = 'android';
  permission: PermissionStatus = 'undetermined';
  /** The user's answer when the app prompts while `permission` is `undetermined`. */
  promptResponse: PermissionStatus = 'granted';
  /** Null simulates a phone that cannot reach its push service. */
  pushToken: string | null = `fake-push-token-${Math.random().toString(36).slice(2)}`;
  private tapListener?: () => void;
  private hasUnreportedTap = false;

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.permission === 'undetermined') this.permission = this.promptResponse;
    return this.permission;
  }

  async getPushToken() {
    if (this.pushToken === null) throw new Error('pushToken is set to null');
    return this.pushToken;
  }

  subscribeToTaps(listener: () => void) {
    this.tapListener = listener;
    if (this.hasUnreportedTap) this.emitTap();
    return () => void (this.tapListener = undefined);
  }

  /** While the app is not running, the tap is reported at its next launch. */
  emitTap(): void {
    this.hasUnreportedTap = !this.tapListener;
    this.tapListener?.();
  }
}
