import { expect, it } from 'vitest';
import { canAddPhoto, isLowConfidence } from './analysis';

it.each([
  [0, true],
  [59, true],
  [60, false],
])('isLowConfidence at %i is %s', (confidence, expected) => {
  expect(isLowConfidence({ confidence })).toBe(expected);
});

it.each([
  [45, 2, true],
  [45, 3, false],
  [60, 1, false],
])('canAddPhoto at confidence %i with %i photos is %s', (confidence, photoCount, expected) => {
  expect(canAddPhoto({ confidence, photoCount })).toBe(expected);
});
