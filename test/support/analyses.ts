import { readFile } from 'node:fs/promises';
import type { Analysis, Quota } from '@pinecap/contracts/analyses';
import type { TestServer, TestUser } from './test-server.ts';

interface UploadOptions {
  /** A scenario of `FakeIdentifier`. */
  scenario?: string;
  idempotencyKey?: string;
  previousAnalysisId?: string;
}

export function readFixturePhoto(scenario: string): Promise<Buffer> {
  return readFile(new URL(`../fixtures/photos/${scenario}.jpg`, import.meta.url));
}

export async function uploadPhoto(user: TestUser, options: UploadOptions = {}) {
  const { scenario = 'low-confidence', idempotencyKey, previousAnalysisId } = options;
  const query = previousAnalysisId ? `?previousAnalysisId=${previousAnalysisId}` : '';
  const headers = idempotencyKey ? { 'idempotency-key': idempotencyKey } : undefined;
  return user.request('POST', `/analyses${query}`, await readFixturePhoto(scenario), headers);
}

/** Returns the id of a pending analysis. */
export async function startAnalysis(user: TestUser, options?: UploadOptions): Promise<string> {
  return (await uploadPhoto(user, options)).json().id;
}

export async function getAnalysis(user: TestUser, analysisId: string): Promise<Analysis> {
  return (await user.request('GET', `/analyses/${analysisId}`)).json();
}

export async function analyzePhoto(server: TestServer, user: TestUser, options?: UploadOptions) {
  const analysisId = await startAnalysis(user, options);
  await server.runDueJobs();
  return getAnalysis(user, analysisId);
}

export async function getQuota(user: TestUser): Promise<Quota> {
  return (await user.request('GET', '/analyses/quota')).json();
}
