import type { Credentials } from '@pinecap/contracts/accounts';
import { afterAll, expect, it } from 'vitest';
import { createTestServer } from '../../../test/support/test-server.ts';
import { registerTestLoginRoutes, seedTestLogins } from './index.ts';

const server = await createTestServer();
registerTestLoginRoutes(server.api, server.dependencies);
await seedTestLogins(server.dependencies);
afterAll(server.close);

it('publishes logins whose friends share spots and finds', async () => {
  const [login] = (await server.api.inject('/dev/test-logins')).json<Credentials[]>();

  const response = await server.api.inject({
    url: '/friends',
    headers: { authorization: `Bearer ${login?.token}` },
  });

  expect(response.json().items).toMatchObject([
    { name: 'Júlia', sharedSpotCount: 1, findCount: 1 },
    { name: 'Marc', sharedSpotCount: 2, findCount: 2 },
  ]);
});

it('adds nothing when it runs again', async () => {
  const findsQuery = server.dependencies.database.selectFrom('finds').selectAll().orderBy('id');
  const initialFinds = await findsQuery.execute();

  await seedTestLogins(server.dependencies);

  expect(await findsQuery.execute()).toEqual(initialFinds);
});
