import { useServices } from '@pinecap/mobile/shared/platform';
import { useQuery } from '@tanstack/react-query';

/** `status` is undefined until it is known, and is read again on each return to the app. */
export function useNotificationPermission() {
  const { notifications } = useServices();
  const { data: status, refetch } = useQuery({
    queryKey: ['notifications', 'permission'],
    queryFn: () => notifications.getPermission(),
    networkMode: 'always',
    staleTime: 0,
  });

  async function requestPermission() {
    const nextStatus = await notifications.requestPermission();
    await refetch();
    return nextStatus;
  }

  return { status, requestPermission };
}
