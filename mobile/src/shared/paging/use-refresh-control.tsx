import { useIsOnline } from '@pinecap/mobile/shared/api';
import { useColors } from '@pinecap/mobile/shared/theme';
import { useMutation } from '@tanstack/react-query';
import { RefreshControl } from 'react-native';

/** Returns a pull-to-refresh control. It does not spin during a background refetch or offline. */
export function useRefreshControl(refreshContent: () => Promise<unknown>) {
  const colors = useColors();
  const isOnline = useIsOnline();
  const refresh = useMutation({ mutationFn: () => refreshContent() });
  return (
    <RefreshControl
      refreshing={refresh.isPending && isOnline}
      onRefresh={() => refresh.mutate()}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surface}
    />
  );
}
