import type { PublicProfile } from '@pinecap/contracts/friends';
import { usePagedQuery } from '@pinecap/mobile/shared/paging';
import type { QueryClient } from '@tanstack/react-query';

const BLOCKS_KEY = ['blocks'];

export function useBlockedAccounts() {
  return usePagedQuery<PublicProfile>(BLOCKS_KEY, { path: '/blocks' });
}

export function refreshBlockedAccounts(queryClient: QueryClient): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: BLOCKS_KEY });
}
