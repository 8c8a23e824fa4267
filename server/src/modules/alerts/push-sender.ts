import type { PushPlatform, PushToken } from '@pinecap/contracts/alerts';

export interface PushMessage {
  title: string;
  body: string;
  /** The platform discards the message when the device stays unreachable for this long. */
  timeToLiveSeconds: number;
}

export type PushResult = 'sent' | 'invalid_token';

export interface PushSender {
  readonly platforms: readonly PushPlatform[];
  /** Rejects on any failure other than an invalid token. */
  sendPush(pushToken: PushToken, message: PushMessage): Promise<PushResult>;
}
