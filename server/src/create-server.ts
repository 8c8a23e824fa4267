import { run, type Runner, runOnce } from 'graphile-worker';
import type { Api } from './http/api.ts';
import { createApi } from './http/create-api.ts';
import { registerHealthRoutes } from './http/health.routes.ts';
import { createRunnerOptions } from './job-runner.ts';
import { AccountsService } from './modules/accounts/index.ts';
import { createModules, type ServerDependencies } from './modules/index.ts';

export type { ServerDependencies };

const IDLE_CHECK_INTERVAL_MS = 100;

export interface Server {
  api: Api;
  /** Loads what the routes need. */
  prepareApi: () => Promise<void>;
  /** Starts processing jobs and loads what they need. */
  startWorker: () => Promise<void>;
  /** Makes `GET /health` answer 200. */
  markReady: () => void;
  /** Runs the jobs that are due and returns. */
  runDueJobs: () => Promise<void>;
  /** Waits for requests and jobs in progress, then releases everything, including the pool. */
  close: () => Promise<void>;
}

export async function createServer(dependencies: ServerDependencies): Promise<Server> {
  const modules = createModules(dependencies);
  const runnerOptions = createRunnerOptions(dependencies, modules);
  const accounts = new AccountsService(dependencies);
  const api = await createApi(dependencies, (token) => accounts.findAccountId(token));
  let runner: Runner | undefined;
  let isReady = false;

  const checkDatabase = () =>
    dependencies.pool.query('select 1').then(
      () => true,
      () => false,
    );
  registerHealthRoutes(api, async () => isReady && checkDatabase());
  for (const module of modules) module.registerRoutes?.(api);

  return {
    api,
    async prepareApi() {
      await Promise.all(modules.map(async (module) => module.prepareApi?.()));
    },
    async startWorker() {
      runner = await run(runnerOptions);
      await Promise.all(modules.map(async (module) => module.prepareWorker?.()));
    },
    markReady() {
      isReady = true;
    },
    runDueJobs: () => runOnce(runnerOptions),
    async close() {
      isReady = false;
      await Promise.all([drainApi(api), runner?.stop()]);
      await Promise.all(modules.map(async (module) => module.close?.()));
      await dependencies.pool.end();
    },
  };
}

/** Fastify keeps the connection of a request in progress alive after its response. */
async function drainApi(api: Api): Promise<void> {
  const timer = setInterval(() => api.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
  await api.close().finally(() => clearInterval(timer));
}
