import { isUtf8 } from 'node:buffer';
import { readFile } from 'node:fs/promises';
import { isAbsolute, relative, resolve, sep } from 'node:path';
import { parse } from 'csv-parse/sync';
import { OperatorError } from './operator-error.ts';

const MANIFEST_FILE_NAME = 'manifest.csv';
const REQUIRED_COLUMNS = ['file', 'scientific_name'];

/** One row of a manifest. A missing column or value is the empty string. */
export interface ManifestPhoto {
  /** The path as the manifest gives it. */
  file: string;
  absolutePath: string;
  split: string;
  scientificName: string;
  author: string;
  license: string;
  origin: string;
}

type ManifestRecord = Record<string, string | undefined>;

/** Reads `manifest.csv` in `photoDirectory`. It does not check that the photos exist. */
export async function readPhotoManifest(photoDirectory: string): Promise<ManifestPhoto[]> {
  const manifestPath = resolve(photoDirectory, MANIFEST_FILE_NAME);
  try {
    const records = parseRecords(decodeText(await readFile(manifestPath)));
    if (records.length === 0) throw new Error('expected a header and at least one row');
    return records.map((record, index) => createManifestPhoto(record, index + 1, photoDirectory));
  } catch (error) {
    throw new OperatorError(`cannot read ${manifestPath}: ${(error as Error).message}`);
  }
}

function decodeText(bytes: Buffer): string {
  // Guessing another encoding could silently corrupt an author's name.
  if (!isUtf8(bytes)) throw new Error('the encoding must be UTF-8; save it as "CSV UTF-8"');
  return new TextDecoder().decode(bytes);
}

function parseRecords(text: string): ManifestRecord[] {
  return parse<ManifestRecord>(text, {
    // Column names contain no delimiter, so the first one in the text belongs to the header.
    delimiter: /[,;\t]/.exec(text)?.[0] ?? ',',
    record_delimiter: ['\r\n', '\n', '\r'],
    columns: normalizeHeader,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    trim: true,
    cast: (value) => value.replace(/[\s\p{Control}]+/gu, ' ').trim(),
  });
}

function normalizeHeader(header: string[]): string[] {
  const columns = header.map((column) =>
    column.toLowerCase().replaceAll(' ', '_').replace('licence', 'license'),
  );
  const missingColumn = REQUIRED_COLUMNS.find((column) => !columns.includes(column));
  if (missingColumn) throw new Error(`the first row has no "${missingColumn}" column`);
  return columns;
}

function createManifestPhoto(
  record: ManifestRecord,
  rowNumber: number,
  photoDirectory: string,
): ManifestPhoto {
  const { file = '', split = '', author = '', license = '', origin = '' } = record;
  const absolutePath = resolve(photoDirectory, file.replaceAll('\\', '/'));
  const relativePath = relative(photoDirectory, absolutePath);
  if (relativePath === '' || relativePath.split(sep)[0] === '..' || isAbsolute(relativePath)) {
    throw new Error(`row ${rowNumber}: file must be inside ${photoDirectory}, received "${file}"`);
  }
  const scientificName = record.scientific_name ?? '';
  return { file, absolutePath, split, scientificName, author, license, origin };
}
