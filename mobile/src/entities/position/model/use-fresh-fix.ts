import type { PositionFix } from '@pinecap/mobile/shared/platform';
import { useState } from 'react';
import { isFixFresh, MAX_ACCEPTABLE_ACCURACY_METERS, selectBetterFix } from './fix-quality';
import { type LocationProblem, usePositionWatch } from './use-position-watch';

/** A phone's GPS rarely does better, so the watch stops here. */
const TARGET_ACCURACY_METERS = 10;

export interface FreshFix {
  fix: PositionFix | null;
  isWeak: boolean;
  /** Why `fix` is null or cannot improve. Null while the search is still running normally. */
  problem: LocationProblem | null;
  restartWatch: () => void;
}

/** Measures a position that is going to be saved. It prompts, and it ignores cached fixes. */
export function useFreshFix(isEnabled = true): FreshFix {
  const [fix, setFix] = useState<PositionFix | null>(null);
  const accuracyMeters = fix?.accuracyMeters ?? Infinity;
  const { problem, restartWatch } = usePositionWatch(
    (nextFix) => {
      if (isFixFresh(nextFix)) setFix((currentFix) => selectBetterFix(currentFix, nextFix));
    },
    isEnabled && accuracyMeters > TARGET_ACCURACY_METERS,
  );
  return {
    fix,
    isWeak: fix !== null && accuracyMeters > MAX_ACCEPTABLE_ACCURACY_METERS,
    problem: fix && problem !== 'approximate' ? null : problem,
    restartWatch,
  };
}
