import { ALERT_CHANNEL_ID } from '@pinecap/contracts/alerts';
import { z } from 'zod';
import type { PushMessage, PushResult } from '../../modules/alerts/push-sender.ts';
import type { GoogleClient } from '../providers/google-client.ts';

const errorSchema = z.object({
  error: z.object({
    details: z.array(
      z.object({
        errorCode: z.string().optional(),
        fieldViolations: z.array(z.object({ field: z.string().optional() })).default([]),
      }),
    ),
  }),
});

/** Sends through the FCM HTTP v1 API. */
export class FcmClient {
  constructor(
    private readonly google: GoogleClient,
    private readonly options: { baseUrl: string; projectId: string },
  ) {}

  async sendPush(deviceToken: string, message: PushMessage): Promise<PushResult> {
    const { baseUrl, projectId } = this.options;
    const url = `${baseUrl}/v1/projects/${projectId}/messages:send`;
    const { status, body } = await this.google.sendRequest(url, {
      message: {
        token: deviceToken,
        notification: { title: message.title, body: message.body },
        android: {
          // A dozing phone could hold a normal-priority message until its time to live ends.
          priority: 'HIGH',
          ttl: `${message.timeToLiveSeconds}s`,
          // With a tag, a retry after a lost response replaces the first notification.
          notification: { channel_id: ALERT_CHANNEL_ID, tag: ALERT_CHANNEL_ID },
        },
      },
    });
    if (status === 200) return 'sent';

    const details = errorSchema.safeParse(body).data?.error.details ?? [];
    const errorCode = details.find((detail) => detail.errorCode)?.errorCode;
    const violations = details.flatMap((detail) => detail.fieldViolations);
    const isTokenMalformed =
      errorCode === 'INVALID_ARGUMENT' &&
      violations.every(({ field }) => field === 'message.token');
    if (errorCode === 'UNREGISTERED' || isTokenMalformed) return 'invalid_token';
    throw new Error(`FCM responded with status ${status} and errorCode ${errorCode}`);
  }
}
