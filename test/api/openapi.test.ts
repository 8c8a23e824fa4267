import { afterAll, expect, it } from 'vitest';
import { createTestServer } from '../support/test-server.ts';

const server = await createTestServer();
afterAll(server.close);

it('docs/openapi.json matches the routes (update it with npm run openapi)', async () => {
  await server.api.ready();

  await expect(`${JSON.stringify(server.api.swagger(), null, 2)}\n`).toMatchFileSnapshot(
    '../../docs/openapi.json',
  );
});
