import { isDangerous, type Species } from '@pinecap/contracts/species';
import { readPhotoManifest } from '@pinecap/server/lib/photo-manifest.ts';
import { getSpeciesCatalog } from '@pinecap/server/modules/species/index.ts';
import { expect, test } from 'vitest';
import { getReferencePath } from '../support/reference-data.ts';
import {
  allVerdicts,
  findSpeciesVerdicts,
  findVerdictsWithGenus,
  type Source,
} from './support/edibility-tables.ts';

const OFFICIAL_SOURCES: Source[] = ['decree', 'dgfm'];
/** Wikidata calls the bay bolete and the wood blewit poisonous, so it does not count here. */
const TOXICITY_SOURCES: Source[] = [...OFFICIAL_SOURCES, 'wikipedia'];
const MIN_RECOGNIZABLE_PHOTO_COUNT = 10;

const { species: speciesList, findSpecies } = getSpeciesCatalog();
const trainingNames = (await readPhotoManifest(getReferencePath('photos')))
  .filter(({ split }) => split === 'train')
  .map(({ scientificName }) => scientificName);
const trainingSpeciesNames = trainingNames.map((name) => findSpecies(name)?.scientific);

function listNames(isMatch: (species: Species) => boolean): string[] {
  return speciesList.filter(isMatch).map(({ scientific }) => scientific);
}

function hasEdibleEvidence(species: Species): boolean {
  const verdicts = findVerdictsWithGenus(species);
  const isEdibleIn = (source: Source) =>
    verdicts.some((verdict) => verdict.source === source && verdict.edibility === 'edible');
  const isOfficiallyCovered = verdicts.some(({ source }) => OFFICIAL_SOURCES.includes(source));
  if (isOfficiallyCovered) return OFFICIAL_SOURCES.some(isEdibleIn);
  return isEdibleIn('wikipedia') && isEdibleIn('wikidata');
}

function isToxicVerdict({ source, edibility }: { source: Source; edibility: string }): boolean {
  return TOXICITY_SOURCES.includes(source) && ['toxic', 'deadly'].includes(edibility);
}

function isRecognizable({ scientific }: { scientific: string }): boolean {
  return (
    trainingSpeciesNames.filter((name) => name === scientific).length >=
    MIN_RECOGNIZABLE_PHOTO_COUNT
  );
}

test('every species of the training photos is in the catalog', () => {
  expect([...new Set(trainingNames)].filter((name) => !findSpecies(name))).toEqual([]);
});

test('every species that a table calls deadly is deadly in the catalog', () => {
  const deadlyVerdicts = allVerdicts.filter(({ edibility }) => edibility === 'deadly');

  expect(deadlyVerdicts).not.toEqual([]);
  expect(deadlyVerdicts.filter(({ name }) => findSpecies(name)?.edibility !== 'deadly')).toEqual(
    [],
  );
});

test('an edible species is on an official list or, where none covers it, on both wikis', () => {
  expect(
    listNames((species) => species.edibility === 'edible' && !hasEdibleEvidence(species)),
  ).toEqual([]);
});

test('no edible species has a toxic verdict, even through its genus', () => {
  const names = listNames(
    (species) =>
      species.edibility === 'edible' && findVerdictsWithGenus(species).some(isToxicVerdict),
  );

  expect(names).toEqual([]);
});

test('a species with a toxic verdict of its own is toxic or deadly', () => {
  const names = listNames(
    (species) =>
      !isDangerous(species.edibility) && findSpeciesVerdicts(species).some(isToxicVerdict),
  );

  expect(names).toEqual([]);
});

test('a deadly species with few training photos is a lookalike of a species with many', () => {
  const names = listNames(
    (species) =>
      species.edibility === 'deadly' &&
      !isRecognizable(species) &&
      !species.lookalikes.some(isRecognizable),
  );

  expect(names).toEqual([]);
});
