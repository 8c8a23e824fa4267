import { useLoadedValue } from '@pinecap/mobile/shared/lib';
import { useServices } from '@pinecap/mobile/shared/platform';
import { useAccountStorage, useCredentials } from '@pinecap/mobile/shared/session';
import { type ReactNode, useEffect } from 'react';
import { createSpotsClient } from '../api/spots-client';
import { prepareSearchKeys } from '../lib/spot-search';
import { SpotStore } from './spot-store';
import { SpotSync } from './spot-sync';
import { SpotsContext } from './spots-context';
import { useSpotDownload, useSpotUpload } from './use-spot-sync';
import { useSpots } from './use-spots';

/** Loads the account's spots from the phone, and keeps them in sync while it is mounted. */
export function SpotsProvider({ children }: { children: ReactNode }) {
  const { api } = useServices();
  const { token } = useCredentials();
  const storage = useAccountStorage();
  const context = useLoadedValue(async () => {
    const store = await SpotStore.load(storage);
    return { store, sync: new SpotSync(store, createSpotsClient(api, token)) };
  });
  if (!context) return null;
  return (
    <SpotsContext value={context}>
      <BackgroundTasks />
      {children}
    </SpotsContext>
  );
}

function BackgroundTasks() {
  useSpotUpload();
  useSpotDownload();
  const spots = useSpots();
  useEffect(() => prepareSearchKeys(spots), [spots]);
  return null;
}
