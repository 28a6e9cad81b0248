import {shapeSchema} from '@skyperch/domain/overlays/overlay';
import {DAY, MINUTE, SECOND} from '@skyperch/domain/time';
import {NWS_API, ownLink} from '@skyperch/server/overlays/feeds/alerts/links';
import {readJson} from '@skyperch/server/overlays/parsing/formats';
import {allowMissing} from '@skyperch/server/overlays/polling/download';
import type {Poll} from '@skyperch/server/overlays/polling/feed';
import {polygonsOf, tidyShape} from '@skyperch/server/overlays/shapes/shapes';
import {waitAtMost} from '@skyperch/server/sources/waitAtMost';
import type {Position} from 'geojson';
import {sql} from 'kysely';
import {z} from 'zod';

const CONNECTIONS = 3;
/** A round ends before the next list of alerts is due, and the next one goes on from there. */
const ROUND_TIMEOUT = 15 * SECOND;
/** Zones are redrawn about twice a year. */
const KEEP_SHAPE = 90 * DAY;
const KEEP_ABSENCE = 15 * MINUTE;

const zoneSchema = z.object({geometry: z.union([shapeSchema.transform(shape => [shape]), z.object({geometries: z.array(shapeSchema)}).transform(({geometries}) => geometries)])});

/** By path, since a forecast zone and a fire zone can share an id. A zone that the agency has no usable shape for has no polygons. */
export type ZoneShapes = Map<string, Position[][][]>;

export function zonePaths(links: string[]): string[] {
  return [...new Set(links.flatMap(link => ownLink(link, /^\/zones\/[a-z]{1,16}\/\w{1,16}$/)?.pathname ?? []))];
}

export async function loadZones({database, now}: Poll, paths: string[]): Promise<ZoneShapes> {
  const {rows} = await sql<{path: string; polygons: Position[][][]}>`select path, polygons from source_zones where path = any(${paths}) and expires_at > ${new Date(now)}`.execute(
    database,
  );
  return new Map(rows.map(({path, polygons}) => [path, polygons]));
}

export function parseZone(body: Buffer): Position[][][] {
  try {
    return polygonsOf(tidyShape({type: 'MultiPolygon', coordinates: readJson(body, zoneSchema).geometry.flatMap(polygonsOf)}));
  } catch {
    return [];
  }
}

async function fetchZone({database, download, now}: Poll, path: string): Promise<void> {
  const polygons = (await download(NWS_API + path).then(parseZone, allowMissing)) ?? [];
  await sql`
    insert into source_zones values (${path}, ${JSON.stringify(polygons)}, ${new Date(now + (polygons.length > 0 ? KEEP_SHAPE : KEEP_ABSENCE))})
    on conflict (path) do update set polygons = excluded.polygons, expires_at = excluded.expires_at
  `.execute(database);
}

/** Fetches as many as one round allows, in order. Each connection gives up at its first refusal. */
export async function fetchZones(poll: Poll, paths: string[]): Promise<void> {
  const waiting = [...paths];
  const fetchQueuedZones = async (): Promise<void> => {
    for (let path = waiting.shift(); path; path = waiting.shift()) await fetchZone(poll, path);
  };
  await waitAtMost(ROUND_TIMEOUT, Promise.allSettled(Array.from({length: CONNECTIONS}, fetchQueuedZones)));
  waiting.length = 0;
}
