import { createOnnxIdentifier } from './adapters/onnx/index.ts';
import { createPushSender } from './adapters/push/index.ts';
import { createPurchaseVerifier } from './adapters/stores/index.ts';
import { createWeatherSource } from './adapters/weather/index.ts';
import { createCoreDependencies } from './core-dependencies.ts';
import { createServer } from './create-server.ts';
import { exitWithError } from './lib/operator-error.ts';
import { startServer } from './start-server.ts';

try {
  const core = await createCoreDependencies(process.env);
  const server = await createServer({
    ...core,
    identifier: createOnnxIdentifier(process.env, core),
    weatherSource: createWeatherSource(process.env),
    pushSender: createPushSender(process.env),
    purchaseVerifier: createPurchaseVerifier(process.env),
  });
  await startServer(server, core.settings);
  server.markReady();
  core.logger.info({ role: core.settings.role }, 'server ready');
} catch (error) {
  exitWithError(error);
}
