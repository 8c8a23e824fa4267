import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import { createSampleJpeg } from '../support/sample-photo.ts';
import { findFreePort } from '../support/server-process.ts';
import { createTemporaryEnvironment } from '../support/temporary-environment.ts';

const cloneDirectory = await mkdtemp(join(tmpdir(), 'pinecap-release-'));
const environment = await createTemporaryEnvironment();
const port = await findFreePort();
let server: ReturnType<typeof spawn>;
let token = '';

function runInClone(command: string, ...commandArguments: string[]) {
  return promisify(execFile)(command, commandArguments, { cwd: cloneDirectory });
}

function sendRequest(path: string, body?: string | Buffer) {
  return fetch(`http://127.0.0.1:${port}${path}`, {
    method: body ? 'POST' : 'GET',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': Buffer.isBuffer(body) ? 'image/jpeg' : 'application/json',
    },
    body,
  });
}

beforeAll(async () => {
  await runInClone('git', 'clone', process.cwd(), '.');
  await runInClone('npm', 'ci', '--prefer-offline');
  await runInClone('npm', 'run', 'build');
  await runInClone(
    'npm',
    'ci',
    '--prefer-offline',
    '--omit=dev',
    '--ignore-scripts',
    '--workspace=server',
  );
  await runInClone('rm', '-r', 'dev', 'test', 'server/src', 'contracts/src');
  server = spawn('npm', ['start'], {
    cwd: cloneDirectory,
    env: { ...process.env, ...environment.variables, PORT: String(port) },
    stdio: 'inherit',
  });
  await vi.waitFor(async () => expect((await sendRequest('/health')).ok).toBe(true), {
    timeout: 600_000,
    interval: 500,
  });
  ({ token } = await (await sendRequest('/accounts', JSON.stringify({ name: 'Ana' }))).json());
});

afterAll(async () => {
  server?.kill();
  await environment.remove();
  await rm(cloneDirectory, { recursive: true });
});

it('searches the bundled gazetteer', async () => {
  const { items } = await (await sendRequest('/places?query=matterhorn')).json();

  expect(items[0].name).toBe('Matterhorn');
});

it('runs the real model, which finds no mushroom in a flat image', async () => {
  const { id } = await (await sendRequest('/analyses', await createSampleJpeg())).json();

  await expect
    .poll(async () => (await sendRequest(`/analyses/${id}`)).json(), { timeout: 60_000 })
    .toMatchObject({ status: 'failed', failureReason: 'no_mushroom' });
});

it('exits with code 0 on SIGTERM', async () => {
  server.kill('SIGTERM');

  expect(await once(server, 'exit')).toEqual([0, null]);
});
