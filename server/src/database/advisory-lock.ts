import type { Pool } from 'pg';

/** Runs `action` while no other process holds the lock named `lockName`. */
export async function runWithAdvisoryLock<Result>(
  pool: Pool,
  lockName: string,
  action: () => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  try {
    await client.query('select pg_advisory_lock(hashtext($1))', [lockName]);
    return await action();
  } finally {
    // Closing the session releases its lock.
    client.release(true);
  }
}
