import { normalizeName } from './normalize-name.ts';
import { calculateImportance, type PlaceRecord } from './place-record.ts';
import { createPlaceTerms, TERM_ORIGIN } from './place-terms.ts';
import { getTermCell } from './search-grid.ts';

const BATCH_SIZE = 2000;
/** Keeps the many alternate names of large towns out of the largest grid cells. */
const SECONDARY_TERM_IMPORTANCE_OFFSET = -0.7;

/** The rows of `places`, and the columns of `place_terms`, for one pair of inserts. */
export interface PlaceBatch {
  places: object[];
  terms: { placeIds: number[]; cells: number[]; origins: number[]; texts: string[] };
}

export type PlaceRecords = Iterable<PlaceRecord> | AsyncIterable<PlaceRecord>;

/** Converts `records` to rows with consecutive ids from `firstId`. */
export async function* createPlaceBatches(
  source: string,
  records: PlaceRecords,
  firstId: number,
): AsyncGenerator<PlaceBatch> {
  let batch = createEmptyBatch();
  let id = firstId;
  for await (const record of records) {
    appendPlace(batch, id++, source, record);
    if (batch.places.length < BATCH_SIZE) continue;
    yield batch;
    batch = createEmptyBatch();
  }
  if (batch.places.length > 0) yield batch;
}

function createEmptyBatch(): PlaceBatch {
  return { places: [], terms: { placeIds: [], cells: [], origins: [], texts: [] } };
}

function appendPlace(batch: PlaceBatch, id: number, source: string, record: PlaceRecord): void {
  const { name, kind, lat, lon, region, elevationMeters, areaNames = [] } = record;
  const importance = calculateImportance(record);
  batch.places.push({
    id,
    source,
    geonames_id: record.geonamesId,
    name,
    kind,
    lat,
    lon,
    elevation_meters: elevationMeters === undefined ? undefined : Math.round(elevationMeters),
    importance,
    country_code: record.countryCode,
    region,
    area_words: normalizeName([region, ...areaNames].join(' ')),
  });

  const nameCell = getTermCell(record, importance);
  const secondaryCell = getTermCell(record, importance + SECONDARY_TERM_IMPORTANCE_OFFSET);
  for (const [text, origin] of createPlaceTerms(record, importance)) {
    batch.terms.placeIds.push(id);
    batch.terms.cells.push(origin === TERM_ORIGIN.name ? nameCell : secondaryCell);
    batch.terms.origins.push(origin);
    batch.terms.texts.push(text);
  }
}
