import type { Point } from '@pinecap/contracts/common';
import { usePositionWatch } from '@pinecap/mobile/entities/position';
import type { PositionFix } from '@pinecap/mobile/shared/platform';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { computeGuidance } from './guidance';

const CLOCK_INTERVAL_MS = 5000;

export type GuidanceState = ReturnType<typeof useGuidance>;

/** Follows the user's position towards `target` while `isEnabled`. It needs no connection. */
export function useGuidance(target: Point, isEnabled: boolean) {
  const [fix, setFix] = useState<PositionFix | null>(null);
  const watch = usePositionWatch(setFix, isEnabled);
  const nowMs = useCurrentTimeMs();
  return { ...watch, fix, guidance: fix && computeGuidance(fix, target, nowMs) };
}

/** Updates periodically and on resume, so a fix goes out of date although no event arrives. */
function useCurrentTimeMs(): number {
  const [nowMs, setNowMs] = useState(() => Date.now());
  useEffect(() => {
    const updateTime = () => setNowMs(Date.now());
    const timer = setInterval(updateTime, CLOCK_INTERVAL_MS);
    const unsubscribe = focusManager.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribe();
    };
  }, []);
  return nowMs;
}
