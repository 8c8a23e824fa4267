import { type Expression, sql, type SqlBool } from 'kysely';
import type { Database } from '../../database/connection.ts';

interface Audience {
  includesFriends: Expression<SqlBool>;
  includesEveryone: Expression<SqlBool>;
}

const FIND_AUDIENCE: Audience = {
  includesFriends: sql`finds.visibility = 'friends'`,
  includesEveryone: sql`finds.visibility = 'public'`,
};

export const IS_ON_WALL = sql<SqlBool>`(
  spots.on_wall and not exists (select from wall_removals where spot_id = spots.id)
)`;

const SPOT_AUDIENCE: Audience = {
  includesFriends: sql`spots.shared_friends`,
  includesEveryone: IS_ON_WALL,
};

/**
 * The only definition of who may see a find or a spot. The owner always may. Anyone else must be
 * in its audience, have no block with the owner in either direction, and not have reported it.
 *
 * The subqueries depend only on `viewerId`, so PostgreSQL evaluates each once per statement.
 */
function createVisibilityCondition(table: 'finds' | 'spots', audience: Audience, viewerId: string) {
  const contentId = sql.ref(`${table}.id`);
  const ownerId = sql.ref(`${table}.ownerId`);
  return sql<SqlBool>`(
    ${ownerId} = ${viewerId}
    or (
      (
        ${audience.includesEveryone}
        or (
          ${audience.includesFriends}
          and ${ownerId} in (select friend_id from friendships where account_id = ${viewerId})
        )
      )
      and ${ownerId} not in (select blocked_id from blocks where blocker_id = ${viewerId})
      and ${ownerId} not in (select blocker_id from blocks where blocked_id = ${viewerId})
      and ${contentId} not in (select content_id from reports where reporter_id = ${viewerId})
    )
  )`;
}

/** Every query that can return another account's find, its photo or a count starts here. */
export function selectVisibleFinds(database: Database, viewerId: string) {
  return database
    .selectFrom('finds')
    .where(createVisibilityCondition('finds', FIND_AUDIENCE, viewerId));
}

/** Every query that can return another account's spot or a count starts here. */
export function selectVisibleSpots(database: Database, viewerId: string) {
  return database
    .selectFrom('spots')
    .where(createVisibilityCondition('spots', SPOT_AUDIENCE, viewerId));
}
