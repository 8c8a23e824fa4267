import { randomUUID } from 'node:crypto';
import type { Point } from '@pinecap/contracts/common';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import { FakePushSender } from '../../../../dev/fakes/server/fake-push-sender.ts';
import { FakeWeatherSource } from '../../../../dev/fakes/server/fake-weather-source.ts';
import { insertAlertRecipients } from '../../../../test/support/alert-recipients.ts';
import { createTestServer, type TestUser } from '../../../../test/support/test-server.ts';
import { enqueueJob } from '../../database/job-queue.ts';
import { ALERTS_TASK, deletePushToken, sendDueAlerts } from './index.ts';

const ORDINO = { lat: 42.56, lon: 1.53 };
const SORIA = { lat: 41.76, lon: -2.47 };
const EVENING = '2026-10-15T18:00+02:00';

const server = await createTestServer();
const { pool, database } = server.dependencies;
let weatherSource: FakeWeatherSource;
let pushSender: FakePushSender;

afterAll(server.close);
beforeEach(async () => {
  weatherSource = new FakeWeatherSource();
  pushSender = new FakePushSender();
  server.setTime(undefined);
  await pool.query('delete from accounts; delete from alert_runs; delete from weather_readings');
});

/** The push token of the user equals the account id. */
async function createRecipient(position: Point | null = ORDINO, timeZone = 'Europe/Madrid') {
  const user = await server.createUser('Ana', timeZone);
  const changes = { alertsOn: true, lastLat: position?.lat, lastLon: position?.lon };
  await user.request('PATCH', '/accounts/me', changes);
  await user.request('PUT', '/alerts/push-token', { platform: 'ios', token: user.id });
  return user;
}

/** Each call builds the job anew, like a restarted worker. */
function runJob(time: string | (() => string) = EVENING, signal?: AbortSignal) {
  const getTime = () => new Date(typeof time === 'string' ? time : time());
  return sendDueAlerts({ ...server.dependencies, weatherSource, pushSender, getTime }, signal);
}

const listAlertedTokens = () => pushSender.messages.map(({ token }) => token);

async function getLastAlertAt(user: TestUser) {
  return (await user.request('GET', '/alerts/status')).json().lastAlertAt;
}

describe('schedule', () => {
  it('sends the alert from the worker, with a time to live that ends at 21:00', async () => {
    await createRecipient();
    server.setTime(EVENING);

    await enqueueJob(database, ALERTS_TASK, {});
    await server.runDueJobs();

    expect(server.fakes.pushSender.messages).toMatchObject([
      { title: 'Saffron milk caps may be out tomorrow', timeToLiveSeconds: 3 * 3600 },
    ]);
  });

  it('serves only the time zones in which it is evening', async () => {
    await createRecipient();
    const user = await createRecipient(ORDINO, 'Asia/Kolkata');

    await runJob('2026-10-15T18:00+05:30');

    expect(listAlertedTokens()).toEqual([user.id]);
  });

  it.each([
    ['20:55', 1],
    ['21:00', 0],
  ])('after an outage that ends at %s, sends %d alerts', async (localTime, expectedCount) => {
    await createRecipient();

    await runJob(`2026-10-15T${localTime}+02:00`);

    expect(pushSender.messages).toHaveLength(expectedCount);
  });

  it('stops a run that reaches 21:00', async () => {
    await insertAlertRecipients(pool, 300, 1);

    await runJob(() => `2026-10-15T${pushSender.attemptCount === 0 ? '20:59' : '21:00'}+02:00`);

    expect(pushSender.messages).toHaveLength(200);
  });

  it('sends again on the third evening, although the first alert was late', async () => {
    const user = await createRecipient();

    await runJob('2026-10-15T18:00:09+02:00');
    await runJob('2026-10-17T18:00:00+02:00');
    await runJob('2026-10-18T18:00:01+02:00');

    expect(pushSender.messages).toHaveLength(2);
    expect(await getLastAlertAt(user)).toBe('2026-10-18T16:00:00.000Z');
  });
});

