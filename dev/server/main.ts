import { parseArgs } from 'node:util';
import cors from '@fastify/cors';
import { createOnnxIdentifier } from '@pinecap/server/adapters/onnx/index.ts';
import { createCoreDependencies } from '@pinecap/server/core-dependencies.ts';
import { createServer } from '@pinecap/server/create-server.ts';
import { exitWithError } from '@pinecap/server/lib/operator-error.ts';
import { startServer } from '@pinecap/server/start-server.ts';
import { createServerFakes } from '../fakes/server/index.ts';
import { seedTerrain } from '../seed/terrain/index.ts';
import { registerTestLoginRoutes, seedTestLogins } from '../seed/test-logins/index.ts';
import { createDatabaseIfMissing } from './database-admin.ts';
import { applyDevEnvironment } from './dev-environment.ts';
import { registerPreviewMapRoutes } from './preview-map.routes.ts';

const LOOPBACK_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

try {
  const { values: flags } = parseArgs({
    options: { lan: { type: 'boolean' }, 'fake-identifier': { type: 'boolean' } },
  });
  const { databaseUrl } = applyDevEnvironment();
  await createDatabaseIfMissing(databaseUrl);
  // The dev server publishes test logins, so only --lan exposes it to other devices.
  const core = await createCoreDependencies({
    ...process.env,
    HOST: flags.lan ? '0.0.0.0' : '127.0.0.1',
  });
  const fakes = createServerFakes();
  const identifier = flags['fake-identifier']
    ? fakes.identifier
    : createOnnxIdentifier(process.env, core);

  const server = await createServer({ ...core, ...fakes, identifier });
  await server.api.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after', 'etag'],
  });
  registerTestLoginRoutes(server.api, core);
  registerPreviewMapRoutes(server.api);

  // Seeding is part of preparing the API, so it does not wait for the encoder download.
  async function prepareApi() {
    await seedTestLogins(core);
    await server.prepareApi();
    await seedTerrain(core);
  }

  await startServer({ ...server, prepareApi }, core.settings);
  server.markReady();
  console.log(`Pinecap server is ready on port ${core.settings.port}`);
} catch (error) {
  exitWithError(error);
}
