import { describe, expect, it } from 'vitest';
import { type AlertRuleInput, decideAlert } from './alert-rule.ts';
import { addDays } from './alert-schedule.ts';
import type { DailyWeather, WeatherByDate } from './weather-source.ts';

const MILD_DAY: DailyWeather = { rainMm: 0, minCelsius: 6, maxCelsius: 16 };

interface Scenario extends Partial<Omit<AlertRuleInput, 'weatherByDate'>> {
  /** The last value is today's. */
  dailyRainMm?: (number | null)[];
  tomorrow?: Partial<DailyWeather>;
}

/** Decides on a day that meets every condition, except for what `scenario` changes. */
function decideScenario({
  date = '2026-10-15',
  dailyRainMm = Array(10).fill(4),
  tomorrow,
  ...input
}: Scenario = {}) {
  const weatherByDate: WeatherByDate = { [addDays(date, 1)]: { ...MILD_DAY, ...tomorrow } };
  for (const [daysAgo, rainMm] of dailyRainMm.toReversed().entries()) {
    weatherByDate[addDays(date, -daysAgo)] = { ...MILD_DAY, rainMm };
  }
  return decideAlert({ date, lat: 42.5, daysSinceLastAlert: null, weatherByDate, ...input });
}

it('returns the value of each condition', () => {
  expect(decideScenario()).toMatchObject({
    shouldAlert: true,
    conditions: {
      season: { value: 'north', isMet: true },
      recentRainMm: { value: 40, isMet: true },
      tomorrowMinCelsius: { value: 6, isMet: true },
      tomorrowMaxCelsius: { value: 16, isMet: true },
      tomorrowRainMm: { value: 0, isMet: true },
      daysSinceLastAlert: { value: null, isMet: true },
    },
  });
});

describe('recent rain', () => {
  it.each([
    [29.9, false],
    [30, true],
  ])('%d mm that fell today gives %s', (rainMm, expected) => {
    const dailyRainMm = [...Array(9).fill(0), rainMm];

    expect(decideScenario({ dailyRainMm }).shouldAlert).toBe(expected);
  });

  it.each([
    [9, true],
    [10, false],
  ])('30 mm that fell %d days ago gives %s', (daysAgo, expected) => {
    const dailyRainMm = [30, ...Array(daysAgo).fill(0)];

    expect(decideScenario({ dailyRainMm }).shouldAlert).toBe(expected);
  });

  it('is rounded to 0.1 mm before the comparison', () => {
    const { conditions } = decideScenario({ dailyRainMm: [...Array(9).fill(3), 2.96] });

    expect(conditions.recentRainMm).toEqual({ value: 30, isMet: true });
  });

  it('is unknown when one value is null, however wet the other days were', () => {
    const { conditions } = decideScenario({ dailyRainMm: [null, ...Array(9).fill(10)] });

    expect(conditions.recentRainMm).toEqual({ value: null, isMet: false });
  });

  it('is unknown when one day has no record', () => {
    const { conditions } = decideScenario({ dailyRainMm: Array(9).fill(10) });

    expect(conditions.recentRainMm).toEqual({ value: null, isMet: false });
  });
});

it.each<[Partial<DailyWeather>, boolean]>([
  [{ minCelsius: 0 }, false],
  [{ minCelsius: 0.1 }, true],
  [{ minCelsius: null }, false],
  [{ maxCelsius: 9.9 }, false],
  [{ maxCelsius: 10 }, true],
  [{ maxCelsius: 22 }, true],
  [{ maxCelsius: 22.1 }, false],
  [{ maxCelsius: null }, false],
  [{ rainMm: 19.9 }, true],
  [{ rainMm: 20 }, false],
  [{ rainMm: null }, false],
])('a forecast of %j gives %s', (tomorrow, expected) => {
  expect(decideScenario({ tomorrow }).shouldAlert).toBe(expected);
});

it.each([
  ['2026-08-31', 42.5, false],
  ['2026-09-01', 42.5, true],
  ['2026-12-31', 42.5, true],
  ['2027-01-01', 42.5, false],
  ['2028-02-29', -37.8, false],
  ['2026-03-01', -37.8, true],
  ['2026-06-30', -37.8, true],
  ['2026-07-01', -37.8, false],
  ['2026-10-15', 0, true],
  ['2026-10-15', -0.01, false],
])('the season on %s at latitude %d gives %s', (date, lat, expected) => {
  expect(decideScenario({ date, lat }).shouldAlert).toBe(expected);
});

it.each([
  [2, false],
  [3, true],
])('an alert %d days ago gives %s', (daysSinceLastAlert, expected) => {
  expect(decideScenario({ daysSinceLastAlert }).shouldAlert).toBe(expected);
});
