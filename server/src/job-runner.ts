import { Logger as WorkerLogger, parseCronItems, type RunnerOptions } from 'graphile-worker';
import type { CoreDependencies } from './core-dependencies.ts';
import type { ServerModule } from './server-module.ts';

const JOB_CONCURRENCY = 4;
const LOG_METHOD_BY_LEVEL = {
  error: 'error',
  warning: 'warn',
  info: 'debug',
  debug: 'debug',
} as const;

/** Returns the graphile-worker options that run the tasks and schedules of `modules`. */
export function createRunnerOptions(
  { pool, logger }: CoreDependencies,
  modules: ServerModule[],
): RunnerOptions {
  return {
    pgPool: pool,
    concurrency: JOB_CONCURRENCY,
    noHandleSignals: true,
    taskList: Object.fromEntries(modules.flatMap((module) => Object.entries(module.tasks ?? {}))),
    parsedCronItems: parseCronItems(modules.flatMap((module) => module.cronItems ?? [])),
    logger: new WorkerLogger(() => (level, message) => logger[LOG_METHOD_BY_LEVEL[level]](message)),
  };
}
