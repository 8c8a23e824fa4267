import type { PlaceKind } from '@pinecap/contracts/places';

export interface PlacesTables {
  places: {
    id: string;
    source: string;
    geonamesId: number | null;
    name: string;
    kind: PlaceKind;
    lat: number;
    lon: number;
    elevationMeters: number | null;
    importance: number;
    countryCode: string | null;
    region: string | null;
    areaWords: string;
  };
  placeTerms: {
    placeId: string;
    cell: number;
    origin: number;
    term: string;
  };
  bundledPlaceSources: {
    source: string;
    version: string;
  };
}
