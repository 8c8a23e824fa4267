import { expect, it } from 'vitest';
import {
  type ScriptedResponse,
  startLoopbackServer,
} from '../../../../test/support/providers/loopback-server.ts';
import type { Environment } from '../../settings.ts';
import { createWeatherSource } from './index.ts';

const FORECAST = {
  latitude: 42.54,
  longitude: 1.5599999,
  generationtime_ms: 0.08,
  utc_offset_seconds: 7200,
  timezone: 'Europe/Andorra',
  timezone_abbreviation: 'GMT+2',
  elevation: 1684,
  daily_units: {
    time: 'iso8601',
    precipitation_sum: 'mm',
    temperature_2m_min: '°C',
    temperature_2m_max: '°C',
  },
  daily: {
    time: ['2026-10-15', '2026-10-16'],
    precipitation_sum: [12.4, null],
    temperature_2m_min: [null, 0],
    temperature_2m_max: [14.2, 15.1],
  },
};

function fetchWeather(environment: Environment) {
  const source = createWeatherSource(environment)!;
  return source.fetchDailyWeather({ lat: 42.55, lon: 1.55 }, '2026-10-15', '2026-10-16');
}

it('has no default host', () => {
  expect(createWeatherSource({})).toBeNull();
});

it.each(['', '/', '/v1/forecast'])('requests local days from a URL ending in %j', async (path) => {
  const provider = await startLoopbackServer([{ status: 200, body: FORECAST }]);

  await fetchWeather({ OPEN_METEO_URL: provider.url + path, OPEN_METEO_API_KEY: 'key' });

  const url = new URL(provider.requests[0]!.url!, provider.url);
  expect(url.pathname).toBe('/v1/forecast');
  expect(Object.fromEntries(url.searchParams)).toEqual({
    latitude: '42.55',
    longitude: '1.55',
    daily: 'precipitation_sum,temperature_2m_min,temperature_2m_max',
    timezone: 'auto',
    start_date: '2026-10-15',
    end_date: '2026-10-16',
    apikey: 'key',
  });
});

it('keeps null distinct from zero', async () => {
  const provider = await startLoopbackServer([{ status: 200, body: FORECAST }]);

  expect(await fetchWeather({ OPEN_METEO_URL: provider.url })).toEqual({
    '2026-10-15': { rainMm: 12.4, minCelsius: null, maxCelsius: 14.2 },
    '2026-10-16': { rainMm: null, minCelsius: 0, maxCelsius: 15.1 },
  });
});

it.each<[ScriptedResponse, string]>([
  [{ status: 400, body: { error: true, reason: 'The supplied API key is invalid.' } }, '400'],
  [{ status: 429, body: { error: true, reason: 'Daily API request limit exceeded.' } }, '429'],
  [{ status: 502, body: '<html>Bad Gateway</html>' }, '502'],
  [{ status: 200, body: '<html>Welcome</html>' }, 'expected object'],
  ['disconnect', 'fetch failed'],
])('rejects on %j', async (response, expectedMessage) => {
  const provider = await startLoopbackServer([response]);

  await expect(fetchWeather({ OPEN_METEO_URL: provider.url })).rejects.toThrow(expectedMessage);
});

it('rejects when the provider does not respond in time', async () => {
  const provider = await startLoopbackServer(['hang']);

  const request = fetchWeather({ OPEN_METEO_URL: provider.url, PROVIDER_TIMEOUT_MS: '100' });

  await expect(request).rejects.toThrow('timeout');
});
