import { once } from 'node:events';
import { mkdtemp, readdir, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, expect, onTestFinished, test } from 'vitest';
import { downloadFile } from './download-file.ts';

let outputDirectory: string;
let outputPath: string;

beforeEach(async () => {
  outputDirectory = await mkdtemp(join(tmpdir(), 'pinecap-download-'));
  outputPath = join(outputDirectory, 'file.txt');
  await writeFile(outputPath, 'old');
});
afterEach(() => rm(outputDirectory, { recursive: true }));

async function serveFile(listener: RequestListener): Promise<string> {
  const server = createServer(listener).listen(0, '127.0.0.1');
  onTestFinished(() => server.close().closeAllConnections());
  await once(server, 'listening');
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/file.txt`;
}

async function expectOnlyFile(expectedContent: string): Promise<void> {
  expect(await readdir(outputDirectory)).toEqual(['file.txt']);
  expect(await readFile(outputPath, 'utf8')).toBe(expectedContent);
}

test('replaces the output file', async () => {
  await downloadFile(await serveFile((_request, response) => response.end('new')), outputPath);

  await expectOnlyFile('new');
});

test.each<[string, RequestListener, string]>([
  ['an error status', (_request, response) => response.writeHead(404).end(), 'HTTP 404'],
  ['a stalled body', (_request, response) => response.write('ne'), 'no data for 2000 ms'],
  [
    'a dropped connection',
    (_request, response) => response.write('ne', () => response.destroy()),
    'Cannot download',
  ],
])('%s keeps the old file', async (_description, listener, expectedMessage) => {
  const download = downloadFile(await serveFile(listener), outputPath, { idleTimeoutMs: 2000 });

  await expect(download).rejects.toThrow(expectedMessage);
  await expectOnlyFile('old');
});

test('a file that fails validation is discarded', async () => {
  const url = await serveFile((_request, response) => response.end('new'));
  const validateFile = () => Promise.reject(new Error('checksum mismatch'));

  await expect(downloadFile(url, outputPath, { validateFile })).rejects.toThrow(
    'checksum mismatch',
  );
  await expectOnlyFile('old');
});
