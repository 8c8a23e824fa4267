import { expect, it, onTestFinished } from 'vitest';
import { findFreePort } from '../../../test/support/server-process.ts';
import { createTemporaryEnvironment } from '../../../test/support/temporary-environment.ts';
import { createLogger } from '../lib/logger.ts';
import { connectPool } from './connection.ts';
import { migrateDatabase } from './migrate.ts';

const logger = createLogger('silent');

it('names the address, without the password, when PostgreSQL is unreachable', async () => {
  const address = `127.0.0.1:${await findFreePort()}`;

  const error = await connectPool(`postgres://ana:hunter2@${address}/pinecap`, 4, logger).catch(
    (rejection) => rejection,
  );

  expect(error.message).toContain(`Cannot connect to PostgreSQL at ${address}/pinecap`);
  expect(error.message).not.toContain('hunter2');
});

it('migrates one database from three pools at once', async () => {
  const environment = await createTemporaryEnvironment();
  const pools = await Promise.all(
    [1, 2, 3].map(() => connectPool(environment.variables.DATABASE_URL, 4, logger)),
  );
  onTestFinished(async () => {
    await Promise.all(pools.map((pool) => pool.end()));
    await environment.remove();
  });

  const results = await Promise.allSettled(pools.map(migrateDatabase));

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled', 'fulfilled']);
});
