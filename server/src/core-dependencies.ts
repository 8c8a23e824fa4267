import type { Pool } from 'pg';
import { createPhotoStore } from './adapters/photo-store/index.ts';
import { connectPool, createDatabase, type Database } from './database/connection.ts';
import { migrateDatabase } from './database/migrate.ts';
import { createLogger, type Logger } from './lib/logger.ts';
import { RateLimiter } from './lib/rate-limiter.ts';
import type { PhotoStore } from './modules/photos/photo-store.ts';
import { type Environment, readSettings, type Settings } from './settings.ts';

/** What every module and operator command can rely on. */
export interface CoreDependencies {
  settings: Settings;
  logger: Logger;
  pool: Pool;
  database: Database;
  rateLimiter: RateLimiter;
  photoStore: PhotoStore;
  getTime: () => Date;
}

/** Validates the settings, connects and migrates. The caller ends `pool`. */
export async function createCoreDependencies(environment: Environment): Promise<CoreDependencies> {
  const settings = readSettings(environment);
  const logger = createLogger(settings.logLevel);
  const photoStore = await createPhotoStore(environment, settings.dataDirectory);
  const pool = await connectPool(settings.databaseUrl, settings.databasePoolSize, logger);
  await migrateDatabase(pool);
  return {
    settings,
    logger,
    pool,
    database: createDatabase(pool),
    rateLimiter: new RateLimiter(pool, settings.rateLimitMultiplier),
    photoStore,
    getTime: () => new Date(),
  };
}
