import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table purchases (
      store text not null check (store in ('app_store', 'google_play')),
      purchase_id text not null,
      account_id uuid not null references accounts on delete cascade,
      plan text not null,
      state text not null check (state in ('active', 'suspended', 'ended')),
      expires_at timestamptz(3),
      will_renew boolean not null,
      is_trial boolean not null,
      checked_at timestamptz(3) not null,
      next_check_at timestamptz(3),
      primary key (store, purchase_id)
    );
    create index purchases_account_index on purchases (account_id);
    create index purchases_next_check_index on purchases (next_check_at);
  `.execute(database);
}
