import { getVisibleSpot, type OwnSpot, type SpotRecord } from './spot-record';
import type { RecordUpdater, SpotStore } from './spot-store';

export type SpotContent = Pick<OwnSpot, 'name' | 'note' | 'lat' | 'lon' | 'source'>;
export type SpotDraft = SpotContent & { id?: string; createdAt?: string };

/** Returns `record` with `changes`, at the end of the sync queue. */
export function queueRecord(
  store: SpotStore,
  record: SpotRecord,
  changes: Partial<SpotRecord> = {},
): SpotRecord {
  return { ...record, ...changes, revision: store.createRevision(), rejection: null };
}

/** Stores new private spots in one write. */
export function createSpots(
  store: SpotStore,
  drafts: (SpotDraft & { id: string })[],
): Promise<void> {
  const now = new Date().toISOString();
  const updaters = drafts.map(({ createdAt = now, ...draft }): [string, RecordUpdater] => [
    draft.id,
    () => ({
      spot: { ...draft, createdAt, sharedFriends: false, onWall: false },
      revision: store.createRevision(),
      pendingChange: 'save',
      rejection: null,
      unconfirmedFlags: [],
    }),
  ]);
  return store.updateRecords(new Map(updaters));
}

export async function editSpot(
  store: SpotStore,
  spotId: string,
  changes: Partial<SpotContent>,
): Promise<void> {
  await store.updateRecord(spotId, (record) => {
    if (!record || !getVisibleSpot(record)) throw new Error(`spot ${spotId} does not exist`);
    const spot = { ...record.spot, ...changes };
    return queueRecord(store, record, { spot, pendingChange: 'save' });
  });
}

/** The delete is queued even for an unsynced spot, because its upload may be under way. */
export async function deleteSpot(store: SpotStore, spotId: string): Promise<void> {
  await store.updateRecord(
    spotId,
    (record) => record && queueRecord(store, record, { pendingChange: 'delete' }),
  );
}

export async function retryRejectedChange(store: SpotStore, spotId: string): Promise<void> {
  await store.updateRecord(spotId, (record) =>
    record?.rejection ? queueRecord(store, record) : record,
  );
}
