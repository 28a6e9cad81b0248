import {wrapLongitude} from '@skyperch/domain/geo/coordinates';
import type {PropertiesOf} from '@skyperch/domain/overlays/overlay';
import {HOUR, MINUTE} from '@skyperch/domain/time';
import {dayTimeNear, findWrittenTime} from '@skyperch/server/overlays/parsing/dates';
import {readBulletin} from '@skyperch/server/overlays/parsing/formats';
import {parseRecords} from '@skyperch/server/overlays/parsing/records';
import type {Feed, FeedRecord, Poll, Snapshot} from '@skyperch/server/overlays/polling/feed';
import type {Position} from 'geojson';

const ADDRESS = 'https://tgftp.nws.noaa.gov/data/raw/as/asus02.kwbc.cod.sus.txt';
/** Analyses come every three hours, about 90 minutes late. This bridges one that is missed. */
const LIFETIME = 8 * HOUR;

const FRONTS: Record<string, Omit<PropertiesOf<'front'>, 'kind'>> = {
  COLD: {front: 'cold', title: 'Cold Front'},
  WARM: {front: 'warm', title: 'Warm Front'},
  STNRY: {front: 'stationary', title: 'Stationary Front'},
  OCFNT: {front: 'occluded', title: 'Occluded Front'},
  TROF: {front: 'trough', title: 'Trough'},
};

interface Entry {
  keyword: string;
  numbers: string[];
}

/** Tenths of a degree: 3961069 is 39.6 N, 106.9 W. A minus sign means south. */
function parsePoint(digits: string): Position {
  if (!/^-?\d{7}$/.test(digits)) throw new Error(`${digits} is not a point`);
  return [wrapLongitude(-Number(digits.slice(-4)) / 10), Number(digits.slice(0, -4)) / 10];
}

/** Lines wrap anywhere, so only the keywords divide the text. A list of centers gives an entry for each position, with its pressure if it has one. */
function splitEntries(text: string): Entry[] {
  const [, ...parts] = text.split(/\b(HIGHS|LOWS|COLD|WARM|STNRY|OCFNT|TROF)\b/);
  return parts.flatMap((keyword, index) => {
    if (index % 2 === 1) return [];
    const numbers: string[] = parts[index + 1].match(/-?\d+/g) ?? [];
    if (keyword in FRONTS) return [{keyword, numbers}];
    const isPressure = (position: number): boolean => /^\d{3,4}$/.test(numbers[position]);
    return numbers.flatMap((number, position) => (isPressure(position) ? [] : [{keyword, numbers: isPressure(position - 1) ? [number, numbers[position - 1]] : [number]}]));
  });
}

function parseEntry({keyword, numbers}: Entry): Pick<FeedRecord, 'shape' | 'properties'> {
  if (keyword in FRONTS) return {shape: {type: 'LineString', coordinates: numbers.map(parsePoint)}, properties: {kind: 'front', ...FRONTS[keyword]}};
  const center = keyword === 'HIGHS' ? ({center: 'high', title: 'High Pressure'} as const) : ({center: 'low', title: 'Low Pressure'} as const);
  return {shape: {type: 'Point', coordinates: parsePoint(numbers[0])}, properties: {kind: 'pressure-center', ...center, pressureHpa: Number(numbers[1]) || undefined}};
}

async function readSurfaceAnalysis({download, now}: Poll): Promise<Snapshot> {
  const text = readBulletin(await download(ADDRESS)).toUpperCase();
  const valid = /VALID\s+\d\d(\d{4})Z/.exec(text);
  const entries = splitEntries(text.slice(valid?.index, Math.max(text.indexOf('$$'), 0)));
  if (!valid || entries.length === 0) throw new Error('The surface bulletin lacks its valid time, its entries or its end');

  const dataTime = dayTimeNear(valid[1], findWrittenTime(text) ?? now);
  const common = {layerId: 'surface-analysis', series: 'analysis', validFrom: dataTime, validTo: dataTime + LIFETIME};
  return {...(await parseRecords(entries, (entry, index) => ({...common, key: `${dataTime} ${index}`, ...parseEntry(entry)}))), dataTime};
}

export const SURFACE_ANALYSIS: Feed = {name: 'surface-analysis', layerIds: ['surface-analysis'], interval: 15 * MINUTE, lists: 'present', read: readSurfaceAnalysis};
