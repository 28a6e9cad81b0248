import type {Database} from '@skyperch/server/db/database';
import {readFeedStates, writeFeedState} from '@skyperch/server/overlays/history/feedStates';
import {mapInTurns} from '@skyperch/server/overlays/parsing/records';
import type {Feed, FeedRecord, Snapshot} from '@skyperch/server/overlays/polling/feed';
import {shapeBounds} from '@skyperch/server/overlays/shapes/shapes';
import {sql} from 'kysely';
import {hash} from 'node:crypto';

interface Version {
  layer_id: string;
  key: string;
  series: string;
  digest: string;
  valid_from: Date;
}

interface Row extends Version {
  variant?: string;
  rank: number;
  valid_to: Date;
  bounds: string;
  /** The feature's members as JSON text, so that a reply is put together without parsing. */
  members: string;
  sections?: string;
}

/** Keys come from feeds, so they can be of any length and hold characters that PostgreSQL refuses. */
function fingerprint(text: string): string {
  return hash('sha1', text, 'base64url');
}

function toRow({layerId, key, series = key, variant, rank = 0, validFrom, validTo, shape, properties, sections}: FeedRecord): Row {
  const texts = {members: JSON.stringify({hasText: sections && true, geometry: shape, properties}).slice(1, -1), sections: sections && JSON.stringify(sections)};
  return {
    ...texts,
    layer_id: layerId,
    key: fingerprint(key),
    series: fingerprint(series),
    digest: fingerprint(`${validTo} ${texts.members} ${texts.sections}`),
    variant,
    rank,
    valid_from: new Date(validFrom),
    valid_to: new Date(validTo),
    bounds: shapeBounds(shape).join(),
  };
}

async function upsertRows(database: Database, feed: Feed, rows: Row[]): Promise<void> {
  const columns = sql`layer_id, key, series, digest, variant, rank, valid_from, valid_to, bounds, members, sections`;
  await sql`
    insert into source_features as stored (feed, ${columns})
    select ${feed.name}, ${columns} from json_populate_recordset(null::source_features, ${JSON.stringify(rows)})
    on conflict (layer_id, key) do update set
      listed = stored.listed or stored.feed = excluded.feed,
      valid_to = ${feed.lists === 'present' ? sql`excluded.valid_to` : sql`least(stored.valid_to, excluded.valid_to)`},
      (digest, variant, rank, bounds, members, sections) = (excluded.digest, excluded.variant, excluded.rank, excluded.bounds, excluded.members, excluded.sections)
  `.execute(database);
}

async function unlist(database: Database, ends: (Version & {valid_to?: Date})[]): Promise<void> {
  await sql`
    update source_features as stored set listed = false, valid_to = least(stored.valid_to, ended.valid_to)
    from json_populate_recordset(null::source_features, ${JSON.stringify(ends)}) as ended
    where stored.layer_id = ended.layer_id and stored.key = ended.key
  `.execute(database);
}

function latestStarts(versions: Version[]): Map<string, Date> {
  return new Map(versions.toSorted((a, b) => a.valid_from.getTime() - b.valid_from.getTime()).map(version => [version.series, version.valid_from]));
}

/** Writes only what differs from the feed's previous list. */
async function saveChanges(database: Database, feed: Feed, rows: Map<string, Row>, {rewrites = [], failure}: Snapshot, now: Date): Promise<void> {
  const {rows: listed} = await sql<Version>`select layer_id, key, series, digest, valid_from from source_features where feed = ${feed.name} and listed`.execute(database);
  const digests = new Map(listed.map(({key, digest}) => [key, digest]));
  const gone = listed.filter(({key}) => !rows.has(key));
  const goneStarts = latestStarts(gone);
  const isPresent = feed.lists === 'present';

  // A change that brings no later time of its own, such as a watch that loses counties, starts when it was seen.
  const isUndated = (row: Row): boolean => isPresent && row.valid_from <= (goneStarts.get(row.series) ?? 0);
  const changed = [...rows.values()].filter(row => digests.get(row.key) !== row.digest).map(row => (isUndated(row) ? {...row, valid_from: now} : row));
  const successorStarts = latestStarts(changed.filter(row => !digests.has(row.key)));

  const rewritten = rewrites.map(fingerprint);
  const endOf = ({series, valid_from}: Version): Date | undefined => {
    const successorStart = successorStarts.get(series);
    if (rewritten.includes(series)) return valid_from;
    if (successorStart && successorStart > valid_from) return successorStart;
    return isPresent && !failure ? now : undefined;
  };
  const ends = gone.map(version => ({...version, valid_to: endOf(version)}));
  await unlist(database, failure ? ends.filter(end => end.valid_to) : ends);
  await upsertRows(database, feed, changed);
}

export async function saveSnapshot(database: Database, feed: Feed, snapshot: Snapshot, now: number): Promise<void> {
  const {records, skipped, dataTime, failure} = snapshot;
  const rows = new Map((await mapInTurns(records, toRow)).map(row => [row.key, row]));
  const newestStart = records.reduce((newest, {validFrom}) => (validFrom <= now ? Math.max(newest, validFrom) : newest), 0);

  await database.transaction().execute(async transaction => {
    await sql`select pg_advisory_xact_lock(hashtext('source_features'), hashtext(${feed.name}))`.execute(transaction);
    const [{dataTime: storedTime = 0, ...stored}] = await readFeedStates(transaction, [feed]);
    // An agency's cache can hand out an earlier reply, which would make features blink.
    if (dataTime !== undefined && dataTime < storedTime) return writeFeedState(transaction, feed, {...stored, dataTime: storedTime, failing: false});

    await saveChanges(transaction, feed, rows, snapshot, new Date(now));
    await writeFeedState(transaction, feed, {dataTime: Math.min(dataTime ?? (newestStart || now), now), skipped, failing: Boolean(failure)});
  });
}
