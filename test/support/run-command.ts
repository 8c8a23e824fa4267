import { spawn } from 'node:child_process';
import { once } from 'node:events';

/** Runs `command` on this process's terminal and returns its exit code. */
export async function runCommand(
  command: string,
  commandArguments: string[],
  variables: Record<string, string>,
): Promise<number> {
  const child = spawn(command, commandArguments, {
    stdio: 'inherit',
    env: { ...process.env, ...variables },
  });
  await once(child, 'exit');
  return child.exitCode ?? 1;
}
