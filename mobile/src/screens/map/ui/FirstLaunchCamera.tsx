import { useCurrentPosition, useLocationPermission } from '@pinecap/mobile/entities/position';
import { useSpots } from '@pinecap/mobile/entities/spot';
import { useRouteParams } from '@pinecap/mobile/shared/navigation';
import type { MapHandle } from '@pinecap/mobile/shared/platform';
import { useEffect, useRef, useState } from 'react';

const AREA_ZOOM = 14;

/** Moves the overview once to the user's position, or to the newest spot when there is none. */
export function FirstLaunchCamera({ zoom, moveCamera }: MapHandle & { zoom: number }) {
  const { status, requestPermission } = useLocationPermission();
  const { point, isLoading } = useCurrentPosition();
  const target = useRouteParams<'Map'>()?.target;
  const [newestSpot] = useSpots();
  const [overviewZoom] = useState(zoom);
  const isCompleted = useRef(false);

  useEffect(() => {
    if (status === 'undetermined') void requestPermission();
  }, [status, requestPermission]);

  const center = point ?? (isLoading || status === 'undetermined' ? undefined : newestSpot);
  const hasLeftOverview = target !== undefined || Math.round(zoom) !== overviewZoom;
  useEffect(() => {
    if (hasLeftOverview) isCompleted.current = true;
    if (isCompleted.current || !center) return;
    isCompleted.current = true;
    moveCamera({ center: { lat: center.lat, lon: center.lon }, zoom: AREA_ZOOM });
  }, [center, hasLeftOverview, moveCamera]);

  return null;
}
