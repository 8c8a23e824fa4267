import { expect, it } from 'vitest';
import { createNamedPlace, parseElevation } from './place-tags.ts';

const POINT = { lat: 42.5, lon: 1.5 };

it.each([
  ['2740', 2740],
  ['2740 m', 2740],
  ['2740,5', 2740.5],
  ['2,740', 2740],
  ['2.740', 2740],
  ['2740;2742', 2740],
  ['10000 ft', 3048],
  ['27400', undefined],
  ['high', undefined],
])('reads the ele tag "%s" as %s', (text, expected) => {
  expect(parseElevation(text)).toBe(expected);
});

it('labels a place in English when the font lacks its script', () => {
  const place = createNamedPlace({ place: 'city', name: 'თბილისი', 'name:en': 'Tbilisi' }, POINT);

  expect(place?.label?.name).toBe('Tbilisi');
});

it('does not take a named river bank for a lake', () => {
  expect(
    createNamedPlace({ natural: 'water', water: 'river', name: 'Valira' }, POINT),
  ).toBeUndefined();
});
