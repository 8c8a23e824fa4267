import type { Point } from '@pinecap/contracts/common';
import { addDays } from '@pinecap/server/modules/alerts/alert-schedule.ts';
import type {
  DailyWeather,
  WeatherByDate,
  WeatherSource,
} from '@pinecap/server/modules/alerts/weather-source.ts';
import { getCellKey } from '@pinecap/server/modules/alerts/weather.service.ts';

const DAILY_RAIN_MM = [2.4, 0, 11.8, 14.2, 5.6, 0, 0.8, 6.1, 1.3, 0];
const MILD_DAY: DailyWeather = { rainMm: 1.2, minCelsius: 6.4, maxCelsius: 16.8 };

type Forecast = Partial<DailyWeather> | 'failure';

/** By default every cell had 42.2 mm of rain and expects a mild day, which meets the rule. */
export class FakeWeatherSource implements WeatherSource {
  readonly requestedPoints: Point[] = [];
  private readonly forecastsByCellKey = new Map<string, Forecast>();

  constructor(private readonly defaultForecast: Forecast = {}) {}

  /** Changes the last requested day in the cell of `point`, or makes that cell fail. */
  setForecast(point: Point, forecast: Forecast): void {
    this.forecastsByCellKey.set(getCellKey(point), forecast);
  }

  async fetchDailyWeather(point: Point, firstDate: string, lastDate: string) {
    this.requestedPoints.push(point);
    const forecast = this.forecastsByCellKey.get(getCellKey(point)) ?? this.defaultForecast;
    if (forecast === 'failure') throw new Error('the fake weather source is set to fail');
    const weatherByDate: WeatherByDate = {};
    for (const [index, rainMm] of DAILY_RAIN_MM.entries()) {
      weatherByDate[addDays(firstDate, index)] = { ...MILD_DAY, rainMm };
    }
    weatherByDate[lastDate] = { ...MILD_DAY, ...forecast };
    return weatherByDate;
  }
}
