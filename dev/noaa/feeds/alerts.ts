import {FEED_ADDRESSES} from '@skyperch/dev/noaa/feeds/addresses';
import {createPolygon, formatTimestamp, padNumber, writeCollection, type FeedFiles} from '@skyperch/dev/noaa/feeds/writing';
import {lengthOf, movedBy, offsetFrom, turned, type Offset} from '@skyperch/dev/noaa/scene/plane';
import {stormsAt, type Storm} from '@skyperch/dev/noaa/scene/weather';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {createRange, RADIANS_PER_DEGREE} from '@skyperch/domain/numbers';
import {floorTime, HOUR, MINUTE, toIsoTime} from '@skyperch/domain/time';
import {KILOMETERS_PER_NAUTICAL_MILE} from '@skyperch/domain/units';
import type {Polygon} from 'geojson';

const WARNING_DURATION = 45 * MINUTE;
const UPDATE_STEP = 15 * MINUTE;
const ZONE_DEGREES = 0.4;

const TORNADO = {event: 'Tornado Warning', code: 'TO.W', parameters: {tornadoDetection: ['RADAR INDICATED'], maxHailSize: ['2.00']}};
const EMERGENCY = {...TORNADO, parameters: {tornadoDetection: ['OBSERVED'], tornadoDamageThreat: ['CATASTROPHIC'], maxHailSize: ['2.75']}};
const THUNDERSTORM = {event: 'Severe Thunderstorm Warning', code: 'SV.W', parameters: {maxHailSize: ['1.50'], maxWindGust: ['60 MPH']}};
const FLASH_FLOOD = {event: 'Flash Flood Warning', code: 'FF.W', parameters: {}};

const ZONE_ALERTS = [
  {event: 'Tornado Watch', code: 'TO.A', center: {lat: 36.4, lon: -97.3}, radii: {east: 200, north: 300}},
  {event: 'Severe Thunderstorm Watch', code: 'SV.A', center: {lat: 31.9, lon: -99.5}, radii: {east: 220, north: 230}},
  {event: 'Red Flag Warning', code: 'FW.W', center: {lat: 33.5, lon: -108}, radii: {east: 110, north: 140}},
  {event: 'Dense Fog Advisory', code: 'FG.Y', center: {lat: 36.8, lon: -120.2}, radii: {east: 70, north: 70}},
  {event: 'Wind Advisory', code: 'WI.Y', center: {lat: 45, lon: -94}, radii: {east: 230, north: 170}},
];

export interface AlertOptions {
  id: string;
  event: string;
  /** The action, office, phenomenon, significance and number of its VTEC, as in "NEW.KOUN.TO.W.0012". */
  vtec: string;
  sent: number;
  ends: number;
  geometry?: Polygon;
  /** As in "county/OKC027". */
  zones?: string[];
  references?: string[];
  parameters?: Record<string, string[]>;
  /** Any other fields, as the agency names them. */
  fields?: object;
}

export function writeAlert({id, event, vtec, sent, ends, geometry, zones = [], references = [], parameters, fields}: AlertOptions): object {
  const properties = {
    id,
    event,
    status: 'Actual',
    messageType: vtec.startsWith('CON') ? 'Update' : 'Alert',
    sent: toIsoTime(sent),
    expires: toIsoTime(ends),
    ends: toIsoTime(ends),
    senderName: 'NWS Norman OK',
    areaDesc: 'Alder; Bluestem; Cottonwood',
    headline: `${event} issued by NWS Norman OK`,
    description: `This ${event.toLowerCase()} is simulated.\n\nSOURCE...Radar indicated.\n\nIMPACT...Expect damage to roofs, siding and trees, and hazardous\ntravel.`,
    instruction: 'Stay weather aware, and be ready to move to a sturdy building.',
    affectedZones: zones.map(zone => `https://${FEED_ADDRESSES.zones}${zone}`),
    references: references.map(identifier => ({identifier})),
    parameters: {VTEC: [`/O.${vtec}.000000T0000Z-${formatTimestamp(ends, 2, 8)}T${formatTimestamp(ends, 8, 12)}Z/`], ...parameters},
  };
  return {geometry: geometry ?? null, properties: {...properties, ...fields}};
}

