import { randomUUID } from 'expo-crypto';
import { useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/shallow';
import {
  createSpots,
  deleteSpot,
  editSpot,
  retryRejectedChange,
  type SpotContent,
  type SpotDraft,
} from './spot-changes';
import { getSyncStatus, getVisibleSpot, type OwnSpot, type SharingFlag } from './spot-record';
import type { SpotStore } from './spot-store';
import { useSpotsContext } from './spots-context';

function useSpotStore<Value>(selectValue: (store: SpotStore) => Value): Value {
  const { store } = useSpotsContext();
  return useSyncExternalStore(store.subscribe, () => selectValue(store));
}

/** Returns the account's spots, newest first, also offline. */
export function useSpots(): OwnSpot[] {
  return useSpotStore((store) => store.getSpots());
}

export function useSpot(spotId: string | undefined): OwnSpot | undefined {
  return useSpotStore((store) => (spotId ? getVisibleSpot(store.getRecord(spotId)) : undefined));
}

/** Returns the spots whose latest version exists only on this phone. */
export function useUnsyncedSpots(): OwnSpot[] {
  return useSpotStore(
    useShallow((store) => store.getSpots().filter(({ id }) => store.getRecord(id)?.pendingChange)),
  );
}

export function useSpotSyncState(spotId: string) {
  const record = useSpotStore((store) => store.getRecord(spotId));
  return { status: getSyncStatus(record), rejection: record?.rejection ?? null };
}

/** Each action resolves once its change is stored on the phone. Only `setSharing` needs internet. */
export function useSpotActions() {
  const { store, sync } = useSpotsContext();
  return useMemo(
    () => ({
      createSpots: (drafts: SpotDraft[]) =>
        createSpots(
          store,
          drafts.map((draft) => ({ ...draft, id: draft.id ?? randomUUID() })),
        ),
      editSpot: (spotId: string, changes: Partial<SpotContent>) => editSpot(store, spotId, changes),
      deleteSpot: (spotId: string) => deleteSpot(store, spotId),
      retryRejectedChange: (spotId: string) => retryRejectedChange(store, spotId),
      setSharing: (spotId: string, flag: SharingFlag, isShared: boolean) =>
        sync.setSharing(spotId, flag, isShared),
    }),
    [store, sync],
  );
}
