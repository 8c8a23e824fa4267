import {
  type Cluster,
  ClusterBadge,
  ClusterIndex,
  createPinMarker,
} from '@pinecap/mobile/entities/map';
import { useTranslation } from '@pinecap/mobile/shared/i18n';
import type { MapCamera, MapMarker } from '@pinecap/mobile/shared/platform';
import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import type { MapSelection } from './use-map-selection';
import { isFriendSpot, type MapSpot } from './use-map-spots';

/** Returns the pins and clusters around `camera`. The selected spot is never part of a cluster. */
export function useMapMarkers(
  spots: MapSpot[],
  camera: MapCamera,
  { selectedSpot, selectedPoint, selectSpot, expandCluster }: MapSelection,
): MapMarker[] {
  const { t } = useTranslation('map');
  const { height } = useWindowDimensions();
  const zoomLevel = Math.floor(camera.zoom);
  const index = useMemo(() => {
    const unselectedSpots = spots.filter((spot) => spot !== selectedSpot);
    return new ClusterIndex(unselectedSpots, zoomLevel);
  }, [spots, selectedSpot, zoomLevel]);
  const clusters = useMemo(() => index.getVisibleClusters(camera, height), [index, camera, height]);

  function createSpotMarker(spot: MapSpot): MapMarker {
    const { id, name, lat, lon } = spot;
    return createPinMarker({
      id,
      point: { lat, lon },
      kind: isFriendSpot(spot) ? 'friend' : 'own',
      label: isFriendSpot(spot)
        ? t('markers.friend', { name, ownerName: spot.ownerName })
        : t('markers.own', { name }),
      isSelected: spot === selectedSpot,
      onPress: () => selectSpot(spot),
    });
  }

  function createClusterMarker({ point, items }: Cluster<MapSpot>): MapMarker {
    const [firstSpot] = items;
    if (firstSpot && items.length === 1) return createSpotMarker(firstSpot);
    const kind = items.every(isFriendSpot) ? 'friend' : 'own';
    return {
      id: `${firstSpot?.id}/${kind}/${items.length}`,
      point,
      anchor: 'center',
      label: t('markers.cluster', { count: items.length }),
      content: <ClusterBadge kind={kind} itemCount={items.length} />,
      onPress: () => expandCluster(items, zoomLevel),
    };
  }

  const markers = clusters.map(createClusterMarker);
  if (selectedSpot) markers.push(createSpotMarker(selectedSpot));
  if (selectedPoint) {
    const { point } = selectedPoint;
    const label = t('markers.point');
    markers.push(createPinMarker({ id: 'point', kind: 'point', isSelected: true, point, label }));
  }
  // React moves a reordered child by removing it from the native map, which makes it flicker.
  return markers.sort((left, right) => (left.id < right.id ? -1 : 1));
}
