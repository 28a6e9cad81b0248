import {hazardRank} from '@skyperch/domain/layers/hazardColors';
import {instantSchema, SECOND} from '@skyperch/domain/time';
import {NWS_API} from '@skyperch/server/overlays/feeds/alerts/links';
import {applyFollowUps, parseMessage, type Message} from '@skyperch/server/overlays/feeds/alerts/message';
import {fetchZones, loadZones, zonePaths} from '@skyperch/server/overlays/feeds/alerts/zones';
import {optional} from '@skyperch/server/overlays/parsing/fields';
import {collectionSchema, readJson} from '@skyperch/server/overlays/parsing/formats';
import {parseEach, parseRecords} from '@skyperch/server/overlays/parsing/records';
import type {Feed, Parsed, Poll, Snapshot} from '@skyperch/server/overlays/polling/feed';
import {joinPolygons} from '@skyperch/server/overlays/shapes/joinPolygons';

const listSchema = collectionSchema.extend({updated: optional(instantSchema)});

function joinPieces(first: Message, second: Message): Message {
  return {
    ...first,
    key: `${first.key} ${second.key}`,
    validFrom: Math.max(first.validFrom, second.validFrom),
    zones: [...first.zones, ...second.zones],
    sections: [...first.sections, ...second.sections],
    properties: {
      ...first.properties,
      office: 'NWS Storm Prediction Center',
      area: `${first.properties.area}; ${second.properties.area}`,
      startsAt: [first.properties.startsAt, second.properties.startsAt].sort()[0],
    },
  };
}

/** Each office sends its own counties of a watch. The pieces that end together become one feature. */
function joinWatches(messages: Message[]): Message[] {
  const joined = new Map<string, Message>();
  for (const message of messages.toSorted((a, b) => a.key.localeCompare(b.key))) {
    const isPiece = message.isWatchPiece && !message.shape;
    const group = isPiece ? `${message.series} ${message.validTo}` : message.key;
    const others = joined.get(group);
    joined.set(group, others && isPiece ? joinPieces(others, message) : message);
  }
  return [...joined.values()];
}

/** Draws each alert with the zone shapes at hand. One that still lacks some counts as skipped. */
async function placeAlerts(poll: Poll, alerts: Parsed<Message>): Promise<Parsed & {unknownZones: string[]}> {
  const paths = alerts.records.map(alert => (alert.shape ? [] : zonePaths(alert.zones)));
  const zones = await loadZones(poll, paths.flat());
  let incomplete = 0;
  const {records, skipped} = await parseRecords(alerts.records, (alert, index) => {
    if (alert.shape) return {...alert, shape: alert.shape};
    const shapes = paths[index].map(path => zones.get(path) ?? []).filter(polygons => polygons.length > 0);
    if (shapes.length < Math.max(paths[index].length, 1)) incomplete++;
    return shapes.length > 0 ? {...alert, shape: joinPolygons(shapes.flat())} : undefined;
  });
  return {records, skipped: alerts.skipped + skipped + incomplete, unknownZones: [...new Set(paths.flat())].filter(path => !zones.has(path))};
}

async function readActiveAlerts(poll: Poll): Promise<Snapshot> {
  const {features, updated: dataTime} = readJson(await poll.download(`${NWS_API}/alerts/active?status=actual`), listSchema);
  const {records: messages, skipped} = await parseEach(features, parseMessage);
  const urgentFirst = joinWatches(applyFollowUps(messages)).sort((a, b) => hazardRank(a.properties.event) - hazardRank(b.properties.event));
  const alerts = {records: urgentFirst, skipped};
  const {unknownZones, ...placed} = await placeAlerts(poll, alerts);

  const withNewZones = async (): Promise<Snapshot> => {
    await fetchZones(poll, unknownZones);
    return {...(await placeAlerts(poll, alerts)), dataTime};
  };
  return {...placed, dataTime, followUp: unknownZones.length > 0 ? withNewZones : undefined};
}

export const ACTIVE_ALERTS: Feed = {name: 'alerts', layerIds: ['warnings', 'watches', 'advisories'], interval: 30 * SECOND, lists: 'present', read: readActiveAlerts};
