import { readdir } from 'node:fs/promises';
import { extname, parse } from 'node:path';
import { runMigrations } from 'graphile-worker';
import { type Migration, Migrator } from 'kysely';
import type { Pool } from 'pg';
import { runWithAdvisoryLock } from './advisory-lock.ts';
import { createDatabase } from './connection.ts';

const MIGRATIONS_URL = new URL('migrations/', import.meta.url);

/** Applies the pending migrations of the job queue and of Pinecap, one process at a time. */
export async function migrateDatabase(pool: Pool): Promise<void> {
  await runWithAdvisoryLock(pool, 'migrations', async () => {
    await runMigrations({ pgPool: pool });
    const migrator = new Migrator({
      db: createDatabase(pool),
      provider: { getMigrations: loadMigrations },
    });
    const { error } = await migrator.migrateToLatest();
    if (error) throw new Error('database migration failed', { cause: error });
  });
}

async function loadMigrations(): Promise<Record<string, Migration>> {
  const migrations: Record<string, Migration> = {};
  for (const fileName of await readdir(MIGRATIONS_URL)) {
    const { name, ext } = parse(fileName);
    if (ext !== extname(import.meta.url)) continue;
    migrations[name] = (await import(new URL(fileName, MIGRATIONS_URL).href)) as Migration;
  }
  return migrations;
}
