import { expect, it } from 'vitest';
import { countDaysSince, getSendWindow, isWindowOpen } from './alert-schedule.ts';

it.each([
  ['Asia/Kolkata', '2026-10-15T10:00Z', '2026-10-15T12:30Z'],
  ['Asia/Kathmandu', '2026-10-15T10:00Z', '2026-10-15T12:15Z'],
  ['Pacific/Kiritimati', '2026-10-15T11:00Z', '2026-10-16T04:00Z'],
  ['America/Los_Angeles', '2026-10-16T02:00Z', '2026-10-16T01:00Z'],
  ['Europe/Madrid', '2026-10-24T12:00Z', '2026-10-24T16:00Z'],
  ['Europe/Madrid', '2026-10-25T00:00Z', '2026-10-25T17:00Z'],
  ['Australia/Lord_Howe', '2026-04-05T03:00Z', '2026-04-05T07:30Z'],
])('in %s, the day of %s is scheduled for %s', (timeZone, time, expected) => {
  expect(getSendWindow(new Date(time), timeZone).scheduledAt).toEqual(new Date(expected));
});

it.each([
  ['17:59:59', false],
  ['18:00:00', true],
  ['20:59:59', true],
  ['21:00:00', false],
  ['03:00:00', false],
])('at %s local time, isWindowOpen is %s', (localTime, expected) => {
  const time = new Date(`2026-10-15T${localTime}+02:00`);

  expect(isWindowOpen(getSendWindow(time, 'Europe/Madrid'), time)).toBe(expected);
});

it('counts 3 days across a clock change that shortens them to 71 hours', () => {
  const lastAlertAt = new Date('2026-03-27T18:00+01:00');

  expect(countDaysSince(lastAlertAt, new Date('2026-03-30T18:00+02:00'))).toBe(3);
});

it('counts 2 days when a journey east brings the third evening forward', () => {
  const lastAlertAt = new Date('2026-10-15T18:00-04:00');

  expect(countDaysSince(lastAlertAt, new Date('2026-10-18T18:00+02:00'))).toBe(2);
});
