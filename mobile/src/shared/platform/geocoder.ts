import type { Point } from '@pinecap/contracts/common';
import type { Place } from '@pinecap/contracts/places';

export interface Geocoder {
  /** Resolves with the best match first. Places near `center` rank higher. */
  searchPlaces(query: string, center: Point, signal?: AbortSignal): Promise<Place[]>;
}
