import { randomUUID } from 'node:crypto';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { createSampleJpeg } from '../../../../test/support/sample-photo.ts';
import { createTestServer, type TestUser } from '../../../../test/support/test-server.ts';
import { enqueueJob } from '../../database/job-queue.ts';
import { UNREFERENCED_TASK } from './photo-cleanup.ts';
import { getPhotoKey } from './photos.service.ts';

const server = await createTestServer();
afterAll(server.close);

let user: TestUser;
let photoId: string;

beforeEach(async () => {
  server.setTime('2026-10-10T12:00:00Z');
  user = await server.createUser();
  photoId = (await user.request('POST', '/photos', await createSampleJpeg())).json().id;
});

function postFind() {
  return user.request('PUT', `/finds/${randomUUID()}`, {
    photoId,
    species: 'Cep',
    lat: 42.5,
    lon: 1.5,
  });
}

async function runCleanupAt(time: string) {
  server.setTime(time);
  await enqueueJob(server.dependencies.database, UNREFERENCED_TASK, {});
  await server.runDueJobs();
}

async function countStoredSizes() {
  const { photoStore } = server.dependencies;
  const files = await Promise.all([
    photoStore.getObject(getPhotoKey(photoId, 'full')),
    photoStore.getObject(getPhotoKey(photoId, 'thumbnail')),
  ]);
  return files.filter(Boolean).length;
}

it('keeps an unreferenced photo for 24 hours', async () => {
  await runCleanupAt('2026-10-11T11:59:00Z');

  expect(await countStoredSizes()).toBe(2);
});

it('deletes every size of an unreferenced photo after 24 hours', async () => {
  await runCleanupAt('2026-10-11T12:01:00Z');

  expect(await countStoredSizes()).toBe(0);
});

it('keeps the photo of a find', async () => {
  await postFind();

  await runCleanupAt('2027-10-10T12:00:00Z');

  expect(await countStoredSizes()).toBe(2);
});

it('deletes the photos of a deleted account without a delay', async () => {
  await postFind();

  await user.request('DELETE', '/accounts/me');
  await server.runDueJobs();

  expect(await countStoredSizes()).toBe(0);
});
