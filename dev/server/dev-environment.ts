import { fileURLToPath } from 'node:url';

/** Sets the defaults of a development machine. Variables that are already set stay unchanged. */
export function applyDevEnvironment(): { databaseUrl: string } {
  process.env.DATABASE_URL ||= 'postgres://localhost:5432/pinecap_dev';
  process.env.DATA_DIRECTORY ||= fileURLToPath(new URL('../../.data', import.meta.url));
  process.env.RATE_LIMIT_MULTIPLIER ||= '10000';
  process.env.LOG_LEVEL ||= 'warn';
  return { databaseUrl: process.env.DATABASE_URL };
}
