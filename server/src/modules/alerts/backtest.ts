import { decideAlert } from './alert-rule.ts';
import { countDaysSince } from './alert-schedule.ts';
import type { WeatherByDate } from './weather-source.ts';

/** Replays the rule over a recorded series, with the next day's record as the forecast. */
export function listSendDates(weatherByDate: WeatherByDate, lat: number): string[] {
  const sendDates: string[] = [];
  let lastAlertAt: Date | null = null;
  for (const date of Object.keys(weatherByDate).sort()) {
    const daysSinceLastAlert = countDaysSince(lastAlertAt, new Date(date));
    if (!decideAlert({ date, lat, weatherByDate, daysSinceLastAlert }).shouldAlert) continue;
    sendDates.push(date);
    lastAlertAt = new Date(date);
  }
  return sendDates;
}
