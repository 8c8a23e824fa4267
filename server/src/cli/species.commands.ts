import type { Command } from 'commander';
import { OperatorError } from '../lib/operator-error.ts';
import { readPhotoManifest } from '../lib/photo-manifest.ts';
import { startProgressBar } from '../lib/progress-bar.ts';
import { importReferencePhotos } from '../modules/species/index.ts';
import { runWithDependencies } from './run-command.ts';

export function registerSpeciesCommands(program: Command): void {
  program
    .command('import-species-photos')
    .description('import one reference photo per species for the species guide')
    .argument(
      '<directory>',
      'contains manifest.csv with the columns file, scientific_name, author, license and origin',
    )
    .action(importSpeciesPhotos);
}

async function importSpeciesPhotos(directory: string): Promise<void> {
  const manifest = await readPhotoManifest(directory);
  await runWithDependencies(async (dependencies) => {
    const progressBar = startProgressBar('Species', 1);
    const { importedCount, unchangedCount, warnings } = await importReferencePhotos(
      dependencies,
      manifest,
      (completedCount, speciesCount) => {
        progressBar.setTotal(speciesCount);
        progressBar.update(completedCount);
      },
    ).finally(() => progressBar.stop());
    for (const warning of warnings) console.warn(`Skipped: ${warning}`);
    if (importedCount + unchangedCount === 0) {
      throw new OperatorError(`the manifest in ${directory} lists no usable photo`);
    }
    console.log(`Reference photos: ${importedCount} imported, ${unchangedCount} unchanged.`);
  });
}
