import { DateTime } from 'luxon';

const SEND_HOUR = 18;
const CUTOFF_HOUR = 21;
const MS_PER_HOUR = 3_600_000;
const MS_PER_DAY = 24 * MS_PER_HOUR;

/** The part of a local day in which alerts may be sent. */
export interface SendWindow {
  date: string;
  scheduledAt: Date;
  cutoffAt: Date;
}

/** Returns the window of the local day that contains `time`. */
export function getSendWindow(time: Date, timeZone: string): SendWindow {
  const localTime = DateTime.fromJSDate(time, { zone: timeZone });
  const getHourStart = (hour: number) => localTime.set({ hour }).startOf('hour').toJSDate();
  return {
    date: localTime.toFormat('yyyy-MM-dd'),
    scheduledAt: getHourStart(SEND_HOUR),
    cutoffAt: getHourStart(CUTOFF_HOUR),
  };
}

export function isWindowOpen({ scheduledAt, cutoffAt }: SendWindow, time: Date): boolean {
  return time >= scheduledAt && time < cutoffAt;
}

/** Counts whole local days. A day with a clock change can be one hour short. */
export function countDaysSince(lastAlertAt: Date | null, scheduledAt: Date): number | null {
  if (lastAlertAt === null) return null;
  const elapsedMs = scheduledAt.getTime() - lastAlertAt.getTime();
  return Math.max(0, Math.floor((elapsedMs + MS_PER_HOUR) / MS_PER_DAY));
}

export function addDays(isoDate: string, dayCount: number): string {
  return new Date(Date.parse(isoDate) + dayCount * MS_PER_DAY).toISOString().slice(0, 10);
}
