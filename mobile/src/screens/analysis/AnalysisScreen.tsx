import { useSubmissions } from '@pinecap/mobile/entities/analysis';
import { AnalysisProgress } from '@pinecap/mobile/features/identify-photo';
import { usePlayVideoAd } from '@pinecap/mobile/features/show-ads';
import { useRouteParams } from '@pinecap/mobile/shared/navigation';

export function AnalysisScreen() {
  const { submissionId } = useRouteParams<'Analysis'>();
  const submission = useSubmissions()?.find(({ id }) => id === submissionId);
  const playVideoAd = usePlayVideoAd();
  return (
    submission && (
      <AnalysisProgress key={submission.id} submission={submission} playAd={playVideoAd} />
    )
  );
}
