import {HOUR, toIsoTime} from '@skyperch/domain/time';
import {NWS_API, ownLink} from '@skyperch/server/overlays/feeds/alerts/links';
import {applyFollowUps, parseMessage} from '@skyperch/server/overlays/feeds/alerts/message';
import {HISTORY_SPAN} from '@skyperch/server/overlays/history/features';
import {optional} from '@skyperch/server/overlays/parsing/fields';
import {collectionSchema, readJson} from '@skyperch/server/overlays/parsing/formats';
import {parseEach, parseRecords} from '@skyperch/server/overlays/parsing/records';
import type {Feed, Poll, Snapshot} from '@skyperch/server/overlays/polling/feed';
import {z} from 'zod';

const STORM_WARNINGS = ['Tornado Warning', 'Severe Thunderstorm Warning', 'Flash Flood Warning', 'Special Marine Warning'];
const MOST_PAGES = 12;
/** Reaches back to the warnings that were still in force at the last reading. */
const OVERLAP = 3 * HOUR;

const pageSchema = collectionSchema.extend({pagination: optional(z.object({next: z.string()}))});

async function downloadSince({download}: Poll, start: number): Promise<unknown[]> {
  const pages: unknown[][] = [];
  let address: string | undefined = `${NWS_API}/alerts?status=actual&event=${STORM_WARNINGS.join()}&start=${toIsoTime(start).slice(0, 19)}Z`;
  while (address && pages.length < MOST_PAGES) {
    const page: z.infer<typeof pageSchema> = readJson(await download(address), pageSchema);
    pages.push(page.features);
    address = page.features.length > 0 ? ownLink(page.pagination?.next, /^\/alerts$/)?.href : undefined;
  }
  return pages.flat();
}

async function readPastWarnings(poll: Poll): Promise<Snapshot> {
  const {now, lastDataTime = 0} = poll;
  const messages = await parseEach(await downloadSince(poll, Math.max(lastDataTime - OVERLAP, now - HISTORY_SPAN)), parseMessage);
  const ended = await parseRecords(applyFollowUps(messages.records), ({shape, ...message}) => (shape && message.validTo <= now ? {...message, shape} : undefined));
  return {records: ended.records, skipped: messages.skipped + ended.skipped, dataTime: now};
}

/** Fills in the storm warnings that came and went while no server was polling. What is still in force is left to the active list. */
export const PAST_WARNINGS: Feed = {name: 'past-warnings', layerIds: [], interval: HOUR, lists: 'recent', read: readPastWarnings};
