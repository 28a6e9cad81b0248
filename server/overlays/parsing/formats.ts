import {MOST_FEED_BYTES} from '@skyperch/server/overlays/polling/download';
import {unzipSync} from 'fflate';
import {z} from 'zod';

export const collectionSchema = z.object({features: z.array(z.unknown())});

export function readText(body: Uint8Array): string {
  return new TextDecoder().decode(body);
}

/** A text product, without the control bytes and carriage returns of the wire. */
export function readBulletin(body: Uint8Array): string {
  return readText(body)
    .replace(/\r{1,2}\n|\r/g, '\n')
    .replace(/[^\P{Cc}\n\t]/gu, '')
    .trim();
}

export function readJson<Value>(body: Uint8Array, schema: z.ZodType<Value>): Value {
  return schema.parse(JSON.parse(readText(body)));
}

/** The KML document inside a KMZ file, whatever its name. */
export function readKmz(body: Uint8Array): string {
  let found = 0;
  const [document] = Object.values(unzipSync(body, {filter: file => /\.kml$/i.test(file.name) && file.originalSize <= MOST_FEED_BYTES && ++found === 1}));
  if (found === 0) throw new Error(`The KMZ file holds no KML document of at most ${MOST_FEED_BYTES} bytes`);
  const text = readText(document);
  if (!text.includes('</kml>')) throw new Error('The KML document is cut short');
  return text;
}
