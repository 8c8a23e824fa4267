import type { KeyObject } from 'node:crypto';
import { type ClientHttp2Session, connect, type OutgoingHttpHeaders } from 'node:http2';
import { text as readText } from 'node:stream/consumers';
import { ALERT_CHANNEL_ID } from '@pinecap/contracts/alerts';
import { SignJWT } from 'jose';
import { z } from 'zod';
import type { PushMessage, PushResult } from '../../modules/alerts/push-sender.ts';
import { parseJsonBody, type ProviderResponse } from '../providers/provider-response.ts';
import { TokenCache } from '../providers/token-cache.ts';

/** APNs refuses a provider token older than 60 minutes, and a new one within 20. */
const PROVIDER_TOKEN_LIFETIME_SECONDS = 40 * 60;
const IDLE_TIMEOUT_MS = 10 * 60_000;

const errorSchema = z.object({ reason: z.string() });

interface ApnsOptions {
  baseUrl: string;
  privateKey: KeyObject;
  keyId: string;
  teamId: string;
  appId: string;
  timeoutMs: number;
}

export class ApnsClient {
  private readonly providerTokens = new TokenCache(() => this.signProviderToken());
  private session?: ClientHttp2Session;

  constructor(private readonly options: ApnsOptions) {}

  async sendPush(deviceToken: string, message: PushMessage): Promise<PushResult> {
    const providerToken = await this.providerTokens.getToken();
    const { status, body } = await this.sendRequest(
      {
        ':method': 'POST',
        ':path': `/3/device/${encodeURIComponent(deviceToken)}`,
        authorization: `bearer ${providerToken}`,
        'apns-topic': this.options.appId,
        'apns-push-type': 'alert',
        'apns-expiration': Math.floor(Date.now() / 1000) + message.timeToLiveSeconds,
        // A retry after a lost response replaces the first notification.
        'apns-collapse-id': ALERT_CHANNEL_ID,
      },
      { aps: { alert: { title: message.title, body: message.body }, sound: 'default' } },
    );
    if (status === 200) return 'sent';

    const reason = errorSchema.safeParse(body).data?.reason;
    if (status === 410 || reason === 'BadDeviceToken') return 'invalid_token';
    if (reason === 'ExpiredProviderToken') this.providerTokens.invalidateToken(providerToken);
    throw new Error(`APNs responded with status ${status} and reason ${reason}`);
  }

  private async sendRequest(
    headers: OutgoingHttpHeaders,
    payload: object,
  ): Promise<ProviderResponse> {
    const session = this.getSession();
    let status = 0;
    try {
      const signal = AbortSignal.timeout(this.options.timeoutMs);
      const stream = session.request(headers, { signal });
      stream.once('response', (responseHeaders) => (status = responseHeaders[':status'] ?? 0));
      const text = await readText(stream.end(JSON.stringify(payload)));
      return { status, body: parseJsonBody(text) };
    } catch (error) {
      // The connection may be dead without being closed, so the next request opens a new one.
      session.close();
      throw error;
    }
  }

  private getSession(): ClientHttp2Session {
    if (this.session && !this.session.closed && !this.session.destroyed) return this.session;
    const session = connect(this.options.baseUrl);
    // Each open stream receives the same error, and reports it to its caller.
    session.on('error', () => {});
    session.setTimeout(IDLE_TIMEOUT_MS, () => session.close());
    session.unref();
    this.session = session;
    return session;
  }

  private async signProviderToken() {
    const token = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: this.options.keyId })
      .setIssuer(this.options.teamId)
      .setIssuedAt()
      .sign(this.options.privateKey);
    return { token, lifetimeSeconds: PROVIDER_TOKEN_LIFETIME_SECONDS };
  }
}
