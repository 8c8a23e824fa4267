import type { CoreDependencies } from '../../core-dependencies.ts';
import { type Identifier, IdentifierUnavailableError } from '../../modules/analyses/identifier.ts';
import type { Environment } from '../../settings.ts';

export function createOnnxIdentifier(
  _environment: Environment,
  _core: Pick<CoreDependencies, 'settings' | 'logger'>,
): Identifier {
  return {
    identifyPhotos: () =>
      Promise.reject(new IdentifierUnavailableError('no classifier is installed')),
  };
}
