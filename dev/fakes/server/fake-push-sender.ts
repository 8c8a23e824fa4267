import type { PushPlatform, PushToken } from '@pinecap/contracts/alerts';
import type {
  PushMessage,
  PushResult,
  PushSender,
} from '@pinecap/server/modules/alerts/push-sender.ts';

/** Records messages and delivers none. */
export class FakePushSender implements PushSender {
  platforms: PushPlatform[] = ['ios', 'android'];
  attemptCount = 0;
  /** The results of the next attempts. Later attempts succeed. */
  nextResults: (PushResult | 'failure')[] = [];
  readonly messages: (PushToken & PushMessage)[] = [];

  async sendPush(pushToken: PushToken, message: PushMessage): Promise<PushResult> {
    this.attemptCount++;
    const result = this.nextResults.shift() ?? 'sent';
    if (result === 'failure') throw new Error('the fake push sender is set to fail');
    if (result === 'sent') this.messages.push({ ...pushToken, ...message });
    return result;
  }
}
