import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- The species themselves are in server/data/species.
    create table species_photos (
      scientific text primary key,
      id uuid not null unique,
      author text not null,
      license text not null,
      origin text
    );
  `.execute(database);
}
