import { z } from 'zod';
import type { WeatherSource } from '../../modules/alerts/weather-source.ts';
import { type Environment, parseEnvironment } from '../../settings.ts';
import { baseUrlSchema, providerTimeoutSchema } from '../providers/provider-settings.ts';
import { OpenMeteoWeatherSource } from './open-meteo.ts';

const settingsSchema = z.object({
  OPEN_METEO_URL: baseUrlSchema.transform((url) => url.replace(/\/v1(\/forecast)?$/, '')),
  OPEN_METEO_API_KEY: z.string().optional(),
  PROVIDER_TIMEOUT_MS: providerTimeoutSchema,
});

/** Returns null when no Open-Meteo setting is present. There is no default host. */
export function createWeatherSource(environment: Environment): WeatherSource | null {
  if (!environment.OPEN_METEO_URL && !environment.OPEN_METEO_API_KEY) return null;
  const values = parseEnvironment(settingsSchema, environment);
  return new OpenMeteoWeatherSource({
    baseUrl: values.OPEN_METEO_URL,
    apiKey: values.OPEN_METEO_API_KEY,
    timeoutMs: values.PROVIDER_TIMEOUT_MS,
  });
}
