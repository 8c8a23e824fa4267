import type { Spot } from '@pinecap/contracts/spots';

export type OwnSpot = Omit<Spot, 'revision' | 'updatedAt'>;
export type SharingFlag = 'sharedFriends' | 'onWall';
export type RejectionReason = 'invalid' | 'limitReached' | 'deletedElsewhere';
export type SyncStatus = 'synced' | 'pending' | 'sharingUnconfirmed' | 'rejected';

/** A spot and its entry in the sync queue. They are one stored value, so they change atomically. */
export interface SpotRecord {
  spot: OwnSpot;
  /** Increases with each change. It orders the queue, and the server ignores an older one. */
  revision: number;
  /** `restore` uploads an unchanged spot that is missing from the server's list. */
  pendingChange: 'save' | 'delete' | 'restore' | null;
  /** A rejected change is left out of the queue until the user edits or retries it. */
  rejection: RejectionReason | null;
  /** The flags whose value on the server is unknown. The next upload switches them off. */
  unconfirmedFlags: SharingFlag[];
}

export function createSyncedRecord({ revision, updatedAt, ...spot }: Spot): SpotRecord {
  return { spot, revision, pendingChange: null, rejection: null, unconfirmedFlags: [] };
}

export function getVisibleSpot(record: SpotRecord | undefined): OwnSpot | undefined {
  return record?.pendingChange === 'delete' && !record.rejection ? undefined : record?.spot;
}

export function isQueued(record: SpotRecord): boolean {
  return record.pendingChange !== null && record.rejection === null;
}

export function getSyncStatus(record: SpotRecord | undefined): SyncStatus {
  if (!record?.pendingChange) return 'synced';
  if (record.rejection) return 'rejected';
  return record.unconfirmedFlags.length > 0 ? 'sharingUnconfirmed' : 'pending';
}
