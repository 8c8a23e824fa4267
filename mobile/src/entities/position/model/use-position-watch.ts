import { type PositionFix, useServices } from '@pinecap/mobile/shared/platform';
import { focusManager } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from 'react';
import { FIX_TIMEOUT_MS, isFixFresh } from './fix-quality';
import { useLocationPermission } from './use-location-permission';

/** `unavailable`: location is switched off. `timeout`: no fresh fix has arrived in time. */
export type LocationProblem = 'denied' | 'blocked' | 'unavailable' | 'timeout';

/**
 * Prompts for permission, then calls `onFix` while `isEnabled` and the app is in the foreground.
 * The watch continues after a timeout, and the next fresh fix clears the problem.
 */
export function usePositionWatch(onFix: (fix: PositionFix) => void, isEnabled: boolean) {
  const { location } = useServices();
  const { status, requestPermission } = useLocationPermission();
  const isAppActive = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  const [watchProblem, setWatchProblem] = useState<LocationProblem | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const handleFix = useEffectEvent(onFix);
  const isWatching = isEnabled && isAppActive && status === 'granted';

  useEffect(() => {
    if (isEnabled) void requestPermission();
  }, [isEnabled, attemptCount, requestPermission]);

  useEffect(() => {
    if (!isWatching) return;
    const timer = setTimeout(() => setWatchProblem('timeout'), FIX_TIMEOUT_MS);
    function reportProblem(problem: LocationProblem | null) {
      clearTimeout(timer);
      setWatchProblem(problem);
    }
    const unsubscribe = location.watchPosition(
      (fix) => {
        if (isFixFresh(fix)) reportProblem(null);
        handleFix(fix);
      },
      () => reportProblem('unavailable'),
    );
    return () => {
      unsubscribe();
      reportProblem(null);
    };
  }, [isWatching, attemptCount, location]);

  return {
    isWatching,
    problem: status === 'denied' || status === 'blocked' ? status : watchProblem,
    restartWatch: () => setAttemptCount(attemptCount + 1),
  };
}
