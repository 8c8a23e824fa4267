import { type Analysis, DAILY_ANALYSIS_LIMIT, type Quota } from '@pinecap/contracts/analyses';
import type { Page, PageQuery } from '@pinecap/contracts/common';
import type { PhotoSize } from '@pinecap/contracts/photos';
import type { CoreDependencies } from '../../core-dependencies.ts';
import type { Database } from '../../database/connection.ts';
import { enqueueJob } from '../../database/job-queue.ts';
import { ApiError, requireFound } from '../../lib/api-error.ts';
import { createPage, decodeCursor, getTimeCursor, timeCursorSchema } from '../../lib/pagination.ts';
import type { RateLimitRule } from '../../lib/rate-limiter.ts';
import { AccountsService, lockAccount } from '../accounts/index.ts';
import { PhotosService } from '../photos/index.ts';
import { getSpeciesCatalog } from '../species/index.ts';
import * as repository from './analyses.repository.ts';
import { buildAnalysisResult, EMPTY_RESULT } from './analysis-result.ts';
import { RUN_ANALYSIS_TASK } from './analysis-runner.ts';
import { getQuotaPeriod, type QuotaPeriod } from './quota-period.ts';
import * as quotaRepository from './quota.repository.ts';
import { failStalledAnalyses } from './stalled-analyses.ts';

/** Failed analyses are refunded, so the daily quota does not bound them. This limit does. */
const ANALYSIS_ATTEMPT_LIMIT: RateLimitRule = {
  name: 'analysis attempt',
  maxCount: 120,
  windowSeconds: 3600,
};

/** A user is waiting for the result, so it runs before the jobs of priority 0. */
const JOB_OPTIONS = { priority: -1, maxAttempts: 3 };

interface AnalysisRequest {
  accountId: string;
  upload: Buffer;
  idempotencyKey?: string;
  previousAnalysisId?: string;
}

export class AnalysesService {
  private readonly accounts: AccountsService;
  private readonly photos: PhotosService;

  constructor(private readonly dependencies: CoreDependencies) {
    this.accounts = new AccountsService(dependencies);
    this.photos = new PhotosService(dependencies);
  }

  async getQuota(accountId: string): Promise<Quota> {
    const { count, resetsAt } = await this.getCurrentPeriod(accountId);
    return {
      limit: DAILY_ANALYSIS_LIMIT,
      remaining: DAILY_ANALYSIS_LIMIT - count,
      resetsAt: resetsAt.toISOString(),
    };
  }

  /** Returns the id of the new analysis, or of the one that has the same `idempotencyKey`. */
  async createAnalysis(request: AnalysisRequest): Promise<string> {
    const { database, rateLimiter } = this.dependencies;
    // These two checks only avoid storing an unused photo. The transaction repeats them under a lock.
    const period = await this.getCurrentPeriod(request.accountId);
    const repeatedId = await findRepeatedAnalysisId(database, request);
    if (repeatedId) return repeatedId;
    assertQuotaRemains(period);

    await rateLimiter.consume(ANALYSIS_ATTEMPT_LIMIT, request.accountId);
    const photoId = await this.photos.savePhoto(request.accountId, request.upload);
    return database
      .transaction()
      .execute((transaction) => this.reserveAndEnqueue(transaction, request, photoId));
  }

  async getAnalysis(accountId: string, analysisId: string): Promise<Analysis> {
    await failStalledAnalyses(this.dependencies, accountId);
    const row = await repository.findAnalysis(this.dependencies.database, accountId, analysisId);
    return mapAnalysis(requireFound(row, 'analysis'));
  }

  async listAnalyses(accountId: string, { cursor, limit }: PageQuery): Promise<Page<Analysis>> {
    await failStalledAnalyses(this.dependencies, accountId);
    const rows = await repository.listAnalyses(this.dependencies.database, accountId, {
      cursor: decodeCursor(cursor, timeCursorSchema),
      limit: limit + 1,
    });
    return createPage(rows.map(mapAnalysis), limit, getTimeCursor);
  }

