import type { Spot } from '@pinecap/contracts/spots';
import type { Insertable, Selectable, Updateable } from 'kysely';
import type { Pool } from 'pg';
import type { Database } from '../../database/connection.ts';
import type { SpotsTables } from '../../database/tables/spots.tables.ts';
import type { TimeCursor } from '../../lib/pagination.ts';

type SpotsTable = SpotsTables['spots'];

const ISO_TIMESTAMP_FORMAT = `'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"'`;
const FIRST_PAGE_CURSOR = { createdAt: 'infinity', id: '00000000-0000-0000-0000-000000000000' };

/** The most frequent list query: a prepared statement whose rows are already in the API's format. */
export async function listSpots(
  pool: Pool,
  ownerId: string,
  rowLimit: number,
  cursor?: TimeCursor,
): Promise<Spot[]> {
  const { createdAt, id } = cursor ?? FIRST_PAGE_CURSOR;
  const { rows } = await pool.query<Spot>({
    name: 'list-spots',
    text: `
      select id, name, note, lat, lon, source, shared_friends as "sharedFriends",
        on_wall as "onWall", revision::float8 as revision,
        to_char(created_at at time zone 'UTC', ${ISO_TIMESTAMP_FORMAT}) as "createdAt",
        to_char(updated_at at time zone 'UTC', ${ISO_TIMESTAMP_FORMAT}) as "updatedAt"
      from spots
      where owner_id = $1 and (created_at, id) < ($2, $3)
      order by created_at desc, id desc
      limit $4`,
    values: [ownerId, createdAt, id, rowLimit],
  });
  return rows;
}

export async function findSpot(database: Database, ownerId: string, spotId: string) {
  const row = await database
    .selectFrom('spots')
    .selectAll()
    .where('id', '=', spotId)
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  return row && mapSpot(row);
}

export async function countSpots(database: Database, ownerId: string): Promise<number> {
  const { spotCount } = await database
    .selectFrom('spots')
    .select(({ fn }) => fn.countAll().as('spotCount'))
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  return Number(spotCount);
}

/** Returns undefined when `values.id` is already taken. */
export async function insertSpot(database: Database, values: Insertable<SpotsTable>) {
  const row = await database
    .insertInto('spots')
    .values(values)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returningAll()
    .executeTakeFirst();
  return row && mapSpot(row);
}

export async function updateSpot(
  database: Database,
  spotId: string,
  values: Updateable<SpotsTable>,
): Promise<Spot> {
  const row = await database
    .updateTable('spots')
    .set(values)
    .where('id', '=', spotId)
    .returningAll()
    .executeTakeFirstOrThrow();
  return mapSpot(row);
}

export function findTombstone(database: Database, ownerId: string, spotId: string) {
  return database
    .selectFrom('spotTombstones')
    .select('wasStored')
    .where('ownerId', '=', ownerId)
    .where('spotId', '=', spotId)
    .executeTakeFirst();
}

/** Returns the new tombstone, or the one that an earlier delete left. */
export async function replaceSpotWithTombstone(
  transaction: Database,
  ownerId: string,
  spotId: string,
) {
  const tombstone = await findTombstone(transaction, ownerId, spotId);
  if (tombstone) return tombstone;
  const { numDeletedRows } = await transaction
    .deleteFrom('spots')
    .where('id', '=', spotId)
    .where('ownerId', '=', ownerId)
    .executeTakeFirstOrThrow();
  return transaction
    .insertInto('spotTombstones')
    .values({ ownerId, spotId, wasStored: numDeletedRows > 0 })
    .returning('wasStored')
    .executeTakeFirstOrThrow();
}

export async function listDeletedSpotIds(database: Database, ownerId: string): Promise<string[]> {
  const rows = await database
    .selectFrom('spotTombstones')
    .select('spotId')
    .where('ownerId', '=', ownerId)
    .execute();
  return rows.map((row) => row.spotId);
}

function mapSpot({ ownerId, ...row }: Selectable<SpotsTable>): Spot {
  return {
    ...row,
    revision: Number(row.revision),
    createdAt: row.createdAt.toISOString(),
    updatedAt: row.updatedAt.toISOString(),
  };
}
