import {
  type Submission,
  useSubmissions,
  useSubmissionStore,
} from '@pinecap/mobile/entities/analysis';
import { StoredPhotoImage } from '@pinecap/mobile/entities/photo';
import { formatRelativeTime, useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { radii, spacing } from '@pinecap/mobile/shared/theme';
import { SectionHeader, showToast, Touchable } from '@pinecap/mobile/shared/ui';
import { useMutation } from '@tanstack/react-query';
import { StyleSheet, View } from 'react-native';

/** Combines a photo that was saved offline with an analysis, and replaces the current route. */
export function SavedPhotoChooser({ previousAnalysisId }: { previousAnalysisId: string }) {
  const { t } = useTranslation('identify');
  const navigation = useAppNavigation();
  const submissions = useSubmissions()?.filter(({ stage }) => stage === 'saved') ?? [];
  const { saveSubmission } = useSubmissionStore();
  const attachment = useMutation({
    mutationFn: (submission: Submission) => saveSubmission({ ...submission, previousAnalysisId }),
    onSuccess: (_result, { id }) => navigation.replace('Analysis', { submissionId: id }),
    onError: () => showToast(t('camera.storeFailed'), 'error'),
  });
  if (submissions.length === 0) return null;
  return (
    <>
      <SectionHeader isProminent title={t('addPhoto.savedPhotos')} />
      <View style={styles.photos}>
        {submissions.map((submission) => (
          <Touchable
            key={submission.id}
            aria-label={t('addPhoto.useSavedPhoto', {
              time: formatRelativeTime(submission.createdAt),
            })}
            disabled={attachment.isPending}
            onPress={() => attachment.mutate(submission)}
          >
            <StoredPhotoImage photo={submission.photo} style={styles.photo} />
          </Touchable>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  photos: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  photo: { width: 82, height: 82, borderRadius: radii.row },
});
