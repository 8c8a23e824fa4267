import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { stat } from 'node:fs/promises';
import { basename, join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { downloadFile } from '../../../lib/download-file.ts';
import { OperatorError } from '../../../lib/operator-error.ts';

export interface InputFile {
  path: string;
  /** The file name that the operator knows, also for a download. */
  name: string;
}

export function createFileError(file: InputFile, reason: unknown): OperatorError {
  if (reason instanceof OperatorError) return reason;
  const message = reason instanceof Error ? reason.message : String(reason);
  return new OperatorError(`Cannot import ${file.name}: ${message}`, { cause: reason });
}

/** Returns the local file at `location`, or downloads an address to `downloadDirectory`. */
export async function resolveInputFile(
  location: string,
  downloadDirectory: string,
): Promise<InputFile> {
  if (/^https?:\/\//i.test(location) && URL.canParse(location)) {
    const path = join(downloadDirectory, randomUUID());
    await downloadFile(location, path);
    return { path, name: basename(new URL(location).pathname) };
  }
  const path = location.startsWith('file://') ? fileURLToPath(location) : resolve(location);
  const file = { path, name: basename(path) };
  if (!existsSync(path)) throw createFileError(file, `${path} does not exist`);
  if (!(await stat(path)).isFile()) throw createFileError(file, `${path} is not a file`);
  return file;
}
