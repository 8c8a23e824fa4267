import { networkInterfaces } from 'node:os';
import { parseArgs } from 'node:util';
import { exitWithError, OperatorError } from '@pinecap/server/lib/operator-error.ts';
import { concurrently } from 'concurrently';
import { createDatabaseIfMissing } from './server/database-admin.ts';
import { applyDevEnvironment } from './server/dev-environment.ts';

function findLanAddress(): string {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  return (
    address ??
    exitWithError(new OperatorError('--lan needs a network interface with an IPv4 address.'))
  );
}

const { values: flags } = parseArgs({
  options: { lan: { type: 'boolean' }, 'fake-identifier': { type: 'boolean' } },
});
await createDatabaseIfMissing(applyDevEnvironment().databaseUrl).catch(exitWithError);

const { PORT = '3000', METRO_PORT = '8081', PREVIEW_PORT = '8082' } = process.env;
const deviceHost = flags.lan ? findLanAddress() : 'localhost';
const serverFlags = Object.keys(flags).map((name) => `--${name}`);

console.log(`
  Browser preview  http://localhost:${PREVIEW_PORT}
  Metro (phone)    http://${deviceHost}:${METRO_PORT}${flags.lan ? '' : '  (for a phone on Wi-Fi: npm run dev -- --lan)'}
  Server           http://${deviceHost}:${PORT}
`);

const { result } = concurrently(
  [
    { name: 'server', command: `node --import tsx dev/server/main.ts ${serverFlags.join(' ')}` },
    {
      name: 'phone',
      cwd: 'dev/device',
      command: `expo start --dev-client --port ${METRO_PORT} ${flags.lan ? '--lan' : '--localhost'}`,
      env: { EXPO_PUBLIC_API_URL: `http://${deviceHost}:${PORT}`, EXPO_OFFLINE: '1' },
    },
    {
      name: 'browser',
      cwd: 'dev/browser',
      command: `expo start --port ${PREVIEW_PORT} --localhost`,
      env: { EXPO_PUBLIC_API_URL: `http://127.0.0.1:${PORT}`, EXPO_OFFLINE: '1' },
    },
  ],
  { killOthersOn: ['failure', 'success'], prefixColors: ['auto'] },
);
await result.catch(() => process.exit(1));
