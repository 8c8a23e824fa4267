import type { Pool } from 'pg';

/** Inserts accounts in Europe/Madrid with alerts on, spread evenly over `cellCount` grid cells. */
export async function insertAlertRecipients(pool: Pool, accountCount: number, cellCount: number) {
  await pool.query(
    `with inserted as (
       insert into accounts (name, friend_code, token_hash, time_zone, alerts_on, last_lat, last_lon)
       select 'Forager', index::text, sha256(index::text::bytea), 'Europe/Madrid', true,
         36.02 + (index % $2 / 100) * 0.1, -7.02 + (index % $2 % 100) * 0.1
       from generate_series(1, $1::int) index
       returning id, friend_code, last_lat, last_lon
     ), tokens as (
       insert into push_tokens (account_id, platform, token) select id, 'ios', id::text from inserted
     )
     insert into spots (id, owner_id, name, note, lat, lon, source)
     select gen_random_uuid(), id, 'Pine ridge', '', last_lat, last_lon, 'gps'
     from inserted where friend_code::int % 2 = 0`,
    [accountCount, cellCount],
  );
}
