import type { Point } from '@pinecap/contracts/common';

/**
 * A short prefix matches too many terms to rank them all. Each term is therefore also indexed by
 * a grid cell whose size grows with its importance, and a search reads the cells around the map
 * centre on every level: capitals worldwide, towns of the region and hamlets nearby.
 */
const GRID_LEVELS = [
  { minImportance: 5.5, cellDegrees: 360 },
  { minImportance: 4.5, cellDegrees: 20 },
  { minImportance: 3.7, cellDegrees: 4 },
  { minImportance: 2.5, cellDegrees: 1 },
  { minImportance: -Infinity, cellDegrees: 0.5 },
];
const MAX_CELLS_PER_AXIS = 1000;
const WORLD_CELL = 0;

export function getTermCell({ lat, lon }: Point, importance: number): number {
  for (const [levelIndex, { minImportance, cellDegrees }] of GRID_LEVELS.entries()) {
    if (importance >= minImportance) return getCell(levelIndex, cellDegrees, lat, lon);
  }
  return WORLD_CELL;
}

/** Returns the cells that lie within half a cell of `center`, on every level. */
export function getSearchCells(center: Point | undefined): number[] {
  if (!center) return [WORLD_CELL];
  const cells = GRID_LEVELS.flatMap(({ cellDegrees }, levelIndex) => {
    const offsets = [-cellDegrees / 2, cellDegrees / 2];
    return offsets.flatMap((latOffset) =>
      offsets.map((lonOffset) =>
        getCell(levelIndex, cellDegrees, center.lat + latOffset, center.lon + lonOffset),
      ),
    );
  });
  return [...new Set(cells)];
}

function getCell(levelIndex: number, cellDegrees: number, lat: number, lon: number): number {
  const row = Math.floor(Math.min(Math.max(lat + 90, 0), 180) / cellDegrees);
  const column = Math.floor(((lon + 540) % 360) / cellDegrees);
  return (levelIndex * MAX_CELLS_PER_AXIS + row) * MAX_CELLS_PER_AXIS + column;
}
