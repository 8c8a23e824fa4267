import type { Place } from '@pinecap/contracts/places';
import { normalizeSearchText } from '@pinecap/mobile/shared/lib';
import type { Geocoder } from '@pinecap/mobile/shared/platform';

const PLACES: Place[] = [
  {
    name: 'Pic de Casamanya',
    kind: 'mountain',
    lat: 42.586,
    lon: 1.567,
    region: 'Canillo',
    country: 'Andorra',
    elevationMeters: 2740,
  },
  {
    name: 'Pineda de Mar',
    kind: 'town',
    lat: 41.628,
    lon: 2.689,
    region: 'Catalonia',
    country: 'Spain',
    elevationMeters: null,
  },
  {
    name: 'Soria',
    kind: 'town',
    lat: 41.764,
    lon: -2.469,
    region: 'Castille and León',
    country: 'Spain',
    elevationMeters: null,
  },
];

/** Returns the places of a fixed list whose names start with the query. */
export class FakeGeocoder implements Geocoder {
  readonly queries: string[] = [];
  /** Searches reject with this while it is set. */
  error: Error | null = null;
  private readonly pendingResponses = new Map<string, Promise<void>>();

  async searchPlaces(query: string) {
    this.queries.push(query);
    await this.pendingResponses.get(query);
    if (this.error) throw this.error;
    const prefix = normalizeSearchText(query);
    return PLACES.filter(({ name }) => normalizeSearchText(name).startsWith(prefix));
  }

  /** Delays the response to `query` until the returned function is called. */
  deferResponse(query: string): () => void {
    let sendResponse = () => {};
    this.pendingResponses.set(query, new Promise((resolve) => (sendResponse = resolve)));
    return sendResponse;
  }
}
