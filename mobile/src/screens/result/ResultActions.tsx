import type { MatchedAnalysis, Submission } from '@pinecap/mobile/entities/analysis';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { Button, ButtonRow } from '@pinecap/mobile/shared/ui';
import dayjs from 'dayjs';

/** For this long after a camera photo, the current position counts as the position of the find. */
const SAME_POSITION_MINUTES = 10;

interface ResultActionsProps {
  analysis: MatchedAnalysis;
  submission?: Submission;
}

export function ResultActions({ analysis, submission }: ResultActionsProps) {
  const { t } = useTranslation('identify');
  const navigation = useAppNavigation();
  const { photoId, photoUrl, speciesCommon } = analysis;

  function postAsFind() {
    const isTakenHere =
      submission?.source === 'camera' &&
      dayjs().diff(submission.createdAt, 'minute') < SAME_POSITION_MINUTES;
    navigation.navigate('PostFind', {
      analysis: { photoId, photoUrl, species: speciesCommon, isTakenHere },
    });
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('result.saveSpot')}
        onPress={() => navigation.navigate('SpotEdit', { name: speciesCommon })}
      />
      <Button label={t('result.postFind')} onPress={postAsFind} />
    </ButtonRow>
  );
}
