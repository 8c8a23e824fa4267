import { useServices } from '@pinecap/mobile/shared/platform';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

const PERMISSION_QUERY_KEY = ['location', 'permission'];

/** `status` is undefined until it is known, and is read again when the app returns from settings. */
export function useLocationPermission() {
  const { location } = useServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: PERMISSION_QUERY_KEY,
    queryFn: () => location.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });
  const requestPermission = useCallback(async () => {
    const nextStatus = await location.requestPermission();
    await queryClient.cancelQueries({ queryKey: PERMISSION_QUERY_KEY });
    queryClient.setQueryData(PERMISSION_QUERY_KEY, nextStatus);
    return nextStatus;
  }, [location, queryClient]);
  return { status, requestPermission };
}
