import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { SpeciesTables } from '../../database/tables/species.tables.ts';

type SpeciesPhoto = SpeciesTables['speciesPhotos'];

export function listPhotos(database: Database): Promise<SpeciesPhoto[]> {
  return database.selectFrom('speciesPhotos').selectAll().orderBy('scientific').execute();
}

/** Returns a value that changes whenever a photo is added, replaced or removed. */
export async function getPhotoDigest(database: Database): Promise<string> {
  const { digest } = await database
    .selectFrom('speciesPhotos')
    .select(sql<string>`md5(coalesce(string_agg(id::text, '' order by id), ''))`.as('digest'))
    .executeTakeFirstOrThrow();
  return digest;
}

export async function findPhotoId(
  database: Database,
  scientific: string,
): Promise<string | undefined> {
  const photo = await database
    .selectFrom('speciesPhotos')
    .select('id')
    .where('scientific', '=', scientific)
    .executeTakeFirst();
  return photo?.id;
}

export async function upsertPhoto(database: Database, photo: SpeciesPhoto): Promise<void> {
  await database
    .insertInto('speciesPhotos')
    .values(photo)
    .onConflict((conflict) => conflict.column('scientific').doUpdateSet(photo))
    .execute();
}