describe('repeated runs', () => {
  it('field case: three runs in an evening, with a restart between, send one push', async () => {
    await createRecipient();

    for (const time of ['18:00', '18:05', '20:30']) await runJob(`2026-10-15T${time}+02:00`);

    expect(pushSender.messages).toHaveLength(1);
  });

  it('sends one push when three workers run at once', async () => {
    await createRecipient();

    await Promise.all([runJob(), runJob(), runJob()]);

    expect(pushSender.messages).toHaveLength(1);
  });

  it('resumes an interrupted run and alerts each user once', async () => {
    await insertAlertRecipients(pool, 450, 3);
    const shutdown = new AbortController();
    function getTimeAndAbortAfterPush() {
      if (pushSender.attemptCount > 0) shutdown.abort();
      return EVENING;
    }

    await expect(runJob(getTimeAndAbortAfterPush, shutdown.signal)).rejects.toThrow('aborted');
    await runJob('2026-10-15T18:05+02:00');

    expect(pushSender.messages).toHaveLength(450);
    expect(new Set(listAlertedTokens()).size).toBe(450);
  });
});

describe('weather', () => {
  it('is read at the centre of the cell of the newest spot', async () => {
    const user = await createRecipient(ORDINO);
    const spot = { name: 'Pine ridge', note: '', source: 'map' };
    server.setTime('2026-10-01T10:00Z');
    await user.request('PUT', `/spots/${randomUUID()}`, { ...spot, lat: 40, lon: 0 });
    server.setTime('2026-10-02T10:00Z');
    await user.request('PUT', `/spots/${randomUUID()}`, { ...spot, ...SORIA });

    await runJob();

    expect(weatherSource.requestedPoints).toEqual([{ lat: 41.75, lon: -2.45 }]);
  });

  it('is read once per cell across pages, also when the cell fails', async () => {
    await insertAlertRecipients(pool, 450, 3);
    weatherSource.setForecast({ lat: 36.02, lon: -7.02 }, 'failure');

    await runJob();

    expect(weatherSource.requestedPoints).toHaveLength(3);
  });

  it('is not read out of season', async () => {
    await createRecipient();

    await runJob('2026-07-15T18:00+02:00');

    expect(weatherSource.requestedPoints).toEqual([]);
  });

  it('skips only the users of a failing cell', async () => {
    await createRecipient(ORDINO);
    const user = await createRecipient(SORIA);
    weatherSource.setForecast(ORDINO, 'failure');

    await runJob();

    expect(listAlertedTokens()).toEqual([user.id]);
  });
});

describe('push', () => {
  it('is delivered by the retry when the first attempt fails', async () => {
    const user = await createRecipient();
    pushSender.nextResults = ['failure'];

    await runJob();

    expect(listAlertedTokens()).toEqual([user.id]);
  });

  it('is retried only once, and then leaves lastAlertAt unset', async () => {
    const user = await createRecipient();
    pushSender.nextResults = ['failure', 'failure'];

    await runJob();
    await pool.query('delete from alert_runs');
    await runJob();

    expect(pushSender.attemptCount).toBe(2);
    expect(await getLastAlertAt(user)).toBeNull();
  });

  it('is not attempted again with a token that the platform reported as invalid', async () => {
    await createRecipient();
    pushSender.nextResults = ['invalid_token'];

    await runJob();
    await runJob('2026-10-20T18:00+02:00');

    expect(pushSender.attemptCount).toBe(1);
  });

  it('skips a user with neither a spot nor a position', async () => {
    await createRecipient(null);

    await runJob();

    expect(pushSender.attemptCount).toBe(0);
  });

  it.each<[string, (user: TestUser) => unknown]>([
    ['alerts are off', (user) => user.request('PATCH', '/accounts/me', { alertsOn: false })],
    ['the token was deleted', (user) => deletePushToken(database, user.id)],
    ['the platform has no settings', () => (pushSender.platforms = ['android'])],
  ])('is not sent when %s', async (_description, applyChange) => {
    await applyChange(await createRecipient());

    await runJob();

    expect(pushSender.attemptCount).toBe(0);
  });
});
