import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { OperatorError } from './operator-error.ts';
import { readPhotoManifest } from './photo-manifest.ts';

const HEADER = 'file,scientific_name,author,license';
const MANIFEST = `${HEADER}\ntrain/a.jpg,Boletus edulis,Núria Peña,CC BY\n`;

let photoDirectory: string;

beforeEach(async () => {
  photoDirectory = await mkdtemp(join(tmpdir(), 'pinecap-manifest-'));
});
afterEach(() => rm(photoDirectory, { recursive: true }));

async function readManifest(content: string | Buffer) {
  await writeFile(join(photoDirectory, 'manifest.csv'), content);
  return readPhotoManifest(photoDirectory);
}

test.each([
  ['commas', MANIFEST],
  ['semicolons', MANIFEST.replaceAll(',', ';')],
  ['tabs', MANIFEST.replaceAll(',', '\t')],
  ['spaces around values', MANIFEST.replaceAll(',', ' , ')],
  ['a byte order mark and CRLF', `\uFEFF${MANIFEST.replaceAll('\n', '\r\n')}`],
  ['empty rows', `${MANIFEST}\n,,,\n`],
  ['a line break and a NUL in a value', MANIFEST.replace('Núria Peña', '"Núria\nPeña\0"')],
  ['Windows paths', MANIFEST.replace('/', '\\')],
  [
    'column names as people type them',
    MANIFEST.replace(HEADER, 'File,Scientific name,Author,Licence'),
  ],
])('reads a manifest with %s', async (_description, content) => {
  expect(await readManifest(content)).toMatchObject([
    {
      absolutePath: join(photoDirectory, 'train', 'a.jpg'),
      scientificName: 'Boletus edulis',
      author: 'Núria Peña',
      license: 'CC BY',
      origin: '',
    },
  ]);
});

test.each([
  ['no rows', HEADER, 'at least one row'],
  ['a missing column', 'file,author\na.jpg,Ana', 'no "scientific_name" column'],
  ['an unquoted comma', MANIFEST.replace('Núria Peña', 'Peña, Núria'), 'line 2'],
  ['another encoding', Buffer.from(MANIFEST, 'latin1'), 'must be UTF-8'],
  ['a file outside its directory', MANIFEST.replace('train', '..'), 'row 1: file must be inside'],
])('rejects a manifest with %s', async (_description, content, expectedMessage) => {
  await expect(readManifest(content)).rejects.toThrow(expectedMessage);
});

test('reports a missing manifest as an operator error', async () => {
  await expect(readPhotoManifest(photoDirectory)).rejects.toThrow(OperatorError);
});
