import { expect, it } from 'vitest';
import { parseWeatherCsv } from './weather-csv.ts';

const HEADER = 'date,rain_mm,tmin_c,tmax_c\n';

it.each([
  ['plain CSV', `${HEADER}2026-10-15,1.5,-2,14\n`],
  ['a byte order mark and CRLF', '\uFEFFdate,rain_mm,tmin_c,tmax_c\r\n2026-10-15,1.5,-2,14\r\n'],
  ['semicolons and decimal commas', 'date;rain_mm;tmin_c;tmax_c\n2026-10-15;1,5;-2;14'],
  ['other columns in any order', 'TMAX_C, id, Date, tmin_c, rain_mm\n14, 7, 2026-10-15, -2, 1.5'],
  ['blank rows', `${HEADER}\n2026-10-15,1.5,-2,14\n,,,\n`],
])('reads %s', (_description, text) => {
  expect(parseWeatherCsv(text)).toEqual({
    '2026-10-15': { rainMm: 1.5, minCelsius: -2, maxCelsius: 14 },
  });
});

it.each(['', 'NA', 'null', '-9999'])('reads %j as a missing value', (text) => {
  expect(parseWeatherCsv(`${HEADER}2026-10-15,${text},5,14`)['2026-10-15']?.rainMm).toBeNull();
});

it.each([
  ['', 'no data rows'],
  ['date,rain_mm\n2026-10-15,1', 'the header lacks tmin_c, tmax_c'],
  [`${HEADER}15/10/2026,1,5,14`, 'line 2: date must have the form YYYY-MM-DD'],
  [`${HEADER}2026-10-15,wet,5,14`, 'line 2: rain_mm must be empty or a number'],
  [`${HEADER}2026-10-15,1,5,142`, 'line 2: tmax_c must be empty or a number from -90 to 60'],
  [`${HEADER}2026-10-15,1,5`, 'on line 2'],
  [`${HEADER}2026-10-15,1,5,14\n2026-10-15,2,5,14`, 'line 3: date 2026-10-15 occurs twice'],
])('names the problem of %j', (text, expectedMessage) => {
  expect(() => parseWeatherCsv(text)).toThrow(expectedMessage);
});
