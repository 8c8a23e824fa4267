import { describe, expect, it } from 'vitest';
import { createUnitFormatters, formatRelativeTime } from './formatters';

describe('formatDistance', () => {
  it.each([
    ['metric', 100, '100 m'],
    ['metric', 999.6, '1 km'],
    ['metric', 1234, '1.2 km'],
    ['metric', 1_400_400, '1,400 km'],
    ['imperial', 100, '328 ft'],
    ['imperial', 4000, '2.5 mi'],
  ] as const)('formats %s %d meters as %s', (unitSystem, meters, expected) => {
    expect(createUnitFormatters(unitSystem).formatDistance(meters)).toBe(expected);
  });
});

describe('formatRelativeTime', () => {
  it.each([
    ['2026-10-10T11:59:30', 'just now'],
    ['2026-10-10T11:15:00', '45 min ago'],
    ['2026-10-10T09:30:00', '2 h ago'],
    ['2026-10-09T08:00:00', 'yesterday'],
    ['2026-10-01T08:00:00', '1 Oct 2026'],
  ])('formats %s as %s', (timestamp, expected) => {
    expect(formatRelativeTime(timestamp, new Date('2026-10-10T12:00:00'))).toBe(expected);
  });
});
