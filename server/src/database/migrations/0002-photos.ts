import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A row outlives its owner until the cleanup job has deleted its files.
    create table photos (
      id uuid primary key default gen_random_uuid(),
      owner_id uuid references accounts on delete set null,
      created_at timestamptz(3) not null default now()
    );
    create index photos_owner_index on photos (owner_id);
  `.execute(database);
}
