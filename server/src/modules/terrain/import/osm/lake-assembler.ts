import type { OsmRelation, OsmTags, OsmWay } from './osm-reader.ts';
import { isWaterArea } from './way-tags.ts';

export interface Lake {
  tags: OsmTags;
  /** The node ids of the shore and of each island. */
  rings: number[][];
}

interface PendingLake {
  tags: OsmTags;
  wayCount: number;
  ways: number[][];
}

/** Builds the lakes that are mapped as multipolygons. Relations must be added before their ways. */
export class LakeAssembler {
  private readonly lakesByWayId = new Map<number, PendingLake[]>();

  addRelation({ tags, members }: OsmRelation): void {
    if (tags?.type !== 'multipolygon' || !isWaterArea(tags)) return;
    const wayIds = new Set(members.filter(({ type }) => type === 'way').map(({ ref }) => ref));
    const lake: PendingLake = { tags, wayCount: wayIds.size, ways: [] };
    for (const wayId of wayIds)
      this.lakesByWayId.set(wayId, [...(this.lakesByWayId.get(wayId) ?? []), lake]);
  }

  /** Returns the lakes that `way` completes. */
  addWay({ id, refs }: OsmWay): Lake[] {
    const lakes = this.lakesByWayId.get(id);
    if (!lakes) return [];
    this.lakesByWayId.delete(id);
    for (const { ways } of lakes) ways.push(refs);
    return lakes
      .filter(({ ways, wayCount }) => ways.length === wayCount)
      .map(({ tags, ways }) => ({ tags, rings: joinRings(ways) }));
  }
}

export function isClosedRing(nodeIds: number[]): boolean {
  return nodeIds.length > 3 && nodeIds[0] === nodeIds.at(-1);
}

/** Joins ways of any order and direction at their ends, and drops those that close no ring. */
function joinRings(ways: number[][]): number[][] {
  const rings = ways.filter(isClosedRing);
  const openWays = ways.filter((way) => !isClosedRing(way));
  while (openWays.length > 0) {
    let ring = openWays.pop()!;
    while (!isClosedRing(ring)) {
      const endId = ring.at(-1);
      const index = openWays.findIndex((way) => way[0] === endId || way.at(-1) === endId);
      if (index < 0) break;
      const nextWay = openWays.splice(index, 1)[0]!;
      ring = ring.concat((nextWay[0] === endId ? nextWay : nextWay.toReversed()).slice(1));
    }
    if (isClosedRing(ring)) rings.push(ring);
  }
  return rings;
}
