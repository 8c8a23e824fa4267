import { afterAll, afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';
import {
  analyzePhoto,
  getAnalysis,
  getQuota,
  readFixturePhoto,
  startAnalysis,
  uploadPhoto,
} from '../../../../test/support/analyses.ts';
import { createTestServer, type TestUser } from '../../../../test/support/test-server.ts';
import { markStarted } from './analyses.repository.ts';
import { failStalledAnalyses } from './stalled-analyses.ts';

const server = await createTestServer();
const { database, getTime } = server.dependencies;
let user: TestUser;

beforeEach(async () => {
  server.setTime('2026-10-10T12:00:00Z');
  user = await server.createUser('Ana', 'Europe/Madrid');
});
afterEach(() => database.deleteFrom('analyses').execute());
afterAll(server.close);

function repeatInParallel<Result>(count: number, action: () => Promise<Result>) {
  return Promise.all(Array.from({ length: count }, action));
}

async function getRemaining(): Promise<number> {
  return (await getQuota(user)).remaining;
}

describe('the daily quota', () => {
  it('is 40 until local midnight', async () => {
    expect(await getQuota(user)).toEqual({
      limit: 40,
      remaining: 40,
      resetsAt: '2026-10-10T22:00:00.000Z',
    });
  });

  it('admits exactly 40 of 100 parallel uploads', async () => {
    const responses = await repeatInParallel(100, () => uploadPhoto(user));

    expect(responses.filter(({ statusCode }) => statusCode === 202)).toHaveLength(40);
    expect(responses.filter(({ json }) => json().code === 'quota_exceeded')).toHaveLength(60);
  });

  it('admits an upload again at local midnight', async () => {
    await repeatInParallel(40, () => uploadPhoto(user));

    server.setTime('2026-10-10T22:00:00Z');

    expect((await uploadPhoto(user)).statusCode).toBe(202);
  });

  it('is not reset by a change of time zone', async () => {
    await startAnalysis(user);

    await user.request('PATCH', '/accounts/me', { timeZone: 'Pacific/Kiritimati' });

    expect(await getRemaining()).toBe(39);
  });

  it('is not charged for a JPEG cut to 200 bytes', async () => {
    const truncated = (await readFixturePhoto('edible')).subarray(0, 200);

    const response = await user.request('POST', '/analyses', truncated);

    expect([response.json().code, await getRemaining()]).toEqual(['invalid_photo', 40]);
  });

  it.each(['no-mushroom', 'unavailable'])('refunds the failed %s analysis', async (scenario) => {
    await analyzePhoto(server, user, { scenario });

    expect(await getRemaining()).toBe(40);
  });

  it('refunds the date that was charged, not the date of the failure', async () => {
    server.setTime('2026-10-10T21:59:59Z');
    await startAnalysis(user, { scenario: 'no-mushroom' });

    server.setTime('2026-10-10T22:00:01Z');
    await analyzePhoto(server, user);

    expect(await getRemaining()).toBe(39);
  });

  it('does not refund a deleted analysis', async () => {
    const { id } = await analyzePhoto(server, user);

    await user.request('DELETE', `/analyses/${id}`);

    expect(await getRemaining()).toBe(39);
  });
});

describe('a repeated Idempotency-Key', () => {
  const options = { idempotencyKey: 'photo-1' };

  it('creates and charges one analysis, also in parallel', async () => {
    const ids = await repeatInParallel(5, () => startAnalysis(user, options));

    expect([new Set(ids).size, await getRemaining()]).toEqual([1, 39]);
  });

  it('returns the analysis after the quota is used up', async () => {
    const id = await startAnalysis(user, options);
    await repeatInParallel(39, () => uploadPhoto(user));

    expect(await startAnalysis(user, options)).toBe(id);
  });

  it("does not return another account's analysis", async () => {
    const otherId = await startAnalysis(await server.createUser(), options);

    expect(await startAnalysis(user, options)).not.toBe(otherId);
  });
});

describe('a stalled analysis', () => {
  it('fails a minute after a worker that was killed started it', async () => {
    const id = await startAnalysis(user);
    await markStarted(database, id, getTime());

    server.setTime('2026-10-10T12:01:00Z');

    expect((await getAnalysis(user, id)).failureReason).toBe('timeout');
  });

  it('is refunded once when several processes notice it and its job runs late', async () => {
    await analyzePhoto(server, user);
    await markStarted(database, await startAnalysis(user, { scenario: 'no-mushroom' }), getTime());

    server.setTime('2026-10-10T12:01:00Z');
    await repeatInParallel(5, () => failStalledAnalyses(server.dependencies));
    await server.runDueJobs();

    expect(await getRemaining()).toBe(39);
  });

  it('fails after a minute in a queue that no worker serves', async () => {
    const id = await startAnalysis(user);

    server.setTime('2026-10-10T12:01:00Z');

    expect((await getAnalysis(user, id)).failureReason).toBe('timeout');
  });

  it('fails a minute after a busy queue skipped it', async () => {
    const skippedId = await startAnalysis(user);
    server.setTime('2026-10-10T12:00:01Z');
    await markStarted(database, await startAnalysis(user), getTime());
    server.setTime('2026-10-10T12:00:40Z');
    await markStarted(database, await startAnalysis(user), getTime());

    server.setTime('2026-10-10T12:01:00Z');

    expect((await getAnalysis(user, skippedId)).failureReason).toBe('timeout');
  });

  it('is not one that waits in a queue that advances', async () => {
    const [firstId, secondId] = [await startAnalysis(user), await startAnalysis(user)];

    server.setTime('2026-10-10T12:01:00Z');
    await markStarted(database, firstId, getTime());

    expect((await getAnalysis(user, secondId)).status).toBe('pending');
  });
});

it('rate-limits attempts that cost no quota', async () => {
  const limitedServer = await createTestServer({ environment: { RATE_LIMIT_MULTIPLIER: '1' } });
  onTestFinished(limitedServer.close);
  const limitedUser = await limitedServer.createUser();
  await repeatInParallel(120, () => limitedUser.request('POST', '/analyses', Buffer.from('text')));

  expect((await uploadPhoto(limitedUser)).json().code).toBe('rate_limited');
});
