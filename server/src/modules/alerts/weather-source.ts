import type { Point } from '@pinecap/contracts/common';

/** Null marks a value that the source does not have. */
export interface DailyWeather {
  rainMm: number | null;
  minCelsius: number | null;
  maxCelsius: number | null;
}

/** Keys are ISO dates. */
export type WeatherByDate = Record<string, DailyWeather>;

export interface WeatherSource {
  /** Both ISO dates are inclusive and local to `point`. Rejects when the provider fails. */
  fetchDailyWeather(point: Point, firstDate: string, lastDate: string): Promise<WeatherByDate>;
}
