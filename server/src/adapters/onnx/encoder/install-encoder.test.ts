import { once } from 'node:events';
import { mkdir, mkdtemp, readdir, rm, utimes, writeFile } from 'node:fs/promises';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { TINY_CHECKPOINT, TINY_ENCODER_SPEC } from '../../../../../test/support/tiny-encoder.ts';
import type { EncoderSettings } from './encoder-settings.ts';
import { installEncoder, obtainCheckpoint } from './install-encoder.ts';

const handleRequest = vi.fn<RequestListener>((_request, response) => response.end(TINY_CHECKPOINT));
const hub = createServer(handleRequest).listen(0, '127.0.0.1');
await once(hub, 'listening');
let settings: EncoderSettings;
let cacheDirectory: string;

beforeEach(async () => {
  handleRequest.mockClear();
  settings = {
    spec: TINY_ENCODER_SPEC,
    dataDirectory: await mkdtemp(join(tmpdir(), 'pinecap-encoder-')),
    hubUrl: `http://127.0.0.1:${(hub.address() as AddressInfo).port}`,
    threadCount: 1,
  };
  cacheDirectory = join(settings.dataDirectory, 'encoders/test/tiny');
});
afterEach(() => rm(settings.dataDirectory, { recursive: true }));
afterAll(() => void hub.close());

describe('installEncoder', () => {
  it('downloads the pinned revision once', async () => {
    await installEncoder(settings);
    await installEncoder(settings);

    expect(handleRequest.mock.calls.map(([request]) => request.url)).toEqual([
      '/test/tiny/resolve/abc123/model.safetensors',
    ]);
  });

  it('keeps nothing of an interrupted download', async () => {
    handleRequest.mockImplementationOnce((_request, response) => {
      response.writeHead(200, { 'content-length': TINY_CHECKPOINT.length });
      response.write(TINY_CHECKPOINT.subarray(0, 100), () => response.destroy());
    });

    await expect(installEncoder(settings)).rejects.toThrow('Cannot download');
    expect(await readdir(cacheDirectory)).toEqual([]);
  });

  it('keeps nothing of a download with another hash', async () => {
    handleRequest.mockImplementationOnce((_request, response) => response.end('<html>'));

    await expect(installEncoder(settings)).rejects.toThrow('must have SHA-256');
    expect(await readdir(cacheDirectory)).toEqual([]);
  });

  it('deletes the partial file that a killed process left', async () => {
    await mkdir(cacheDirectory, { recursive: true });
    await writeFile(join(cacheDirectory, 'model.partial'), '');
    await utimes(join(cacheDirectory, 'model.partial'), 0, 0);

    await installEncoder(settings);

    expect(await readdir(cacheDirectory)).not.toContain('model.partial');
  });
});

describe('obtainCheckpoint with ENCODER_DIRECTORY', () => {
  it('downloads nothing', async () => {
    await writeFile(join(settings.dataDirectory, 'model.safetensors'), TINY_CHECKPOINT);

    await obtainCheckpoint({ ...settings, checkpointDirectory: settings.dataDirectory });

    expect(handleRequest).not.toHaveBeenCalled();
  });

  it('names the file that is missing', async () => {
    await expect(
      obtainCheckpoint({ ...settings, checkpointDirectory: settings.dataDirectory }),
    ).rejects.toThrow('model.safetensors does not exist');
  });
});
