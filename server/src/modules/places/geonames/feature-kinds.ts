import type { PlaceKind } from '@pinecap/contracts/places';

const MIN_CITY_POPULATION = 100_000;
const MIN_TOWN_POPULATION = 5000;

/** The codes are defined at https://www.geonames.org/export/codes.html. */
const FEATURE_CODES_BY_KIND: [PlaceKind, string][] = [
  ['village', 'PPL PPLA PPLA2 PPLA3 PPLA4 PPLA5 PPLC PPLG PPLR PPLS STLMT'],
  ['hamlet', 'PPLF PPLL PPLQ'],
  ['district', 'PPLX'],
  ['mountain', 'MT MTS PK PKS HLL HLLS RDGE VLC'],
  ['pass', 'PASS GAP SDL'],
  ['valley', 'VAL VALS VALG GRGE CNYN'],
  ['forest', 'FRST GROVE GRVPN RESF'],
  ['park', 'PRK RESN RESW'],
  ['lake', 'LK LKS LKC LKI LKN LKO LKX RSV'],
  ['spring', 'SPNG'],
];

const KIND_BY_FEATURE_CODE = new Map(
  FEATURE_CODES_BY_KIND.flatMap(([kind, codes]) =>
    codes.split(' ').map((code) => [code, kind] as const),
  ),
);

/** Returns undefined for a feature that search does not list, such as a hotel or a station. */
export function getFeatureKind(featureCode: string, population: number): PlaceKind | undefined {
  const isInhabited = featureCode.startsWith('PPL') && featureCode !== 'PPLX' && population > 0;
  if (!isInhabited) return KIND_BY_FEATURE_CODE.get(featureCode);
  if (population >= MIN_CITY_POPULATION) return 'city';
  return population >= MIN_TOWN_POPULATION ? 'town' : 'village';
}
