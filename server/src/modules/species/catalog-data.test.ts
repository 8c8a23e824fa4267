import { isDangerous, type Species } from '@pinecap/contracts/species';
import { describe, expect, test } from 'vitest';
import { getSpeciesCatalog } from './species-catalog.ts';

const { species: speciesList, findSpecies } = getSpeciesCatalog();

function listNames(isMatch: (species: Species) => boolean): string[] {
  return speciesList.filter(isMatch).map(({ scientific }) => scientific);
}

function findLookalike(name: string, lookalikeName: string) {
  return findSpecies(name)?.lookalikes.find(({ scientific }) => scientific === lookalikeName);
}

describe('entries', () => {
  test('there are at least 800 species', () => {
    expect(speciesList.length).toBeGreaterThanOrEqual(800);
  });

  test.each(['common', 'cap'] as const)('no two species have the same %s text', (field) => {
    const texts = speciesList.map((species) => species[field]);

    expect(texts.filter((text, index) => texts.indexOf(text) !== index)).toEqual([]);
  });
});

describe('edibility', () => {
  test.each([
    'Gyromitra esculenta',
    'Paxillus involutus',
    'Pleurocybella porrigens',
    'Tricholoma equestre',
    'Clitocybe nebularis',
  ])('%s, which older books call edible, is dangerous', (name) => {
    expect(findSpecies(name)?.edibility).toBeOneOf(['toxic', 'deadly']);
  });

  test.each(['Morchella', 'Armillaria', 'Leccinum', 'Amanita rubescens'])(
    '%s is noted as toxic raw',
    (prefix) => {
      const notes = speciesList
        .filter(({ scientific }) => scientific.startsWith(prefix))
        .map(({ edibilityNote }) => edibilityNote?.slice(0, 'Toxic raw'.length));

      expect(new Set(notes)).toEqual(new Set(['Toxic raw']));
    },
  );

  test('every dangerous species has a note', () => {
    expect(
      listNames((species) => isDangerous(species.edibility) && !species.edibilityNote),
    ).toEqual([]);
  });

  test('no text calls a mushroom safe', () => {
    expect(listNames((species) => /\bsafe(ly)?\b/i.test(JSON.stringify(species)))).toEqual([]);
  });
});

describe('lookalikes', () => {
  test('every species has one', () => {
    expect(listNames(({ lookalikes }) => lookalikes.length === 0)).toEqual([]);
  });

  test('every pair is listed under both of its species', () => {
    const names = listNames(({ scientific, lookalikes }) =>
      lookalikes.some((lookalike) => !findLookalike(lookalike.scientific, scientific)),
    );

    expect(names).toEqual([]);
  });

  test('every difference names both species, so it reads correctly from either side', () => {
    const names = listNames(({ common, lookalikes }) =>
      lookalikes.some(({ difference }) => !difference.toLowerCase().includes(common.toLowerCase())),
    );

    expect(names).toEqual([]);
  });

  test('every deadly species is listed under one that is not dangerous', () => {
    const names = listNames(
      ({ edibility, lookalikes }) =>
        edibility === 'deadly' && lookalikes.every(({ dangerous }) => dangerous),
    );

    expect(names).toEqual([]);
  });

  test.each([
    ['Agaricus campestris', 'Amanita virosa'],
    ['Agaricus arvensis', 'Amanita phalloides'],
    ['Lycoperdon perlatum', 'Amanita phalloides'],
    ['Calvatia gigantea', 'Amanita virosa'],
    ['Macrolepiota procera', 'Amanita phalloides'],
    ['Macrolepiota procera', 'Amanita pantherina'],
    ['Macrolepiota procera', 'Lepiota brunneoincarnata'],
    ['Russula virescens', 'Amanita phalloides'],
    ['Volvariella volvacea', 'Amanita phalloides'],
    ['Craterellus tubaeformis', 'Cortinarius rubellus'],
    ['Kuehneromyces mutabilis', 'Galerina marginata'],
    ['Armillaria mellea', 'Galerina marginata'],
    ['Flammulina velutipes', 'Galerina marginata'],
    ['Morchella esculenta', 'Gyromitra esculenta'],
    ['Cantharellus cibarius', 'Omphalotus olearius'],
    ['Marasmius oreades', 'Clitocybe rivulosa'],
    ['Calocybe gambosa', 'Inosperma erubescens'],
    ['Lactarius deliciosus', 'Lactarius torminosus'],
    ['Lactarius deliciosus', 'Paxillus involutus'],
  ])('%s warns of %s', (name, lookalikeName) => {
    expect(findLookalike(name, lookalikeName)?.dangerous).toBe(true);
  });
});
