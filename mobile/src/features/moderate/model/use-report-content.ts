import type { CreateReportRequest, ReportReason } from '@pinecap/contracts/finds';
import { refreshFinds, removeCachedFinds } from '@pinecap/mobile/entities/find';
import {
  refreshFriends,
  refreshSharedSpots,
  removeCachedSpots,
} from '@pinecap/mobile/entities/friend';
import { getErrorCode } from '@pinecap/mobile/shared/api';
import { useServices } from '@pinecap/mobile/shared/platform';
import { useMutation, useQueryClient } from '@tanstack/react-query';

export type ReportedContent = Omit<CreateReportRequest, 'reason'>;

export function useReportContent(content: ReportedContent, onDone: () => void) {
  const { api } = useServices();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (reason: ReportReason) =>
      api.post('/reports', { ...content, reason }).catch((error: unknown) => {
        // After a lost response, the first report has already hidden the content.
        if (getErrorCode(error) !== 'not_found') throw error;
      }),
    onSuccess() {
      onDone();
      removeCachedFinds(queryClient, ({ id }) => id === content.contentId);
      removeCachedSpots(queryClient, ({ id }) => id === content.contentId);
      void refreshFinds(queryClient);
      void refreshSharedSpots(queryClient);
      void refreshFriends(queryClient);
    },
  });
}
