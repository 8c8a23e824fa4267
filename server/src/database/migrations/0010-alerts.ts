import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create index accounts_alerts_index on accounts (time_zone, id) where alerts_on;

    create table push_tokens (
      account_id uuid primary key references accounts on delete cascade,
      platform text not null check (platform in ('ios', 'android')),
      token text not null unique
    );

    create table alert_states (
      account_id uuid primary key references accounts on delete cascade,
      last_attempt_at timestamptz(3) not null,
      last_alert_at timestamptz(3)
    );

    create table alert_runs (
      time_zone text primary key,
      scheduled_at timestamptz(3) not null
    );

    create unlogged table weather_readings (
      cell_key text not null,
      send_date text not null,
      read_at timestamptz(3) not null,
      weather_by_date jsonb,
      primary key (cell_key, send_date)
    );
  `.execute(database);
}
