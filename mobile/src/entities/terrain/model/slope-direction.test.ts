import { expect, it } from 'vitest';
import { getSlopeDirection } from './slope-direction';

it.each([
  [0, 'N'],
  [23, 'NE'],
  [270, 'W'],
  [350, 'N'],
])('names an aspect of %i° %s', (trueAspectDegrees, expected) => {
  expect(getSlopeDirection({ slopeDegrees: 20, trueAspectDegrees })).toBe(expected);
});

it('gives nearly level ground no direction', () => {
  expect(getSlopeDirection({ slopeDegrees: 1, trueAspectDegrees: 90 })).toBeNull();
});
