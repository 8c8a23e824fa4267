import { useIsAppActive } from '@pinecap/mobile/shared/lib';
import { type PositionFix, useServices } from '@pinecap/mobile/shared/platform';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { FIX_TIMEOUT_MS, isFixFresh } from './fix-quality';
import { useLocationPermission } from './use-location-permission';

/** `unavailable`: location is switched off. `timeout`: no fresh fix has arrived in time. */
export type LocationProblem = 'denied' | 'blocked' | 'approximate' | 'unavailable' | 'timeout';

export function needsSystemSettings(problem: LocationProblem): boolean {
  return problem === 'blocked' || problem === 'approximate';
}

/**
 * Prompts for permission, then calls `onFix` while `isEnabled` and the app is in the foreground.
 * The watch continues after a timeout, and the next fresh fix clears the problem.
 */
export function usePositionWatch(onFix: (fix: PositionFix) => void, isEnabled: boolean) {
  const { location } = useServices();
  const { status, requestPermission } = useLocationPermission();
  const isAppActive = useIsAppActive();
  const [watchProblem, setWatchProblem] = useState<LocationProblem | null>(null);
  const [attemptCount, setAttemptCount] = useState(0);
  const handleFix = useEffectEvent(onFix);
  const isWatching = isEnabled && isAppActive && status === 'granted';
  const { data: isApproximate } = useQuery({
    queryKey: ['location', 'approximate'],
    queryFn: () => location.isPermissionApproximate(),
    enabled: status === 'granted',
    networkMode: 'always',
    staleTime: 0,
  });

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

  function getProblem(): LocationProblem | null {
    if (status === 'denied' || status === 'blocked') return status;
    return isApproximate ? 'approximate' : watchProblem;
  }

  return {
    isWatching,
    problem: getProblem(),
    restartWatch: () => setAttemptCount(attemptCount + 1),
  };
}
