import { X509Certificate } from 'node:crypto';
import { z } from 'zod';
import type { PurchaseVerifier } from '../../modules/subscriptions/purchase-verifier.ts';
import { type Environment, parseEnvironment } from '../../settings.ts';
import { GoogleClient, serviceAccountFileSchema } from '../providers/google-client.ts';
import {
  appIdSchema,
  appleKeyFileSchema,
  baseUrlSchema,
  createFileSchema,
  hasSettingWithPrefix,
  providerTimeoutSchema,
} from '../providers/provider-settings.ts';
import { AppStoreClient } from './app-store-client.ts';
import { GooglePlayClient } from './google-play-client.ts';

const appStoreSettingsSchema = z.object({
  APP_STORE_URL: baseUrlSchema.default('https://api.storekit.apple.com'),
  APP_STORE_SANDBOX_URL: baseUrlSchema.default('https://api.storekit-sandbox.apple.com'),
  APP_STORE_KEY_FILE: appleKeyFileSchema,
  APP_STORE_KEY_ID: z.string(),
  APP_STORE_ISSUER_ID: z.string(),
  APP_STORE_ROOT_CERTIFICATE_FILE: createFileSchema(
    'the certificate Apple Root CA - G3',
    (content) => new X509Certificate(content),
  ),
  APP_ID: appIdSchema,
  PROVIDER_TIMEOUT_MS: providerTimeoutSchema,
});

const googlePlaySettingsSchema = z.object({
  GOOGLE_PLAY_URL: baseUrlSchema.default('https://androidpublisher.googleapis.com'),
  GOOGLE_PLAY_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema,
  APP_ID: appIdSchema,
  PROVIDER_TIMEOUT_MS: providerTimeoutSchema,
});

/** Serves each store that has settings. */
export function createPurchaseVerifier(environment: Environment): PurchaseVerifier {
  const clients = {
    app_store: createAppStoreClient(environment),
    google_play: createGooglePlayClient(environment),
  };
  return { getStoreClient: (store) => clients[store] };
}

function createAppStoreClient(environment: Environment): AppStoreClient | null {
  if (!hasSettingWithPrefix(environment, 'APP_STORE_')) return null;
  const values = parseEnvironment(appStoreSettingsSchema, environment);
  return new AppStoreClient({
    productionUrl: values.APP_STORE_URL,
    sandboxUrl: values.APP_STORE_SANDBOX_URL,
    privateKey: values.APP_STORE_KEY_FILE,
    keyId: values.APP_STORE_KEY_ID,
    issuerId: values.APP_STORE_ISSUER_ID,
    rootCertificate: values.APP_STORE_ROOT_CERTIFICATE_FILE,
    appId: values.APP_ID,
    timeoutMs: values.PROVIDER_TIMEOUT_MS,
  });
}

function createGooglePlayClient(environment: Environment): GooglePlayClient | null {
  if (!hasSettingWithPrefix(environment, 'GOOGLE_PLAY_')) return null;
  const values = parseEnvironment(googlePlaySettingsSchema, environment);
  const google = new GoogleClient({
    serviceAccount: values.GOOGLE_PLAY_SERVICE_ACCOUNT_FILE,
    scope: 'https://www.googleapis.com/auth/androidpublisher',
    timeoutMs: values.PROVIDER_TIMEOUT_MS,
  });
  return new GooglePlayClient(google, { baseUrl: values.GOOGLE_PLAY_URL, appId: values.APP_ID });
}
