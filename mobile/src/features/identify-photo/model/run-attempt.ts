import type { Analysis, Quota } from '@pinecap/contracts/analyses';
import type { Submission } from '@pinecap/mobile/entities/analysis';
import { getErrorCode, UPLOAD_TIMEOUT_MS } from '@pinecap/mobile/shared/api';
import type { PhotoService } from '@pinecap/mobile/shared/platform';
import type { AxiosInstance } from 'axios';
import { randomUUID } from 'expo-crypto';
import type { Attempt, AttemptFailure } from './analysis-flow';

const MIN_POLL_DELAY_MS = 300;
const MAX_POLL_DELAY_MS = 3000;
const POLL_BACKOFF_FACTOR = 1.3;

interface AttemptContext {
  api: AxiosInstance;
  photos: PhotoService;
  signal: AbortSignal;
  fetchQuota: () => Promise<Quota>;
  saveSubmission: (submission: Submission) => Promise<void>;
  onAttemptChange: (attempt: Attempt) => void;
  onUploadProgress: (progress: number) => void;
  onAnalysisFinished: (analysis: Analysis) => void;
}

/**
 * Continues `submission` from its stored stage, and resolves to a `done` or `failed` attempt. Each
 * stage is stored before the next starts, so a later attempt repeats neither the ad nor the charge.
 */
export async function runAttempt(
  submission: Submission,
  context: AttemptContext,
): Promise<Attempt> {
  try {
    if (submission.stage === 'saved') return await checkQuotaAndUpload(submission, context);
    if (submission.stage === 'uploaded') return await waitForResult(submission, context);
    // The quota is not checked again: an upload whose response was lost may have used the last unit.
    return await uploadPhoto(submission, context);
  } catch (error) {
    const failure = getAttemptFailure(error);
    if (failure === 'not_found') await detachDeletedAnalyses(submission, context);
    return { status: 'failed', failure };
  }
}

async function checkQuotaAndUpload(
  submission: Submission,
  context: AttemptContext,
): Promise<Attempt> {
  const { remaining } = await context.fetchQuota();
  if (remaining <= 0) return { status: 'failed', failure: 'quota_exceeded' };
  return uploadPhoto(submission, context);
}

async function uploadPhoto(submission: Submission, context: AttemptContext): Promise<Attempt> {
  const { api, photos, signal, saveSubmission, onAttemptChange } = context;
  const jpeg = await photos.readPhoto(submission.photo).catch(() => null);
  if (!jpeg) return { status: 'failed', failure: 'invalid_photo' };

  await saveSubmission({ ...submission, stage: 'uploading', analysisId: null });
  onAttemptChange({ status: 'uploading', progress: 0 });
  const { data } = await api.post<{ id: string }>('/analyses', jpeg, {
    headers: { 'Content-Type': 'image/jpeg', 'Idempotency-Key': submission.idempotencyKey },
    params: { previousAnalysisId: submission.previousAnalysisId },
    timeout: UPLOAD_TIMEOUT_MS,
    signal,
    onUploadProgress: ({ progress = 0 }) => context.onUploadProgress(progress),
  });

  const uploadedSubmission: Submission = { ...submission, stage: 'uploaded', analysisId: data.id };
  await saveSubmission(uploadedSubmission);
  return waitForResult(uploadedSubmission, context);
}

async function waitForResult(submission: Submission, context: AttemptContext): Promise<Attempt> {
  context.onAttemptChange({ status: 'analysing' });
  const analysis = await pollAnalysis(submission, context);
  context.onAnalysisFinished(analysis);
  const { id, failureReason } = analysis;
  if (failureReason === null || failureReason === 'no_mushroom') {
    return { status: 'done', analysisId: id };
  }
  // The server would answer the old idempotencyKey with the same failed analysis.
  await context.saveSubmission({ ...submission, stage: 'failed', idempotencyKey: randomUUID() });
  return { status: 'failed', failure: failureReason };
}

/** Needs no deadline: the server fails an analysis that stays pending for two minutes. */
async function pollAnalysis({ analysisId }: Submission, { api, signal }: AttemptContext) {
  let delayMs = MIN_POLL_DELAY_MS;
  while (true) {
    const { data: analysis } = await api.get<Analysis>(`/analyses/${analysisId}`, { signal });
    if (analysis.status !== 'pending') return analysis;
    await new Promise((resolve) => setTimeout(resolve, delayMs));
    delayMs = Math.min(delayMs * POLL_BACKOFF_FACTOR, MAX_POLL_DELAY_MS);
  }
}

/** Makes the next attempt analyse the photo alone, after its analysis or the previous one is gone. */
function detachDeletedAnalyses(submission: Submission, { saveSubmission }: AttemptContext) {
  return saveSubmission({
    ...submission,
    stage: 'uploading',
    analysisId: null,
    previousAnalysisId: null,
    idempotencyKey: randomUUID(),
  });
}

function getAttemptFailure(error: unknown): AttemptFailure {
  const code = getErrorCode(error);
  switch (code) {
    case 'network':
    case 'quota_exceeded':
    case 'rate_limited':
    case 'invalid_photo':
    case 'not_found':
      return code;
    case 'photo_too_large':
      return 'invalid_photo';
    default:
      return 'internal_error';
  }
}
