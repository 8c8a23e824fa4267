import type { Coverage } from '@pinecap/contracts/terrain';
import { expect, it } from 'vitest';
import { getLayerStatus } from './layer-status';

const ORDINO = { lat: 42.556, lon: 1.533 };
const BANFF = { lat: 51.18, lon: -115.57 };
const COVERAGE: Coverage = {
  version: '1',
  areas: [
    {
      dataset: 'osm',
      credit: 'OpenStreetMap',
      boxes: [
        [1, 42, 2, 43],
        [-116, 51, -115, 52],
      ],
    },
    { dataset: 'elevation', credit: 'Copernicus', boxes: [[1, 42, 2, 43]] },
    { dataset: 'conifers', credit: 'Copernicus', boxes: [[1, 42, 2, 43]] },
  ],
};

it('gives no notice where every active layer has data', () => {
  expect(getLayerStatus(COVERAGE, ['conifers', 'roads'], ORDINO, 14).notice).toBeNull();
});

it('names only the active layers that lack data', () => {
  const { notice } = getLayerStatus(COVERAGE, ['conifers', 'roads'], BANFF, 14);

  expect(notice).toEqual({ kind: 'noData', layers: ['conifers'] });
});

it('asks to zoom in for layers that start at a higher zoom', () => {
  const { notice } = getLayerStatus(COVERAGE, ['conifers', 'trails'], ORDINO, 8);

  expect(notice).toEqual({ kind: 'zoomIn', layers: ['trails'] });
});

it('credits each source once', () => {
  const { credits } = getLayerStatus(COVERAGE, ['conifers', 'roads', 'water'], ORDINO, 14);

  expect(credits).toEqual(['OpenStreetMap', 'Copernicus']);
});

it('credits the hillshade when all layers are off', () => {
  expect(getLayerStatus(COVERAGE, [], ORDINO, 14).credits).toEqual(['Copernicus']);
});
