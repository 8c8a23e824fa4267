import { type Submission, useSubmissionStore } from '@pinecap/mobile/entities/analysis';
import { getErrorMessage, useTranslation } from '@pinecap/mobile/shared/i18n';
import { ConfirmSheet, showToast } from '@pinecap/mobile/shared/ui';

interface DiscardPhotoSheetProps {
  submission: Submission;
  onCancel: () => void;
  onDiscard: () => void;
}

export function DiscardPhotoSheet({ submission, onCancel, onDiscard }: DiscardPhotoSheetProps) {
  const { t } = useTranslation('identify');
  const { removeSubmissions } = useSubmissionStore();

  function discardPhoto() {
    onDiscard();
    removeSubmissions(({ id }) => id === submission.id).then(
      () => showToast(t('discard.done')),
      (error: unknown) => showToast(getErrorMessage(error), 'error'),
    );
  }

  return (
    <ConfirmSheet
      isOpen
      isDestructive
      title={t('discard.title')}
      message={t(`discard.message.${submission.source}`)}
      confirmLabel={t('discard.confirm')}
      onConfirm={discardPhoto}
      onClose={onCancel}
    />
  );
}
