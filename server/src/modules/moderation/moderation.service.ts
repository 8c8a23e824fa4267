import type { ContentType, CreateReportRequest } from '@pinecap/contracts/finds';
import type { CoreDependencies } from '../../core-dependencies.ts';
import { ApiError, requireFound } from '../../lib/api-error.ts';
import { OperatorError } from '../../lib/operator-error.ts';
import type { RateLimitRule } from '../../lib/rate-limiter.ts';
import { replaceFindWithTombstone } from '../finds/index.ts';
import { PhotosService } from '../photos/index.ts';
import * as repository from './moderation.repository.ts';

const REPORT_LIMIT: RateLimitRule = { name: 'reporting', maxCount: 100, windowSeconds: 86_400 };

export class ModerationService {
  constructor(private readonly dependencies: CoreDependencies) {}

  async createReport(reporterId: string, report: CreateReportRequest): Promise<void> {
    const { database, rateLimiter, getTime } = this.dependencies;
    await rateLimiter.consume(REPORT_LIMIT, reporterId);
    await database.transaction().execute(async (transaction) => {
      const content = await repository.lockVisibleContent(transaction, reporterId, report);
      if (requireFound(content, report.contentType).ownerId === reporterId)
        throw new ApiError('validation_failed', 'contentId: must not belong to the caller');
      await repository.insertReport(transaction, reporterId, report, getTime());
    });
  }

  exportReports(reporterId: string) {
    return repository.listReportsByReporter(this.dependencies.database, reporterId);
  }

  listReportedContent(rowCount: number) {
    return repository.listReportedContent(this.dependencies.database, rowCount);
  }

  async readReportedPhoto(findId: string): Promise<Buffer> {
    const photo = await repository.findReportedPhoto(this.dependencies.database, findId);
    if (!photo) throw new OperatorError(`No reported find has the id ${findId}.`);
    return new PhotosService(this.dependencies).readPhoto(photo.photoId, 'full');
  }

  async deleteFind(findId: string): Promise<void> {
    const find = await replaceFindWithTombstone(this.dependencies.database, findId);
    if (!find) throw new OperatorError(`No find has the id ${findId}.`);
  }

  /** The owner keeps the spot, but it can never be public again. */
  removeSpotFromWall(spotId: string): Promise<void> {
    const { database, getTime } = this.dependencies;
    return database.transaction().execute(async (transaction) => {
      const spot = await repository.clearOnWall(transaction, spotId);
      if (!spot) throw new OperatorError(`No spot has the id ${spotId}.`);
      await repository.insertWallRemoval(transaction, spotId);
      await repository.resolveReports(transaction, 'spot', spotId, getTime());
    });
  }

  /** Returns the number of dismissed reports. */
  async dismissReports(contentType: ContentType, contentId: string): Promise<number> {
    const { database, getTime } = this.dependencies;
    const reportCount = await repository.resolveReports(
      database,
      contentType,
      contentId,
      getTime(),
    );
    if (reportCount === 0)
      throw new OperatorError(`No ${contentType} with the id ${contentId} has an open report.`);
    return reportCount;
  }
}
