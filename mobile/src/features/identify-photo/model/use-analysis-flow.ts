import {
  cacheAnalysis,
  refreshQuota,
  type Submission,
  useSubmissionStore,
} from '@pinecap/mobile/entities/analysis';
import { useServices } from '@pinecap/mobile/shared/platform';
import { useIsFocused } from '@react-navigation/native';
import { focusManager, onlineManager, useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useReducer } from 'react';
import { type AdOutcome, type Attempt, createFlowState, reduceFlow } from './analysis-flow';
import { runAttempt } from './run-attempt';

export type PlayAd = (signal: AbortSignal) => Promise<AdOutcome>;

/** Runs the side effects of `reduceFlow`. Unmounting cancels them and keeps the submission. */
export function useAnalysisFlow(submission: Submission, playAd: PlayAd) {
  const { api, photos } = useServices();
  const queryClient = useQueryClient();
  const { saveSubmission } = useSubmissionStore();
  const isScreenFocused = useIsFocused();
  const [state, dispatch] = useReducer(
    reduceFlow,
    { hasPlayedAd: submission.stage !== 'saved' },
    createFlowState,
  );

  const startAttempt = useEffectEvent(async (signal: AbortSignal) => {
    function reportAttempt(attempt: Attempt) {
      if (!signal.aborted) dispatch({ type: 'attemptChanged', attempt });
    }
    const finalAttempt = await runAttempt(submission, {
      api,
      photos,
      signal,
      saveSubmission,
      fetchQuota: () => refreshQuota(api, queryClient, signal),
      onAttemptChange: reportAttempt,
      onUploadProgress: (progress) => dispatch({ type: 'uploadProgressed', progress }),
      onAnalysisFinished: (analysis) => cacheAnalysis(queryClient, analysis),
    });
    reportAttempt(finalAttempt);
  });
  useEffect(() => {
    const controller = new AbortController();
    void startAttempt(controller.signal);
    return () => controller.abort();
  }, [state.attemptNumber]);

  // An ad must not open over another screen, such as the poisoning help.
  const shouldPlayAd = state.ad === 'playing' && isScreenFocused;
  const startAd = useEffectEvent(async (signal: AbortSignal) => {
    dispatch({ type: 'adEnded', outcome: await playAd(signal) });
  });
  useEffect(() => {
    if (!shouldPlayAd) return;
    const controller = new AbortController();
    void startAd(controller.signal);
    return () => controller.abort();
  }, [shouldPlayAd]);

  useEffect(() => {
    function reportVisibility() {
      dispatch({
        type: 'visibilityChanged',
        isVisible: isScreenFocused && focusManager.isFocused(),
      });
    }
    reportVisibility();
    return focusManager.subscribe(reportVisibility);
  }, [isScreenFocused]);

  useEffect(
    () => onlineManager.subscribe((isOnline) => isOnline && dispatch({ type: 'reconnected' })),
    [],
  );

  return { state, tryAgain: () => dispatch({ type: 'tryAgainPressed' }) };
}
