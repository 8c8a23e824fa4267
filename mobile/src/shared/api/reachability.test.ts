import { beforeEach, expect, it, vi } from 'vitest';
import { watchReachability } from './reachability';

beforeEach(() => void vi.useFakeTimers());

/** Answers each ping with the next status, or with no response for null. */
async function collectReports(statuses: (number | null)[]): Promise<boolean[]> {
  const get = vi.fn(() => new Promise(() => undefined));
  for (const status of statuses) {
    if (status === null) get.mockRejectedValueOnce(new Error('timeout'));
    else get.mockResolvedValueOnce({ status });
  }
  const reports: boolean[] = [];
  const stopWatching = watchReachability({ get }, (isReachable) => reports.push(isReachable));
  await vi.runAllTimersAsync();
  stopWatching();
  return reports;
}

it('ignores one lost ping', async () => {
  expect(await collectReports([204, null, 204])).toEqual([true, true]);
});

it('reports two lost pings, and the recovery after them', async () => {
  expect(await collectReports([null, null, 204])).toEqual([false, true]);
});

it('treats a captive portal as unreachable', async () => {
  expect(await collectReports([200, 200])).toEqual([false]);
});
