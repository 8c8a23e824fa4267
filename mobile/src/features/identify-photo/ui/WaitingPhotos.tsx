import { type Submission, useSubmissions } from '@pinecap/mobile/entities/analysis';
import { StoredPhotoImage } from '@pinecap/mobile/entities/photo';
import { useIsOnline } from '@pinecap/mobile/shared/api';
import { formatRelativeTime, useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { createUseStyles, radii, spacing } from '@pinecap/mobile/shared/theme';
import { IconButton, SectionHeader, Text, Touchable } from '@pinecap/mobile/shared/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { DiscardPhotoSheet } from './DiscardPhotoSheet';

/** The photos whose result the user has not seen yet. */
export function WaitingPhotos() {
  const { t } = useTranslation('identify');
  const submissions = useSubmissions()?.filter(({ stage }) => stage !== 'viewed') ?? [];
  const [submissionToDiscard, setSubmissionToDiscard] = useState<Submission | null>(null);
  const closeSheet = () => setSubmissionToDiscard(null);
  if (submissions.length === 0) return null;
  return (
    <>
      <SectionHeader isProminent title={t('waiting.title', { count: submissions.length })} />
      {submissions.map((submission) => (
        <WaitingPhotoRow
          key={submission.id}
          submission={submission}
          onDiscard={() => setSubmissionToDiscard(submission)}
        />
      ))}
      {submissionToDiscard && (
        <DiscardPhotoSheet
          submission={submissionToDiscard}
          onCancel={closeSheet}
          onDiscard={closeSheet}
        />
      )}
    </>
  );
}

interface WaitingPhotoRowProps {
  submission: Submission;
  onDiscard: () => void;
}

function WaitingPhotoRow({ submission, onDiscard }: WaitingPhotoRowProps) {
  const styles = useStyles();
  const { t } = useTranslation('identify');
  const navigation = useAppNavigation();
  const isOnline = useIsOnline();
  const actionLabel = t(submission.stage === 'saved' ? 'waiting.identify' : 'tryAgain');
  return (
    <View style={styles.row}>
      <Touchable
        onPress={() => navigation.navigate('Analysis', { submissionId: submission.id })}
        style={styles.content}
      >
        <StoredPhotoImage photo={submission.photo} style={styles.photo} />
        <View style={styles.texts}>
          <Text variant="label" color={isOnline ? 'accent' : 'textPrimary'}>
            {isOnline ? actionLabel : t('waiting.offline')}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(submission.previousAnalysisId ? 'waiting.undersideSavedAt' : 'waiting.savedAt', {
              time: formatRelativeTime(submission.createdAt),
            })}
          </Text>
        </View>
      </Touchable>
      <IconButton icon="trash-can-outline" label={t('discard.action')} onPress={onDiscard} />
    </View>
  );
}

const useStyles = createUseStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.row,
    backgroundColor: colors.surface,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  photo: { width: 52, height: 52, borderRadius: radii.small },
  texts: { flex: 1 },
}));
