import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import { createTestServer } from '../../../../test/support/test-server.ts';
import { findPushToken } from './alerts.repository.ts';

const server = await createTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '1' } });
const { database } = server.dependencies;
const { weatherSource } = server.fakes;
server.setTime('2026-10-15T20:00Z');
afterAll(server.close);

const createPushToken = () => ({ platform: 'android', token: randomUUID() });

describe('GET /alerts/conditions', () => {
  it('returns ten days of rain that end with the local date of the account', async () => {
    const user = await server.createUser('Ana', 'Asia/Tokyo');

    const decision = (await user.request('GET', '/alerts/conditions?lat=35&lon=139')).json();

    expect(decision).toMatchObject({ date: '2026-10-16', shouldAlert: true });
    expect(decision.rainDays).toHaveLength(10);
    expect(decision.rainDays.at(-1).date).toBe('2026-10-16');
  });

  it('shares one provider request between the points of a cell', async () => {
    const user = await server.createUser();
    weatherSource.requestedPoints.length = 0;

    await user.request('GET', '/alerts/conditions?lat=42.51&lon=1.51');
    await user.request('GET', '/alerts/conditions?lat=42.59&lon=1.58');

    expect(weatherSource.requestedPoints).toEqual([{ lat: 42.55, lon: 1.55 }]);
  });

  it('answers 503 only while the provider fails', async () => {
    const user = await server.createUser();

    weatherSource.setForecast({ lat: 10, lon: 10 }, 'failure');
    const firstResponse = await user.request('GET', '/alerts/conditions?lat=10&lon=10');
    weatherSource.setForecast({ lat: 10, lon: 10 }, {});
    const secondResponse = await user.request('GET', '/alerts/conditions?lat=10&lon=10');

    expect([firstResponse.statusCode, secondResponse.statusCode]).toEqual([503, 200]);
  });

  it('limits an account to 60 provider requests an hour', async () => {
    const user = await server.createUser();
    for (let lon = 0; lon < 60; lon++) {
      await user.request('GET', `/alerts/conditions?lat=50&lon=${lon}`);
    }

    const response = await user.request('GET', '/alerts/conditions?lat=50&lon=60');

    expect(response.json().code).toBe('rate_limited');
  });
});

describe('push tokens', () => {
  it('moves a token to the account that registered it last', async () => {
    const [oldUser, newUser] = [await server.createUser(), await server.createUser()];
    const pushToken = createPushToken();

    await oldUser.request('PUT', '/alerts/push-token', pushToken);
    await newUser.request('PUT', '/alerts/push-token', pushToken);

    expect(await findPushToken(database, oldUser.id)).toBeUndefined();
    expect(await findPushToken(database, newUser.id)).toEqual(pushToken);
  });

  it('keeps only the newest token of an account', async () => {
    const user = await server.createUser();
    const newPushToken = createPushToken();

    await user.request('PUT', '/alerts/push-token', createPushToken());
    await user.request('PUT', '/alerts/push-token', newPushToken);

    expect(await findPushToken(database, user.id)).toEqual(newPushToken);
  });

  it('lets the next account on a phone release its token', async () => {
    const [oldUser, newUser] = [await server.createUser(), await server.createUser()];
    const pushToken = createPushToken();
    await oldUser.request('PUT', '/alerts/push-token', pushToken);

    await newUser.request('POST', '/alerts/push-token/release', { token: pushToken.token });

    expect(await findPushToken(database, oldUser.id)).toBeUndefined();
  });

  it.each([
    ['an empty token', ''],
    ['a token with NUL', `${'a'.repeat(20)}\0`],
    ['the token of a relay service', 'ExponentPushToken[xxxxxxxxxxxxxxxxxxxxxx]'],
  ])('rejects %s', async (_description, token) => {
    const user = await server.createUser();

    const response = await user.request('PUT', '/alerts/push-token', { platform: 'ios', token });

    expect(response.json().code).toBe('validation_failed');
  });
});

it('tells the app when the deployment has no weather source', async () => {
  const serverWithoutWeather = await createTestServer({ overrides: { weatherSource: null } });
  onTestFinished(serverWithoutWeather.close);
  const user = await serverWithoutWeather.createUser();

  const status = await user.request('GET', '/alerts/status');
  const conditions = await user.request('GET', '/alerts/conditions?lat=42&lon=1');

  expect(status.json().platforms).toEqual([]);
  expect(conditions.json().code).toBe('no_data');
});
