export {
  formatBearing,
  formatCoordinates,
  getBearingDegrees,
  getCompassPoint,
  getDistanceMeters,
  getSignedAngle,
} from './lib/geometry';
export { MAX_ACCEPTABLE_ACCURACY_METERS } from './model/fix-quality';
export { useCurrentPosition, useLocateUser } from './model/use-current-position';
export { useDistanceFormatter } from './model/use-distance-formatter';
export { useFreshFix } from './model/use-fresh-fix';
export { useLocationPermission } from './model/use-location-permission';
export { useOpenDirections } from './model/use-open-directions';
export { usePositionWatch } from './model/use-position-watch';
export { CoordinatesButton } from './ui/CoordinatesButton';
export { FixNotice } from './ui/FixNotice';
export { LocationProblemNotice } from './ui/LocationProblemNotice';
export { LocationProblemSheet } from './ui/LocationProblemSheet';
