import { describe, expect, it } from 'vitest';
import {
  type Attempt,
  canTryAgain,
  createFlowState,
  type FlowEvent,
  getResultId,
  reduceFlow,
} from './analysis-flow';

const ANALYSIS_ID = 'analysis-1';

function createAttemptEvent(attempt: Attempt): FlowEvent {
  return { type: 'attemptChanged', attempt };
}

const EVENTS = {
  uploadStarts: createAttemptEvent({ status: 'uploading', progress: 0 }),
  uploadProgresses: { type: 'uploadProgressed', progress: 1 },
  uploadFails: createAttemptEvent({ status: 'failed', failure: 'network' }),
  quotaExceeded: createAttemptEvent({ status: 'failed', failure: 'quota_exceeded' }),
  analysisFails: createAttemptEvent({ status: 'failed', failure: 'timeout' }),
  analysisEnds: createAttemptEvent({ status: 'done', analysisId: ANALYSIS_ID }),
  adEnds: { type: 'adEnded', outcome: 'completed' },
  adClosedEarly: { type: 'adEnded', outcome: 'closed_early' },
  adFails: { type: 'adEnded', outcome: 'failed' },
  tryAgain: { type: 'tryAgainPressed' },
  background: { type: 'visibilityChanged', isVisible: false },
  foreground: { type: 'visibilityChanged', isVisible: true },
  reconnect: { type: 'reconnected' },
} satisfies Record<string, FlowEvent>;

type EventName = keyof typeof EVENTS;

function runFlow(eventNames: EventName[], hasPlayedAd = false) {
  return eventNames
    .map((name) => EVENTS[name])
    .reduce(reduceFlow, createFlowState({ hasPlayedAd }));
}

function listPermutations(names: EventName[]): EventName[][] {
  if (names.length <= 1) return [names];
  return names.flatMap((first) =>
    listPermutations(names.filter((name) => name !== first)).map((rest) => [first, ...rest]),
  );
}

/** Returns a test case for each order of each set of events, after the upload has started. */
function listOrders(...eventSets: EventName[][]): [string, EventName[]][] {
  return eventSets
    .flatMap(listPermutations)
    .map((names) => [names.join(', '), ['uploadStarts', ...names]]);
}

describe('the ad', () => {
  it('starts with the upload', () => {
    expect(runFlow(['uploadStarts']).ad).toBe('playing');
  });

  it('does not start at the quota', () => {
    expect(runFlow(['quotaExceeded']).ad).toBe('due');
  });

  it('starts on a later attempt when the first stopped at the quota', () => {
    expect(runFlow(['quotaExceeded', 'tryAgain', 'uploadStarts']).ad).toBe('playing');
  });

  it.each(
    listOrders(
      ['adEnds', 'uploadFails'],
      ['adClosedEarly', 'uploadFails'],
      ['adFails', 'analysisFails'],
    ),
  )('does not repeat on Try again after %s', (_order, events) => {
    expect(runFlow([...events, 'tryAgain', 'uploadStarts']).ad).toBe('ended');
  });

  it('does not repeat for a submission that is resumed', () => {
    expect(runFlow(['uploadStarts'], true).ad).toBe('ended');
  });
});

describe('Result', () => {
  it.each(listOrders(['adEnds', 'analysisEnds', 'uploadProgresses'], ['adFails', 'analysisEnds']))(
    'opens after %s',
    (_order, events) => {
      expect(getResultId(runFlow(events))).toBe(ANALYSIS_ID);
    },
  );

  it.each(
    listOrders(
      ['analysisEnds'],
      ['adEnds'],
      ['adClosedEarly', 'analysisEnds', 'foreground', 'reconnect'],
      ['adEnds', 'uploadFails'],
      ['adEnds', 'analysisEnds', 'background'],
    ),
  )('stays closed after %s', (_order, events) => {
    expect(getResultId(runFlow(events))).toBeNull();
  });

  it.each(listOrders(['adClosedEarly', 'analysisEnds']))(
    'opens on Try again after %s',
    (_order, events) => {
      expect(getResultId(runFlow([...events, 'tryAgain']))).toBe(ANALYSIS_ID);
    },
  );

  it('opens by itself when Try again came before the end of the analysis', () => {
    const state = runFlow(['uploadStarts', 'adClosedEarly', 'tryAgain', 'analysisEnds']);
    expect(getResultId(state)).toBe(ANALYSIS_ID);
  });

  it.each(listOrders(['adEnds', 'analysisEnds', 'background']))(
    'opens in the foreground after %s',
    (_order, events) => {
      expect(getResultId(runFlow([...events, 'foreground']))).toBe(ANALYSIS_ID);
    },
  );
});

describe('Try again', () => {
  it.each(
    listOrders(
      ['adEnds'],
      ['adClosedEarly'],
      ['adClosedEarly', 'analysisEnds'],
      ['adEnds', 'uploadFails'],
      ['adFails', 'analysisFails'],
    ),
  )('shows after %s', (_order, events) => {
    expect(canTryAgain(runFlow(events))).toBe(true);
  });

  it.each(listOrders(['uploadFails'], ['analysisEnds'], ['adEnds', 'analysisEnds']))(
    'is hidden after %s',
    (_order, events) => {
      expect(canTryAgain(runFlow(events))).toBe(false);
    },
  );

  it.each(listOrders(['adEnds'], ['adClosedEarly', 'uploadFails'], ['adEnds', 'analysisFails']))(
    'starts a new attempt after %s',
    (_order, events) => {
      expect(runFlow([...events, 'tryAgain']).attemptNumber).toBe(2);
    },
  );

  it('does not cancel an upload that was running when the ad was closed', () => {
    expect(runFlow(['uploadStarts', 'adClosedEarly', 'tryAgain']).attemptNumber).toBe(1);
  });
});

describe('an automatic retry', () => {
  it.each(listOrders(['uploadFails', 'background', 'reconnect']))(
    'happens once by the return to the foreground after %s',
    (_order, events) => {
      expect(runFlow([...events, 'foreground']).attemptNumber).toBe(2);
    },
  );

  it('does not start in the background', () => {
    expect(runFlow(['uploadStarts', 'background', 'uploadFails', 'reconnect']).attemptNumber).toBe(
      1,
    );
  });

  it('does not repeat an analysis that the server failed', () => {
    expect(runFlow(['uploadStarts', 'analysisFails', 'reconnect']).attemptNumber).toBe(1);
  });
});
