export { type Cluster, ClusterIndex } from './lib/cluster-index';
export { createFlatCamera, fitCamera, POINT_ZOOM } from './lib/map-camera';
export { useLastCamera, useStoredCamera } from './model/use-last-camera';
export { ClusterBadge } from './ui/ClusterBadge';
export { Crosshair } from './ui/Crosshair';
export { createPinMarker } from './ui/MapPin';
export { MapStatusBar } from './ui/MapStatusBar';
export { PointPicker } from './ui/PointPicker';
export { StaticMap } from './ui/StaticMap';
