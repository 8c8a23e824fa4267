import { connectPool, createDatabase } from '../../../database/connection.ts';
import { createLogger } from '../../../lib/logger.ts';
import { readWithProgressBar } from '../geonames/import-dump.ts';
import type { PlaceRecord } from '../place-record.ts';
import { type BundledSource, replaceBundledPlaces } from '../place-sources.repository.ts';
import { getTownsPath } from './bundled-files.ts';

export interface LoadTownsTask {
  bundle: BundledSource;
  databaseUrl: string;
  logLevel: string;
}

export default async function loadTowns(task: LoadTownsTask): Promise<void> {
  const pool = await connectPool(task.databaseUrl, 1, createLogger(task.logLevel));
  try {
    await replaceBundledPlaces(createDatabase(pool), task.bundle, readTowns());
  } finally {
    await pool.end();
  }
}

/** Omits `geonamesId`, so that no import can replace or remove a bundled town. */
async function* readTowns(): AsyncGenerator<PlaceRecord> {
  for await (const town of readWithProgressBar(getTownsPath())) {
    yield { ...town, geonamesId: undefined };
  }
}
