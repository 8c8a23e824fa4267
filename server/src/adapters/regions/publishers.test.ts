import { expect, it } from 'vitest';
import { listElevationTiles } from './publishers.ts';

it('names each elevation tile after its south-west corner', () => {
  expect(listElevationTiles([[-0.5, -0.5, 0.5, 0]])).toEqual([
    'Copernicus_DSM_COG_10_S01_00_W001_00_DEM',
    'Copernicus_DSM_COG_10_S01_00_E000_00_DEM',
  ]);
});
