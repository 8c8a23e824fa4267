import { expect, it } from 'vitest';
import { fitCamera } from './map-camera';

function fitLongitudes(...longitudes: number[]) {
  return fitCamera(
    longitudes.map((lon) => ({ lat: 0, lon })),
    { width: 256, height: 256 },
    18,
  );
}

it('fits a quarter of the equator into 256 points at zoom 2', () => {
  expect(fitLongitudes(0, 90)).toMatchObject({ center: { lat: 0, lon: 45 }, zoom: 2 });
});

it('takes the short way across the antimeridian', () => {
  expect(fitLongitudes(179, -177).center.lon).toBe(-179);
});

it('stops at maxZoom for points at one position', () => {
  expect(fitLongitudes(1, 1).zoom).toBe(18);
});