  async readPhoto(accountId: string, analysisId: string, size: PhotoSize): Promise<Buffer> {
    const row = await repository.findAnalysis(this.dependencies.database, accountId, analysisId);
    return this.photos.readPhoto(requireFound(row, 'analysis').photoId, size);
  }

  async deleteAnalysis(accountId: string, analysisId: string): Promise<void> {
    await this.dependencies.database.transaction().execute(async (transaction) => {
      // The lock orders this with an upload whose `previousAnalysisId` is `analysisId`.
      await lockAccount(transaction, accountId);
      requireFound(await repository.deleteAnalysis(transaction, accountId, analysisId), 'analysis');
    });
  }

  async exportAccountData(accountId: string) {
    const { database } = this.dependencies;
    return {
      analyses: (await repository.listAnalyses(database, accountId)).map(mapAnalysis),
      dailyQuotas: await quotaRepository.listPeriods(database, accountId),
    };
  }

  private async getCurrentPeriod(accountId: string): Promise<QuotaPeriod> {
    const { database, getTime } = this.dependencies;
    await failStalledAnalyses(this.dependencies, accountId);
    const { timeZone } = await this.accounts.getAccount(accountId);
    const lastPeriod = await quotaRepository.findLastPeriod(database, accountId);
    return getQuotaPeriod(lastPeriod, timeZone, getTime());
  }

  private async reserveAndEnqueue(
    transaction: Database,
    request: AnalysisRequest,
    photoId: string,
  ): Promise<string> {
    const { accountId, idempotencyKey, previousAnalysisId } = request;
    const { timeZone } = requireFound(await lockAccount(transaction, accountId), 'account');
    const repeatedId = await findRepeatedAnalysisId(transaction, request);
    if (repeatedId) return repeatedId;
    if (previousAnalysisId) {
      const previous = await repository.findAnalysis(transaction, accountId, previousAnalysisId);
      requireFound(previous, 'previousAnalysisId: analysis');
    }

    const createdAt = this.dependencies.getTime();
    const lastPeriod = await quotaRepository.findLastPeriod(transaction, accountId);
    const period = getQuotaPeriod(lastPeriod, timeZone, createdAt);
    assertQuotaRemains(period);
    await quotaRepository.chargePeriod(transaction, accountId, period);

    const id = await repository.insertAnalysis(transaction, {
      accountId,
      photoId,
      previousAnalysisId,
      idempotencyKey,
      quotaDate: period.date,
      createdAt,
    });
    await enqueueJob(transaction, RUN_ANALYSIS_TASK, { id }, JOB_OPTIONS);
    return id;
  }
}

async function findRepeatedAnalysisId(
  database: Database,
  { accountId, idempotencyKey }: AnalysisRequest,
): Promise<string | undefined> {
  if (idempotencyKey === undefined) return undefined;
  return (await repository.findAnalysisByKey(database, accountId, idempotencyKey))?.id;
}

function assertQuotaRemains({ count, resetsAt }: QuotaPeriod): void {
  if (count < DAILY_ANALYSIS_LIMIT) return;
  throw new ApiError(
    'quota_exceeded',
    `daily limit of ${DAILY_ANALYSIS_LIMIT} analyses reached, resets at ${resetsAt.toISOString()}`,
  );
}

/** The result is built on every read, so a corrected catalog also corrects old analyses. */
function mapAnalysis(row: repository.AnalysisRow): Analysis {
  const { id, identification } = row;
  return {
    id,
    status: row.status,
    failureReason: row.failureReason,
    ...(identification ? buildAnalysisResult(identification, getSpeciesCatalog()) : EMPTY_RESULT),
    photoId: row.photoId,
    photoUrl: `/analyses/${id}/photo`,
    photoCount: identification?.photoCount ?? 1,
    previousAnalysisId: row.previousAnalysisId,
    createdAt: row.createdAt.toISOString(),
  };
}
