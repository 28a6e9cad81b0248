import {MINUTE, toIsoTime} from '@skyperch/domain/time';
import {dayTimeNear, findWrittenTime} from '@skyperch/server/overlays/parsing/dates';
import {readBulletin, readKmz} from '@skyperch/server/overlays/parsing/formats';
import {joinParts, parseRecords} from '@skyperch/server/overlays/parsing/records';
import type {Feed, FeedRecord, Poll, Snapshot} from '@skyperch/server/overlays/polling/feed';
import type {Position} from 'geojson';

const FOLDER = 'https://www.spc.noaa.gov/products/md';
const MOST_DISCUSSIONS = 30;

/** Hundredths of a degree, with the longitude's leading 1 left off: 36990273 is 36.99 N, 102.73 W. */
function parsePoint(digits: string): Position {
  if (digits.length !== 8) throw new Error(`${digits} is not a point`);
  const west = Number(digits.slice(4)) / 100;
  return [-(west < 40 ? west + 100 : west), Number(digits.slice(0, 4)) / 100];
}

function parseDiscussion(text: string, now: number): FeedRecord {
  const heading = /Mesoscale\s+Discussion\s+(\d{1,4})/i.exec(text);
  const valid = /Valid\s+(\d{6})Z\s*-\s*(\d{6})Z/i.exec(text);
  const points = /LAT\.\.\.LON([\d\s]+)/i.exec(text)?.[1].trim().split(/\s+/);
  if (!heading || !valid || !points || points[0] !== points.at(-1)) throw new Error('a discussion lacks its number, its times or a closed outline');

  // A field runs to a blank line or to the start of the next one.
  const fields = text
    .split('\n')
    .map(line => line.trim().replace(/\s+/g, ' '))
    .join('\n')
    .split(/\n\n|\n(?=Concerning\.|Valid \d|Probability of|DISCUSSION\.|MOST PROBABLE)/i);
  const field = (label: string): string | undefined =>
    fields
      .map(paragraph => paragraph.trim().replaceAll('\n', ' '))
      .find(paragraph => paragraph.toUpperCase().startsWith(`${label}...`))
      ?.slice(label.length + 3);
  const number = Number(heading[1]);
  const validFrom = dayTimeNear(valid[1], findWrittenTime(text) ?? now);
  const validTo = dayTimeNear(valid[2], validFrom);
  return {
    layerId: 'discussions',
    key: `${number} ${validFrom}`,
    series: String(number),
    validFrom,
    validTo,
    shape: {type: 'Polygon', coordinates: [points.map(parsePoint)]},
    properties: {
      kind: 'discussion',
      title: `Mesoscale Discussion ${number}`,
      number,
      endsAt: toIsoTime(validTo),
      area: field('AREAS AFFECTED'),
      concerning: field('CONCERNING'),
      summary: field('SUMMARY'),
      watchPercent: parseInt(field('PROBABILITY OF WATCH ISSUANCE') ?? '') || undefined,
      peakTornado: field('MOST PROBABLE PEAK TORNADO INTENSITY'),
      peakGust: field('MOST PROBABLE PEAK WIND GUST'),
      peakHail: field('MOST PROBABLE PEAK HAIL SIZE'),
    },
    sections: [{heading: 'Discussion', text: text.slice(heading.index)}],
  };
}

async function readDiscussions({download, now}: Poll): Promise<Snapshot> {
  const index = readKmz(await download(`${FOLDER}/ActiveMD.kmz`));
  // Only the numbers are taken from the index, and none of its links.
  const numbers = [...new Set(Array.from(index.matchAll(/\bMD ?(\d{4})\b/g), match => match[1]))].slice(0, MOST_DISCUSSIONS);
  const parts = numbers.map(async number => parseRecords([readBulletin(await download(`${FOLDER}/md${number}.txt`))], text => parseDiscussion(text, now)));
  return {...(await joinParts(parts)), dataTime: findWrittenTime(index) ?? now};
}

export const DISCUSSIONS: Feed = {name: 'discussions', layerIds: ['discussions'], interval: 2 * MINUTE, lists: 'present', read: readDiscussions};
