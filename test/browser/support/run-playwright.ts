import { resolve } from 'node:path';
import { runCommand } from '../../support/run-command.ts';
import { startPreview } from './preview-server.ts';

const exportExitCode = await runCommand('npm', ['run', 'build', '--workspace', 'dev/browser'], {
  EXPO_OFFLINE: '1',
});
if (exportExitCode !== 0) process.exit(exportExitCode);

const preview = await startPreview(resolve('dev/browser/dist'));
try {
  process.exitCode = await runCommand('playwright', ['test', ...process.argv.slice(2)], {
    TEST_API_URL: preview.apiUrl,
    TEST_PREVIEW_URL: preview.previewUrl,
  });
} finally {
  await preview.stop();
}
