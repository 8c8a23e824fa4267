import { sql } from 'kysely';
import type { Database } from './connection.ts';

interface JobOptions {
  maxAttempts?: number;
  /** Jobs with a lower number run first. */
  priority?: number;
}

/** Adds a graphile-worker job. When `database` is a transaction, the job commits with it. */
export async function enqueueJob(
  database: Database,
  taskName: string,
  payload: object,
  options: JobOptions = {},
): Promise<void> {
  await sql`
    select graphile_worker.add_job(
      ${taskName},
      ${JSON.stringify(payload)}::json,
      max_attempts => ${options.maxAttempts ?? null},
      priority => ${options.priority ?? null}
    )
  `.execute(database);
}
