import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import {
  createDatabaseIfMissing,
  dropDatabase,
  replaceDatabaseName,
} from '../../dev/server/database-admin.ts';

export interface TemporaryEnvironment {
  variables: {
    DATABASE_URL: string;
    DATA_DIRECTORY: string;
    RATE_LIMIT_MULTIPLIER: string;
    BUNDLED_GAZETTEER: string;
    LOG_LEVEL: string;
  };
  remove: () => Promise<void>;
}

/** Creates an empty database on the PostgreSQL server of `DATABASE_URL`, and a data directory. */
export async function createTemporaryEnvironment(): Promise<TemporaryEnvironment> {
  const databaseUrl = replaceDatabaseName(
    process.env.DATABASE_URL ?? 'postgres://localhost:5432/postgres',
    `pinecap_test_${randomBytes(6).toString('hex')}`,
  );
  await createDatabaseIfMissing(databaseUrl);
  const dataDirectory = await mkdtemp(join(tmpdir(), 'pinecap-test-'));
  return {
    variables: {
      DATABASE_URL: databaseUrl,
      DATA_DIRECTORY: dataDirectory,
      RATE_LIMIT_MULTIPLIER: '10000',
      BUNDLED_GAZETTEER: 'mountains',
      LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    },
    async remove() {
      await dropDatabase(databaseUrl);
      await rm(dataDirectory, { recursive: true, force: true });
    },
  };
}
