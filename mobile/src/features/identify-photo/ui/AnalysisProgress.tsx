import type { Submission } from '@pinecap/mobile/entities/analysis';
import { StoredPhotoImage } from '@pinecap/mobile/entities/photo';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import { useAppNavigation } from '@pinecap/mobile/shared/navigation';
import { radii } from '@pinecap/mobile/shared/theme';
import { Button, IconButton, Screen, TextButton } from '@pinecap/mobile/shared/ui';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { canTryAgain, getResultId } from '../model/analysis-flow';
import { type PlayAd, useAnalysisFlow } from '../model/use-analysis-flow';
import { AttemptStatus } from './AttemptStatus';
import { DiscardPhotoSheet } from './DiscardPhotoSheet';

interface AnalysisProgressProps {
  submission: Submission;
  playAd: PlayAd;
}

/** Analyses `submission` while the ad plays, then replaces the current route with Result. */
export function AnalysisProgress({ submission, playAd }: AnalysisProgressProps) {
  const { t } = useTranslation(['identify', 'common']);
  const navigation = useAppNavigation();
  const { state, tryAgain } = useAnalysisFlow(submission, playAd);
  const [isDiscarding, setIsDiscarding] = useState(false);
  const failure = state.attempt.status === 'failed' ? state.attempt.failure : null;

  const resultId = getResultId(state);
  useEffect(() => {
    if (resultId) navigation.replace('Result', { analysisId: resultId });
  }, [resultId, navigation]);

  const action =
    failure === 'invalid_photo' ? (
      <Button label={t('discard.confirm')} onPress={() => setIsDiscarding(true)} />
    ) : (
      <Button
        icon="refresh"
        label={t(submission.stage === 'failed' ? 'common:actions.retry' : 'tryAgain')}
        onPress={tryAgain}
      />
    );

  return (
    <Screen
      title={t('yourPhoto')}
      headerAction={
        failure && (
          <IconButton
            icon="trash-can-outline"
            label={t('discard.action')}
            onPress={() => setIsDiscarding(true)}
          />
        )
      }
      footer={canTryAgain(state) && action}
    >
      <View style={styles.photo}>
        <StoredPhotoImage photo={submission.photo} style={StyleSheet.absoluteFill} />
      </View>
      <AttemptStatus attempt={state.attempt} wasAdClosedEarly={state.ad === 'closed_early'} />
      <TextButton label={t('help.link')} onPress={() => navigation.navigate('PoisoningHelp')} />
      {isDiscarding && failure && (
        <DiscardPhotoSheet
          submission={submission}
          onCancel={() => setIsDiscarding(false)}
          onDiscard={() => navigation.goBack()}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  photo: { flexGrow: 1, minHeight: 140, overflow: 'hidden', borderRadius: radii.card },
});
