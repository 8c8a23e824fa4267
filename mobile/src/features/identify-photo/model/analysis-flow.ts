import type { FailureReason } from '@pinecap/contracts/analyses';

export type AdOutcome = 'completed' | 'closed_early' | 'failed';

/** Why an attempt ended without a result. `no_mushroom` is a result, so it is not among them. */
export type AttemptFailure =
  | Exclude<FailureReason, 'no_mushroom'>
  | 'network'
  | 'quota_exceeded'
  | 'rate_limited'
  | 'invalid_photo'
  | 'not_found';

/** The state of one attempt to get a result from the server. */
export type Attempt =
  | { status: 'connecting' }
  | { status: 'uploading'; progress: number }
  | { status: 'analysing' }
  | { status: 'done'; analysisId: string }
  | { status: 'failed'; failure: AttemptFailure };

export interface FlowState {
  ad: 'due' | 'playing' | 'closed_early' | 'ended';
  attempt: Attempt;
  /** Each increment cancels the running attempt and starts another. */
  attemptNumber: number;
  /** False while the app is in the background or another screen is on top. */
  isVisible: boolean;
}

export type FlowEvent =
  | { type: 'attemptChanged'; attempt: Attempt }
  | { type: 'uploadProgressed'; progress: number }
  | { type: 'adEnded'; outcome: AdOutcome }
  | { type: 'tryAgainPressed' }
  | { type: 'visibilityChanged'; isVisible: boolean }
  | { type: 'reconnected' };

export function createFlowState({ hasPlayedAd }: { hasPlayedAd: boolean }): FlowState {
  return {
    ad: hasPlayedAd ? 'ended' : 'due',
    attempt: { status: 'connecting' },
    attemptNumber: 1,
    isVisible: true,
  };
}

export function reduceFlow(state: FlowState, event: FlowEvent): FlowState {
  switch (event.type) {
    case 'attemptChanged': {
      // An attempt uploads only after the quota check, so no ad plays at the limit or offline.
      const startsAd = state.ad === 'due' && event.attempt.status === 'uploading';
      return { ...state, attempt: event.attempt, ad: startsAd ? 'playing' : state.ad };
    }
    case 'uploadProgressed':
      // axios throttles progress events, so the last one can arrive after the response.
      if (state.attempt.status !== 'uploading') return state;
      return { ...state, attempt: { status: 'uploading', progress: event.progress } };
    case 'adEnded':
      return { ...state, ad: event.outcome === 'closed_early' ? 'closed_early' : 'ended' };
    case 'tryAgainPressed': {
      if (state.ad !== 'closed_early') return restartAttempt(state);
      const nextState: FlowState = { ...state, ad: 'ended' };
      return state.attempt.status === 'failed' ? restartAttempt(nextState) : nextState;
    }
    case 'visibilityChanged':
      // The system cancels the requests of a suspended app.
      return retryNetworkFailure({ ...state, isVisible: event.isVisible });
    case 'reconnected':
      return retryNetworkFailure(state);
  }
}

function restartAttempt(state: FlowState): FlowState {
  if (state.attempt.status === 'done') return state;
  return { ...state, attempt: { status: 'connecting' }, attemptNumber: state.attemptNumber + 1 };
}

function retryNetworkFailure(state: FlowState): FlowState {
  const hasNetworkFailure =
    state.attempt.status === 'failed' && state.attempt.failure === 'network';
  return hasNetworkFailure && state.isVisible ? restartAttempt(state) : state;
}

/** Returns the id of the analysis once Result may open, and null until then. */
export function getResultId({ ad, attempt, isVisible }: FlowState): string | null {
  return ad === 'ended' && attempt.status === 'done' && isVisible ? attempt.analysisId : null;
}

export function canTryAgain({ ad, attempt }: FlowState): boolean {
  if (ad === 'due') return attempt.status === 'failed';
  if (ad === 'ended') return attempt.status !== 'done';
  return ad === 'closed_early';
}
