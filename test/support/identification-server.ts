import { symlink } from 'node:fs/promises';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import type { Credentials } from '@pinecap/contracts/accounts';
import type { Analysis } from '@pinecap/contracts/analyses';
import { readEncoderSettings } from '@pinecap/server/adapters/onnx/encoder/encoder-settings.ts';
import { installEncoder } from '@pinecap/server/adapters/onnx/encoder/install-encoder.ts';
import { startServerProcess } from './server-process.ts';
import { createTemporaryEnvironment } from './temporary-environment.ts';

const SERVER_ENTRY = fileURLToPath(new URL('../../server/src/main.ts', import.meta.url));
const POLL_INTERVAL_MS = 100;

/** Shares the encoder and the embeddings with `npm run dev`, so they are computed once. */
export const cachedEncoderSettings = readEncoderSettings({
  DATA_DIRECTORY: fileURLToPath(new URL('../../.data', import.meta.url)),
  ...process.env,
});

/** Starts the production entry point, with the real model, on a temporary database. */
export async function startIdentificationServer() {
  await installEncoder(cachedEncoderSettings);
  const temporary = await createTemporaryEnvironment();
  await symlink(
    join(cachedEncoderSettings.dataDirectory, 'encoders'),
    join(temporary.variables.DATA_DIRECTORY, 'encoders'),
  );
  const server = await startServerProcess([SERVER_ENTRY], {
    ...temporary.variables,
    BUNDLED_GAZETTEER: 'mountains',
    LOG_LEVEL: 'error',
  });

  async function requestJson<Body>(path: string, options: RequestInit): Promise<Body> {
    const response = await fetch(server.url + path, options);
    if (!response.ok) throw new Error(`${path}: HTTP ${response.status} ${await response.text()}`);
    return (await response.json()) as Body;
  }

  /** Returns the Authorization header of a new account. */
  async function createAccount(): Promise<string> {
    const { token } = await requestJson<Credentials>('/accounts', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ name: 'Ana' }),
    });
    return `Bearer ${token}`;
  }

  async function analyzePhoto(authorization: string, photo: Buffer): Promise<Analysis> {
    const { id } = await requestJson<{ id: string }>('/analyses', {
      method: 'POST',
      headers: { authorization, 'content-type': 'image/jpeg' },
      body: new Uint8Array(photo),
    });
    let analysis: Analysis;
    do {
      await sleep(POLL_INTERVAL_MS);
      analysis = await requestJson<Analysis>(`/analyses/${id}`, { headers: { authorization } });
    } while (analysis.status === 'pending');
    return analysis;
  }

  async function stop(): Promise<void> {
    await server.stop();
    await temporary.remove();
  }

  return { processId: server.child.pid!, requestJson, createAccount, analyzePhoto, stop };
}
