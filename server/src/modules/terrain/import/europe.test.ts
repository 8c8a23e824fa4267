import { expect, it } from 'vitest';
import { isInEurope } from './europe.ts';

it.each([
  ['Andorra', 42.55, 1.55],
  ['Tarifa', 36.01, -5.6],
  ['Tenerife', 28.27, -16.64],
  ['Inari', 68.9, 27.03],
  ['Reykjavík', 64.15, -21.94],
  ['Troodos', 34.92, 32.88],
  ['Malta', 35.9, 14.4],
  ['Moscow', 55.75, 37.62],
])('includes %s', (_name, lat, lon) => {
  expect(isInEurope({ lat, lon })).toBe(true);
});

it.each([
  ['Banff', 51.18, -115.57],
  ['Tangier', 35.77, -5.8],
  ['Tunis', 36.8, 10.18],
  ['Ankara', 39.93, 32.86],
  ['Omsk', 54.99, 73.37],
  ['Nuuk', 64.18, -51.72],
])('excludes %s', (_name, lat, lon) => {
  expect(isInEurope({ lat, lon })).toBe(false);
});
