import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { getQuotaPeriod } from './quota-period.ts';

const HOUR_MS = 3_600_000;

describe('getQuotaPeriod', () => {
  it.each([
    ['Pacific/Auckland', '2026-10-10T12:00:00Z', '2026-10-11', '2026-10-11T11:00:00Z'],
    ['Asia/Kathmandu', '2026-10-10T12:00:00Z', '2026-10-10', '2026-10-10T18:15:00Z'],
    // A date of 25 hours, and a date whose next midnight does not exist.
    ['Europe/Madrid', '2026-10-24T22:00:00Z', '2026-10-25', '2026-10-25T23:00:00Z'],
    ['America/Santiago', '2024-09-07T12:00:00Z', '2024-09-07', '2024-09-08T04:00:00Z'],
  ])('in %s at %s is %s until %s', (timeZone, time, date, resetsAt) => {
    expect(getQuotaPeriod(undefined, timeZone, new Date(time))).toEqual({
      date,
      count: 0,
      resetsAt: new Date(resetsAt),
    });
  });

  it('does not reset a second time at the midnight of a zone further west', () => {
    const lastCharged = { date: '2026-10-10', count: 40, resetsAt: new Date('2026-10-10T22:00Z') };

    const period = getQuotaPeriod(lastCharged, 'America/New_York', lastCharged.resetsAt);

    expect(period).toMatchObject({ date: '2026-10-11', resetsAt: new Date('2026-10-12T04:00Z') });
  });

  it('starts each new period on a later date, whatever the sequence of time zones', () => {
    const timeZones = fc.constantFrom('Pacific/Kiritimati', 'Pacific/Pago_Pago', 'UTC');
    const steps = fc.array(fc.tuple(timeZones, fc.integer({ min: 0, max: 30 })));
    const property = fc.property(steps, (sequence) => {
      let time = new Date('2026-10-10T12:00Z');
      let previous = getQuotaPeriod(undefined, 'UTC', time);
      for (const [timeZone, hours] of sequence) {
        time = new Date(time.getTime() + hours * HOUR_MS);
        const period = getQuotaPeriod(previous, timeZone, time);
        expect(period === previous || period.date > previous.date).toBe(true);
        expect(period.resetsAt > time).toBe(true);
        previous = period;
      }
    });

    fc.assert(property, { seed: 40 });
  });
});
