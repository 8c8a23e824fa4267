import { randomUUID } from 'node:crypto';
import type { ContentType } from '@pinecap/contracts/finds';
import { afterAll, beforeEach, expect, it } from 'vitest';
import { listIds, listItems, postFind, saveSpot } from '../../../../test/support/community.ts';
import { createTestServer, type TestUser } from '../../../../test/support/test-server.ts';
import { ModerationService } from './moderation.service.ts';

const server = await createTestServer();
const moderation = new ModerationService(server.dependencies);
const owner = await server.createUser('Pere');
const [reporter, otherViewer] = [await server.createUser(), await server.createUser()];
afterAll(server.close);
beforeEach(async () => {
  await server.dependencies.pool.query('delete from finds; delete from spots');
});

function sendReport(user: TestUser, contentType: ContentType, contentId: string, reason = 'spam') {
  return user.request('POST', '/reports', { contentType, contentId, reason });
}

it('lists the most reported content first', async () => {
  const spotId = await saveSpot(owner, { onWall: true, note: 'Buy here' });
  const find = await postFind(owner, { visibility: 'public' });
  await sendReport(reporter, 'spot', spotId);
  await sendReport(reporter, 'find', find.id);
  await sendReport(otherViewer, 'find', find.id, 'dangerous');

  expect(await moderation.listReportedContent(10)).toMatchObject([
    { type: 'find', id: find.id, ownerName: 'Pere', reportCount: 2, reasons: 'dangerous, spam' },
    { type: 'spot', id: spotId, text: 'Pine ridge: Buy here', reportCount: 1 },
  ]);
});

it('deletes a removed find for its owner too', async () => {
  const find = await postFind(owner, { visibility: 'public' });

  await moderation.deleteFind(find.id);

  expect((await owner.request('GET', find.photoUrl)).statusCode).toBe(404);
});

it('leaves a removed wall spot with its owner', async () => {
  const spotId = await saveSpot(owner, { onWall: true });

  await moderation.removeSpotFromWall(spotId);

  expect(await listItems(owner, '/spots')).toMatchObject([{ id: spotId, onWall: false }]);
});

it('keeps a removed spot off the wall when its owner sends onWall again', async () => {
  const spotId = await saveSpot(owner, { onWall: true });
  await moderation.removeSpotFromWall(spotId);

  await saveSpot(owner, { id: spotId, onWall: true });

  expect(await listIds(otherViewer, '/wall/spots')).toEqual([]);
});

it('keeps content hidden from its reporter after a dismissal', async () => {
  const find = await postFind(owner, { visibility: 'public' });
  await sendReport(reporter, 'find', find.id);

  await moderation.dismissReports('find', find.id);

  expect(await moderation.listReportedContent(10)).toEqual([]);
  expect(await listIds(reporter, '/finds/latest')).toEqual([]);
});

it('gives the operator no photo of a find without a report', async () => {
  const find = await postFind(owner);

  await expect(moderation.readReportedPhoto(find.id)).rejects.toThrow('No reported find');
});

it('names an id that does not exist', async () => {
  const findId = randomUUID();

  await expect(moderation.deleteFind(findId)).rejects.toThrow(findId);
});
