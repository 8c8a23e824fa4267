import { expect, it, onTestFinished } from 'vitest';
import { createTestServer } from '../../test/support/test-server.ts';

it('accepts a DELETE that has a JSON content type and no body', async () => {
  const server = await createTestServer();
  onTestFinished(server.close);
  const user = await server.createUser();

  const response = await user.request('DELETE', '/accounts/me', undefined, {
    'content-type': 'application/json',
  });

  expect(response.statusCode).toBe(204);
});

it('answers 503 on /health until it is marked ready', async () => {
  const server = await createTestServer();
  onTestFinished(server.close);

  const responseBefore = await server.api.inject('/health');
  server.markReady();
  const responseAfter = await server.api.inject('/health');

  expect([responseBefore.statusCode, responseAfter.statusCode]).toEqual([503, 200]);
});

it('finishes a request in progress when it closes', async () => {
  const server = await createTestServer();
  let closing: Promise<void> | undefined;
  server.api.get('/slow', { config: { isPublic: true } }, async () => {
    closing = server.close();
    await server.dependencies.pool.query('select pg_sleep(0.3)');
    return 'finished';
  });

  const response = await fetch(`${await server.api.listen({ host: '127.0.0.1', port: 0 })}/slow`);

  expect(await response.text()).toBe('finished');
  await closing;
});
