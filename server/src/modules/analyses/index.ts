import type { CoreDependencies } from '../../core-dependencies.ts';
import type { ServerModule } from '../../server-module.ts';
import type { Identifier } from './identifier.ts';

export interface AnalysesDependencies extends CoreDependencies {
  identifier: Identifier;
}

export function createAnalysesModule(_dependencies: AnalysesDependencies): ServerModule {
  return {};
}
