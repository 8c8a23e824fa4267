import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { type AddressInfo, createServer } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  stop: (signal?: NodeJS.Signals) => Promise<void>;
}

const START_TIMEOUT_MS = 15 * 60_000;
const POLL_INTERVAL_MS = 200;

export async function findFreePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Runs a TypeScript entry point on a loopback port and waits until `GET /health` answers 200. */
export async function startServerProcess(
  entryArguments: string[],
  variables: Record<string, string>,
): Promise<ServerProcess> {
  const port = variables.PORT ?? String(await findFreePort());
  const url = `http://127.0.0.1:${port}`;
  const child = spawn(process.execPath, ['--import', 'tsx', ...entryArguments], {
    env: { ...process.env, ...variables, PORT: port },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  const isRunning = () => child.exitCode === null && child.signalCode === null;
  const checkHealth = () =>
    fetch(`${url}/health`).then(
      (response) => response.ok,
      () => false,
    );

  async function stop(signal: NodeJS.Signals = 'SIGTERM') {
    if (!isRunning()) return;
    child.kill(signal);
    await once(child, 'exit');
  }

  const deadline = Date.now() + START_TIMEOUT_MS;
  while (!(await checkHealth())) {
    if (!isRunning() || Date.now() > deadline) {
      await stop('SIGKILL');
      throw new Error(
        `${entryArguments.join(' ')} did not become healthy (exit code ${child.exitCode})`,
      );
    }
    await sleep(POLL_INTERVAL_MS);
  }
  return { url, child, stop };
}
