import type { CronItem, TaskList } from 'graphile-worker';
import type { Api } from './http/api.ts';

/** What one feature contributes to the API and to the worker. */
export interface ServerModule {
  registerRoutes?: (api: Api) => void;
  tasks?: TaskList;
  cronItems?: CronItem[];
  /** Loads what the routes need. `GET /health` answers 503 until it resolves. */
  prepareApi?: () => Promise<void>;
  /** Loads what the tasks need. */
  prepareWorker?: () => Promise<void>;
  /** Returns this module's top-level keys of the account's data export. */
  exportAccountData?: (accountId: string) => Promise<Record<string, unknown>>;
  close?: () => Promise<void>;
}
