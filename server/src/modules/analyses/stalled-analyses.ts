import type { CoreDependencies } from '../../core-dependencies.ts';
import * as repository from './analyses.repository.ts';

/** With a check every minute, the analysis of a killed worker ends within two minutes. */
const STALL_TIMEOUT_MS = 50_000;

/**
 * Fails and refunds analyses that no worker is advancing. Workers call it for all accounts. The API
 * calls it for `accountId` before a read, because there may be no worker left.
 */
export async function failStalledAnalyses(
  { database, getTime }: CoreDependencies,
  accountId?: string,
): Promise<void> {
  const cutoff = new Date(getTime().getTime() - STALL_TIMEOUT_MS);
  for (const { id } of await repository.listStalledAnalyses(database, cutoff, accountId)) {
    await repository.markFailedAndRefund(database, id, 'timeout');
  }
}
