import type {Database} from '@skyperch/server/db/database';
import {sql} from 'kysely';

export async function up(database: Database): Promise<void> {
  await sql`
    create table source_feeds (
      name text primary key,
      data_time timestamptz,
      skipped integer not null default 0,
      failures integer not null default 0,
      tried_at timestamptz not null default now()
    );

    create table source_features (
      id bigint generated always as identity primary key,
      layer_id text not null,
      key text not null,
      variant text,
      series text not null,
      feed text not null,
      listed boolean not null default true,
      digest text not null,
      rank real not null,
      valid_from timestamptz not null,
      valid_to timestamptz not null,
      bounds box not null,
      members text not null,
      sections text,
      unique (layer_id, key)
    );
    create index on source_features using gist (bounds);
    create index on source_features (layer_id, valid_to, valid_from);
    create index on source_features (feed) where listed;

    create table source_zones (
      path text primary key,
      polygons json not null,
      expires_at timestamptz not null
    );
  `.execute(database);
}
