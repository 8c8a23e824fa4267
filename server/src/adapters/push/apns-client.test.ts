import { jwtVerify } from 'jose';
import { expect, it } from 'vitest';
import { createAppleKey } from '../../../../test/support/providers/credentials.ts';
import {
  type ScriptedResponse,
  startLoopbackServer,
} from '../../../../test/support/providers/loopback-server.ts';
import { createPushSender } from './index.ts';

const DEVICE_TOKEN = 'ab'.repeat(32);
const MESSAGE = { title: 'Title', body: 'Body', timeToLiveSeconds: 600 };
const ACCEPTED = { status: 200 };

async function startApns(responses: ScriptedResponse[], timeoutMs = '60000') {
  const server = await startLoopbackServer(responses, 'http2');
  const { keyFile, publicKey } = createAppleKey();
  const sender = createPushSender({
    APNS_URL: server.url,
    APNS_KEY_FILE: keyFile,
    APNS_KEY_ID: 'KEY1234567',
    APNS_TEAM_ID: 'TEAM123456',
    PROVIDER_TIMEOUT_MS: timeoutMs,
  })!;
  const sendPush = () => sender.sendPush({ platform: 'ios', token: DEVICE_TOKEN }, MESSAGE);
  const listProviderTokens = () =>
    server.requests.map(({ headers }) => headers.authorization!.replace('bearer ', ''));
  return { ...server, sender, publicKey, sendPush, listProviderTokens };
}

it('is absent without settings', () => {
  expect(createPushSender({ APNS_KEY_ID: '' })).toBeNull();
});

it('names the settings that a partial set lacks', () => {
  expect(() => createPushSender({ APNS_KEY_ID: 'KEY1234567' })).toThrow(
    /APNS_KEY_FILE: is required\s+APNS_TEAM_ID: is required/,
  );
});

it('serves only iOS without FCM settings', async () => {
  expect((await startApns([])).sender.platforms).toEqual(['ios']);
});

it('posts an alert to the path of the device', async () => {
  const apns = await startApns([ACCEPTED]);

  expect(await apns.sendPush()).toBe('sent');

  expect(apns.requests).toMatchObject([
    {
      method: 'POST',
      url: `/3/device/${DEVICE_TOKEN}`,
      headers: {
        'apns-topic': 'app.pinecap',
        'apns-push-type': 'alert',
        'apns-expiration': expect.stringMatching(/^\d{10}$/),
      },
      body: '{"aps":{"alert":{"title":"Title","body":"Body"},"sound":"default"}}',
    },
  ]);
});

it('signs the provider token with the key of the team', async () => {
  const apns = await startApns([ACCEPTED]);

  await apns.sendPush();

  expect(await jwtVerify(apns.listProviderTokens()[0]!, apns.publicKey)).toMatchObject({
    protectedHeader: { alg: 'ES256', kid: 'KEY1234567' },
    payload: { iss: 'TEAM123456', iat: expect.any(Number) },
  });
});

it('shares one connection and one provider token between pushes', async () => {
  const apns = await startApns([ACCEPTED]);

  await Promise.all(Array.from({ length: 200 }, apns.sendPush));

  expect(apns.sockets).toHaveLength(1);
  expect(new Set(apns.listProviderTokens()).size).toBe(1);
});

it.each([
  [400, 'BadDeviceToken'],
  [410, 'Unregistered'],
  [410, 'ExpiredToken'],
])('reports an invalid token on %d %s', async (status, reason) => {
  const apns = await startApns([{ status, body: { reason } }]);

  expect(await apns.sendPush()).toBe('invalid_token');
});

it.each([
  [400, 'DeviceTokenNotForTopic'],
  [403, 'InvalidProviderToken'],
  [429, 'TooManyRequests'],
  [500, 'InternalServerError'],
  [503, 'ServiceUnavailable'],
])('rejects on %d %s', async (status, reason) => {
  const apns = await startApns([{ status, body: { reason } }]);

  await expect(apns.sendPush()).rejects.toThrow(reason);
});

it('signs a new provider token after ExpiredProviderToken', async () => {
  const expired = { status: 403, body: { reason: 'ExpiredProviderToken' } };
  const apns = await startApns([expired, ACCEPTED]);

  await expect(apns.sendPush()).rejects.toThrow('ExpiredProviderToken');
  await apns.sendPush();

  expect(new Set(apns.listProviderTokens()).size).toBe(2);
});

it('reconnects after a lost connection', async () => {
  const apns = await startApns(['disconnect', ACCEPTED]);

  await expect(apns.sendPush()).rejects.toThrow();

  expect(await apns.sendPush()).toBe('sent');
});

it('rejects when APNs does not respond in time', async () => {
  const apns = await startApns(['hang'], '300');

  await expect(apns.sendPush()).rejects.toThrow('aborted');
});
