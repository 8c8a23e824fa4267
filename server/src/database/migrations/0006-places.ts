import { type Kysely, sql } from 'kysely';

export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    create table places (
      id bigint primary key,
      source text not null,
      geonames_id integer,
      name text not null,
      kind text not null,
      lat double precision not null,
      lon double precision not null,
      elevation_meters integer,
      importance real not null,
      country_code text,
      region text,
      area_words text not null
    );

    -- place_id has no foreign key: one function writes both tables, and a check for each of a
    -- million rows would be the slowest part of a load. The "C" collation makes a prefix a range.
    create table place_terms (
      place_id bigint not null,
      cell integer not null,
      origin smallint not null,
      term text collate "C" not null
    );
    create index place_terms_term_index on place_terms (term);
    create index place_terms_cell_index on place_terms (cell, term);

    create table bundled_place_sources (
      source text primary key,
      version text not null
    );
  `.execute(database);
}
