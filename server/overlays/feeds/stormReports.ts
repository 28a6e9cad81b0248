import type {PropertiesOf} from '@skyperch/domain/overlays/overlay';
import {DAY, floorTime, HOUR, MINUTE, toIsoTime} from '@skyperch/domain/time';
import {stampTime} from '@skyperch/server/overlays/parsing/dates';
import {knotsFromMph} from '@skyperch/server/overlays/parsing/fields';
import {readBulletin} from '@skyperch/server/overlays/parsing/formats';
import {joinParts, parseRecords} from '@skyperch/server/overlays/parsing/records';
import {allowMissing} from '@skyperch/server/overlays/polling/download';
import type {Feed, FeedRecord, Parsed, Poll, Snapshot} from '@skyperch/server/overlays/polling/feed';

type Report = PropertiesOf<'storm-report'>;

/** A report day runs from 12Z to 12Z. */
const DAY_START = 12 * HOUR;
const SECTION_HAZARDS: Record<string, Report['hazard']> = {f_scale: 'tornado', speed: 'wind', size: 'hail'};

function describeSize(hazard: Report['hazard'], size: string): Pick<Report, 'title' | 'rating' | 'gustKt' | 'hailInches'> {
  const amount = /^[EM]?\d{1,3}$/i.test(size) ? Number(size.replace(/\D/, '')) : undefined;
  if (hazard === 'hail') return {title: 'Hail Report', hailInches: amount && amount / 100};
  if (hazard === 'wind') return {title: 'Wind Report', gustKt: amount && knotsFromMph(amount)};
  return {title: 'Tornado Report', rating: /\d/.test(size) ? size : undefined};
}

/** Nothing is quoted, and places and remarks can hold commas, so the state and its two coordinates anchor the row. */
function parseReport(fields: string[], hazard: Report['hazard'], date: string): FeedRecord {
  const [clockTime, size, ...rest] = fields.map(field => field.trim());
  const isCoordinate = (index: number): boolean => /^-?\d{1,3}(\.\d+)?$/.test(rest[index]);
  const anchor = rest.findIndex((field, index) => index >= 2 && /^[A-Z]{2}$/i.test(field) && isCoordinate(index + 1) && isCoordinate(index + 2));
  if (anchor < 0 || !/^\d{4}$/.test(clockTime)) throw new Error('a report lacks its time or its position');
  if (rest.length <= anchor + 3) throw new Error('the row has no Comments field, so its longitude may be truncated');

  const [county, state, lat, lon] = rest.slice(anchor - 1);
  const time = stampTime(date + clockTime) + (clockTime < '1200' ? DAY : 0);
  return {
    layerId: 'storm-reports',
    key: `${time} ${hazard} ${size} ${rest.join()}`,
    series: date,
    validFrom: time,
    validTo: time + DAY,
    shape: {type: 'Point', coordinates: [Number(lon), Number(lat)]},
    properties: {
      kind: 'storm-report',
      ...describeSize(hazard, size),
      hazard,
      place: rest.slice(0, anchor - 1).join(', '),
      county,
      state,
      remarks: rest
        .slice(anchor + 3)
        .filter(Boolean)
        .join(', '),
    },
  };
}

function parseDay(body: Buffer, date: string): Promise<Parsed> {
  const [, ...sections] = readBulletin(body).split(/\bTime *, *(F_Scale|Speed|Size) *,.*/i);
  if (sections.length !== 6) throw new Error(`The storm reports of ${date} do not have their three sections`);
  const rows = [0, 2, 4].flatMap(index =>
    sections[index + 1]
      .split('\n')
      .filter(line => /\w/.test(line))
      .map(line => ({line, hazard: SECTION_HAZARDS[sections[index].toLowerCase()]})),
  );
  return parseRecords(rows, ({line, hazard}) => parseReport(line.split(','), hazard, date));
}

async function readStormReports({download, now}: Poll): Promise<Snapshot> {
  const rewrites: string[] = [];
  const days = [0, 1, 2].map(async daysBack => {
    const date = toIsoTime(floorTime(now - DAY_START, DAY) - daysBack * DAY)
      .slice(0, 10)
      .replaceAll('-', '');
    const body = await download(`https://www.spc.noaa.gov/climo/reports/${date.slice(2)}_rpts_filtered.csv`).catch(allowMissing);
    if (!body) return {records: [], skipped: 0};
    const parsed = await parseDay(body, date);
    rewrites.push(date);
    return parsed;
  });
  const joined = await joinParts(days);
  if (rewrites.length === 0) throw new Error('No day of storm reports could be read', {cause: joined.failure});
  // The files are undated, and a quiet day is no sign of a stale one.
  return {...joined, rewrites, dataTime: now};
}

export const STORM_REPORTS: Feed = {name: 'storm-reports', layerIds: ['storm-reports'], interval: 5 * MINUTE, lists: 'recent', read: readStormReports};
