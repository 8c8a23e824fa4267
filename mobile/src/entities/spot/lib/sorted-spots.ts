import type { OwnSpot } from '../model/spot-record';

export function compareNewestFirst(left: OwnSpot, right: OwnSpot): number {
  if (left.createdAt !== right.createdAt) return left.createdAt > right.createdAt ? -1 : 1;
  if (left.id !== right.id) return left.id > right.id ? -1 : 1;
  return 0;
}

/** Returns a copy of `sortedSpots` without `oldSpot` and with `newSpot`, without sorting again. */
export function replaceSortedSpot(
  sortedSpots: OwnSpot[],
  oldSpot: OwnSpot | undefined,
  newSpot: OwnSpot | undefined,
): OwnSpot[] {
  const spots = oldSpot
    ? sortedSpots.toSpliced(findSortedIndex(sortedSpots, oldSpot), 1)
    : sortedSpots;
  return newSpot ? spots.toSpliced(findSortedIndex(spots, newSpot), 0, newSpot) : spots;
}

function findSortedIndex(sortedSpots: OwnSpot[], spot: OwnSpot): number {
  let lowIndex = 0;
  let highIndex = sortedSpots.length;
  while (lowIndex < highIndex) {
    const middleIndex = Math.floor((lowIndex + highIndex) / 2);
    if (compareNewestFirst(sortedSpots[middleIndex]!, spot) < 0) lowIndex = middleIndex + 1;
    else highIndex = middleIndex;
  }
  return lowIndex;
}
