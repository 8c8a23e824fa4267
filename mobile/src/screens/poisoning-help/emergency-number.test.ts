import { expect, it } from 'vitest';
import { getEmergencyNumber } from './emergency-number';

it.each([
  ['ES', '112'],
  ['US', '911'],
  ['GB', '999'],
  ['AU', '000'],
  ['NZ', '111'],
  ['JP', '119'],
  ['CN', '120'],
])('returns the ambulance number of %s', (regionCode, expected) => {
  expect(getEmergencyNumber(regionCode)).toBe(expected);
});

it.each([null, '', '419'])('falls back to 112 for region %j', (regionCode) => {
  expect(getEmergencyNumber(regionCode)).toBe('112');
});
