import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import { createWeatherSource } from '@pinecap/server/adapters/weather/index.ts';
import { expect, it } from 'vitest';
import { startLoopbackServer } from '../support/providers/loopback-server.ts';
import { getReferencePath } from '../support/reference-data.ts';

function readWeatherFile(fileName: string): string {
  return readFileSync(getReferencePath(`weather/${fileName}`), 'utf8');
}

it.each([
  ['perpignan', '42.7'],
  ['melbourne', '-37.8'],
])('backtest-alerts prints exactly the expected dates for %s', async (station, lat) => {
  const expectedDates = JSON.parse(readWeatherFile('expected-alert-dates.json'))[station];
  const command = ['backtest-alerts', getReferencePath(`weather/${station}.csv`), '--lat', lat];

  const { stdout } = await promisify(execFile)(process.execPath, [
    '--import=tsx',
    'server/src/cli/main.ts',
    ...command,
  ]);

  expect(stdout).toBe(`${expectedDates.join('\n')}\n`);
});

it.each([
  ['open-meteo-forecast.json', '2026-10-03', { rainMm: 0, minCelsius: 8.4 }],
  ['open-meteo-forecast_16_days.json', '2026-10-18', { rainMm: null, maxCelsius: null }],
])('the adapter reads the recorded response %s', async (fileName, date, expected) => {
  const provider = await startLoopbackServer([{ status: 200, body: readWeatherFile(fileName) }]);
  const source = createWeatherSource({ OPEN_METEO_URL: provider.url })!;

  const weatherByDate = await source.fetchDailyWeather({ lat: 52.25, lon: 6.85 }, date, date);

  expect(weatherByDate[date]).toMatchObject(expected);
});
