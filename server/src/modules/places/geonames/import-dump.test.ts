import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { afterAll, beforeAll, beforeEach, expect, onTestFinished, test } from 'vitest';
import { createTestServer, type TestServer } from '../../../../../test/support/test-server.ts';
import type { Database } from '../../../database/connection.ts';
import { importGeonamesCountry, importGeonamesFile } from './import-dump.ts';

const ARCHIVE = readFileSync('test/fixtures/geonames/AD.zip');
const PEAK_LINE = '7\tPic Nou\t\t\t42.6\t1.6\tT\tPK\tAD\t\t05\t\t\t\t0\t2500\t2490\t\t2026-01-01\n';

let server: TestServer;
let database: Database;

beforeAll(async () => {
  server = await createTestServer();
  database = server.dependencies.database;
});
beforeEach(() => server.dependencies.pool.query('truncate places, place_terms'));
afterAll(() => server.close());

async function importContent(fileName: string, content: string | Buffer): Promise<number> {
  const path = join(server.dependencies.settings.dataDirectory, fileName);
  await writeFile(path, content);
  return importGeonamesFile(database, path);
}

async function readTables() {
  const places = database
    .selectFrom('places')
    .select(['name', 'kind', 'elevationMeters', 'region']);
  const terms = database.selectFrom('placeTerms').select('term');
  return {
    places: await places.orderBy('id').execute(),
    terms: await terms.orderBy('term').execute(),
  };
}

test('imports peaks, passes, forests, lakes and hamlets, and skips other features', async () => {
  await importContent('AD.zip', ARCHIVE);

  expect((await readTables()).places).toMatchObject([
    { name: 'Pic de la Serrera', kind: 'mountain', elevationMeters: 2913, region: 'Ordino' },
    { name: "Coll d'Ordino", kind: 'pass', elevationMeters: 1980 },
    { name: 'Bosc de la Rabassa', kind: 'forest', elevationMeters: null },
    { name: "Estany d'Engolasters", kind: 'lake' },
    { name: 'Bordes de Ransòl', kind: 'hamlet' },
  ]);
});

test.each(['AD.zip', 'AD (1).zip'])('a second import as %s adds no rows', async (fileName) => {
  await importContent('AD.zip', ARCHIVE);
  const expectedTables = await readTables();

  await importContent(fileName, ARCHIVE);

  expect(await readTables()).toEqual(expectedTables);
});

test('a newer dump removes the places that it no longer lists', async () => {
  await importContent('AD.zip', ARCHIVE);

  await importContent('ad.txt', PEAK_LINE);

  expect((await readTables()).places).toMatchObject([{ name: 'Pic Nou' }]);
});

test('reads a file with a byte order mark, CRLF and blank lines', async () => {
  expect(await importContent('AD.txt', `\ufeff${PEAK_LINE.trimEnd()}\r\n\r\n`)).toBe(1);
});

const corruptArchive = Buffer.from(
  ARCHIVE.toString('latin1').replace('42.625', '43.625'),
  'latin1',
);

test.each([
  ['late.txt', `${PEAK_LINE.repeat(9000)}8\tPic`, 'line 9001: expected 19 tab-separated columns'],
  ['range.txt', PEAK_LINE.replace('42.6', '91.2'), 'latitude must be between -90 and 90'],
  ['comma.txt', PEAK_LINE.replace('42.6', '42,6'), 'latitude must be a number, received "42,6"'],
  ['nul.txt', PEAK_LINE.replace('Nou', '\0'), 'must not contain NUL'],
  ['latin1.txt', Buffer.from(PEAK_LINE.replace('Nou', 'Nòu'), 'latin1'), 'utf-8'],
  ['empty.txt', '', 'contains no places'],
  ['truncated.zip', ARCHIVE.subarray(0, 400), 'truncated'],
  ['corrupt.zip', corruptArchive, 'fails its CRC-32 check'],
])('%s is rejected and changes nothing', async (fileName, content, expectedMessage) => {
  await importContent('AD.zip', ARCHIVE);
  const expectedTables = await readTables();

  await expect(importContent(fileName, content)).rejects.toThrow(expectedMessage);

  expect(await readTables()).toEqual(expectedTables);
});

test('downloads the dump of a country code', async () => {
  const mirror = createServer((request, response) =>
    request.url === '/dump/AD.zip' ? response.end(ARCHIVE) : response.writeHead(404).end(),
  ).listen(0, '127.0.0.1');
  onTestFinished(() => void mirror.close());
  await once(mirror, 'listening');
  const { port } = mirror.address() as AddressInfo;

  expect(await importGeonamesCountry(database, 'ad', `http://127.0.0.1:${port}/dump/`)).toBe(5);
});
