import type { ScopedStorage } from '@pinecap/mobile/shared/storage';
import { shallow } from 'zustand/shallow';
import { Mutex } from '../lib/mutex';
import { compareNewestFirst, replaceSortedSpot } from '../lib/sorted-spots';
import { getVisibleSpot, isQueued, type OwnSpot, type SpotRecord } from './spot-record';

/** Returns the next record, `current` for no change, or undefined to remove the record. */
export type RecordUpdater = (current: SpotRecord | undefined) => SpotRecord | undefined;

interface RecordChange {
  spotId: string;
  previous: SpotRecord | undefined;
  next: SpotRecord | undefined;
}

/** The spots of one account, each under its own storage key. Memory changes only after a write. */
export class SpotStore {
  private readonly records = new Map<string, SpotRecord>();
  /** In the order of their revisions. */
  private readonly queuedIds = new Set<string>();
  private readonly listeners = new Set<() => void>();
  private readonly writeMutex = new Mutex();
  private sortedSpots: OwnSpot[] = [];
  private lastRevision = 0;
  private lastQueuedRevision = 0;

  private constructor(private readonly storage: ScopedStorage) {}

  static async load(accountStorage: ScopedStorage): Promise<SpotStore> {
    const store = new SpotStore(accountStorage.createScope('spots'));
    const records = [...(await store.storage.readAll()).values()] as SpotRecord[];
    records.sort((left, right) => left.revision - right.revision);
    store.applyChanges(
      records.map((next) => ({ spotId: next.spot.id, previous: undefined, next })),
    );
    return store;
  }

  readonly subscribe = (listener: () => void) => {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  };

  /** Newest first. The array keeps its identity while only sync states change. */
  getSpots(): OwnSpot[] {
    return this.sortedSpots;
  }

  getRecord(spotId: string): SpotRecord | undefined {
    return this.records.get(spotId);
  }

  getNextQueuedRecord(): SpotRecord | undefined {
    const [spotId] = this.queuedIds;
    return spotId === undefined ? undefined : this.records.get(spotId);
  }

  /** Changes whenever a change is queued. Null while the queue is empty. */
  getQueueVersion(): number | null {
    return this.queuedIds.size > 0 ? this.lastQueuedRevision : null;
  }

  /** Follows the clock, so it also orders the edits of two phones, and never decreases. */
  createRevision(): number {
    this.lastRevision = Math.max(this.lastRevision + 1, Date.now());
    return this.lastRevision;
  }

  async updateRecord(spotId: string, updater: RecordUpdater): Promise<SpotRecord | undefined> {
    await this.updateRecords(new Map([[spotId, updater]]));
    return this.getRecord(spotId);
  }

  updateRecords(updatersById: Map<string, RecordUpdater>): Promise<void> {
    return this.writeMutex.runExclusive(async () => {
      const changes = [...updatersById]
        .map(([spotId, updater]) => this.computeChange(spotId, updater))
        .filter(({ previous, next }) => previous !== next);
      if (changes.length === 0) return;
      await this.writeChanges(changes);
      this.applyChanges(changes);
    });
  }

  private computeChange(spotId: string, updater: RecordUpdater): RecordChange {
    const previous = this.records.get(spotId);
    const next = updater(previous);
    // An equal spot keeps its identity, so an acknowledgement does not render lists and maps again.
    const hasEqualSpot = previous && next && next !== previous && shallow(previous.spot, next.spot);
    return { spotId, previous, next: hasEqualSpot ? { ...next, spot: previous.spot } : next };
  }

  private async writeChanges(changes: RecordChange[]): Promise<void> {
    const writes = changes.filter(({ next }) => next);
    await this.storage.writeValues(writes.map(({ spotId, next }) => [spotId, next]));
    for (const { spotId, next } of changes) if (!next) await this.storage.removeValue(spotId);
  }

  private applyChanges(changes: RecordChange[]): void {
    for (const change of changes) {
      if (change.next) this.records.set(change.spotId, change.next);
      else this.records.delete(change.spotId);
      this.lastRevision = Math.max(this.lastRevision, change.next?.revision ?? 0);
      this.updateQueue(change);
    }
    this.updateSortedSpots(changes);
    for (const listener of this.listeners) listener();
  }

  private updateQueue({ spotId, previous, next }: RecordChange): void {
    if (!next || !isQueued(next)) {
      this.queuedIds.delete(spotId);
    } else if (next.revision !== previous?.revision) {
      this.queuedIds.delete(spotId);
      this.queuedIds.add(spotId);
      this.lastQueuedRevision = next.revision;
    }
  }

  private updateSortedSpots(changes: RecordChange[]): void {
    const [firstChange, secondChange] = changes
      .map(({ previous, next }) => [getVisibleSpot(previous), getVisibleSpot(next)] as const)
      .filter(([oldSpot, newSpot]) => oldSpot !== newSpot);
    if (secondChange) {
      const spots = [...this.records.values()].flatMap((record) => getVisibleSpot(record) ?? []);
      this.sortedSpots = spots.sort(compareNewestFirst);
    } else if (firstChange) {
      this.sortedSpots = replaceSortedSpot(this.sortedSpots, ...firstChange);
    }
  }
}
