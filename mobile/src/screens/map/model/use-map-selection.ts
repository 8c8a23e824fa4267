import type { Point } from '@pinecap/contracts/common';
import { fitCamera } from '@pinecap/mobile/entities/map';
import { type MapTarget, useRouteParams } from '@pinecap/mobile/shared/navigation';
import type { MapHandle } from '@pinecap/mobile/shared/platform';
import { useEffect, useState } from 'react';
import type { MapSpot } from './use-map-spots';

/** The area that a pressed cluster is zoomed to fill, in screen points. */
const CLUSTER_FIT_SIZE = { width: 220, height: 280 };
const MAX_FIT_ZOOM = 18;
/** From this zoom a pressed cluster lists its spots. Imagery of remote areas ends near it. */
const MIN_LIST_ZOOM = 17;

interface Selection {
  spotId?: string;
  mapPoint?: { point: Point; name?: string };

  overlappingSpots?: MapSpot[];
}

export type MapSelection = ReturnType<typeof useMapSelection>;

/** Tracks which card is open, from a gesture or from the route's `target`, and centres on it. */
export function useMapSelection(spots: MapSpot[], moveCamera: MapHandle['moveCamera']) {
  const target = useRouteParams<'Map'>()?.target;
  const [appliedTarget, setAppliedTarget] = useState<MapTarget>();
  const [selection, setSelection] = useState<Selection>({});
  const findSpot = (spotId: string | undefined) =>
    spotId === undefined ? undefined : spots.find(({ id }) => id === spotId);

  if (target && target !== appliedTarget) {
    const { spotId, point, name } = target;
    setAppliedTarget(target);
    setSelection(findSpot(spotId) ? { spotId } : { mapPoint: { point, name } });
  }
  useEffect(() => {
    if (target) moveCamera({ center: target.point, zoom: target.zoom });
  }, [target, moveCamera]);

  return {
    selectedSpot: findSpot(selection.spotId),
    selectedPoint: selection.mapPoint,
    overlappingSpots: selection.overlappingSpots ?? [],
    clearSelection: () => setSelection({}),
    selectPoint(point: Point) {
      setSelection({ mapPoint: { point } });
      moveCamera({ center: point });
    },
    selectSpot({ id, lat, lon }: MapSpot) {
      setSelection({ spotId: id });
      moveCamera({ center: { lat, lon } });
    },
    expandCluster(clusterSpots: MapSpot[], zoomLevel: number) {
      if (zoomLevel >= MIN_LIST_ZOOM) return setSelection({ overlappingSpots: clusterSpots });
      const { center, zoom } = fitCamera(clusterSpots, CLUSTER_FIT_SIZE, MAX_FIT_ZOOM);
      moveCamera({ center, zoom: Math.max(zoom, zoomLevel + 1) });
    },
  };
}
