import { DateTime } from 'luxon';

export interface QuotaPeriod {
  /** The ISO date that analyses are charged to. */
  date: string;
  count: number;
  resetsAt: Date;
}

/**
 * Returns the period that contains `time`. A charged period keeps its `resetsAt` and the next one
 * has a later date, so a change of `timeZone` neither resets the quota nor repeats a date.
 */
export function getQuotaPeriod(
  lastCharged: QuotaPeriod | undefined,
  timeZone: string,
  time: Date,
): QuotaPeriod {
  if (lastCharged && time < lastCharged.resetsAt) return lastCharged;
  const localTime = DateTime.fromJSDate(time, { zone: timeZone });
  const day = lastCharged
    ? DateTime.max(
        localTime,
        DateTime.fromISO(lastCharged.date, { zone: timeZone }).plus({ days: 1 }),
      )
    : localTime;
  return {
    date: day.toFormat('yyyy-MM-dd'),
    count: 0,
    resetsAt: day.plus({ days: 1 }).startOf('day').toJSDate(),
  };
}
