import { createPrivateKey } from 'node:crypto';
import { SignJWT } from 'jose';
import { z } from 'zod';
import { fetchJson, type ProviderResponse } from './provider-response.ts';
import { createFileSchema } from './provider-settings.ts';
import { TokenCache } from './token-cache.ts';

const EXPIRY_MARGIN_SECONDS = 60;

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
});
const accessTokenSchema = z.object({ access_token: z.string(), expires_in: z.number() });

export const serviceAccountFileSchema = createFileSchema(
  'the JSON key of a Google service account',
  (content) => serviceAccountSchema.parse(JSON.parse(content.toString())),
);

interface GoogleClientOptions {
  serviceAccount: z.infer<typeof serviceAccountSchema>;
  scope: string;
  timeoutMs: number;
}

/** Calls a Google API as a service account, with the OAuth 2.0 JWT bearer grant. */
export class GoogleClient {
  private readonly tokens = new TokenCache(() => this.requestAccessToken());

  constructor(private readonly options: GoogleClientOptions) {}

  /** Sends a GET, or a POST with `body`. A 401 is repeated once with a new access token. */
  async sendRequest(url: string, body?: object): Promise<ProviderResponse> {
    const response = await this.sendAuthorizedRequest(url, body);
    return response.status === 401 ? this.sendAuthorizedRequest(url, body) : response;
  }

  private async sendAuthorizedRequest(url: string, body?: object): Promise<ProviderResponse> {
    const token = await this.tokens.getToken();
    const response = await fetchJson(url, this.options.timeoutMs, {
      method: body ? 'POST' : 'GET',
      headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
      body: body && JSON.stringify(body),
    });
    if (response.status === 401) this.tokens.invalidateToken(token);
    return response;
  }

  private async requestAccessToken() {
    const { serviceAccount, scope, timeoutMs } = this.options;
    const assertion = await new SignJWT({ scope })
      .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
      .setIssuer(serviceAccount.client_email)
      .setAudience(serviceAccount.token_uri)
      .setIssuedAt()
      .setExpirationTime('10m')
      .sign(serviceAccount.private_key);
    const { status, body } = await fetchJson(serviceAccount.token_uri, timeoutMs, {
      method: 'POST',
      body: new URLSearchParams({
        grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
        assertion,
      }),
    });
    if (status !== 200) throw new Error(`Google OAuth responded with status ${status}`);
    const grant = accessTokenSchema.parse(body);
    return { token: grant.access_token, lifetimeSeconds: grant.expires_in - EXPIRY_MARGIN_SECONDS };
  }
}
