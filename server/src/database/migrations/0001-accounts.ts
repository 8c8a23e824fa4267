import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table accounts (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      friend_code text not null unique,
      token_hash bytea not null unique,
      recovery_code_hash bytea unique,
      time_zone text not null default 'UTC',
      alerts_on boolean not null default false,
      last_lat double precision,
      last_lon double precision,
      pro_until timestamptz(3),
      trial_used boolean not null default false,
      created_at timestamptz(3) not null default now(),
      constraint position_requires_alerts check (alerts_on or last_lat is null)
    );

    -- The column order is the one that rate-limiter-flexible inserts in.
    create unlogged table rate_limits (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );
  `.execute(database);
}
