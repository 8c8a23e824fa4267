import { createLogger } from '@pinecap/server/lib/logger.ts';
import { afterAll, expect, it } from 'vitest';
import { createSampleJpeg } from '../support/sample-photo.ts';
import { createTestServer } from '../support/test-server.ts';
import { createBadRequests, type Operation } from './request-arbitraries.ts';

const SEED = 20_261_010;

const logLines: string[] = [];
const logger = createLogger('debug', { write: (line) => logLines.push(line) });
const server = await createTestServer({ overrides: { logger } });
afterAll(server.close);
await server.api.ready();

const operations: Operation[] = Object.entries(server.api.swagger().paths).flatMap(
  ([path, operationsByMethod]) =>
    Object.entries(operationsByMethod).map(([method, operation]) => ({
      ...operation,
      method: method.toUpperCase(),
      path,
    })),
);
const operationsWithInput = operations.filter(
  ({ method, parameters }) => method !== 'GET' || parameters,
);

it.each(operationsWithInput)('$method $path answers bad input without a 5xx', async (operation) => {
  const user = await server.createUser();
  const photo = (await user.request('POST', '/photos', await createSampleJpeg())).json();
  const failures: string[] = [];

  for (const { method, url, body, headers } of createBadRequests(
    operation,
    [user.id, photo.id],
    SEED,
  )) {
    const { statusCode } = await user.request(method, url, body, headers);
    if (statusCode >= 500) failures.push(`${statusCode} ${url} ${body}`.slice(0, 400));
  }

  expect(failures).toEqual([]);
});

it.each(operations.filter(({ security }) => security.length > 0))(
  '$method $path refuses a missing token',
  async ({ method, path }) => {
    const response = await server.api.inject({ method, url: path.replace(/\{\w+\}/g, '1') });

    expect(response.json().code).toBe('unauthorized');
  },
);

it('has only the expected public routes', () => {
  const publicPaths = operations
    .filter(({ security }) => security.length === 0)
    .map(({ path }) => path);

  expect(publicPaths.sort()).toEqual([
    '/accounts',
    '/accounts/recovery',
    '/ads/{id}/media',
    '/health',
    '/ping',
    '/tiles/{layer}/{z}/{x}/{y}.png',
  ]);
});

it('logs the route pattern and no token, code, search text or position', async () => {
  const user = await server.createUser();
  logLines.length = 0;

  await user.request('GET', '/places?query=secretvalley&lat=42.55612&lon=1.53321');
  await user.request('GET', '/tiles/roads/16/33047/24191.png');
  await user.request('POST', '/friends', { friendCode: user.friendCode });
  await user.request('GET', `/unknown/${user.friendCode}`);

  const log = logLines.join('');
  expect(log).toContain('"route":"/places"');
  expect(
    [user.token, user.friendCode, 'secretvalley', '42.55612', '33047/24191'].filter((secret) =>
      log.includes(secret),
    ),
  ).toEqual([]);
});
