import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists btree_gist;
    create extension if not exists cube;

    create table finds (
      id uuid primary key,
      owner_id uuid not null references accounts on delete cascade,
      photo_id uuid not null references photos,
      species text not null,
      lat double precision not null,
      lon double precision not null,
      visibility text not null check (visibility in ('private', 'friends', 'public')),
      created_at timestamptz(3) not null default now()
    );
    create index finds_owner_index on finds (owner_id, created_at desc, id desc);
    create index finds_photo_index on finds (photo_id);
    create index finds_latest_index on finds (created_at desc, id desc);

    -- A tombstone stops a delayed request from restoring a deleted find.
    create table find_tombstones (
      owner_id uuid not null references accounts on delete cascade,
      find_id uuid not null,
      primary key (owner_id, find_id)
    );

    -- GiST splits a page on a later column only when the earlier ones are equal. Rounding the
    -- position to 0.1 degrees therefore orders each cell by time, which keeps deep pages fast.
    create function get_grid_index(degrees double precision) returns smallint
      immutable parallel safe
      return floor(degrees * 10);
    create index finds_nearby_index on finds
      using gist (get_grid_index(lat), get_grid_index(lon), created_at);

    -- The distance between two unit vectors sorts in the order of the great-circle distance.
    -- cosd(lon - 90) equals sind(lon), whose product raises an underflow error for a subnormal lon.
    create function get_unit_vector(lat double precision, lon double precision) returns cube
      immutable parallel safe
      return cube(array[cosd(lat) * cosd(lon), cosd(lat) * cosd(lon - 90), sind(lat)]);
    create index spots_wall_nearest_index on spots using gist (get_unit_vector(lat, lon))
      where on_wall;
    create index spots_wall_latest_index on spots (created_at desc, id desc) where on_wall;
    create index spots_shared_index on spots (owner_id, created_at desc, id desc)
      where shared_friends;

    -- A resolved report stays, because it keeps the content hidden from its reporter.
    create table reports (
      reporter_id uuid not null references accounts on delete cascade,
      find_id uuid references finds on delete cascade,
      spot_id uuid references spots on delete cascade,
      content_id uuid generated always as (coalesce(find_id, spot_id)) stored,
      reason text not null,
      created_at timestamptz(3) not null default now(),
      resolved_at timestamptz(3),
      primary key (reporter_id, content_id),
      check (num_nonnulls(find_id, spot_id) = 1)
    );
    create index reports_find_index on reports (find_id);
    create index reports_spot_index on reports (spot_id);

    -- Keeps a spot off the wall when its owner's phone sends on_wall again.
    create table wall_removals (
      spot_id uuid primary key references spots on delete cascade
    );
  `.execute(database);
}
