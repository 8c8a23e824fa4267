import { createCoreDependencies } from '@pinecap/server/core-dependencies.ts';
import { createServer } from '@pinecap/server/create-server.ts';
import { createServerFakes } from '../../../../dev/fakes/server/index.ts';
import { registerAlertsControlRoutes } from './alerts-control.routes.ts';
import { importTestSlope } from './terrain-region.ts';

const core = await createCoreDependencies(process.env);
const dependencies = { ...core, ...createServerFakes() };
const server = await createServer(dependencies);
registerAlertsControlRoutes(server.api, dependencies);

// `prepareApi` is skipped: it loads the gazetteer, and these tests use the fake geocoder.
await server.startWorker();
await server.api.listen({ host: '127.0.0.1', port: core.settings.port });
await importTestSlope(core);
server.markReady();
