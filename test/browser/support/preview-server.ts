import { resolve } from 'node:path';
import fastifyStatic from '@fastify/static';
import { fastify } from 'fastify';
import { runCommand } from '../../support/run-command.ts';
import { startServerProcess } from '../../support/server-process.ts';
import { createTemporaryEnvironment } from '../../support/temporary-environment.ts';

/** Bundles the browser preview and returns its directory. */
export async function buildPreview(): Promise<string> {
  const exitCode = await runCommand('npm', ['run', 'build', '--workspace', 'dev/browser'], {
    EXPO_OFFLINE: '1',
  });
  if (exitCode !== 0) throw new Error(`the browser build failed with exit code ${exitCode}`);
  return resolve('dev/browser/dist');
}

/** Serves the browser build in `buildDirectory`, beside a dev server on a temporary database. */
export async function startPreview(buildDirectory: string) {
  const environment = await createTemporaryEnvironment();
  const server = await startServerProcess(
    ['dev/server/main.ts', '--fake-identifier'],
    environment.variables,
  );
  const staticServer = fastify().register(fastifyStatic, { root: buildDirectory });
  return {
    apiUrl: server.url,
    databaseUrl: environment.variables.DATABASE_URL,
    previewUrl: await staticServer.listen({ host: '127.0.0.1', port: 0 }),
    async stop() {
      await Promise.all([staticServer.close(), server.stop()]);
      await environment.remove();
    },
  };
}
