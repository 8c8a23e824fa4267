import type { PushPlatform } from '@pinecap/contracts/alerts';
import { z } from 'zod';
import type { PushSender } from '../../modules/alerts/push-sender.ts';
import { type Environment, parseEnvironment } from '../../settings.ts';
import { GoogleClient, serviceAccountFileSchema } from '../providers/google-client.ts';
import {
  appIdSchema,
  appleKeyFileSchema,
  baseUrlSchema,
  hasSettingWithPrefix,
  providerTimeoutSchema,
} from '../providers/provider-settings.ts';
import { ApnsClient } from './apns-client.ts';
import { FcmClient } from './fcm-client.ts';

const apnsSettingsSchema = z.object({
  APNS_URL: baseUrlSchema.default('https://api.push.apple.com'),
  APNS_KEY_FILE: appleKeyFileSchema,
  APNS_KEY_ID: z.string(),
  APNS_TEAM_ID: z.string(),
  APP_ID: appIdSchema,
  PROVIDER_TIMEOUT_MS: providerTimeoutSchema,
});

const fcmSettingsSchema = z.object({
  FCM_URL: baseUrlSchema.default('https://fcm.googleapis.com'),
  FCM_SERVICE_ACCOUNT_FILE: serviceAccountFileSchema,
  PROVIDER_TIMEOUT_MS: providerTimeoutSchema,
});

/** Serves each platform that has settings. Returns null when neither has. */
export function createPushSender(environment: Environment): PushSender | null {
  const clients = new Map<PushPlatform, ApnsClient | FcmClient>();
  if (hasSettingWithPrefix(environment, 'APNS_')) {
    clients.set('ios', createApnsClient(environment));
  }
  if (hasSettingWithPrefix(environment, 'FCM_')) {
    clients.set('android', createFcmClient(environment));
  }
  if (clients.size === 0) return null;
  return {
    platforms: [...clients.keys()],
    async sendPush({ platform, token }, message) {
      const client = clients.get(platform);
      if (!client) throw new Error(`platform ${platform} has no push settings`);
      return client.sendPush(token, message);
    },
  };
}

function createApnsClient(environment: Environment): ApnsClient {
  const values = parseEnvironment(apnsSettingsSchema, environment);
  return new ApnsClient({
    baseUrl: values.APNS_URL,
    privateKey: values.APNS_KEY_FILE,
    keyId: values.APNS_KEY_ID,
    teamId: values.APNS_TEAM_ID,
    appId: values.APP_ID,
    timeoutMs: values.PROVIDER_TIMEOUT_MS,
  });
}

function createFcmClient(environment: Environment): FcmClient {
  const values = parseEnvironment(fcmSettingsSchema, environment);
  const serviceAccount = values.FCM_SERVICE_ACCOUNT_FILE;
  const google = new GoogleClient({
    serviceAccount,
    scope: 'https://www.googleapis.com/auth/firebase.messaging',
    timeoutMs: values.PROVIDER_TIMEOUT_MS,
  });
  return new FcmClient(google, { baseUrl: values.FCM_URL, projectId: serviceAccount.project_id });
}
