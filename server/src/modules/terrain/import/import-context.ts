import type { Database } from '../../../database/connection.ts';
import { startProgressBar } from '../../../lib/progress-bar.ts';

/** What each step of an import writes to. */
export interface ImportContext {
  transaction: Database;
  regionId: number;
  /** For downloads and other files that only this import needs. */
  temporaryDirectory: string;
  isQuiet: boolean;
}

export type ProgressCallback = (completedCount: number) => void;

/** Runs `action` under a progress bar, which `action` advances through its parameter. */
export async function runWithProgress<Result>(
  { isQuiet }: ImportContext,
  label: string,
  total: number,
  action: (onProgress: ProgressCallback) => Promise<Result>,
): Promise<Result> {
  const bar = isQuiet ? undefined : startProgressBar(label, total);
  try {
    return await action((completedCount) => bar?.increment(completedCount));
  } finally {
    bar?.stop();
  }
}
