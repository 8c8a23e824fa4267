import { existsSync } from 'node:fs';
import type { Command } from 'commander';
import { OperatorError } from '../lib/operator-error.ts';
import { runWithDependencies } from './run-command.ts';

const GEONAMES_DUMP_URL = 'https://download.geonames.org/export/dump';
const COUNTRY_CODE_PATTERN = /^[a-z]{2}$/i;

export function registerPlacesCommands(program: Command): void {
  program
    .command('import-places')
    .description('add the peaks, passes, forests, lakes and hamlets of GeoNames dumps to search')
    .argument('<dumps...>', 'country codes to download (ES), or paths of .zip or .txt dumps')
    .option('--base-url <url>', 'where to download the dumps from', GEONAMES_DUMP_URL)
    .action(importPlaces);
}

async function importPlaces(dumps: string[], { baseUrl }: { baseUrl: string }): Promise<void> {
  const unknownDump = dumps.find((dump) => !COUNTRY_CODE_PATTERN.test(dump) && !existsSync(dump));
  if (unknownDump !== undefined) {
    throw new OperatorError(`${unknownDump} is neither a two-letter country code nor a file.`);
  }
  const { importGeonamesCountry, importGeonamesFile } =
    await import('../modules/places/geonames/import-dump.ts');
  await runWithDependencies(async ({ database }) => {
    for (const dump of dumps) {
      const placeCount = COUNTRY_CODE_PATTERN.test(dump)
        ? await importGeonamesCountry(database, dump, baseUrl)
        : await importGeonamesFile(database, dump);
      console.log(`Imported ${placeCount} places from ${dump}`);
    }
  });
}
