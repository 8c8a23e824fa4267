import { ALERT_THRESHOLDS, getCellCenter } from '@pinecap/contracts/alerts';
import type { Point } from '@pinecap/contracts/common';
import pLimit from 'p-limit';
import type { CoreDependencies } from '../../core-dependencies.ts';
import { addDays, type SendWindow } from './alert-schedule.ts';
import type { WeatherByDate, WeatherSource } from './weather-source.ts';
import * as repository from './weather.repository.ts';

const REQUEST_CONCURRENCY = 8;
const MAX_READING_AGE_MS = 3_600_000;

export function getCellKey(point: Point): string {
  const { lat, lon } = getCellCenter(point);
  return `${lat},${lon}`;
}

/** Reads weather per grid cell, and shares the readings between processes through PostgreSQL. */
export class WeatherService {
  constructor(
    private readonly dependencies: CoreDependencies,
    private readonly source: WeatherSource,
  ) {}

  /**
   * Returns the weather of `points` by cell key, and null for a failed cell. A cell is requested
   * once per `window`, also when that request fails.
   */
  async readCells(points: Point[], { date, scheduledAt }: SendWindow) {
    const pointsByKey = new Map(points.map((point) => [getCellKey(point), point]));
    const cellKeys = [...pointsByKey.keys()];
    const { database } = this.dependencies;
    const readings = await repository.listReadings(database, cellKeys, date, scheduledAt);
    const weatherByKey = new Map(readings.map((row) => [row.cellKey, row.weatherByDate]));
    const unreadCells = [...pointsByKey].filter(([cellKey]) => !weatherByKey.has(cellKey));
    await pLimit(REQUEST_CONCURRENCY).map(unreadCells, async ([cellKey, point]) => {
      weatherByKey.set(cellKey, await this.fetchCell(point, date));
    });
    return weatherByKey;
  }

  /** Returns null unless the cell of `point` was read successfully in the last hour. */
  async findRecentWeather(point: Point, sendDate: string): Promise<WeatherByDate | null> {
    const { database, getTime } = this.dependencies;
    const minReadAt = new Date(getTime().getTime() - MAX_READING_AGE_MS);
    const [reading] = await repository.listReadings(
      database,
      [getCellKey(point)],
      sendDate,
      minReadAt,
    );
    return reading?.weatherByDate ?? null;
  }

  /** Requests the centre of the cell, so the provider never learns `point`. Null means a failure. */
  async fetchCell(point: Point, sendDate: string): Promise<WeatherByDate | null> {
    const { database, logger, getTime } = this.dependencies;
    const firstDate = addDays(sendDate, 1 - ALERT_THRESHOLDS.rainDayCount);
    const weatherByDate = await this.source
      .fetchDailyWeather(getCellCenter(point), firstDate, addDays(sendDate, 1))
      .catch((error: unknown) => {
        logger.warn({ err: error }, 'weather request failed');
        return null;
      });
    await repository.saveReading(database, {
      cellKey: getCellKey(point),
      sendDate,
      readAt: getTime(),
      weatherByDate,
    });
    return weatherByDate;
  }

  /** Keeps the day before `sendDate`, which is still the current day in other time zones. */
  deleteOldReadings(sendDate: string): Promise<void> {
    return repository.deleteReadingsBefore(this.dependencies.database, addDays(sendDate, -1));
  }
}
