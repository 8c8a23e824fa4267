import { expect, it } from 'vitest';
import { addDays } from './alert-schedule.ts';
import { listSendDates } from './backtest.ts';

it('alerts every third day of a wet, mild series, from its tenth day on', () => {
  const dates = Array.from({ length: 19 }, (_, index) => addDays('2026-10-01', index));
  const weatherByDate = Object.fromEntries(
    dates.toReversed().map((date) => [date, { rainMm: 5, minCelsius: 6, maxCelsius: 16 }]),
  );

  expect(listSendDates(weatherByDate, 42.7)).toEqual(['2026-10-10', '2026-10-13', '2026-10-16']);
});
