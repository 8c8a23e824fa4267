import type { Point } from '@pinecap/contracts/common';
import { useUnits } from '@pinecap/mobile/shared/i18n';
import { useIsFocused } from '@react-navigation/native';
import { getDistanceMeters } from '../lib/geometry';
import { useCurrentPosition } from './use-current-position';

/** Returns a function that formats the user's distance to a point, or gives undefined if unknown. */
export function useDistanceFormatter() {
  const { formatDistance } = useUnits();
  const { point: position } = useCurrentPosition({ isLive: useIsFocused() });
  return (point: Point) =>
    position ? formatDistance(getDistanceMeters(position, point)) : undefined;
}
