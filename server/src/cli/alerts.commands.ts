import { type Command, InvalidArgumentError } from 'commander';
import { parseWeatherCsv } from '../adapters/weather/weather-csv.ts';
import { listSendDates } from '../modules/alerts/backtest.ts';
import { readInputFile } from './read-input-file.ts';

function parseLatitude(text: string): number {
  const lat = Number(text.replace(',', '.').replace('−', '-'));
  if (text.trim() !== '' && Math.abs(lat) <= 90) return lat;
  throw new InvalidArgumentError('lat must be a number between -90 and 90.');
}

export function registerAlertsCommands(program: Command): void {
  program
    .command('backtest-alerts')
    .description('print the dates on which a daily weather series would have caused an alert')
    .argument('<csv>', 'file with the columns date,rain_mm,tmin_c,tmax_c')
    .requiredOption(
      '--lat <degrees>',
      'latitude of the station, negative in the south',
      parseLatitude,
    )
    .action(async (csvPath: string, { lat }: { lat: number }) => {
      const text = (await readInputFile(csvPath)).toString();
      for (const date of listSendDates(parseWeatherCsv(text), lat)) console.log(date);
    });
}
