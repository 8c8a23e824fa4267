import { type CoreDependencies, createCoreDependencies } from '../core-dependencies.ts';

/** Runs an operator command against the configured, migrated database. */
export async function runWithDependencies(
  action: (dependencies: CoreDependencies) => Promise<void>,
): Promise<void> {
  const dependencies = await createCoreDependencies(process.env);
  try {
    await action(dependencies);
  } finally {
    await dependencies.pool.end();
  }
}
