import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table regions (
      id integer generated always as identity primary key,
      name text not null unique,
      coverage jsonb not null default '[]',
      imported_at timestamptz(3) not null
    );

    create table raster_blocks (
      id bigint generated always as identity primary key,
      region_id integer not null references regions on delete cascade,
      dataset text not null,
      zooms int4range not null,
      bounds box not null,
      grid jsonb not null,
      data bytea not null
    );
    -- The importer has compressed the samples already.
    alter table raster_blocks alter data set storage external;
    create index raster_blocks_bounds_index on raster_blocks using gist (zooms, bounds);
    create index raster_blocks_region_index on raster_blocks (region_id);

    create table feature_tiles (
      layer text not null,
      z smallint not null,
      x integer not null,
      y integer not null,
      region_id integer not null references regions on delete cascade,
      data bytea not null,
      primary key (layer, z, x, y, region_id)
    );
    create index feature_tiles_region_index on feature_tiles (region_id);

    create table map_labels (
      region_id integer not null references regions on delete cascade,
      kind text not null,
      name text not null,
      elevation_meters real,
      priority double precision not null,
      min_zoom smallint not null,
      x integer not null,
      y integer not null
    );
    create index map_labels_position_index on map_labels (min_zoom, x, y);
    create index map_labels_region_index on map_labels (region_id);
  `.execute(database);
}
