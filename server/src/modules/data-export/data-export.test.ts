import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { afterAll, expect, it } from 'vitest';
import { fromBufferPromise } from 'yauzl';
import { createSampleJpeg } from '../../../../test/support/sample-photo.ts';
import { createTestServer, type TestUser } from '../../../../test/support/test-server.ts';

const server = await createTestServer();
afterAll(server.close);

async function downloadExport(user: TestUser): Promise<Record<string, Buffer>> {
  const archive = await fromBufferPromise(
    (await user.request('GET', '/accounts/me/export')).rawPayload,
  );
  const files: Record<string, Buffer> = {};
  for await (const entry of archive.eachEntry())
    files[entry.fileName] = await buffer(await archive.openReadStreamPromise(entry));
  return files;
}

it('exports the account and its spots', async () => {
  const user = await server.createUser('Ana');
  await user.request('PUT', `/spots/${randomUUID()}`, {
    name: 'Pine ridge',
    note: '',
    lat: 42.5,
    lon: 1.5,
    source: 'map',
  });

  const files = await downloadExport(user);

  expect(JSON.parse(files['data.json'].toString())).toMatchObject({
    account: { name: 'Ana' },
    spots: [{ name: 'Pine ridge', lat: 42.5 }],
  });
});

it('exports the photos of the caller only', async () => {
  const [user, otherUser] = [await server.createUser(), await server.createUser()];
  await user.request('POST', '/analyses', await createSampleJpeg());
  await otherUser.request('POST', '/analyses', await createSampleJpeg());

  const files = await downloadExport(user);

  expect(Object.keys(files)).toEqual(['data.json', expect.stringMatching(/^photos\/.+\.jpg$/)]);
});

it('omits the code of a friend', async () => {
  const [user, friend] = [await server.createUser(), await server.createUser('Marc')];
  await user.request('POST', '/friends', { friendCode: friend.friendCode });

  const json = (await downloadExport(user))['data.json'].toString();

  expect(json).toContain('Marc');
  expect(json).not.toContain(friend.friendCode);
});
