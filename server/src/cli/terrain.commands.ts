import type { Dataset } from '@pinecap/contracts/terrain';
import { type Command, InvalidArgumentError, Option } from 'commander';
import type { CoreDependencies } from '../core-dependencies.ts';
import { OperatorError } from '../lib/operator-error.ts';
import {
  CONIFER_SCHEMES,
  type ConiferScheme,
} from '../modules/terrain/import/geotiff/conifer-classes.ts';
import { listRegions } from '../modules/terrain/index.ts';
import { runWithDependencies } from './run-command.ts';

const SIGINT_EXIT_CODE = 130;

const MISSING_DATASET_NOTES: [Dataset, string][] = [
  ['elevation', 'No elevation: pass --elevation for contours, hillshade and the readout.'],
  ['conifers', 'No conifers: the pine layer needs --conifers, and covers Europe only.'],
];

interface ImportOptions {
  osm?: string;
  elevation?: string[];
  conifers?: string;
  coniferClasses?: ConiferScheme;
  elevationCredit?: string;
}

export function registerTerrainCommands(program: Command): void {
  program
    .command('import-region')
    .summary('import or replace the map layers of a region')
    .description(
      'Import or replace the map layers of a region. Each file is a path or an HTTP address. ' +
        'Without --osm, <name> is a Geofabrik name and all omitted files are downloaded.',
    )
    .argument('<name>', 'the name of the region, such as europe/andorra', parseRegionName)
    .option('--osm <pbf>', 'an OpenStreetMap extract')
    .option('--elevation <geotiff...>', 'elevation in metres')
    .option('--conifers <geotiff>', 'Copernicus Dominant Leaf Type or Forest Type')
    .addOption(
      new Option('--conifer-classes <scheme>', 'the classes of --conifers').choices(
        CONIFER_SCHEMES,
      ),
    )
    .option('--elevation-credit <text>', 'the credit that the map shows for --elevation')
    .action((name: string, options: ImportOptions) =>
      runWithDependencies((dependencies) => runImport(dependencies, name, options)),
    );

  program
    .command('list-regions')
    .description('list the imported regions')
    .action(() =>
      runWithDependencies(async ({ database }) => {
        const regions = await listRegions(database);
        const lines = regions.map(({ name, importedAt }) => `${name}\t${importedAt.toISOString()}`);
        console.log(lines.join('\n') || 'No region is imported.');
      }),
    );

  program
    .command('remove-region')
    .description('remove the map layers and places of a region')
    .argument('<name>', 'a name from list-regions', parseRegionName)
    .action((name: string) =>
      runWithDependencies(async (dependencies) => {
        const { removeRegion } = await import('../modules/terrain/import/import-region.ts');
        if (!(await removeRegion(dependencies, name)))
          throw new OperatorError(`No region is named ${name}. See list-regions.`);
        console.log(`Removed ${name}.`);
      }),
    );
}

function parseRegionName(text: string): string {
  const name = text.trim().toLowerCase();
  if (/^[\p{L}\p{N}][\p{L}\p{N} ._/-]{0,99}$/u.test(name)) return name.replace(/\/+$/, '');
  throw new InvalidArgumentError('Use up to 100 letters, digits and "-_./", as in europe/andorra.');
}

async function runImport(dependencies: CoreDependencies, name: string, options: ImportOptions) {
  const { importRegion } = await import('../modules/terrain/import/import-region.ts');
  const { Publishers } = await import('../adapters/regions/publishers.ts');
  const publishers = new Publishers(process.env, dependencies.settings.dataDirectory);

  process.once('SIGINT', exitOnInterrupt);
  const { areas, placeCount } = await importRegion(dependencies, {
    ...options,
    name,
    osm: options.osm ?? publishers.getOsmUrl(name),
    publishers: options.osm ? undefined : publishers,
    credits: { elevation: options.elevationCredit },
  });
  process.off('SIGINT', exitOnInterrupt);

  const seconds = process.uptime().toFixed(1);
  const megabytes = Math.round(process.resourceUsage().maxRSS / 1024);
  console.log(
    `Imported ${name} with ${placeCount} named places in ${seconds} s (peak memory ${megabytes} MB).`,
  );
  for (const [dataset, note] of MISSING_DATASET_NOTES) {
    if (!areas.some((area) => area.dataset === dataset)) console.log(note);
  }
}

/** Exiting closes the connection, and PostgreSQL then rolls the import back. */
function exitOnInterrupt(): never {
  console.error('\nImport interrupted. The previous data is unchanged.');
  process.exit(SIGINT_EXIT_CODE);
}
