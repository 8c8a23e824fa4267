import type { Point } from '@pinecap/contracts/common';
import { type InferResult, sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { createCursorCondition } from '../../database/cursor-condition.ts';
import type { TimeCursor } from '../../lib/pagination.ts';
import { IS_ON_WALL, selectVisibleSpots } from '../visibility/index.ts';

export type SharedSpotsQuery = ReturnType<typeof selectSharedSpots>;
export type SharedSpotRow = InferResult<SharedSpotsQuery>[number];

function selectSharedSpots(database: Database, viewerId: string) {
  return selectVisibleSpots(database, viewerId).select([
    'spots.id',
    'spots.ownerId',
    sql<string>`(select name from accounts where id = spots.owner_id)`.as('ownerName'),
    'spots.name',
    'spots.note',
    'spots.lat',
    'spots.lon',
    'spots.sharedFriends',
    'spots.onWall',
    'spots.createdAt',
  ]);
}

export function findSharedSpot(database: Database, viewerId: string, spotId: string) {
  return selectSharedSpots(database, viewerId).where('spots.id', '=', spotId).executeTakeFirst();
}

/** Selects the spots that `friendId`, or else any friend, shares with `viewerId`. */
export function selectFriendSpots(database: Database, viewerId: string, friendId?: string) {
  const allFriendIds = database
    .selectFrom('friendships')
    .select('friendId')
    .where('accountId', '=', viewerId);
  return selectSharedSpots(database, viewerId)
    .where('spots.sharedFriends', '=', true)
    .where('spots.ownerId', 'in', friendId ? [friendId] : allFriendIds);
}

export function selectWallSpots(database: Database, viewerId: string) {
  return selectSharedSpots(database, viewerId).where(IS_ON_WALL);
}

export function listNewestSpots(
  spots: SharedSpotsQuery,
  cursor: TimeCursor | undefined,
  rowCount: number,
) {
  return spots
    .where(createCursorCondition('spots.createdAt', 'spots.id', cursor))
    .orderBy('spots.createdAt', 'desc')
    .orderBy('spots.id', 'desc')
    .limit(rowCount)
    .execute();
}

export function listNearestWallSpots(
  database: Database,
  viewerId: string,
  { lat, lon }: Point,
  cursor: { chordLength: number; id: string } | undefined,
  rowCount: number,
) {
  const chordLength = sql<number>`get_unit_vector(spots.lat, spots.lon) <-> get_unit_vector(${lat}, ${lon})`;
  const followsCursor = cursor
    ? sql<SqlBool>`(${chordLength}, spots.id) > (${cursor.chordLength}, ${cursor.id})`
    : sql<SqlBool>`true`;
  // A GiST scan can order by distance only, so the outer query breaks the ties.
  const nearestSpots = selectWallSpots(database, viewerId)
    .select(chordLength.as('chordLength'))
    .where(followsCursor)
    .orderBy('chordLength')
    .fetch(rowCount, 'with ties');
  return database
    .selectFrom(nearestSpots.as('nearestSpots'))
    .selectAll()
    .orderBy('chordLength')
    .orderBy('id')
    .limit(rowCount)
    .execute();
}
