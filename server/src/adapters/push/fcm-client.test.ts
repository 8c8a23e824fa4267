import { jwtVerify } from 'jose';
import { describe, expect, it } from 'vitest';
import {
  createAccessTokenResponse,
  createServiceAccount,
} from '../../../../test/support/providers/credentials.ts';
import {
  type ScriptedResponse,
  startLoopbackServer,
} from '../../../../test/support/providers/loopback-server.ts';
import { createPushSender } from './index.ts';

const DEVICE_TOKEN = 'dGVzdA:APA91b-device_token';
const MESSAGE = { title: 'Title', body: 'Body', timeToLiveSeconds: 600 };
const ACCEPTED = { status: 200, body: { name: 'projects/pinecap-test/messages/1' } };

function createErrorResponse(status: number, errorCode: string, field?: string) {
  const details: object[] = [
    { '@type': 'type.googleapis.com/google.firebase.fcm.v1.FcmError', errorCode },
  ];
  if (field) {
    const fieldViolations = [{ field, description: 'Invalid value' }];
    details.push({ '@type': 'type.googleapis.com/google.rpc.BadRequest', fieldViolations });
  }
  return { status, body: { error: { code: status, message: 'Request failed.', details } } };
}

async function startFcm(
  responses: ScriptedResponse[],
  options: { tokenResponses?: ScriptedResponse[]; timeoutMs?: string } = {},
) {
  const { url, requests } = await startLoopbackServer(responses);
  const { keyFile, tokenServer, publicKey } = await createServiceAccount(options.tokenResponses);
  const sender = createPushSender({
    FCM_URL: url,
    FCM_SERVICE_ACCOUNT_FILE: keyFile,
    PROVIDER_TIMEOUT_MS: options.timeoutMs ?? '60000',
  })!;
  const sendPush = () => sender.sendPush({ platform: 'android', token: DEVICE_TOKEN }, MESSAGE);
  const listAuthorizations = () => requests.map(({ headers }) => headers.authorization);
  return { requests, tokenServer, publicKey, sendPush, listAuthorizations };
}

it('posts a notification to the project of the service account', async () => {
  const fcm = await startFcm([ACCEPTED]);

  expect(await fcm.sendPush()).toBe('sent');

  expect(fcm.requests[0]?.url).toBe('/v1/projects/pinecap-test/messages:send');
  expect(JSON.parse(fcm.requests[0]!.body).message).toMatchObject({
    token: DEVICE_TOKEN,
    notification: { title: 'Title', body: 'Body' },
    android: { ttl: '600s', notification: { channel_id: 'alerts' } },
  });
});

it.each([
  [404, 'UNREGISTERED', undefined],
  [400, 'INVALID_ARGUMENT', undefined],
  [400, 'INVALID_ARGUMENT', 'message.token'],
])('reports an invalid token on %d %s with field %s', async (status, errorCode, field) => {
  const fcm = await startFcm([createErrorResponse(status, errorCode, field)]);

  expect(await fcm.sendPush()).toBe('invalid_token');
});

it.each([
  createErrorResponse(400, 'INVALID_ARGUMENT', 'message.android.ttl'),
  createErrorResponse(403, 'SENDER_ID_MISMATCH'),
  createErrorResponse(429, 'QUOTA_EXCEEDED'),
  createErrorResponse(503, 'UNAVAILABLE'),
  { status: 404, body: '<html>Not Found</html>' },
  { status: 502, body: '<html>Server Error</html>' },
])('rejects on a $status that is not about the token', async (response) => {
  const fcm = await startFcm([response]);

  await expect(fcm.sendPush()).rejects.toThrow(`status ${response.status}`);
});

it('rejects when FCM does not respond in time', async () => {
  const fcm = await startFcm(['hang'], { timeoutMs: '300' });

  await expect(fcm.sendPush()).rejects.toThrow('timeout');
});

describe('access token', () => {
  it('is requested with a signed assertion', async () => {
    const fcm = await startFcm([ACCEPTED]);

    await fcm.sendPush();

    const form = new URLSearchParams(fcm.tokenServer.requests[0]?.body);
    expect(form.get('grant_type')).toBe('urn:ietf:params:oauth:grant-type:jwt-bearer');
    expect((await jwtVerify(form.get('assertion')!, fcm.publicKey)).payload).toMatchObject({
      iss: 'server@pinecap-test.example',
      aud: `${fcm.tokenServer.url}/token`,
      scope: 'https://www.googleapis.com/auth/firebase.messaging',
    });
  });

  it('is requested once for many pushes', async () => {
    const fcm = await startFcm([ACCEPTED]);

    await Promise.all([fcm.sendPush(), fcm.sendPush()]);
    await fcm.sendPush();

    expect(fcm.tokenServer.requests).toHaveLength(1);
  });

  it('is renewed before it expires', async () => {
    const tokenResponses = [createAccessTokenResponse('old', 30), createAccessTokenResponse('new')];
    const fcm = await startFcm([ACCEPTED], { tokenResponses });

    await fcm.sendPush();
    await fcm.sendPush();

    expect(fcm.listAuthorizations()).toEqual(['Bearer old', 'Bearer new']);
  });

  it('is renewed after a 401', async () => {
    const expired = { status: 401, body: { error: { code: 401, status: 'UNAUTHENTICATED' } } };
    const fcm = await startFcm([expired, ACCEPTED]);

    await fcm.sendPush();

    expect(fcm.listAuthorizations()).toEqual(['Bearer access-1', 'Bearer access-2']);
  });

  it('is requested again after a refused grant', async () => {
    const refusal = { status: 400, body: { error: 'invalid_grant' } };
    const tokenResponses = [refusal, createAccessTokenResponse('new')];
    const fcm = await startFcm([ACCEPTED], { tokenResponses });

    await expect(fcm.sendPush()).rejects.toThrow('Google OAuth responded with status 400');

    expect(await fcm.sendPush()).toBe('sent');
  });
});
