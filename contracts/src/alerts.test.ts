import { expect, it } from 'vitest';
import { getCellCenter } from './alerts.ts';

it.each([
  [42.5531, 1.5342, 42.55, 1.55],
  [42.6, 1.6, 42.65, 1.65],
  [-37.81, 144.96, -37.85, 144.95],
  [0, 0, 0.05, 0.05],
  [-0.001, -0.001, -0.05, -0.05],
  [90, 180, 89.95, 179.95],
  [-90, -180, -89.95, -179.95],
])('the cell of %d, %d is centred on %d, %d', (lat, lon, expectedLat, expectedLon) => {
  expect(getCellCenter({ lat, lon })).toEqual({ lat: expectedLat, lon: expectedLon });
});
