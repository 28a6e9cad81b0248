import type {Bbox} from '@skyperch/domain/geo/coordinates';
import type {TextSection} from '@skyperch/domain/overlays/overlay';
import {TIER_LIMITS} from '@skyperch/domain/tiers';
import {HOUR} from '@skyperch/domain/time';
import type {Database} from '@skyperch/server/db/database';
import type {OverlayAnswer, OverlayRequest} from '@skyperch/server/overlays/provider';
import {boxTurns} from '@skyperch/server/overlays/shapes/shapes';
import {sql, type RawBuilder} from 'kysely';
import {LRUCache} from 'lru-cache';

/** An hour more than the longest archive, for a loop that stays open. */
export const HISTORY_SPAN = (TIER_LIMITS.pro.archiveHours + 1) * HOUR;
export const MOST_FEATURES = 15_000;

const MAX_CACHED_REPLIES = 100;
const MAX_CACHED_CHARACTERS = 8_000_000;

export interface Selection {
  storedLayerId: string;
  variant?: string;
}

function overlaps(bbox: Bbox): RawBuilder<boolean> {
  const boxes = boxTurns(bbox).map(box => sql`bounds && ${box.join()}::box`);
  return sql`(${sql.join(boxes, sql` or `)})`;
}

/** `isInForce`, for many instants at once: a feature holds one of them if its two ends fall in different gaps between them. */
function inForce({from, time, instants}: OverlayRequest): RawBuilder<boolean> {
  const inSpan = sql<boolean>`valid_from <= ${new Date(time)} and valid_to > ${new Date(from ?? instants[0])} and valid_to > valid_from`;
  const justAfter = sql`${instants.map(instant => new Date(instant + 1))}::timestamptz[]`;
  return from === undefined ? sql`${inSpan} and width_bucket(valid_from, ${justAfter}) < width_bucket(valid_to, ${justAfter})` : inSpan;
}

function isoTime(column: string): RawBuilder<string> {
  // A named zone would be looked up again for every row.
  return sql`to_char(${sql.ref(column)} at time zone interval '0', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

async function serializeFeatures(database: Database, layerId: string, condition: RawBuilder<unknown>): Promise<string> {
  const {rows} = await sql<{features: string | null}>`
    select string_agg(
      concat('{"type":"Feature","id":"', id, '","layerId":"', ${layerId}::text, '","validFrom":"', ${isoTime('valid_from')}, '","validTo":"', ${isoTime('valid_to')}, '",', members, '}'),
      ','
    ) as features
    from (select id, valid_from, valid_to, members from source_features where ${condition} order by id) as found
  `.execute(database);
  return `[${rows[0].features ?? ''}]`;
}

/** `version` changes whenever the set of matching rows does, or one of them is updated: xmin is the transaction that last wrote a row. */
async function summarizeRows(database: Database, condition: RawBuilder<unknown>): Promise<{count: number; version: string | null}> {
  const {rows} = await sql<{count: number; version: string | null}>`
    select count(*)::int, sum(hashint8extended(id, xmin::text::bigint))::text as version from source_features where ${condition}
  `.execute(database);
  return rows[0];
}

export function createFeatureFinder(database: Database): (request: OverlayRequest, selection: Selection) => Promise<Pick<OverlayAnswer, 'featuresJson' | 'thinned'>> {
  const jsonCache = new LRUCache<string, string>({max: MAX_CACHED_REPLIES, maxSize: MAX_CACHED_CHARACTERS, sizeCalculation: json => json.length});

  return async (request, {storedLayerId, variant}) => {
    const conditions = [sql`layer_id = ${storedLayerId}`, inForce(request), request.bbox && overlaps(request.bbox), variant && sql`variant = ${variant}`].filter(Boolean);
    const isMatch = sql.join(conditions, sql` and `);
    const isTopRanked = sql`id in (select id from source_features where ${isMatch} order by rank, series collate "C", id limit ${MOST_FEATURES})`;

    // Both queries must see one snapshot, or the JSON could be cached under another row set's version.
    return database
      .transaction()
      .setIsolationLevel('repeatable read')
      .execute(async transaction => {
        const {count, version} = await summarizeRows(transaction, isMatch);
        const thinned = count > MOST_FEATURES;
        const cacheKey = `${request.layer.id} ${version}`;
        const featuresJson = jsonCache.get(cacheKey) ?? (await serializeFeatures(transaction, request.layer.id, thinned ? isTopRanked : isMatch));
        jsonCache.set(cacheKey, featuresJson);
        return {featuresJson, thinned};
      });
  };
}

/** A feature's text, and then that of the newest record of its series in the companion layer that was valid along with it. */
export async function findText(database: Database, layerId: string, featureId: string, companionLayerId?: string): Promise<TextSection[]> {
  if (!/^\d{1,18}$/.test(featureId)) return [];
  const {rows} = await sql<{texts: (string | null)[]}>`
    select array[sections, (
      select sections from source_features
      where layer_id = ${companionLayerId ?? null} and series = feature.series and valid_from < feature.valid_to and valid_to > feature.valid_from
      order by valid_from desc limit 1
    )] as texts
    from source_features as feature where id = ${featureId} and layer_id = ${layerId}
  `.execute(database);
  return rows.flatMap(row => row.texts).flatMap(text => JSON.parse(text ?? '[]') as TextSection[]);
}

export async function pruneFeatures(database: Database, now: number): Promise<void> {
  await sql`delete from source_features where valid_to < ${new Date(now - HISTORY_SPAN)}`.execute(database);
}
