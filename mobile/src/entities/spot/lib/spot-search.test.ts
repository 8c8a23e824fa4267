import { expect, it } from 'vitest';
import { searchSpots } from './spot-search';

const SPOTS = [
  { name: 'Stream bend', note: 'Cèpes under the old pines' },
  { name: 'Pine ridge', note: 'North side' },
  { name: 'Große Lichtung', note: '' },
  { name: 'Níscalos (1)', note: '' },
];

it.each([
  ['ignores case and accents in a name', 'NISCALOS', ['Níscalos (1)']],
  ['ignores accents in a note', 'cepes', ['Stream bend']],
  ['reads ß as ss', 'grosse', ['Große Lichtung']],
  ['puts name matches first', 'pine', ['Pine ridge', 'Stream bend']],
  ['matches words in any order across name and note', ' north  pine ', ['Pine ridge']],
  ['treats punctuation as text', '(1', ['Níscalos (1)']],
  ['requires every word', 'pine oak', []],
])('%s', (_title, query, expectedNames) => {
  expect(searchSpots(SPOTS, query).map(({ name }) => name)).toEqual(expectedNames);
});

it('returns every spot for a blank query', () => {
  expect(searchSpots(SPOTS, '  ')).toBe(SPOTS);
});
