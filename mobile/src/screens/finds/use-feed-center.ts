import type { Point } from '@pinecap/contracts/common';
import { useLastCamera } from '@pinecap/mobile/entities/map';
import { getDistanceMeters, useCurrentPosition } from '@pinecap/mobile/entities/position';
import { useState } from 'react';

/** A new centre restarts a list from its first page, so smaller movements are ignored. */
const MIN_MOVEMENT_METERS = 500;

/** The server needs no more than about 100 m of precision. */
function roundPoint({ lat, lon }: Point): Point {
  return { lat: Number(lat.toFixed(3)), lon: Number(lon.toFixed(3)) };
}

/** Returns the user's position, or the centre of the map when there is none. */
export function useFeedCenter() {
  const position = useCurrentPosition();
  const mapCenter = useLastCamera().center;
  const latestCenter = roundPoint(position.point ?? mapCenter);
  const [center, setCenter] = useState(latestCenter);
  if (getDistanceMeters(center, latestCenter) > MIN_MOVEMENT_METERS) setCenter(latestCenter);
  const isReady = !position.isLoading;
  return { center, isReady, isMapCenter: isReady && position.point === null };
}
