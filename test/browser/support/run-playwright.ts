import { runCommand } from '../../support/run-command.ts';
import { buildPreview, startPreview } from './preview-server.ts';

const preview = await startPreview(await buildPreview());
try {
  process.exitCode = await runCommand('playwright', ['test', ...process.argv.slice(2)], {
    TEST_API_URL: preview.apiUrl,
    TEST_PREVIEW_URL: preview.previewUrl,
  });
} finally {
  await preview.stop();
}
