import { userInfo } from 'node:os';
import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from '../lib/logger.ts';
import { OperatorError } from '../lib/operator-error.ts';
import type { Tables } from './tables/index.ts';

export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 10_000;

// Like psql, use the operating system's user when neither the URL nor the environment names one.
pg.defaults.user ??= userInfo().username;

/** Opens a pool and verifies that PostgreSQL accepts a connection. */
export async function connectPool(
  databaseUrl: string,
  poolSize: number,
  logger: Logger,
): Promise<pg.Pool> {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    keepAlive: true,
  });
  // An 'error' event without a listener ends the process. The pool replaces the failed client.
  const logError = (error: Error) => logger.warn({ err: error }, 'database connection lost');
  pool.on('error', logError);
  pool.on('connect', (client) => client.on('error', logError));
  try {
    await pool.query('select 1');
    return pool;
  } catch (error) {
    await pool.end();
    throw createConnectionError(databaseUrl, error as NodeJS.ErrnoException);
  }
}

export function createDatabase(pool: pg.Pool): Database {
  return new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

function createConnectionError(databaseUrl: string, cause: NodeJS.ErrnoException): OperatorError {
  const { host, pathname } = new URL(databaseUrl);
  return new OperatorError(
    `Cannot connect to PostgreSQL at ${host}${pathname} (${cause.message || cause.code}). ` +
      'Start PostgreSQL, or set DATABASE_URL to postgres://user:password@host:port/database.',
    { cause },
  );
}
