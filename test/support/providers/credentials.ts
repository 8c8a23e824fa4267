import { generateKeyPairSync } from 'node:crypto';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { type ScriptedResponse, startLoopbackServer } from './loopback-server.ts';

const PEM_FORMAT = { type: 'pkcs8', format: 'pem' } as const;
const googleKeyPair = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Returns the path of a file that is removed when the current test ends. */
export function writeTemporaryFile(content: string | Buffer): string {
  const directory = mkdtempSync(join(tmpdir(), 'pinecap-test-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const path = join(directory, 'file');
  writeFileSync(path, content);
  return path;
}

export function createAppleKey() {
  const { publicKey, privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
  return { publicKey, keyFile: writeTemporaryFile(privateKey.export(PEM_FORMAT)) };
}

export function createAccessTokenResponse(token: string, lifetimeSeconds = 3599) {
  return {
    status: 200,
    body: { access_token: token, expires_in: lifetimeSeconds, token_type: 'Bearer' },
  };
}

/** Creates a service account whose token endpoint is a loopback server. */
export async function createServiceAccount(
  tokenResponses: ScriptedResponse[] = [
    createAccessTokenResponse('access-1'),
    createAccessTokenResponse('access-2'),
  ],
) {
  const tokenServer = await startLoopbackServer(tokenResponses);
  const keyFile = writeTemporaryFile(
    JSON.stringify({
      type: 'service_account',
      project_id: 'pinecap-test',
      client_email: 'server@pinecap-test.example',
      private_key: googleKeyPair.privateKey.export(PEM_FORMAT),
      token_uri: `${tokenServer.url}/token`,
    }),
  );
  return { keyFile, tokenServer, publicKey: googleKeyPair.publicKey };
}
