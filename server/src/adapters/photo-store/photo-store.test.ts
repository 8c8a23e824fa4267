import { randomBytes, randomUUID } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import type { Environment } from '../../settings.ts';
import { createPhotoStore } from './index.ts';

const dataDirectory = await mkdtemp(join(tmpdir(), 'pinecap-test-'));
afterAll(() => rm(dataDirectory, { recursive: true }));

const environmentsByStore: Record<string, Environment> = { filesystem: {} };
// .ci/run starts an S3 server with these credentials.
if (process.env.TEST_S3_ENDPOINT) {
  environmentsByStore.S3 = {
    S3_ENDPOINT: process.env.TEST_S3_ENDPOINT,
    S3_BUCKET: 'pinecap-test',
    S3_ACCESS_KEY_ID: 'pinecap-test',
    S3_SECRET_ACCESS_KEY: 'pinecap-test',
  };
}

describe.each(Object.entries(environmentsByStore))('%s photo store', async (_name, environment) => {
  const store = await createPhotoStore(environment, dataDirectory);
  const createKey = () => `photos/ab/${randomUUID()}.jpg`;

  it('returns the stored bytes', async () => {
    const [key, bytes] = [createKey(), randomBytes(300_000)];

    await store.putObject(key, bytes);

    expect((await store.getObject(key))?.equals(bytes)).toBe(true);
  });

  it('replaces an existing object', async () => {
    const key = createKey();
    await store.putObject(key, Buffer.from('first'));

    await store.putObject(key, Buffer.from('second'));

    expect(await store.getObject(key)).toEqual(Buffer.from('second'));
  });

  it('returns undefined for a deleted key', async () => {
    const key = createKey();
    await store.putObject(key, Buffer.from('photo'));

    await store.deleteObject(key);

    expect(await store.getObject(key)).toBeUndefined();
  });

  it('deletes a missing key without an error', async () => {
    await expect(store.deleteObject(createKey())).resolves.toBeUndefined();
  });
});

it('names the missing S3 settings', async () => {
  await expect(createPhotoStore({ S3_BUCKET: 'photos' }, dataDirectory)).rejects.toThrow(
    /S3_ENDPOINT: is required[^]*S3_ACCESS_KEY_ID/,
  );
});
