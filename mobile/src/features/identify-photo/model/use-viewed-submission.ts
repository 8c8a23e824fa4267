import type { Analysis } from '@pinecap/contracts/analyses';
import {
  type Submission,
  useSubmissions,
  useSubmissionStore,
} from '@pinecap/mobile/entities/analysis';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

/**
 * Returns the submission of `analysis`, and marks it as viewed once there is a result. The photo of
 * the last viewed submission stays on the phone, so Result does not download what was just uploaded.
 */
export function useViewedSubmission(analysis: Analysis): Submission | undefined {
  const submission = useSubmissions()?.find(({ analysisId }) => analysisId === analysis.id);
  const { saveSubmission, removeSubmissions } = useSubmissionStore();
  const { mutate: markViewed } = useMutation({
    async mutationFn(viewedSubmission: Submission) {
      await saveSubmission({ ...viewedSubmission, stage: 'viewed' });
      await removeSubmissions(({ id, stage }) => stage === 'viewed' && id !== viewedSubmission.id);
    },
  });
  const hasResult = analysis.status === 'done' || analysis.failureReason === 'no_mushroom';
  useEffect(() => {
    if (hasResult && submission?.stage === 'uploaded') markViewed(submission);
  }, [hasResult, submission, markViewed]);
  return submission;
}
