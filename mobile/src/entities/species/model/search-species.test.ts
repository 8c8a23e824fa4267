import { linkLookalikes } from '@pinecap/contracts/species';
import { expect, test } from 'vitest';
import { createSpeciesEntry } from '../../../../../test/support/sample-species';
import { createSearchIndex, searchSpecies } from './search-species';

const ENTRIES = [
  createSpeciesEntry('Amanita crocea', {
    common: 'Orange grisette',
    otherCommonNames: ['Saffron amanita'],
  }),
  createSpeciesEntry('Leccinellum crocipodium', { common: 'Saffron bolete' }),
  createSpeciesEntry('Lactarius deliciosus', {
    common: 'Saffron milk cap',
    otherCommonNames: ['Níscalo'],
  }),
  createSpeciesEntry('Lactarius deterrimus', { common: 'False saffron milk cap' }),
  createSpeciesEntry('Calocybe gambosa', { common: 'St George’s mushroom' }),
  createSpeciesEntry('Collybia nuda', { common: 'Wood blewit', synonyms: ['Lepista nuda'] }),
  createSpeciesEntry('Tricholoma terreum', { common: 'Grey knight' }),
  createSpeciesEntry('Cantharellus cibarius', { common: 'Chanterelle' }),
];
const PAIRS = [
  { first: 'Lactarius deliciosus', second: 'Lactarius deterrimus', difference: 'The stem.' },
];
const index = createSearchIndex(linkLookalikes(ENTRIES, PAIRS));

function searchNames(text: string): string[] {
  return searchSpecies(index, text).map(({ species }) => species.common);
}

test('lists every species by common name for a blank text', () => {
  expect(searchNames('  ')).toEqual([
    'Chanterelle',
    'False saffron milk cap',
    'Grey knight',
    'Orange grisette',
    'Saffron bolete',
    'Saffron milk cap',
    'St George’s mushroom',
    'Wood blewit',
  ]);
});

test.each([
  ['BLEWIT ', 'Wood blewit'],
  ['collybia nu', 'Wood blewit'],
  ['lepista nuda', 'Wood blewit'],
  ['blewit wood', 'Wood blewit'],
  ['L. deliciosus', 'Saffron milk cap'],
  ['niscalo', 'Saffron milk cap'],
  ["St. George's", 'St George’s mushroom'],
  ['st georges', 'St George’s mushroom'],
  ['gray knight', 'Grey knight'],
  ['chanterelles', 'Chanterelle'],
  ['chantrelle', 'Chanterelle'],
  ['chantarelle', 'Chanterelle'],
  ['chanetrelle', 'Chanterelle'],
  ['chanterelle mushrooms', 'Chanterelle'],
])('"%s" finds %s', (text, expectedName) => {
  expect(searchNames(text)).toEqual([expectedName]);
});

test.each(['saffron milk cap', 'saffron milk-cap', 'saffron milkcap'])(
  '"%s" puts the whole name first',
  (text) => {
    expect(searchNames(text)).toEqual(['Saffron milk cap', 'False saffron milk cap']);
  },
);

test('ranks a well-known species first, and a match on another name after main names', () => {
  expect(searchNames('saffron').slice(0, 3)).toEqual([
    'Saffron milk cap',
    'Saffron bolete',
    'Orange grisette',
  ]);
});

test('reports the synonym that matched', () => {
  expect(searchSpecies(index, 'lepista')).toMatchObject([{ matchedName: 'Lepista nuda' }]);
});

test.each(['oak tree', '[a-z]*', '🍄'])('"%s" finds nothing', (text) => {
  expect(searchNames(text)).toEqual([]);
});
