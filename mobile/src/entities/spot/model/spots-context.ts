import { useRequiredContext } from '@pinecap/mobile/shared/lib';
import { createContext } from 'react';
import type { SpotStore } from './spot-store';
import type { SpotSync } from './spot-sync';

export const SpotsContext = createContext<{ store: SpotStore; sync: SpotSync } | null>(null);

export function useSpotsContext() {
  return useRequiredContext(SpotsContext, 'SpotsContext');
}
