import type { ExpressionBuilder } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { Tables } from '../../database/tables/index.ts';

function isReferenced({ or, exists, selectFrom }: ExpressionBuilder<Tables, 'photos'>) {
  return or([
    exists(selectFrom('analyses').select('photoId').whereRef('photoId', '=', 'photos.id')),
    exists(selectFrom('finds').select('photoId').whereRef('photoId', '=', 'photos.id')),
  ]);
}

export async function insertPhoto(
  database: Database,
  ownerId: string,
  createdAt: Date,
): Promise<string> {
  const { id } = await database
    .insertInto('photos')
    .values({ ownerId, createdAt })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}

export async function listReferencedPhotoIds(
  database: Database,
  ownerId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('photos')
    .select('id')
    .where('ownerId', '=', ownerId)
    .where(isReferenced)
    .execute();
  return rows.map(({ id }) => id);
}

/** Deletes unreferenced rows that have no owner or were created before `createdBefore`. */
export async function deleteUnreferencedPhotos(
  database: Database,
  createdBefore: Date | undefined,
  limit: number,
): Promise<string[]> {
  const candidates = database
    .selectFrom('photos')
    .select('id')
    .where((builder) => builder.not(isReferenced(builder)))
    .where((builder) => {
      const isOwnerless = builder('ownerId', 'is', null);
      return createdBefore ? isOwnerless.or('createdAt', '<', createdBefore) : isOwnerless;
    })
    .limit(limit)
    .forUpdate()
    .skipLocked();
  const rows = await database
    .deleteFrom('photos')
    .where('id', 'in', candidates)
    .returning('id')
    .execute();
  return rows.map(({ id }) => id);
}
