import { type Point, pointSchema } from '@pinecap/contracts/common';
import {
  MAX_SPOT_NAME_LENGTH,
  MAX_SPOT_NOTE_LENGTH,
  MAX_SPOTS_PER_ACCOUNT,
} from '@pinecap/contracts/spots';
import type { SpotDraft } from '@pinecap/mobile/entities/spot';
import { i18n } from '@pinecap/mobile/shared/i18n';
import type { Waypoint } from './gpx-parser';
import { ImportError } from './import-error';

/** A cell is about one metre, which absorbs the rounding of coordinates by other apps. */
const CELLS_PER_DEGREE = 100_000;
const CELL_OFFSETS = [0, -1, 1];

type SkipCause = 'missingCoordinates' | 'coordinatesOutOfRange';
type NamedPoint = Point & { name: string };

export interface ImportPlan {
  drafts: SpotDraft[];
  duplicateCount: number;
  truncatedCount: number;
  skippedWaypoints: { name: string; cause: SkipCause }[];
}

/** Sorts `waypoints` into new spots, duplicates by name and position, and invalid ones. */
export function planImport(waypoints: Waypoint[], spots: NamedPoint[], now: Date): ImportPlan {
  const plan: ImportPlan = {
    drafts: [],
    duplicateCount: 0,
    truncatedCount: 0,
    skippedWaypoints: [],
  };
  const knownKeys = new Set(spots.map((spot) => getDuplicateKey(spot)));

  waypoints.forEach((waypoint, index) => {
    const { draft, isTruncated } = createDraft(waypoint, index, now);
    const cause = getSkipCause(draft);
    if (cause) {
      plan.skippedWaypoints.push({ name: draft.name, cause });
    } else if (isDuplicate(draft, knownKeys)) {
      plan.duplicateCount++;
    } else {
      knownKeys.add(getDuplicateKey(draft));
      plan.drafts.push(draft);
      if (isTruncated) plan.truncatedCount++;
    }
  });

  const spotCount = spots.length + plan.drafts.length;
  if (spotCount > MAX_SPOTS_PER_ACCOUNT) {
    const message = `spotCount must be at most ${MAX_SPOTS_PER_ACCOUNT}, received ${spotCount}`;
    throw new ImportError('accountFull', message);
  }
  return plan;
}

function createDraft(waypoint: Waypoint, index: number, now: Date) {
  const name =
    waypoint.name.replace(/\s*\n\s*/g, ' ') ||
    i18n.t('spots:import.defaultName', { number: index + 1 });
  // Garmin repeats the description as the comment.
  const note = [...new Set([waypoint.description, waypoint.comment])].filter(Boolean).join('\n');
  const draft: SpotDraft = {
    name: truncateText(name, MAX_SPOT_NAME_LENGTH),
    note: truncateText(note, MAX_SPOT_NOTE_LENGTH),
    lat: parseDegrees(waypoint.lat),
    lon: parseDegrees(waypoint.lon),
    source: 'map',
    createdAt: parsePastTime(waypoint.time, now).toISOString(),
  };
  return { draft, isTruncated: draft.name !== name || draft.note !== note };
}

function getSkipCause({ lat, lon }: Point): SkipCause | undefined {
  if (Number.isNaN(lat) || Number.isNaN(lon)) return 'missingCoordinates';
  return pointSchema.safeParse({ lat, lon }).success ? undefined : 'coordinatesOutOfRange';
}

/** Accepts the decimal comma that some apps write in a European locale. */
function parseDegrees(text: string): number {
  return /^[+-]?[\d.,]+(e[+-]?\d+)?$/i.test(text) ? Number(text.replace(',', '.')) : NaN;
}

function parsePastTime(text: string, now: Date): Date {
  const time = new Date(/^\d{4}-\d\d-\d\d/.test(text) ? text : NaN);
  return time.getTime() > 0 && time < now ? time : now;
}

function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return `${text.slice(0, maxLength - 1).replace(/[\uD800-\uDBFF]$/, '')}…`;
}

function getDuplicateKey({ name, lat, lon }: NamedPoint, rowOffset = 0, columnOffset = 0): string {
  const row = Math.round(lat * CELLS_PER_DEGREE) + rowOffset;
  const column = Math.round(lon * CELLS_PER_DEGREE) + columnOffset;
  return `${row}/${column}/${name}`;
}

function isDuplicate(draft: NamedPoint, knownKeys: Set<string>): boolean {
  return CELL_OFFSETS.some((rowOffset) =>
    CELL_OFFSETS.some((columnOffset) =>
      knownKeys.has(getDuplicateKey(draft, rowOffset, columnOffset)),
    ),
  );
}
