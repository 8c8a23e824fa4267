import { fileURLToPath } from 'node:url';
import type { CoreDependencies } from '../../core-dependencies.ts';
import type { Identifier } from '../../modules/analyses/identifier.ts';
import type { Environment } from '../../settings.ts';
import { readEncoderSettings } from './encoder/encoder-settings.ts';
import { OnnxIdentifier } from './onnx-identifier.ts';

const BUNDLED_CLASSIFIER_URL = new URL('../../../data/classifier', import.meta.url);

export function getClassifierDirectory(environment: Environment): string {
  return environment.CLASSIFIER_DIRECTORY || fileURLToPath(BUNDLED_CLASSIFIER_URL);
}

/** Loads nothing until a worker calls `prepare`. */
export function createOnnxIdentifier(
  environment: Environment,
  { logger }: Pick<CoreDependencies, 'logger'>,
): Identifier {
  return new OnnxIdentifier({
    encoderSettings: readEncoderSettings(environment),
    classifierDirectory: getClassifierDirectory(environment),
    logger,
  });
}
