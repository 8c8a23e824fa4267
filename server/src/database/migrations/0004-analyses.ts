import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table analyses (
      id uuid primary key default gen_random_uuid(),
      account_id uuid not null references accounts on delete cascade,
      photo_id uuid not null references photos,
      previous_analysis_id uuid references analyses on delete set null,
      idempotency_key text,
      quota_date date not null,
      status text not null default 'pending' check (status in ('pending', 'done', 'failed')),
      failure_reason text check ((failure_reason is not null) = (status = 'failed')),
      identification jsonb check ((identification is not null) = (status = 'done')),
      created_at timestamptz(3) not null,
      started_at timestamptz(3),
      unique (account_id, idempotency_key)
    );
    create index analyses_history_index on analyses (account_id, created_at, id);
    create index analyses_photo_index on analyses (photo_id);
    create index analyses_previous_index on analyses (previous_analysis_id);
    create index analyses_pending_index on analyses (account_id) where status = 'pending';
    create index analyses_started_index on analyses (started_at);

    create table daily_quotas (
      account_id uuid not null references accounts on delete cascade,
      date date not null,
      count integer not null check (count >= 0),
      resets_at timestamptz(3) not null,
      primary key (account_id, date)
    );
  `.execute(database);
}
