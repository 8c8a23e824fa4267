import type { WeatherSource } from '../../modules/alerts/weather-source.ts';
import type { Environment } from '../../settings.ts';

export function createWeatherSource(_environment: Environment): WeatherSource | null {
  return {};
}
