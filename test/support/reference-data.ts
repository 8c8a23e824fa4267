import { existsSync } from 'node:fs';
import { resolve } from 'node:path';

/** Resolves a path in `REFERENCE_DATA_DIRECTORY`, and throws when it does not exist. */
export function getReferencePath(relativePath: string): string {
  const directory = process.env.REFERENCE_DATA_DIRECTORY;
  if (!directory) throw new Error('REFERENCE_DATA_DIRECTORY is not set; see docs/development.md');
  const path = resolve(directory, relativePath);
  if (!existsSync(path)) throw new Error(`REFERENCE_DATA_DIRECTORY has no ${relativePath}`);
  return path;
}