/** The warning and its updates, each of which trims off what the storm has passed. */
function createWarningMessages(storm: Storm, issued: number): AlertOptions[] {
  const hour = Math.floor((issued - storm.bornAt) / HOUR);
  const number = 1 + ((storm.id * 6 + hour) % 999);
  const {event, code, parameters} = storm.strength > 0.9 ? [THUNDERSTORM, THUNDERSTORM, TORNADO, storm.id % 3 ? TORNADO : EMERGENCY, FLASH_FLOOD][hour] : THUNDERSTORM;
  const bearing = Math.atan2(storm.motion.north, storm.motion.east);
  const motion = `${toIsoTime(issued)}...storm...${padNumber(270 - bearing / RADIANS_PER_DEGREE, 3)}DEG...${Math.round(lengthOf(storm.motion) / KILOMETERS_PER_NAUTICAL_MILE)}KT`;
  const ids = createRange(0, 2).map(update => `urn:simulated:${storm.id}.${hour}.${update}`);
  return ids.map((id, update) => {
    const [rear, halfWidth] = [-18 + 14 * update, 15 + 2 * update];
    const corners = [
      [rear, -halfWidth],
      [52, -25],
      [58, 25],
      [rear, halfWidth],
      [rear, -halfWidth],
    ];
    return {
      id,
      event,
      vtec: `${update ? 'CON' : 'NEW'}.KOUN.${code}.${padNumber(number, 4)}`,
      sent: issued + update * UPDATE_STEP,
      ends: issued + WARNING_DURATION,
      geometry: createPolygon(corners.map(([east, north]) => movedBy(storm.center, turned({east, north}, bearing)))),
      references: ids.slice(0, update),
      parameters: {...parameters, eventMotionDescription: [motion]},
    };
  });
}

/** A severe storm is warned once an hour, each at its own minute. */
function listWarnings(from: number, to: number): AlertOptions[] {
  const warnings = createRange(floorTime(from, HOUR) - HOUR, to, HOUR).flatMap(hour =>
    stormsAt(hour).flatMap((_, index) => {
      const issued = hour + ((index * 22) % 60) * MINUTE;
      const storm = stormsAt(issued)[index];
      return storm.strength > 0.6 ? createWarningMessages(storm, issued) : [];
    }),
  );
  return warnings.filter(({sent}) => sent >= from && sent <= to);
}

/** The made-up zones are the cells of a grid, and their ids give row and column. */
function listZonesWithin(center: LatLon, radii: Offset): string[] {
  const listNearbyIndexes = (degrees: number): number[] => createRange(-12, 12).map(step => Math.round(degrees / ZONE_DEGREES) + step);
  return listNearbyIndexes(center.lat).flatMap(row =>
    listNearbyIndexes(-center.lon).flatMap(column => {
      const {east, north} = turned(offsetFrom(center, {lat: row * ZONE_DEGREES, lon: -column * ZONE_DEGREES}), 0.4);
      return (east / radii.east) ** 4 + (north / radii.north) ** 4 < 1 ? `forecast/Z${padNumber(row, 3)}${padNumber(column, 3)}` : [];
    }),
  );
}

export function writeZone(row: number, column: number): string {
  const corners = [
    [-0.5, 0.5],
    [-0.5, -0.5],
    [0.5, -0.5],
    [0.5, 0.5],
    [-0.5, 0.5],
  ];
  return JSON.stringify({type: 'Feature', geometry: createPolygon(corners.map(([up, left]) => ({lat: (row + up) * ZONE_DEGREES, lon: -(column + left) * ZONE_DEGREES})))});
}

function listActiveAlerts(now: number): AlertOptions[] {
  const sent = floorTime(now, 6 * HOUR) - 3 * HOUR;
  const zoneAlerts = ZONE_ALERTS.map(({event, code, center, radii}, index) => {
    const vtec = `NEW.KOUN.${code}.${padNumber(1 + ((sent / HOUR + index) % 600), 4)}`;
    return {id: `urn:simulated:${vtec}`, event, vtec, sent, ends: sent + 10 * HOUR, zones: listZonesWithin(center, radii)};
  });
  return [...listWarnings(now - UPDATE_STEP + 1, now), ...zoneAlerts];
}

export function createAlertFiles(now: number, address: string, query: URLSearchParams): FeedFiles {
  const writeAlertList = (alerts: AlertOptions[]): string => writeCollection(alerts.map(writeAlert), {updated: toIsoTime(floorTime(now, MINUTE))});
  const zone = /\/zones\/forecast\/Z(\d{3})(\d{3})$/.exec(address);
  return {
    [FEED_ADDRESSES.alerts]: () => writeAlertList(listActiveAlerts(now)),
    [FEED_ADDRESSES.pastAlerts]: () => writeAlertList(listWarnings(Date.parse(query.get('start') ?? '') || now - HOUR, now)),
    ...(zone && {[address]: () => writeZone(Number(zone[1]), Number(zone[2]))}),
  };
}
