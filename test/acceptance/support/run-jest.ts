import { runCommand } from '../../support/run-command.ts';
import { startServerProcess } from '../../support/server-process.ts';
import { createTemporaryEnvironment } from '../../support/temporary-environment.ts';

const environment = await createTemporaryEnvironment();
try {
  const server = await startServerProcess(
    ['test/acceptance/support/server/main.ts'],
    environment.variables,
  );
  process.exitCode = await runCommand('jest', process.argv.slice(2), {
    TEST_API_URL: server.url,
  }).finally(() => server.stop());
} finally {
  await environment.remove();
}
