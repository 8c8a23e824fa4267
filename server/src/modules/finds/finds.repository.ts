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

export function deleteOwnFind(database: Database, ownerId: string, findId: string) {
  return database
    .deleteFrom('finds')
    .where('id', '=', findId)
    .where('ownerId', '=', ownerId)
    .returning('id')
    .executeTakeFirst();
}
