import type { Point } from '@pinecap/contracts/common';
import { expect, it } from 'vitest';
import { ClusterIndex } from './cluster-index';

const SCREEN_HEIGHT = 932;
const CENTER = { lat: 42.55, lon: 1.55 };
const GRID_POINTS = Array.from({ length: 5000 }, (_, index) => ({
  lat: 42.5 + (index % 100) * 0.001,
  lon: 1.5 + Math.floor(index / 100) * 0.002,
}));

function getClusters(points: Point[], zoom: number, center = CENTER, pitch = 0) {
  const camera = { center, zoom, heading: 0, pitch };
  return new ClusterIndex(points, zoom).getVisibleClusters(camera, SCREEN_HEIGHT);
}

it('returns fewer than 200 clusters for 5,000 points at every zoom', () => {
  const counts = Array.from(
    { length: 22 },
    (_, zoom) => getClusters(GRID_POINTS, zoom, CENTER, 55).length,
  );

  expect(Math.max(...counts)).toBeLessThan(200);
});

it('puts every visible point in one cluster', () => {
  expect(getClusters(GRID_POINTS, 11).flatMap(({ items }) => items)).toHaveLength(5000);
});

it('separates two points when zoomed in', () => {
  const points = [CENTER, { lat: 42.551, lon: 1.55 }];

  expect([12, 17].map((zoom) => getClusters(points, zoom).length)).toEqual([1, 2]);
});

it('keeps points at one position in a cluster at the highest zoom', () => {
  expect(getClusters([CENTER, CENTER], 21)).toMatchObject([{ items: [CENTER, CENTER] }]);
});

it('includes points across the antimeridian', () => {
  const point = { lat: -16.8, lon: -179.99 };

  expect(getClusters([point], 12, { lat: -16.8, lon: 179.99 })).toMatchObject([{ items: [point] }]);
});
