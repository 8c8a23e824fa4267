import type { Analysis } from '@pinecap/contracts/analyses';
import { getAnalysisTitle, useDeleteAnalysis } from '@pinecap/mobile/entities/analysis';
import { formatDate, getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { ConfirmSheet, showToast } from '@pinecap/mobile/shared/ui';

interface DeleteAnalysisSheetProps {
  analysis: Analysis;
  onCancel: () => void;
  onDeleted: () => void;
}

export function DeleteAnalysisSheet({ analysis, onCancel, onDeleted }: DeleteAnalysisSheetProps) {
  const { t } = useTranslation(['identify', 'common']);
  const deletion = useDeleteAnalysis();

  function deleteAnalysis() {
    deletion.mutate(analysis.id, {
      onSuccess() {
        showToast(t('delete.done'));
        onDeleted();
      },
    });
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('delete.title', { name: getAnalysisTitle(analysis) })}
      message={t('delete.message', { date: formatDate(analysis.createdAt) })}
      confirmLabel={t('common:actions.delete')}
      isLoading={deletion.isPending}
      error={deletion.isError ? getErrorMessage(deletion.error) : undefined}
      onConfirm={deleteAnalysis}
      onClose={onCancel}
    />
  );
}
