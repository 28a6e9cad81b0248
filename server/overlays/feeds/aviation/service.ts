import {readJson, readText} from '@skyperch/server/overlays/parsing/formats';
import {MOST_FEED_BYTES} from '@skyperch/server/overlays/polling/download';
import type {Poll} from '@skyperch/server/overlays/polling/feed';
import {XMLParser} from 'fast-xml-parser';
import {promisify} from 'node:util';
import {gunzip} from 'node:zlib';
import {z} from 'zod';

const HOST = 'https://aviationweather.gov';
const GZIP_FIRST_BYTE = 0x1f;
const xmlParser = new XMLParser({ignoreAttributes: false, attributeNamePrefix: '', parseTagValue: false, isArray: name => name === 'sky_condition'});

/** The data API answers 204, with no body, when it has nothing. */
export async function downloadList({download}: Poll, product: string, parameters = ''): Promise<unknown[]> {
  const body = await download(`${HOST}/api/data/${product}?format=json${parameters}`);
  return body.length === 0 ? [] : readJson(body, z.array(z.unknown()));
}

/** The XML of each record in a cache file. They are parsed one at a time, so that a broken one spoils no other and requests get their turn. */
export async function downloadCache({download}: Poll, element: 'METAR' | 'TAF'): Promise<string[]> {
  const body = await download(`${HOST}/data/cache/${element.toLowerCase()}s.cache.xml.gz`);
  // If the host labels the file with `Content-Encoding: gzip`, fetch has already decompressed it.
  const text = readText(body[0] === GZIP_FIRST_BYTE ? await promisify(gunzip)(body, {maxOutputLength: MOST_FEED_BYTES}) : body);
  const [, ...records] = text.split(`<${element}>`);
  if (records.length === 0 || !text.includes('</response>')) throw new Error(`The ${element} cache is empty or cut short`);
  return records.map(record => record.split(`</${element}>`)[0]);
}

export function parseCacheRecord<Value>(xml: string, schema: z.ZodType<Value>): Value {
  return schema.parse(xmlParser.parse(xml));
}
