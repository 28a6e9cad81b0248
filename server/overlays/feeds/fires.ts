import {roundTo} from '@skyperch/domain/numbers';
import {fireSchema} from '@skyperch/domain/overlays/surfaceProperties';
import {DAY, HOUR} from '@skyperch/domain/time';
import {stampTime} from '@skyperch/server/overlays/parsing/dates';
import {numberField, optional} from '@skyperch/server/overlays/parsing/fields';
import {readBulletin} from '@skyperch/server/overlays/parsing/formats';
import {joinParts, parseRecords} from '@skyperch/server/overlays/parsing/records';
import type {Feed, FeedRecord, Parsed, Poll, Snapshot} from '@skyperch/server/overlays/polling/feed';
import {parse} from 'csv-parse/sync';
import {z} from 'zod';

const FOLDER = 'https://firms.modaps.eosdis.nasa.gov/data/active_fire';
const SATELLITE_FILES = {'NOAA-20': 'noaa-20-viirs-c2/csv/J1_VIIRS_C2', 'NOAA-21': 'noaa-21-viirs-c2/csv/J2_VIIRS_C2'};
const REGIONS = ['USA_contiguous_and_Hawaii', 'Alaska', 'Canada', 'Central_America'];

const detectionSchema = z.object({
  latitude: numberField,
  longitude: numberField,
  acq_date: z.iso.date(),
  acq_time: z.string().regex(/^\d{1,4}$/),
  confidence: optional(z.string().toLowerCase().pipe(fireSchema.shape.confidence.unwrap())),
  frp: optional(numberField.pipe(z.number().min(0).max(1e6))),
});

function parseDetection(row: unknown, satellite: string): FeedRecord {
  const {latitude, longitude, acq_date: date, acq_time: clockTime, confidence, frp} = detectionSchema.parse(row);
  const time = stampTime(date + clockTime.padStart(4, '0'));
  return {
    layerId: 'fires',
    // The regions overlap, so one detection can come in two files.
    key: `${satellite} ${time} ${latitude} ${longitude}`,
    rank: -(frp ?? 0),
    validFrom: time,
    validTo: time + DAY,
    shape: {type: 'Point', coordinates: [longitude, latitude]},
    properties: {kind: 'fire', title: 'Fire Detection', satellite, confidence, megawatts: frp && roundTo(frp, 1)},
  };
}

function parseFile(body: Buffer, satellite: string): Promise<Parsed> {
  // Nothing in these files is quoted, so a stray quote spoils one row and not all that follow.
  const [header = [], ...rows] = parse(readBulletin(body), {quote: false, trim: true, relaxColumnCount: true, skipRecordsWithEmptyValues: true});
  const columns = header.map(name => name.toLowerCase());
  const missing = Object.keys(detectionSchema.shape).filter(name => !columns.includes(name));
  if (missing.length > 0) throw new Error(`The fire list lacks the columns ${missing.join(', ')}`);

  return parseRecords(rows, row => {
    if (row.length !== columns.length) throw new Error(`a row has ${row.length} of ${columns.length} fields`);
    return parseDetection(Object.fromEntries(columns.map((name, index) => [name, row[index]])), satellite);
  });
}

function readFires({download}: Poll): Promise<Snapshot> {
  return joinParts(
    Object.entries(SATELLITE_FILES).flatMap(([satellite, file]) => REGIONS.map(async region => parseFile(await download(`${FOLDER}/${file}_${region}_24h.csv`), satellite))),
  );
}

export const FIRES: Feed = {name: 'fires', layerIds: ['fires'], interval: HOUR / 2, lists: 'recent', read: readFires};
