import { setTimeout as sleep } from 'node:timers/promises';
import type { Tinypool } from 'tinypool';
import type { Logger } from '../../lib/logger.ts';
import { createProcessPool } from '../../lib/process-pool.ts';
import {
  type Identification,
  type Identifier,
  IdentifierUnavailableError,
} from '../../modules/analyses/identifier.ts';
import type { EncoderSettings } from './encoder/encoder-settings.ts';
import { getEncoderId } from './encoder/encoder-spec.ts';
import { getCheckpointUrl, installEncoder } from './encoder/install-encoder.ts';
import type { IdentifierTask, ModelOptions } from './identifier.worker.ts';

interface OnnxIdentifierOptions {
  encoderSettings: EncoderSettings;
  classifierDirectory: string;
  logger: Logger;
}

const MIN_RETRY_DELAY_MS = 60_000;
const MAX_RETRY_DELAY_MS = 30 * 60_000;
/** Long enough to load a cached model. A job does not wait for a download. */
const LOAD_WAIT_TIMEOUT_MS = 20_000;
/** The pool kills and replaces a process whose task is aborted. */
const INFERENCE_TIMEOUT_MS = 60_000;

/** Runs DINOv2 and the classifier in one child process, which `prepare` starts. */
export class OnnxIdentifier implements Identifier {
  private pool?: Tinypool;
  private loadAttempt?: Promise<void>;
  /** Set once the model has loaded. */
  private modelOptions?: ModelOptions;
  private retryTimer?: NodeJS.Timeout;
  private retryDelayMs = MIN_RETRY_DELAY_MS;

  constructor(private readonly options: OnnxIdentifierOptions) {}

  prepare(): Promise<void> {
    this.loadAttempt = this.loadModel().catch((error: Error) => this.scheduleRetry(error));
    return this.loadAttempt;
  }

  async identifyPhotos(photos: Buffer[]): Promise<Identification | null> {
    await Promise.race([this.loadAttempt, sleep(LOAD_WAIT_TIMEOUT_MS, undefined, { ref: false })]);
    const { modelOptions } = this;
    if (!modelOptions) throw new IdentifierUnavailableError('the model is not loaded');
    return this.runTask({ modelOptions, photos }, AbortSignal.timeout(INFERENCE_TIMEOUT_MS));
  }

  async close(): Promise<void> {
    clearTimeout(this.retryTimer);
    await this.pool?.destroy();
  }

  private async loadModel(): Promise<void> {
    const { encoderSettings, classifierDirectory } = this.options;
    const modelOptions = {
      encoderId: getEncoderId(encoderSettings.spec),
      graphDirectory: await installEncoder(encoderSettings),
      classifierDirectory,
      threadCount: encoderSettings.threadCount,
    };
    await this.runTask({ modelOptions, photos: [] });
    this.modelOptions = modelOptions;
  }

  private scheduleRetry(error: Error): void {
    const { encoderSettings, logger } = this.options;
    logger.error(
      `Photo identification is unavailable: ${error.message} ` +
        `To install the encoder without network access, save ${getCheckpointUrl(encoderSettings)} ` +
        `in a directory and set ENCODER_DIRECTORY to it. Next attempt in ${this.retryDelayMs / 1000} s.`,
    );
    this.retryTimer = setTimeout(() => void this.prepare(), this.retryDelayMs).unref();
    this.retryDelayMs = Math.min(this.retryDelayMs * 2, MAX_RETRY_DELAY_MS);
  }

  private runTask(task: IdentifierTask, signal?: AbortSignal): Promise<Identification | null> {
    this.pool ??= this.createPool();
    return this.pool.run(task, { signal }).catch(({ message, stack }: Error) => {
      // An error arrives from the child process as a plain object.
      throw Object.assign(new Error(message), { stack });
    });
  }

  private createPool(): Tinypool {
    const pool = createProcessPool({
      parentUrl: import.meta.url,
      modulePath: './identifier.worker',
      minProcessCount: 1,
      maxProcessCount: 1,
    });
    // Without a listener, the exit of an idle child process would end this one.
    pool.on('error', (error) => this.options.logger.warn({ err: error }, 'model process exited'));
    return pool;
  }
}
