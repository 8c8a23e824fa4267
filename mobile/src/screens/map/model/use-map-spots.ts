import type { SharedSpot } from '@pinecap/contracts/friends';
import { useFriendSpots } from '@pinecap/mobile/entities/friend';
import { type OwnSpot, useSpots } from '@pinecap/mobile/entities/spot';
import { useMemo } from 'react';

export type MapSpot = OwnSpot | SharedSpot;

export function isFriendSpot(spot: MapSpot): spot is SharedSpot {
  return 'ownerName' in spot;
}

export function useMapSpots(): MapSpot[] {
  const ownSpots = useSpots();
  const friendSpots = useFriendSpots();
  return useMemo(() => [...ownSpots, ...friendSpots], [ownSpots, friendSpots]);
}
