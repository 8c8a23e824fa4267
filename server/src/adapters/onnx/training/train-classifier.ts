import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ManifestPhoto } from '../../../lib/photo-manifest.ts';
import { getSpeciesCatalog } from '../../../modules/species/index.ts';
import { writeClassifier } from '../classifier/classifier-file.ts';
import type { EncoderSettings } from '../encoder/encoder-settings.ts';
import { getEncoderId } from '../encoder/encoder-spec.ts';
import { calibrateClassifier } from './calibrate-classifier.ts';
import { loadDataset } from './dataset.ts';
import { fitSpeciesModel } from './fit-species-model.ts';

const CREDITS_FILE_NAME = 'credits.csv';

export async function trainClassifier(
  photoDirectory: string,
  outputDirectory: string,
  settings: EncoderSettings,
): Promise<void> {
  const { train, validation, negative } = await loadDataset(photoDirectory, settings);

  console.log(`Fitting the species on ${train.length} photos`);
  const speciesModel = await fitSpeciesModel(train, settings.spec.hiddenSize);
  console.log(`Calibrating on ${validation.length} photos and ${negative.length} negatives`);
  const classifier = calibrateClassifier(speciesModel, validation, negative);

  await writeClassifier(outputDirectory, classifier, getEncoderId(settings.spec));
  const credits = formatCredits([...train, ...validation, ...negative]);
  await writeFile(join(outputDirectory, CREDITS_FILE_NAME), credits);
  console.log(`Wrote ${classifier.speciesNames.length} species to ${outputDirectory}`);
  warnAboutUncataloguedSpecies(classifier.speciesNames);
}

function formatCredits(photos: ManifestPhoto[]): string {
  const rows = photos.map(({ author, license, origin }) =>
    [author, license, origin].map((field) => `"${field.replaceAll('"', '""')}"`).join(','),
  );
  return ['author,license,origin', ...new Set(rows.sort()), ''].join('\n');
}

function warnAboutUncataloguedSpecies(speciesNames: string[]): void {
  const missingNames = speciesNames.filter((name) => !getSpeciesCatalog().findSpecies(name));
  if (missingNames.length === 0) return;
  console.warn(
    `The species catalog lacks these names, so results treat them as dangerous: ${missingNames.join(', ')}`,
  );
}
