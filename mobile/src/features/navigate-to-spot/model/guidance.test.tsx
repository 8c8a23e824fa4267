import { formatBearing } from '@pinecap/mobile/entities/position';
import { computeGuidance, getRelativeDirection } from './guidance';

const METERS_PER_DEGREE = 111_319.5;

it.each([
  { distanceMeters: 9, accuracyMeters: 4, ageMs: 0, expected: 'arrived' },
  { distanceMeters: 20, accuracyMeters: 4, ageMs: 0, expected: 'approaching' },
  { distanceMeters: 20, accuracyMeters: 25, ageMs: 0, expected: 'arrived' },
  { distanceMeters: 5, accuracyMeters: 900, ageMs: 0, expected: 'uncertain' },
  { distanceMeters: 5, accuracyMeters: 4, ageMs: 600_000, expected: 'stale' },
])(
  'is $expected at $distanceMeters m with a fix of ±$accuracyMeters m that is $ageMs ms old',
  ({ distanceMeters, accuracyMeters, ageMs, expected }) => {
    const fix = { point: { lat: 0, lon: 0 }, accuracyMeters, timestampMs: 0 };
    const target = { lat: distanceMeters / METERS_PER_DEGREE, lon: 0 };

    expect(computeGuidance(fix, target, ageMs).status).toBe(expected);
  },
);

it('leads the short way across the antimeridian', () => {
  const fix = { point: { lat: 0, lon: 179.999 }, accuracyMeters: 5, timestampMs: 0 };

  const guidance = computeGuidance(fix, { lat: 0, lon: -179.999 }, 0);

  expect(guidance).toMatchObject({ distanceMeters: 223, bearingDegrees: 90 });
});

it.each([
  [-10, 'ahead'],
  [350, 'ahead'],
  [-270, 'right'],
  [180, 'behind'],
  [-90, 'left'],
])('names a needle at %d° %s', (needleDegrees, expected) => {
  expect(getRelativeDirection(needleDegrees)).toBe(expected);
});

it('formats a bearing just below 360° as north', () => {
  expect(formatBearing(359.7)).toBe('0° N');
});
