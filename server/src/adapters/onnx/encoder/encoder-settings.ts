import { availableParallelism } from 'node:os';
import { resolve } from 'node:path';
import { z } from 'zod';
import { type Environment, parseEnvironment } from '../../../settings.ts';
import { DINOV2_LARGE, type EncoderSpec } from './encoder-spec.ts';

export interface EncoderSettings {
  spec: EncoderSpec;
  dataDirectory: string;
  /** A directory that holds the checkpoint. When it is set, nothing is downloaded. */
  checkpointDirectory?: string;
  hubUrl: string;
  threadCount: number;
}

const MAX_DEFAULT_THREAD_COUNT = 4;

const environmentSchema = z.object({
  DATA_DIRECTORY: z.string(),
  ENCODER_DIRECTORY: z.string().optional(),
  ENCODER_THREADS: z.coerce.number().int().min(1).max(64).optional(),
  HF_ENDPOINT: z.url({ protocol: /^https?$/ }).default('https://huggingface.co'),
});

export function readEncoderSettings(environment: Environment): EncoderSettings {
  const values = parseEnvironment(environmentSchema, environment);
  return {
    spec: DINOV2_LARGE,
    dataDirectory: resolve(values.DATA_DIRECTORY),
    checkpointDirectory: values.ENCODER_DIRECTORY,
    hubUrl: values.HF_ENDPOINT.replace(/\/+$/, ''),
    threadCount:
      values.ENCODER_THREADS ?? Math.min(availableParallelism(), MAX_DEFAULT_THREAD_COUNT),
  };
}
