import type { Database } from '../../database/connection.ts';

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
