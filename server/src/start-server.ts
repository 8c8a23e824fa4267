import type { Server } from './create-server.ts';
import { exitWithError, OperatorError } from './lib/operator-error.ts';
import type { Settings } from './settings.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Starts the parts that `settings.role` names, and drains them on SIGTERM or SIGINT. */
export async function startServer(server: Server, settings: Settings): Promise<void> {
  closeOnSignal(server);
  // graphile-worker does not await the query that ends a job, and a cut connection rejects it.
  process.on('unhandledRejection', (error) =>
    server.api.log.error({ err: error }, 'unhandled rejection'),
  );
  await Promise.all([
    settings.role === 'worker' ? undefined : startApi(server, settings),
    settings.role === 'api' ? undefined : server.startWorker(),
  ]);
}

async function startApi(server: Server, { host, port }: Settings): Promise<void> {
  try {
    await server.api.listen({ host, port });
  } catch (error) {
    const { syscall, code } = error as NodeJS.ErrnoException;
    if (syscall !== 'listen') throw error;
    throw new OperatorError(
      `Cannot listen on ${host}:${port} (${code}). Set HOST or PORT to a free address.`,
    );
  }
  await server.prepareApi();
}

function closeOnSignal(server: Server): void {
  let isClosing = false;
  const closeServer = () => {
    if (isClosing) return;
    isClosing = true;
    const timeoutError = new OperatorError(`Shutdown did not finish in ${SHUTDOWN_TIMEOUT_MS} ms.`);
    setTimeout(() => exitWithError(timeoutError), SHUTDOWN_TIMEOUT_MS);
    server.close().then(() => process.exit(0), exitWithError);
  };
  process.on('SIGTERM', closeServer);
  process.on('SIGINT', closeServer);
}
