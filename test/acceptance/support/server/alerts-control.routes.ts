import type { CoreDependencies } from '@pinecap/server/core-dependencies.ts';
import type { Api } from '@pinecap/server/http/api.ts';
import type { ServerFakes } from '../../../../dev/fakes/server/index.ts';

export function registerAlertsControlRoutes(
  _api: Api,
  _dependencies: CoreDependencies & ServerFakes,
): void {}
