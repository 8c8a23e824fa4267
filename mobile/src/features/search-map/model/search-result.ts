import type { Point } from '@pinecap/contracts/common';
import type { Place, PlaceKind } from '@pinecap/contracts/places';
import { POINT_ZOOM } from '@pinecap/mobile/entities/map';
import type { MapTarget } from '@pinecap/mobile/shared/navigation';

export interface SearchableSpot extends Point {
  id: string;
  name: string;
  note: string;
  /** Set for a friend's spot. */
  ownerName?: string;
}

export type SearchResult =
  | { type: 'point'; point: Point; reading?: 'east' | 'west' }
  | { type: 'spot'; spot: SearchableSpot }
  | { type: 'place'; place: Place };

/** The props of every component that lists results. */
export interface ResultListProps {
  mapCenter: Point;
  onSelect: (result: SearchResult) => void;
}

const ZOOM_BY_KIND: Record<PlaceKind, number> = {
  city: 11,
  town: 13,
  village: 14,
  hamlet: 15,
  district: 14,
  mountain: 13.5,
  pass: 14,
  valley: 12,
  forest: 13,
  park: 12,
  lake: 13,
  spring: 16,
};

export function createMapTarget(result: SearchResult): MapTarget {
  switch (result.type) {
    case 'point':
      return { point: result.point, zoom: POINT_ZOOM };
    case 'spot': {
      const { id, name, lat, lon } = result.spot;
      return { point: { lat, lon }, zoom: POINT_ZOOM, name, spotId: id };
    }
    case 'place': {
      const { name, kind, lat, lon } = result.place;
      return { point: { lat, lon }, zoom: ZOOM_BY_KIND[kind], name };
    }
  }
}

export function getResultKey(result: SearchResult): string {
  const { spotId, name, point, zoom } = createMapTarget(result);
  return spotId ?? [name, point.lat, point.lon, zoom].join('/');
}
