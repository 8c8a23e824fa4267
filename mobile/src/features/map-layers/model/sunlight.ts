import type { Illumination, Sunlight } from '@pinecap/contracts/terrain';

const MAX_SHADY_SHARE = 0.45;
const MIN_SUNNY_SHARE = 0.75;

export function getIlluminationAt({ periods }: Sunlight, timeMs: number): Illumination {
  return periods.find(({ end }) => timeMs < Date.parse(end))?.illumination ?? 'night';
}

/** Classifies a point by the share of the daylight that reaches it directly. */
export function getExposure({ directSunMinutes, daylightMinutes }: Sunlight) {
  if (directSunMinutes <= daylightMinutes * MAX_SHADY_SHARE) return 'shady';
  return directSunMinutes < daylightMinutes * MIN_SUNNY_SHARE ? 'mixed' : 'sunny';
}
