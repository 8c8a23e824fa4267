import { type InferResult, sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { FindsTables } from '../../database/tables/finds.tables.ts';
import { selectVisibleFinds } from '../visibility/index.ts';

export type FindRow = InferResult<ReturnType<typeof selectFinds>>[number];

export function selectFinds(database: Database, viewerId: string) {
  return selectVisibleFinds(database, viewerId).select([
    'finds.id',
    'finds.ownerId as userId',
    sql<string>`(select name from accounts where id = finds.owner_id)`.as('userName'),
    'finds.photoId',
    'finds.species',
    'finds.lat',
    'finds.lon',
    'finds.visibility',
    'finds.createdAt',
  ]);
}

export function getVisibleFind(database: Database, viewerId: string, findId: string) {
  return selectFinds(database, viewerId).where('finds.id', '=', findId).executeTakeFirst();
}

export function listAllOwnFinds(database: Database, ownerId: string) {
  return selectFinds(database, ownerId)
    .where('finds.ownerId', '=', ownerId)
    .orderBy('finds.createdAt', 'desc')
    .execute();
}

/** The lock keeps the cleanup job from deleting the photo before the transaction commits. */
export function lockOwnPhoto(transaction: Database, ownerId: string, photoId: string) {
  return transaction
    .selectFrom('photos')
    .select('id')
    .where('id', '=', photoId)
    .where('ownerId', '=', ownerId)
    .forKeyShare()
    .executeTakeFirst();
}

/** Returns undefined, and changes nothing, when another account owns `id`. */
export function upsertFind(database: Database, values: FindsTables['finds']) {
  const { id, ownerId, createdAt, ...editableValues } = values;
  return database
    .insertInto('finds')
    .values(values)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(editableValues).where('finds.ownerId', '=', ownerId),
    )
    .returning('id')
    .executeTakeFirst();
}

/** Without `ownerId`, it deletes the find of any account. Returns undefined when none matches. */
export function replaceFindWithTombstone(database: Database, findId: string, ownerId?: string) {
  return database
    .with('deleted', (query) =>
      query
        .deleteFrom('finds')
        .where((builder) => builder.and({ id: findId, ownerId }))
        .returning(['ownerId', 'id']),
    )
    .insertInto('findTombstones')
    .columns(['ownerId', 'findId'])
    .expression((query) => query.selectFrom('deleted').select(['ownerId', 'id']))
    .returning('findId')
    .executeTakeFirst();
}

export async function hasTombstone(
  database: Database,
  ownerId: string,
  findId: string,
): Promise<boolean> {
  const row = await database
    .selectFrom('findTombstones')
    .select('findId')
    .where('ownerId', '=', ownerId)
    .where('findId', '=', findId)
    .executeTakeFirst();
  return row !== undefined;
}
