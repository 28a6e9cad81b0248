import {corruptMessage, countDecodedValues} from '@skyperch/dev/testing/gribFuzzing';
import {samplePath} from '@skyperch/dev/testing/samples';
import {wrapLongitude} from '@skyperch/domain/geo/coordinates';
import {decodeRows} from '@skyperch/server/grib/decodeValues';
import {createGridProjection} from '@skyperch/server/grib/gridProjection';
import {readFields, type GribField} from '@skyperch/server/grib/readFields';
import {readdirSync, readFileSync} from 'node:fs';
import {gunzipSync} from 'node:zlib';
import {describe, expect, test} from 'vitest';

const SUFFIX = '.expected.json';

/** One field as ecCodes reads it. */
interface ExpectedField {
  field: number;
  discipline: number;
  category: number;
  number: number;
  ni: number;
  nj: number;
  missingCount: number;
  min: number;
  max: number;
  mean: number;
  sentinelCounts?: Record<string, number>;
  points: {i: number; j: number; lat: number; lon: number; value: number | null}[];
}

const sampleNames = ['mrms', 'model'].flatMap(directory =>
  readdirSync(samplePath(directory), {recursive: true, encoding: 'utf8'})
    .filter(name => name.endsWith(SUFFIX))
    .map(name => `${directory}/${name.slice(0, -SUFFIX.length)}`),
);

async function summarizeField(field: GribField, {points, sentinelCounts = {}}: ExpectedField) {
  const sentinels = Object.keys(sentinelCounts).map(Number);
  const summary = {min: Infinity, max: -Infinity, sum: 0, missingCount: 0, sentinelCounts: sentinels.map(() => 0), pointValues: [] as number[]};
  await decodeRows(field, (values, rowIndex) => {
    for (let index = 0; index < values.length; index++) {
      const value = values[index];
      if (Number.isNaN(value)) summary.missingCount++;
      else summary.sum += value;
      if (value < summary.min) summary.min = value;
      if (value > summary.max) summary.max = value;
      for (let sentinelIndex = 0; sentinelIndex < sentinels.length; sentinelIndex++) if (value === sentinels[sentinelIndex]) summary.sentinelCounts[sentinelIndex]++;
    }
    for (const [index, {i, j}] of points.entries()) if (j === rowIndex) summary.pointValues[index] = values[i];
  });
  return summary;
}

/** Allows for float32 rounding. */
function expectSameValue(actual: number, expected: number | null) {
  if (expected === null) expect(actual).toBeNaN();
  else expect(Math.abs(actual - expected)).toBeLessThanOrEqual(1e-6 * Math.max(1, Math.abs(expected)));
}

describe.each(sampleNames)('%s', name => {
  const bytes = readFileSync(samplePath(name));
  const fields = readFields(name.endsWith('.gz') ? gunzipSync(bytes) : bytes);
  const {fieldCount, messages} = JSON.parse(readFileSync(samplePath(name + SUFFIX), 'utf8')) as {fieldCount: number; messages: ExpectedField[]};

  test('has the headers that ecCodes reads', () => {
    expect(fields).toHaveLength(fieldCount);
    for (const {field, discipline, category, number, ni, nj} of messages) {
      expect(fields[field - 1].product.parameter).toBe(`${discipline}/${category}/${number}`);
      expect(fields[field - 1].grid).toMatchObject({width: ni, height: nj});
    }
  });

  test('has the values that ecCodes reads', async () => {
    for (const expected of messages) {
      const actual = await summarizeField(fields[expected.field - 1], expected);
      expect(actual.missingCount).toBe(expected.missingCount);
      expect(actual.sentinelCounts).toEqual(Object.values(expected.sentinelCounts ?? {}));
      expectSameValue(actual.min, expected.min);
      expectSameValue(actual.max, expected.max);
      expectSameValue(actual.sum / (expected.ni * expected.nj - actual.missingCount), expected.mean);
      expected.points.forEach(({value}, index) => expectSameValue(actual.pointValues[index], value));
    }
  });

  test('has the coordinates that ecCodes computes', () => {
    for (const {field, points} of messages) {
      const projection = createGridProjection(fields[field - 1].grid);
      for (const {i, j, lat, lon} of points) {
        expect(projection.toGround({column: i, row: j})).toEqual({lat: expect.closeTo(lat, 3), lon: expect.closeTo(wrapLongitude(lon), 3)});
        expect(projection.toGrid({lat, lon})).toEqual({column: expect.closeTo(i, 2), row: expect.closeTo(j, 2)});
      }
    }
  });
});

test.each(['model/nam.t00z.awp21100.tm00.grib2', 'model/sref.pds2.grib2', 'model/gdaswave.t00z.wcoast.0p16.f000.grib2', 'mrms/MRMS_EchoTop_18_00.50_20161015-133230.grib2'])(
  'the first message of %s decodes to its full size or is refused when corrupted',
  async name => {
    const bytes = readFileSync(samplePath(name));
    const message = bytes.subarray(0, bytes.readUInt32BE(12));
    const outcomes = new Set();
    for (let seed = 0; seed < 200; seed++) outcomes.add(await countDecodedValues(corruptMessage(message, seed)));
    expect(outcomes).toEqual(new Set([await countDecodedValues(message), 'refused']));
  },
);
