import { ALERT_THRESHOLDS, type AlertDecision } from '@pinecap/contracts/alerts';
import { addDays } from './alert-schedule.ts';
import type { WeatherByDate } from './weather-source.ts';

const SEASON_MONTHS = { north: [9, 10, 11, 12], south: [3, 4, 5, 6] };

export interface AlertRuleInput {
  /** The local ISO date on which the alert would be sent. */
  date: string;
  lat: number;
  weatherByDate: WeatherByDate;
  /** Null when no alert was ever sent. */
  daysSinceLastAlert: number | null;
}

export function decideAlert({
  date,
  lat,
  weatherByDate,
  daysSinceLastAlert,
}: AlertRuleInput): AlertDecision {
  const { rainDayCount, minRecentRainMm, heavyRainMm } = ALERT_THRESHOLDS;
  const { frostCelsius, minDaytimeCelsius, maxDaytimeCelsius } = ALERT_THRESHOLDS;
  const tomorrow = weatherByDate[addDays(date, 1)];
  const rainDays = Array.from({ length: rainDayCount }, (_, index) => {
    const rainDate = addDays(date, index + 1 - rainDayCount);
    return { date: rainDate, rainMm: weatherByDate[rainDate]?.rainMm ?? null };
  });

  const conditions = {
    season: { value: getHemisphere(lat), isMet: isInSeason(date, lat) },
    recentRainMm: checkValue(sumRainMm(rainDays), (rainMm) => rainMm >= minRecentRainMm),
    tomorrowMinCelsius: checkValue(tomorrow?.minCelsius, (celsius) => celsius > frostCelsius),
    tomorrowMaxCelsius: checkValue(
      tomorrow?.maxCelsius,
      (celsius) => celsius >= minDaytimeCelsius && celsius <= maxDaytimeCelsius,
    ),
    tomorrowRainMm: checkValue(tomorrow?.rainMm, (rainMm) => rainMm < heavyRainMm),
    daysSinceLastAlert: { value: daysSinceLastAlert, isMet: isIntervalOver(daysSinceLastAlert) },
  };
  const shouldAlert = Object.values(conditions).every(({ isMet }) => isMet);
  return { date, shouldAlert, conditions, rainDays };
}

export function isInSeason(date: string, lat: number): boolean {
  return SEASON_MONTHS[getHemisphere(lat)].includes(new Date(date).getUTCMonth() + 1);
}

export function isIntervalOver(daysSinceLastAlert: number | null): boolean {
  return daysSinceLastAlert === null || daysSinceLastAlert >= ALERT_THRESHOLDS.minDaysBetweenAlerts;
}

function getHemisphere(lat: number): 'north' | 'south' {
  return lat < 0 ? 'south' : 'north';
}

/** A missing value never meets its condition. */
function checkValue(value: number | null | undefined, predicate: (value: number) => boolean) {
  return { value: value ?? null, isMet: typeof value === 'number' && predicate(value) };
}

/** Rounds to 0.1 mm, so that floating-point error cannot turn 30 mm into 29.999. */
function sumRainMm(rainDays: AlertDecision['rainDays']): number | null {
  let totalMm = 0;
  for (const { rainMm } of rainDays) {
    if (rainMm === null) return null;
    totalMm += rainMm;
  }
  return Math.round(totalMm * 10) / 10;
}
