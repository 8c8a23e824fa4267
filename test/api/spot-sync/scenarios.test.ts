import { afterAll, beforeEach, describe, expect, it } from 'vitest';
import {
  deleteSpot,
  editSpot,
  retryRejectedChange,
} from '../../../mobile/src/entities/spot/model/spot-changes.ts';
import { getSyncStatus } from '../../../mobile/src/entities/spot/model/spot-record.ts';
import { createTestServer, type TestUser } from '../../support/test-server.ts';
import { createErrorResponse, createRealBackend, listServerSpots } from './backends.ts';
import { type NetworkFault, SimulatedPhone } from './simulated-phone.ts';

const server = await createTestServer();
afterAll(server.close);

let user: TestUser;
let phone: SimulatedPhone;
beforeEach(async () => {
  user = await server.createUser();
  phone = await new SimulatedPhone(createRealBackend(user)).restartApp();
});

async function createSyncedSpot(note?: string): Promise<string> {
  const spotId = await phone.createSpot(note);
  await phone.sync.uploadChanges();
  return spotId;
}

async function failUpload(fault: NetworkFault): Promise<void> {
  phone.networkFaults = [fault];
  await expect(phone.sync.uploadChanges()).rejects.toThrow();
}

const getStatus = (spotId: string) => getSyncStatus(phone.store.getRecord(spotId));

describe('a weak connection', () => {
  it('stores one spot when the response is lost and the app retries', async () => {
    await phone.createSpot();
    await failUpload('lostResponse');

    await phone.sync.uploadChanges();

    expect(await listServerSpots(phone.backend)).toHaveLength(1);
  });

  it('keeps a spot deleted when a delayed older update arrives after a restart', async () => {
    const spotId = await createSyncedSpot();
    await editSpot(phone.store, spotId, { note: 'Delayed' });
    await failUpload('delayedRequest');
    await deleteSpot(phone.store, spotId);
    await phone.restartApp();
    await phone.sync.uploadChanges();

    await phone.deliverDelayedRequests();
    await phone.sync.downloadSpots();

    expect(phone.store.getSpots()).toEqual([]);
  });

  it('keeps an edited note when a list with the old note arrives first', async () => {
    const spotId = await createSyncedSpot('Old');
    phone.concurrentAction = () => editSpot(phone.store, spotId, { note: 'New' });

    await phone.sync.downloadSpots();

    expect(phone.store.getSpots()).toMatchObject([{ note: 'New' }]);
  });

  it('sends no change after an interrupted download, and receives all 200 spots later', async () => {
    await server.dependencies.pool.query(
      `insert into spots (id, owner_id, name, note, lat, lon, source)
       select gen_random_uuid(), $1, 'Spot', '', 0, 0, 'map' from generate_series(1, 200)`,
      [user.id],
    );
    phone.networkFaults = ['none', 'lostRequest'];
    await expect(phone.sync.downloadSpots()).rejects.toThrow();
    await phone.sync.uploadChanges();
    expect(phone.store.getSpots()).toHaveLength(100);

    await phone.sync.downloadSpots();

    expect(phone.store.getSpots()).toHaveLength(200);
    expect(phone.sentRequests.filter(({ method }) => method !== 'GET')).toEqual([]);
  });

  it('sends changes in the order in which they were made, also after a restart', async () => {
    const firstId = await phone.createSpot('First');
    await phone.createSpot('Second');
    await editSpot(phone.store, firstId, { note: 'Third' });
    await phone.restartApp();

    await phone.sync.uploadChanges();

    expect(phone.sentRequests.map(({ body }) => body?.note)).toEqual(['Second', 'Third']);
  });

  describe.each([
    ['a refused token', createErrorResponse('unauthorized')],
    ['a rate limit', createErrorResponse('rate_limited')],
    ['a server error', createErrorResponse('internal_error')],
    ['a captive portal', { status: 200, data: '<html>Sign in</html>' }],
    ['a proxy’s 404 page', { status: 404, data: '<html>Not found</html>' }],
  ])('after %s', (_title, response) => {
    it('keeps a save in the queue', async () => {
      const spotId = await phone.createSpot();

      await failUpload(response);

      expect(getStatus(spotId)).toBe('pending');
    });

    it('keeps a delete in the queue', async () => {
      await deleteSpot(phone.store, await phone.createSpot());

      await failUpload(response);

      expect(phone.store.getNextQueuedRecord()?.pendingChange).toBe('delete');
    });
  });
});

describe('a rejected change', () => {
  let rejectedId: string;
  let laterId: string;
  beforeEach(async () => {
    rejectedId = await phone.createSpot();
    laterId = await phone.createSpot();
    phone.networkFaults = [createErrorResponse('limit_reached')];
    await phone.sync.uploadChanges();
  });

  it('stays on the phone with its reason', async () => {
    await phone.restartApp();
    await phone.sync.downloadSpots();

    expect(phone.store.getRecord(rejectedId)?.rejection).toBe('limitReached');
  });

  it('does not block later changes', () => {
    expect(getStatus(laterId)).toBe('synced');
  });

  it('is sent again on request', async () => {
    await retryRejectedChange(phone.store, rejectedId);
    await phone.sync.uploadChanges();

    expect(getStatus(rejectedId)).toBe('synced');
  });
});

describe('sharing', () => {
  it('is not overwritten by a queued edit', async () => {
    const spotId = await createSyncedSpot();
    await editSpot(phone.store, spotId, { note: 'Queued' });
    const content = { name: 'Spot', lat: 42, lon: 1, source: 'map' };
    await user.request('PUT', `/spots/${spotId}`, { ...content, sharedFriends: true });

    await phone.sync.uploadChanges();

    expect(phone.store.getSpots()).toMatchObject([{ note: 'Queued', sharedFriends: true }]);
  });

  it('is unconfirmed after a lost response, until the next upload switches it off', async () => {
    const spotId = await createSyncedSpot();
    phone.networkFaults = ['lostResponse'];
    await expect(phone.sync.setSharing(spotId, 'onWall', true)).rejects.toThrow();
    expect(getStatus(spotId)).toBe('sharingUnconfirmed');

    await phone.sync.uploadChanges();

    expect(await listServerSpots(phone.backend)).toMatchObject([{ onWall: false }]);
  });
});

describe('a spot that the server no longer lists', () => {
  it('is removed from the phone when it was deleted', async () => {
    await user.request('DELETE', `/spots/${await createSyncedSpot()}`);

    await phone.sync.downloadSpots();
    await phone.sync.uploadChanges();

    expect(phone.store.getSpots()).toEqual([]);
  });

  it('is uploaded again when the server lost it', async () => {
    const spotId = await createSyncedSpot();
    await server.dependencies.pool.query('delete from spots where id = $1', [spotId]);

    await phone.sync.downloadSpots();
    await phone.sync.uploadChanges();

    expect(await listServerSpots(phone.backend)).toMatchObject([{ id: spotId }]);
  });
});
