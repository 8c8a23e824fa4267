import { idParamsSchema } from '@pinecap/contracts/common';
import type { CoreDependencies } from '../../core-dependencies.ts';
import type { ServerModule } from '../../server-module.ts';
import { registerAnalysesRoutes } from './analyses.routes.ts';
import { AnalysesService } from './analyses.service.ts';
import { AnalysisRunner, RUN_ANALYSIS_TASK } from './analysis-runner.ts';
import type { Identifier } from './identifier.ts';
import { failStalledAnalyses } from './stalled-analyses.ts';

const FAIL_STALLED_TASK = 'fail-stalled-analyses';

export interface AnalysesDependencies extends CoreDependencies {
  identifier: Identifier;
}

export function createAnalysesModule(dependencies: AnalysesDependencies): ServerModule {
  const { identifier } = dependencies;
  const analyses = new AnalysesService(dependencies);
  const runner = new AnalysisRunner(dependencies, identifier);
  return {
    registerRoutes: (api) => registerAnalysesRoutes(api, analyses),
    tasks: {
      [RUN_ANALYSIS_TASK]: (payload) => runner.runAnalysis(idParamsSchema.parse(payload).id),
      [FAIL_STALLED_TASK]: () => failStalledAnalyses(dependencies),
    },
    cronItems: [{ task: FAIL_STALLED_TASK, match: '* * * * *', options: { priority: -2 } }],
    prepareWorker: async () => identifier.prepare?.(),
    exportAccountData: (accountId) => analyses.exportAccountData(accountId),
    close: async () => identifier.close?.(),
  };
}
