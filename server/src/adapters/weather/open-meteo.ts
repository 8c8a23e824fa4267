import type { Point } from '@pinecap/contracts/common';
import { z } from 'zod';
import type { WeatherByDate, WeatherSource } from '../../modules/alerts/weather-source.ts';
import { fetchJson } from '../providers/provider-response.ts';

const valuesSchema = z.array(z.number().nullable()).default([]);
const forecastSchema = z.object({
  daily: z.object({
    time: z.array(z.iso.date()),
    precipitation_sum: valuesSchema,
    temperature_2m_min: valuesSchema,
    temperature_2m_max: valuesSchema,
  }),
});

interface OpenMeteoOptions {
  /** Without a trailing slash. */
  baseUrl: string;
  apiKey?: string;
  timeoutMs: number;
}

export class OpenMeteoWeatherSource implements WeatherSource {
  constructor(private readonly options: OpenMeteoOptions) {}

  async fetchDailyWeather(point: Point, firstDate: string, lastDate: string) {
    const { baseUrl, apiKey, timeoutMs } = this.options;
    const query = new URLSearchParams({
      latitude: String(point.lat),
      longitude: String(point.lon),
      // `rain_sum` leaves out showers, which bring much of the autumn rain.
      daily: 'precipitation_sum,temperature_2m_min,temperature_2m_max',
      timezone: 'auto',
      start_date: firstDate,
      end_date: lastDate,
      ...(apiKey && { apikey: apiKey }),
    });
    const { status, body } = await fetchJson(`${baseUrl}/v1/forecast?${query}`, timeoutMs);
    if (status !== 200) throw new Error(`Open-Meteo responded with status ${status}`);
    return parseForecast(body);
  }
}

function parseForecast(body: unknown): WeatherByDate {
  const { daily } = forecastSchema.parse(body);
  const weatherByDate: WeatherByDate = {};
  for (const [index, date] of daily.time.entries()) {
    weatherByDate[date] = {
      rainMm: daily.precipitation_sum[index] ?? null,
      minCelsius: daily.temperature_2m_min[index] ?? null,
      maxCelsius: daily.temperature_2m_max[index] ?? null,
    };
  }
  return weatherByDate;
}
