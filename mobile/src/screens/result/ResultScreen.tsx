import type { Analysis } from '@pinecap/contracts/analyses';
import { hasMatch, useAnalysis } from '@pinecap/mobile/entities/analysis';
import { DeleteAnalysisSheet } from '@pinecap/mobile/features/delete-analysis';
import { useViewedSubmission } from '@pinecap/mobile/features/identify-photo';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation, useRouteParams } from '@pinecap/mobile/shared/navigation';
import { QueryState, Screen, TextButton } from '@pinecap/mobile/shared/ui';
import { useState } from 'react';
import { MatchDetails } from './MatchDetails';
import { MissingMatch } from './MissingMatch';
import { ResultActions } from './ResultActions';
import { ResultLayout } from './ResultLayout';

export function ResultScreen() {
  const { t } = useTranslation('identify');
  const query = useAnalysis(useRouteParams<'Result'>().analysisId);
  if (query.data) return <LoadedResult key={query.data.id} analysis={query.data} />;
  return (
    <Screen title={t('result.title')}>
      <QueryState query={query} />
    </Screen>
  );
}

function LoadedResult({ analysis }: { analysis: Analysis }) {
  const { t } = useTranslation('identify');
  const navigation = useAppNavigation();
  const submission = useViewedSubmission(analysis);
  const [isDeleting, setIsDeleting] = useState(false);
  return (
    <ResultLayout
      analysis={analysis}
      storedPhoto={submission?.photo}
      actions={hasMatch(analysis) && <ResultActions analysis={analysis} submission={submission} />}
    >
      {hasMatch(analysis) ? (
        <MatchDetails analysis={analysis} />
      ) : (
        <MissingMatch analysis={analysis} submissionId={submission?.id} />
      )}
      <TextButton color="danger" label={t('delete.action')} onPress={() => setIsDeleting(true)} />
      {isDeleting && (
        <DeleteAnalysisSheet
          analysis={analysis}
          onCancel={() => setIsDeleting(false)}
          onDeleted={() => navigation.goBack()}
        />
      )}
    </ResultLayout>
  );
}
