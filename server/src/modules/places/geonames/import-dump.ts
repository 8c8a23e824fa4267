import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join, parse } from 'node:path';
import type { Database } from '../../../database/connection.ts';
import { downloadFile } from '../../../lib/download-file.ts';
import { startProgressBar } from '../../../lib/progress-bar.ts';
import type { PlaceRecord } from '../place-record.ts';
import { replacePlaces } from '../place-sources.repository.ts';
import { readGeonamesDump } from './dump-reader.ts';

/** Imports a dump in one transaction, and returns the number of places. */
export function importGeonamesFile(database: Database, path: string): Promise<number> {
  const source = `geonames:${parse(path).name.toUpperCase()}`;
  return database
    .transaction()
    .execute((transaction) => replacePlaces(transaction, source, readWithProgressBar(path)));
}

export async function importGeonamesCountry(
  database: Database,
  countryCode: string,
  baseUrl: string,
): Promise<number> {
  const fileName = `${countryCode.toUpperCase()}.zip`;
  const downloadDirectory = await mkdtemp(join(tmpdir(), 'pinecap-geonames-'));
  try {
    const path = join(downloadDirectory, fileName);
    await downloadFile(`${baseUrl.replace(/\/$/, '')}/${fileName}`, path);
    return await importGeonamesFile(database, path);
  } finally {
    await rm(downloadDirectory, { recursive: true, force: true });
  }
}

export async function* readWithProgressBar(path: string): AsyncGenerator<PlaceRecord> {
  const bar = startProgressBar(`Loading places from ${basename(path)}`, 100);
  try {
    yield* readGeonamesDump(path, (fraction) => bar.update(Math.floor(fraction * 100)));
  } finally {
    bar.stop();
  }
}
