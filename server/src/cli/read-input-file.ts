import { readFile } from 'node:fs/promises';
import { OperatorError } from '../lib/operator-error.ts';

export function readInputFile(path: string): Promise<Buffer> {
  return readFile(path).catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`cannot read ${path} (${error.code})`);
  });
}
