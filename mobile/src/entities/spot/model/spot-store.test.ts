import { createAccountStorage } from '@pinecap/mobile/shared/storage';
import { beforeEach, expect, it, vi } from 'vitest';
import { MemoryStorage } from '../../../../../dev/fakes/app/memory-storage';
import { createSpots, deleteSpot, editSpot } from './spot-changes';
import { SpotStore } from './spot-store';

let storage: MemoryStorage;
let store: SpotStore;
beforeEach(async () => {
  storage = new MemoryStorage();
  store = await SpotStore.load(createAccountStorage(storage, 'ana'));
});

function createDraft(id: string, day = 1) {
  const createdAt = `2025-10-0${day}T08:00:00.000Z`;
  return { id, name: 'Spot', note: '', lat: 42, lon: 1, source: 'map', createdAt } as const;
}

it('keeps the spots newest first through creates, edits and deletes', async () => {
  await createSpots(store, [createDraft('a', 2), createDraft('b', 4), createDraft('c', 1)]);
  await createSpots(store, [createDraft('d', 3)]);
  await editSpot(store, 'c', { note: 'Edited' });
  await deleteSpot(store, 'a');

  expect(store.getSpots().map(({ id }) => id)).toEqual(['b', 'd', 'c']);
});

it('writes one small value to save one of 5,000 spots', async () => {
  await createSpots(
    store,
    Array.from({ length: 5000 }, (_, index) => createDraft(`id-${index}`)),
  );
  const multiSet = vi.spyOn(storage, 'multiSet');

  await editSpot(store, 'id-7', { name: '森'.repeat(60), note: '森'.repeat(500) });

  const writtenValues = multiSet.mock.calls.flatMap(([entries]) => entries.map(([, json]) => json));
  expect(writtenValues).toHaveLength(1);
  expect(Buffer.byteLength(writtenValues.join(''))).toBeLessThan(4096);
});

it('does not show a spot whose write failed', async () => {
  vi.spyOn(storage, 'multiSet').mockRejectedValueOnce(new Error('disk full'));

  await expect(createSpots(store, [createDraft('a')])).rejects.toThrow('disk full');

  expect(store.getSpots()).toEqual([]);
});

it('applies both of two concurrent edits', async () => {
  await createSpots(store, [createDraft('a')]);

  await Promise.all([
    editSpot(store, 'a', { name: 'Name' }),
    editSpot(store, 'a', { note: 'Note' }),
  ]);

  expect(store.getSpots()).toMatchObject([{ name: 'Name', note: 'Note' }]);
});

it('keeps the identity of the list when only a sync state changes', async () => {
  await createSpots(store, [createDraft('a')]);
  const spots = store.getSpots();

  await store.updateRecord(
    'a',
    (record) => record && { ...record, spot: { ...record.spot }, pendingChange: null },
  );

  expect(store.getSpots()).toBe(spots);
});
