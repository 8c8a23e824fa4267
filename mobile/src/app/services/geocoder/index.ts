import type { Page } from '@pinecap/contracts/common';
import { MAX_PLACE_QUERY_LENGTH, type Place } from '@pinecap/contracts/places';
import type { Geocoder } from '@pinecap/mobile/shared/platform';
import type { AxiosInstance } from 'axios';

const MAX_PLACE_COUNT = 12;
/** About a kilometre. Ranking needs no more, and the map is often centred on a secret spot. */
const CENTER_FRACTION_DIGITS = 2;

export function createGeocoder(api: AxiosInstance): Geocoder {
  return {
    async searchPlaces(query, center, signal) {
      const params = {
        // Half of a surrogate pair cannot be encoded in a URL.
        query: query.slice(0, MAX_PLACE_QUERY_LENGTH).replace(/[\ud800-\udbff]$/, ''),
        lat: center.lat.toFixed(CENTER_FRACTION_DIGITS),
        lon: center.lon.toFixed(CENTER_FRACTION_DIGITS),
        limit: MAX_PLACE_COUNT,
      };
      const { data: page } = await api.get<Page<Place>>('/places', { params, signal });
      return page.items;
    },
  };
}
