import { type Submission, useSubmissionStore } from '@pinecap/mobile/entities/analysis';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useServices } from '@pinecap/mobile/shared/platform';
import { showToast } from '@pinecap/mobile/shared/ui';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect } from 'react';

type NewSubmission = Pick<Submission, 'photo' | 'source'> &
  Partial<Pick<Submission, 'previousAnalysisId'>>;

/** Returns a mutation function that stores a photo as a submission and yields its id. */
export function useSavePhoto() {
  const { t } = useTranslation('identify');
  const { saveSubmission } = useSubmissionStore();
  return useMutation({
    async mutationFn({ photo, source, previousAnalysisId = null }: NewSubmission) {
      const id = randomUUID();
      await saveSubmission({
        id,
        photo,
        source,
        previousAnalysisId,
        createdAt: new Date().toISOString(),
        stage: 'saved',
        idempotencyKey: id,
        analysisId: null,
      });
      return id;
    },
    onError: () => showToast(t('camera.storeFailed'), 'error'),
  }).mutate;
}

/**
 * Saves the photo that was chosen while Android had destroyed the app. It starts no analysis,
 * because the picker may have been opened for a find.
 */
export function useSaveRecoveredPhoto(): void {
  const { t } = useTranslation('identify');
  const { photos } = useServices();
  const savePhoto = useSavePhoto();
  const { mutate: recoverPhoto } = useMutation({
    async mutationFn() {
      const sourceUri = await photos.getPendingLibraryPhoto();
      if (sourceUri) savePhoto({ photo: await photos.storePhoto(sourceUri), source: 'library' });
    },
    onError: () => showToast(t('picker.unreadable'), 'error'),
  });
  useEffect(() => recoverPhoto(), [recoverPhoto]);
}
