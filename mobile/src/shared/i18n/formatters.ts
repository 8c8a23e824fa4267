import type { UnitSystem } from '@pinecap/mobile/shared/platform';
import dayjs from 'dayjs';
import type { common } from './en/common';
import { i18n } from './i18n';

const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;
const MILLIMETERS_PER_INCH = 25.4;

const NUMBER_FORMATS = {
  0: new Intl.NumberFormat('en', { maximumFractionDigits: 0 }),
  1: new Intl.NumberFormat('en', { maximumFractionDigits: 1 }),
  2: new Intl.NumberFormat('en', { maximumFractionDigits: 2 }),
};

function formatQuantity(
  value: number,
  unit: keyof typeof common.units,
  fractionDigits: 0 | 1 | 2,
): string {
  return i18n.t(`units.${unit}`, { value: NUMBER_FORMATS[fractionDigits].format(value) });
}

export function createUnitFormatters(unitSystem: UnitSystem) {
  const isMetric = unitSystem === 'metric';
  const convertToShortUnit = (meters: number) => (isMetric ? meters : meters / METERS_PER_FOOT);

  function formatElevation(meters: number): string {
    return formatQuantity(convertToShortUnit(meters), isMetric ? 'meters' : 'feet', 0);
  }

  function formatDistance(meters: number): string {
    if (Math.round(convertToShortUnit(meters)) < 1000) return formatElevation(meters);
    const value = meters / (isMetric ? 1000 : METERS_PER_MILE);
    return formatQuantity(value, isMetric ? 'kilometers' : 'miles', value < 10 ? 1 : 0);
  }

  function formatTemperature(celsius: number): string {
    return isMetric
      ? formatQuantity(celsius, 'celsius', 1)
      : formatQuantity(celsius * 1.8 + 32, 'fahrenheit', 1);
  }

  function formatRainfall(millimeters: number): string {
    return isMetric
      ? formatQuantity(millimeters, 'millimeters', 1)
      : formatQuantity(millimeters / MILLIMETERS_PER_INCH, 'inches', 2);
  }

  return { formatDistance, formatElevation, formatTemperature, formatRainfall };
}

export function formatDate(timestamp: string): string {
  return dayjs(timestamp).format('D MMM YYYY');
}

export function formatRelativeTime(timestamp: string, now: Date = new Date()): string {
  const minuteCount = dayjs(now).diff(timestamp, 'minute');
  if (minuteCount < 1) return i18n.t('time.now');
  if (minuteCount < 60) return i18n.t('time.minutesAgo', { count: minuteCount });
  if (minuteCount < 24 * 60)
    return i18n.t('time.hoursAgo', { count: Math.floor(minuteCount / 60) });
  if (dayjs(now).subtract(1, 'day').isSame(timestamp, 'day')) return i18n.t('time.yesterday');
  return formatDate(timestamp);
}
