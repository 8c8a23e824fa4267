import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    -- A friendship is two rows, one for each direction.
    create table friendships (
      account_id uuid not null references accounts on delete cascade,
      friend_id uuid not null references accounts on delete cascade,
      is_new boolean not null default false,
      created_at timestamptz(3) not null default now(),
      primary key (account_id, friend_id),
      check (account_id <> friend_id)
    );
    create index friendships_friend_index on friendships (friend_id);

    -- The removed account cannot add the remover again.
    create table friend_removals (
      remover_id uuid not null references accounts on delete cascade,
      removed_id uuid not null references accounts on delete cascade,
      primary key (remover_id, removed_id)
    );
    create index friend_removals_removed_index on friend_removals (removed_id);

    create table blocks (
      blocker_id uuid not null references accounts on delete cascade,
      blocked_id uuid not null references accounts on delete cascade,
      created_at timestamptz(3) not null default now(),
      primary key (blocker_id, blocked_id),
      check (blocker_id <> blocked_id)
    );
    create index blocks_blocked_index on blocks (blocked_id);
  `.execute(database);
}
