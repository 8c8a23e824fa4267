import type { SaveSpotRequest, Spot } from '@pinecap/contracts/spots';
import { getErrorCode } from '@pinecap/mobile/shared/api';
import { shallow } from 'zustand/shallow';
import type { SpotsClient } from '../api/spots-client';
import { Mutex } from '../lib/mutex';
import { queueRecord } from './spot-changes';
import {
  createSyncedRecord,
  type RejectionReason,
  type SharingFlag,
  type SpotRecord,
} from './spot-record';
import type { RecordUpdater, SpotStore } from './spot-store';

/** Any other failure, including 401 and 429, leaves the change in the queue. */
const REJECTION_BY_ERROR_CODE: Partial<Record<ReturnType<typeof getErrorCode>, RejectionReason>> = {
  validation_failed: 'invalid',
  payload_too_large: 'invalid',
  not_found: 'invalid',
  limit_reached: 'limitReached',
  spot_deleted: 'deletedElsewhere',
};

/** Exchanges the records of a `SpotStore` with the server. */
export class SpotSync {
  /** One request runs at a time, so no response is older than one that was already applied. */
  private readonly requestMutex = new Mutex();

  constructor(
    private readonly store: SpotStore,
    private readonly client: SpotsClient,
  ) {}

  /** Sends the queue in order. Rejects at the first change that has to be sent again later. */
  async uploadChanges(signal?: AbortSignal): Promise<void> {
    while (this.store.getNextQueuedRecord() && !signal?.aborted) {
      await this.requestMutex.runExclusive(async () => {
        const record = this.store.getNextQueuedRecord();
        if (!record || signal?.aborted) return;
        const result = await this.sendChange(record);
        await this.store.updateRecord(record.spot.id, (current) =>
          current?.revision === record.revision ? result : current,
        );
      });
    }
  }

  /** Stores each page of the server's list as it arrives. */
  async downloadSpots(signal?: AbortSignal): Promise<void> {
    const unlistedIds = new Set(
      this.store
        .getSpots()
        .map(({ id }) => id)
        .filter((id) => !this.store.getRecord(id)?.pendingChange),
    );
    let cursor: string | null = null;
    do {
      cursor = await this.requestMutex.runExclusive(async () => {
        const { items, nextCursor } = await this.client.fetchPage(cursor, signal);
        await this.store.updateRecords(
          new Map(items.map((spot) => [spot.id, (current) => mergeServerSpot(current, spot)])),
        );
        for (const { id } of items) unlistedIds.delete(id);
        return nextCursor;
      });
    } while (cursor !== null);
    await this.queueRestores([...unlistedIds]);
  }

  /**
   * Changes a sharing flag on the server, or rejects. A request that fails may still arrive, so a
   * newer change that switches the flag off is stored first, and is dropped on success.
   */
  setSharing(spotId: string, flag: SharingFlag, isShared: boolean): Promise<void> {
    return this.requestMutex.runExclusive(async () => {
      const revision = this.store.createRevision();
      const record = await this.store.updateRecord(spotId, (current) => {
        if (!current || current.pendingChange === 'delete') return current;
        const unconfirmedFlags = [...new Set([...current.unconfirmedFlags, flag])];
        return queueRecord(this.store, current, { pendingChange: 'save', unconfirmedFlags });
      });
      if (record?.pendingChange !== 'save') return;
      const request = { ...buildSaveRequest(record), revision, [flag]: isShared };
      const spot = await this.client.saveSpot(spotId, request);
      await this.store.updateRecord(spotId, (current) =>
        current && current.revision !== record.revision
          ? { ...mergeServerSpot(current, spot), unconfirmedFlags: [] }
          : createSyncedRecord(spot),
      );
    });
  }

  /** Returns the record that replaces `record`, or undefined when the spot no longer exists. */
  private async sendChange(record: SpotRecord): Promise<SpotRecord | undefined> {
    const { spot, pendingChange } = record;
    try {
      if (pendingChange !== 'delete')
        return createSyncedRecord(await this.client.saveSpot(spot.id, buildSaveRequest(record)));
      await this.client.deleteSpot(spot.id);
      return undefined;
    } catch (error) {
      const code = getErrorCode(error);
      if (pendingChange === 'delete' && code === 'not_found') return undefined;
      if (pendingChange === 'restore' && code === 'spot_deleted') return undefined;
      const rejection = REJECTION_BY_ERROR_CODE[code];
      if (!rejection) throw error;
      return { ...record, rejection };
    }
  }

  /**
   * An unlisted spot was deleted on another phone, or lost when the server restored a backup. Its
   * upload tells them apart: only a tombstone removes the spot from this phone.
   */
  private queueRestores(spotIds: string[]): Promise<void> {
    const queueRestore: RecordUpdater = (current) =>
      current && !current.pendingChange
        ? queueRecord(this.store, current, { pendingChange: 'restore' })
        : current;
    return this.store.updateRecords(new Map(spotIds.map((spotId) => [spotId, queueRestore])));
  }
}

/** A queued request omits the confirmed sharing flags, so it cannot overwrite a newer choice. */
function buildSaveRequest({ spot, revision, unconfirmedFlags }: SpotRecord): SaveSpotRequest {
  const { id, sharedFriends, onWall, ...content } = spot;
  const revokedFlags = Object.fromEntries(unconfirmedFlags.map((flag) => [flag, false]));
  return { ...content, ...revokedFlags, revision };
}

/** The server decides sharing. A pending change keeps everything else. */
function mergeServerSpot(current: SpotRecord | undefined, serverSpot: Spot): SpotRecord {
  const { sharedFriends, onWall } = serverSpot;
  const merged = current?.pendingChange
    ? { ...current, spot: { ...current.spot, sharedFriends, onWall } }
    : createSyncedRecord(serverSpot);
  const isUnchanged = current?.revision === merged.revision && shallow(current.spot, merged.spot);
  return isUnchanged ? current : merged;
}
