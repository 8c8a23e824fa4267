import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table spots (
      id uuid primary key,
      owner_id uuid not null references accounts on delete cascade,
      name text not null,
      note text not null,
      lat double precision not null,
      lon double precision not null,
      source text not null check (source in ('gps', 'map')),
      shared_friends boolean not null default false,
      on_wall boolean not null default false,
      revision bigint not null default 0,
      created_at timestamptz(3) not null default now(),
      updated_at timestamptz(3) not null default now()
    );
    create index spots_owner_index on spots (owner_id, created_at desc, id desc);

    -- A tombstone stops a delayed request from restoring a deleted spot.
    create table spot_tombstones (
      owner_id uuid not null references accounts on delete cascade,
      spot_id uuid not null,
      was_stored boolean not null,
      primary key (owner_id, spot_id)
    );
  `.execute(database);
}
