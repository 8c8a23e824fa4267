import { MAX_SPECIMEN_PHOTOS } from '@pinecap/contracts/analyses';
import type { CoreDependencies } from '../../core-dependencies.ts';
import { PhotosService } from '../photos/index.ts';
import * as repository from './analyses.repository.ts';
import { type Identification, type Identifier, IdentifierUnavailableError } from './identifier.ts';

export const RUN_ANALYSIS_TASK = 'run-analysis';

/** The worker's side of an analysis. */
export class AnalysisRunner {
  private readonly photos: PhotosService;

  constructor(
    private readonly dependencies: CoreDependencies,
    private readonly identifier: Identifier,
  ) {
    this.photos = new PhotosService(dependencies);
  }

  async runAnalysis(analysisId: string): Promise<void> {
    const { database, logger, getTime } = this.dependencies;
    const analysis = await repository.markStarted(database, analysisId, getTime());
    if (!analysis) return;
    try {
      const identification = await this.identifySpecimen(analysis);
      if (identification) await repository.markDone(database, analysisId, identification);
      else await repository.markFailedAndRefund(database, analysisId, 'no_mushroom');
    } catch (error) {
      const isUnavailable = error instanceof IdentifierUnavailableError;
      if (!isUnavailable) logger.error({ err: error, analysisId }, 'analysis failed');
      const reason = isUnavailable ? 'identifier_unavailable' : 'internal_error';
      await repository.markFailedAndRefund(database, analysisId, reason);
    }
  }

  private async identifySpecimen(analysis: repository.AnalysisRow): Promise<Identification | null> {
    const earlierAnalyses = await this.listEarlierAnalyses(analysis);
    const photos = await Promise.all(
      [analysis, ...earlierAnalyses].map(({ photoId }) => this.photos.readPhoto(photoId, 'full')),
    );
    const identification = await this.identifier.identifyPhotos(photos);
    if (!identification) return null;
    // A warning that an earlier result gave stays, also when its photo is no longer combined.
    const plausibleSpecies = new Set([
      ...identification.plausibleSpecies,
      ...earlierAnalyses.flatMap((earlier) => earlier.identification?.plausibleSpecies ?? []),
    ]);
    return { ...identification, plausibleSpecies: [...plausibleSpecies] };
  }

  /** Follows `previousAnalysisId`, newest first, and skips the analyses that failed. */
  private async listEarlierAnalyses({ accountId, previousAnalysisId }: repository.AnalysisRow) {
    const earlierAnalyses: repository.AnalysisRow[] = [];
    let nextId = previousAnalysisId;
    while (nextId && earlierAnalyses.length < MAX_SPECIMEN_PHOTOS - 1) {
      const earlier = await repository.findAnalysis(this.dependencies.database, accountId, nextId);
      if (earlier && earlier.status !== 'failed') earlierAnalyses.push(earlier);
      nextId = earlier?.previousAnalysisId ?? null;
    }
    return earlierAnalyses;
  }
}
