import {FEED_ADDRESSES} from '@skyperch/dev/noaa/feeds/addresses';
import {createOval, createPolygon, formatAscTime, formatTimestamp, padNumber, writeCollection, writeKmz, type FeedFiles} from '@skyperch/dev/noaa/feeds/writing';
import {chance} from '@skyperch/dev/noaa/scene/curves';
import {stormsAt} from '@skyperch/dev/noaa/scene/weather';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {createRange} from '@skyperch/domain/numbers';
import {DAY, floorTime, HOUR, MINUTE} from '@skyperch/domain/time';

const CATEGORIES = ['TSTM', 'MRGL', 'SLGT', 'ENH', 'MDT'];
const PROBABILITIES = ['0.05', '0.15', '0.30', 'CIG1'];
const OUTLOOKS: {center: LatLon; files: Record<string, string[]>}[] = [
  {center: {lat: 35, lon: -97.5}, files: {cat: CATEGORIES, torn: ['0.02', '0.05', '0.10', 'CIG1', '0.15', 'CIG2'], hail: [...PROBABILITIES, 'CIG2'], wind: PROBABILITIES}},
  {center: {lat: 36, lon: -90}, files: {cat: CATEGORIES.slice(0, 4), torn: ['0.02', '0.05'], hail: PROBABILITIES.slice(0, 2), wind: PROBABILITIES}},
  {center: {lat: 36.5, lon: -82}, files: {cat: CATEGORIES.slice(0, 3), prob: PROBABILITIES.slice(0, 2)}},
];

/** Each area lies inside the one before. */
export function writeOutlook(labels: string[], center: LatLon, issued: number, day = 1): string {
  const start = issued + (day - 1) * DAY;
  const times = {ISSUE: formatTimestamp(issued, 0, 12), VALID: formatTimestamp(start, 0, 12), EXPIRE: formatTimestamp(start + DAY, 0, 12)};
  return writeCollection(
    labels.map((LABEL, index) => ({geometry: createPolygon(createOval(center, {east: 540 * 0.7 ** index, north: 950 * 0.76 ** index})), properties: {DN: 2, LABEL, ...times}})),
  );
}

export function writeDiscussion(number: string, issued: number, outline: LatLon[]): string {
  return `ACUS11 KWNS ${formatTimestamp(issued, 6, 12)}

Mesoscale Discussion ${number}
NWS Storm Prediction Center Norman OK
${formatTimestamp(issued, 8, 12)} UTC ${formatAscTime(issued).replace(/\S+:\S+ /, '')}

Areas affected...western Oklahoma and northwest Texas

Concerning...Severe potential...Tornado Watch likely

Valid ${formatTimestamp(issued, 6, 12)}Z - ${formatTimestamp(issued + 5 * HOUR, 6, 12)}Z

Probability of Watch Issuance...80 percent

SUMMARY...Supercells along the dryline will bring very large hail
and a few tornadoes over the next several hours.

DISCUSSION...This discussion is simulated. Storms are moving into
air with 3000 J/kg of MLCAPE and 50 kt of effective shear.

LAT...LON   ${outline.map(({lat, lon}) => padNumber(lat * 100, 4) + padNumber(-lon * 100, 4).slice(-4)).join(' ')}
`;
}

export function writeStormReports(tornadoes: string[], wind: string[], hail: string[]): string {
  return Object.entries({F_Scale: tornadoes, Speed: wind, Size: hail})
    .flatMap(([size, rows]) => [`Time,${size},Location,County,State,Lat,Lon,Comments`, ...rows])
    .join('\n');
}

function writeReportsBetween(start: number, end: number): string {
  const writeRows = (salt: number, probability: number, size: (strength: number) => string | number, remark: string): string[] =>
    createRange(start, end, 20 * MINUTE).flatMap(time =>
      stormsAt(time)
        .filter(storm => storm.strength > 0.7 && chance(time / MINUTE + storm.id, salt) < probability)
        .map(({center, strength}) =>
          [
            formatTimestamp(time, 8, 12),
            size(strength),
            '3 NW Bluestem',
            'Alder',
            center.lat > 37 ? 'KS' : center.lat > 34 ? 'OK' : 'TX',
            center.lat.toFixed(2),
            center.lon.toFixed(2),
            remark,
          ].join(),
        ),
    );
  return writeStormReports(
    writeRows(0, 0.04, () => 'UNK', 'Simulated report of a cone tornado over open country.'),
    writeRows(1, 0.12, strength => Math.round(75 * strength), 'Simulated gust at a mesonet station.'),
    writeRows(2, 0.2, strength => 25 * Math.round(9 * strength ** 2), 'Simulated report from a spotter.'),
  );
}

export function createStormPredictionFiles(now: number): FeedFiles {
  const issued = floorTime(now, 2 * HOUR) - 2 * HOUR;
  const number = padNumber(1 + ((issued / (2 * HOUR)) % 2000), 4);
  const files: FeedFiles = {
    [FEED_ADDRESSES.discussionIndex]: () => writeKmz(`<name>SPC Active MDs as of ${formatAscTime(now)}</name><NetworkLink><name>MD ${number}</name></NetworkLink>`),
    [FEED_ADDRESSES.discussion(number)]: () => writeDiscussion(number, issued, createOval({lat: 35, lon: -98.6}, {east: 130, north: 240}, 14)),
  };
  OUTLOOKS.forEach((outlook, index) => {
    for (const [kind, labels] of Object.entries(outlook.files)) files[FEED_ADDRESSES.outlook(index + 1, kind)] = () => writeOutlook(labels, outlook.center, issued, index + 1);
  });
  const today = floorTime(now - DAY / 2, DAY) + DAY / 2;
  for (const start of createRange(today - 2 * DAY, today, DAY))
    files[FEED_ADDRESSES.stormReports(formatTimestamp(start, 2, 8))] = () => writeReportsBetween(start, Math.min(start + DAY - 1, now));
  return files;
}
