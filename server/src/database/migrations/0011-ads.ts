import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table ads (
      id uuid primary key,
      placement text not null check (placement in ('banner', 'video', 'app_open')),
      advertiser text not null,
      headline text not null,
      link_url text not null,
      view_count bigint not null default 0,
      tap_count bigint not null default 0,
      created_at timestamptz(3) not null
    );

    create table ad_reports (
      account_id uuid not null references accounts on delete cascade,
      ad_id uuid not null references ads on delete cascade,
      reason text not null,
      created_at timestamptz(3) not null,
      primary key (account_id, ad_id)
    );
    create index ad_reports_ad_index on ad_reports (ad_id);
  `.execute(database);
}
