import { CsvError, parse } from 'csv-parse/sync';
import { z } from 'zod';
import { OperatorError } from '../../lib/operator-error.ts';
import type { WeatherByDate } from '../../modules/alerts/weather-source.ts';

const MISSING_VALUE_PATTERN = /^(|na|n\/a|nan|null|-9999(\.0+)?)$/i;
const DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i;

/** The range rejects the sentinels of other archives, which would count as extreme weather. */
function createMeasurementSchema(min: number, max: number) {
  return z.string().transform((text, context) => {
    if (MISSING_VALUE_PATTERN.test(text)) return null;
    const value = DECIMAL_PATTERN.test(text) ? Number(text.replace(',', '.')) : NaN;
    if (value >= min && value <= max) return value;
    context.addIssue(`must be empty or a number from ${min} to ${max}`);
    return z.NEVER;
  });
}

const rowSchema = z.object({
  date: z.iso.date('must have the form YYYY-MM-DD'),
  rain_mm: createMeasurementSchema(0, 2000),
  tmin_c: createMeasurementSchema(-90, 60),
  tmax_c: createMeasurementSchema(-90, 60),
});
const COLUMN_NAMES = Object.keys(rowSchema.shape);

/** Parses `date,rain_mm,tmin_c,tmax_c` rows. Columns and rows may come in any order. */
export function parseWeatherCsv(text: string): WeatherByDate {
  const weatherByDate: WeatherByDate = {};

  function addRow(record: Record<string, string>, { lines: lineNumber }: { lines: number }) {
    const row = parseRow(record, lineNumber);
    if (weatherByDate[row.date]) {
      throw new OperatorError(`line ${lineNumber}: date ${row.date} occurs twice`);
    }
    weatherByDate[row.date] = {
      rainMm: row.rain_mm,
      minCelsius: row.tmin_c,
      maxCelsius: row.tmax_c,
    };
    return null;
  }

  try {
    parse<Record<string, string>>(text, {
      bom: true,
      trim: true,
      delimiter: /[,;\t]/.exec(text)?.[0],
      record_delimiter: ['\r\n', '\n', '\r'],
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
      columns: parseHeader,
      on_record: addRow,
    });
  } catch (error) {
    throw error instanceof CsvError ? new OperatorError(error.message) : error;
  }
  if (Object.keys(weatherByDate).length === 0) throw new OperatorError('the file has no data rows');
  return weatherByDate;
}

function parseHeader(header: string[]): string[] {
  const names = header.map((name) => name.toLowerCase());
  const missingNames = COLUMN_NAMES.filter((name) => !names.includes(name));
  if (missingNames.length === 0) return names;
  throw new OperatorError(
    `the header lacks ${missingNames.join(', ')}; expected UTF-8 text that starts with ${COLUMN_NAMES.join(',')}`,
  );
}

function parseRow(record: Record<string, string>, lineNumber: number) {
  const result = rowSchema.safeParse(record);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => {
    const columnName = String(path[0]);
    return `${columnName} ${message}, received ${JSON.stringify(record[columnName])}`;
  });
  throw new OperatorError(`line ${lineNumber}: ${problems.join('; ')}`);
}
