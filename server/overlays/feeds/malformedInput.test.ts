import {TEST_START_TIME} from '@skyperch/dev/clock';
import {FEED_ADDRESSES} from '@skyperch/dev/noaa/feeds/addresses';
import {writeZone} from '@skyperch/dev/noaa/feeds/alerts';
import {writeProbSevere} from '@skyperch/dev/noaa/feeds/probSevere';
import {createFeedFiles} from '@skyperch/dev/noaa/feeds/simulatedFeeds';
import {createStations, writeCache, writeMetar, writeTaf} from '@skyperch/dev/noaa/feeds/stations';
import {readFeed} from '@skyperch/dev/testing/readFeed';
import {overlayFeatureSchema, type Shape} from '@skyperch/domain/overlays/overlay';
import {parseZone} from '@skyperch/server/overlays/feeds/alerts/zones';
import {FEEDS} from '@skyperch/server/overlays/feeds/feeds';
import {parseProbSevere} from '@skyperch/server/overlays/feeds/probSevere';
import type {Feed, FeedRecord} from '@skyperch/server/overlays/polling/feed';
import fc from 'fast-check';
import {unzipSync, zipSync} from 'fflate';
import {gunzipSync, gzipSync} from 'node:zlib';
import {describe, expect, test} from 'vitest';

type Mutate = (text: string) => string;

const NOW = Date.parse(TEST_START_TIME);
const RUN_OPTIONS = {seed: 20270506, numRuns: 30};
const INVALID_TOKENS = ['', 'null', '[]', '{}', '"x"', '-1', '0', '1e999', '9'.repeat(400), 'NaN', '__proto__', '\u0000', '<', '"', ',', '\n'];

const fractionArbitrary = fc.noBias(fc.nat(9999)).map(value => value / 10_000);
const editsArbitrary = fc.array(fc.record({position: fractionArbitrary, token: fc.constantFrom(...INVALID_TOKENS), pattern: fc.constantFrom(/[\d.]+/g, /\w+|\W/g)}), {
  minLength: 1,
  maxLength: 3,
});

/** Replaces the match of `pattern` at each relative `position` with `token`. */
function applyEdits(original: string, edits: {position: number; token: string; pattern: RegExp}[]) {
  return edits.reduce((text, {position, token, pattern}) => {
    const matches = [...text.matchAll(pattern)];
    const match = matches.at(Math.floor(position * matches.length));
    return match ? text.slice(0, match.index) + token + text.slice(match.index + match[0].length) : text;
  }, original);
}

const stations = createStations(8);
const validBodies = new Map<string, string | Uint8Array | undefined>([
  [FEED_ADDRESSES.metars, writeCache(stations.map(station => writeMetar(station, NOW)))],
  [FEED_ADDRESSES.tafs, writeCache(stations.map(station => writeTaf(station, NOW)))],
]);

function getValidBody(address: string) {
  if (!validBodies.has(address)) validBodies.set(address, createFeedFiles(NOW, address, new URLSearchParams())[address]?.());
  return validBodies.get(address);
}

/** Mutates the text inside gzip and KMZ containers, so that the mutation reaches the parser. */
function getMutatedBody(address: string, mutate: Mutate) {
  const body = getValidBody(address);
  if (body === undefined) return undefined;
  if (typeof body === 'string') return mutate(body);
  if (address.endsWith('.gz')) return gzipSync(mutate(gunzipSync(body).toString()));
  return zipSync({'feed.kml': Buffer.from(mutate(Buffer.from(unzipSync(body)['feed.kml']).toString()))});
}

/** A parser may reject malformed input, but a TypeError or RangeError means that it crashed. */
function expectDeliberateError(error: Error) {
  expect(['Error', 'SyntaxError', 'ZodError', 'ParseError']).toContain(error.name);
  return {records: []};
}

async function readMutatedFeed(feed: Feed, mutate: Mutate): Promise<FeedRecord[]> {
  return (await readFeed(feed, NOW, address => getMutatedBody(address, mutate)).catch(expectDeliberateError)).records;
}

function isOnEarth({coordinates}: Pick<Shape, 'coordinates'>) {
  return coordinates.flat(3).every((degrees, index) => Math.abs(degrees) <= (index % 2 === 0 ? 180 : 90));
}

function isValidFeature(shape: Shape, properties: object) {
  return isOnEarth(shape) && overlayFeatureSchema.shape.properties.safeParse(properties).success;
}

// All outlook feeds share one parser.
describe.each(FEEDS.filter(feed => !feed.variable || feed.name === 'outlook-day1-tornado'))('$name', feed => {
  test('corrupted input yields valid features or a deliberate error', async () => {
    const property = fc.asyncProperty(editsArbitrary, async edits => {
      const records = await readMutatedFeed(feed, text => applyEdits(text, edits));

      expect(records.filter(({shape, properties}) => !isValidFeature(shape, properties))).toEqual([]);
    });
    await fc.assert(property, RUN_OPTIONS);
  });

  test('truncated input never changes the position or time of a feature', async () => {
    const getPlacement = ({shape, validFrom}: FeedRecord) => JSON.stringify([shape, validFrom]);
    const expected = new Set((await readFeed(feed, NOW, getValidBody)).records.map(getPlacement));
    expect(expected.size).toBeGreaterThan(0);

    const property = fc.asyncProperty(fractionArbitrary, async fraction => {
      const records = await readMutatedFeed(feed, text => text.slice(0, fraction * text.length));

      expect(records.map(getPlacement).filter(placement => !expected.has(placement))).toEqual([]);
    });
    await fc.assert(property, RUN_OPTIONS);
  });
});

test('a corrupted ProbSevere file yields valid features or a deliberate error', async () => {
  const body = writeProbSevere(NOW);
  const property = fc.asyncProperty(editsArbitrary, async edits => {
    const {records} = await parseProbSevere(Buffer.from(applyEdits(body, edits))).catch(expectDeliberateError);

    expect(records.filter(({geometry, properties}) => !isValidFeature(geometry, properties))).toEqual([]);
  });
  await fc.assert(property, RUN_OPTIONS);
});

test('a corrupted zone yields valid polygons or none', () => {
  fc.assert(
    fc.property(editsArbitrary, edits => isOnEarth({coordinates: parseZone(Buffer.from(applyEdits(writeZone(88, 243), edits)))})),
    RUN_OPTIONS,
  );
});
