import {getRapAddress} from '@skyperch/dev/noaa/grids/rapFile';
import {memorySky} from '@skyperch/dev/noaa/sky';
import {startImageryServer} from '@skyperch/dev/testing/imageryServer';
import {samplePath} from '@skyperch/dev/testing/samples';
import {crossSectionVariableSchema} from '@skyperch/domain/analysis/crossSection';
import {createRange} from '@skyperch/domain/numbers';
import {MINUTE} from '@skyperch/domain/time';
import {readFields} from '@skyperch/server/grib/readFields';
import {describeStoredField} from '@skyperch/server/grids/model/storedFields';
import {readFileSync} from 'node:fs';
import {isDeepStrictEqual} from 'node:util';
import {beforeAll, describe, expect, test} from 'vitest';

const RUN_TIME = Date.parse('2018-09-17T00:00Z');
const RAP_SHAPED_PATH = samplePath('model/standin/STANDIN_rap.t00z.awp130pgrbf00.grib2');

// NAM grid nodes. Expected values are the ecCodes readings at these nodes.
const OKLAHOMA_CITY = 'lat=34.97906&lon=-97.63464';
const DENVER = 'lat=39.69928&lon=-105.1013';
const SEATTLE = 'lat=47.76396&lon=-122.08138';
const DENVER_TO_OKLAHOMA_CITY = 'line=39.69928,-105.1013,34.97906,-97.63464';

function createIndex(bytes) {
  const knownFields = ['HGT', 'TMP', 'RH', 'VVEL', 'UGRD', 'VGRD', 'PRES'].flatMap(name =>
    ['surface', ...createRange(100, 1000, 25)].map(level => describeStoredField(name, level)),
  );
  const lines = [];
  for (let offset = 0; offset < bytes.length;) {
    const messageLength = Number(bytes.readBigUInt64BE(offset + 8));
    for (const {product} of readFields(bytes.subarray(offset, offset + messageLength))) {
      const indexKey = knownFields.find(field => isDeepStrictEqual(field.product, product))?.indexKey ?? 'OTHER:other';
      lines.push(`${lines.length + 1}:${offset}:d=2018091700:${indexKey}:anl:`);
    }
    offset += messageLength;
  }
  return lines.join('\n');
}

describe.each([
  {name: 'the real NAM file', path: samplePath('model/nam.t00z.awp21100.tm00.grib2'), getIndex: createIndex, levelSpacing: 50},
  {name: 'the RAP-shaped file', path: RAP_SHAPED_PATH, getIndex: () => readFileSync(`${RAP_SHAPED_PATH}.idx`), levelSpacing: 25},
])('$name', ({path, getIndex, levelSpacing}) => {
  let server;
  const fetchJson = async url => (await server.get(url, 'pro')).json();

  beforeAll(async () => {
    const sky = memorySky();
    const bytes = readFileSync(path);
    const address = getRapAddress({runTime: RUN_TIME, forecastHour: 0});
    sky.put(address, bytes);
    sky.put(`${address}.idx`, getIndex(bytes));
    server = await startImageryServer(sky, {now: () => RUN_TIME + 55 * MINUTE});
    return server.close;
  });

  test('Denver’s sounding has no level below ground', async () => {
    const [ground, ...levelsAloft] = (await fetchJson(`/sounding?${DENVER}`)).levels;
    expect(Math.abs(ground.pressure - 818.6)).toBeLessThan(1);
    expect(levelsAloft.map(level => level.pressure)).toEqual(createRange(100, 800, levelSpacing).reverse());
  });

  test('Oklahoma City’s sounding has the model’s 2 m and 500 hPa values', async () => {
    const {levels} = await fetchJson(`/sounding?${OKLAHOMA_CITY}`);
    expect(levels[0].temperature).toBeCloseTo(28.67, 0);
    expect(levels.find(level => level.pressure === 500)).toMatchObject({height: expect.closeTo(5901.5, -1), temperature: expect.closeTo(-5.06, 0)});
  });

  test('Oklahoma City’s CAPE is within 8 percent of MetPy’s 1,864 J/kg for the NAM column', async () => {
    const {cape} = await fetchJson(`/sounding?${OKLAHOMA_CITY}`);
    expect(Math.abs(cape / 1864 - 1)).toBeLessThan(0.08);
  });

  test('Seattle’s 250 hPa wind is rotated from 272° on the grid to true north', async () => {
    const {levels} = await fetchJson(`/sounding?${SEATTLE}`);
    expect(levels.find(level => level.pressure === 250)).toMatchObject({windDirection: expect.closeTo(260.8, 0), windSpeed: expect.closeTo(68.8, 0)});
  });

  test('a cross-section ends on the model’s 500 hPa temperatures', async () => {
    const {pressures, values} = await fetchJson(`/xsection?${DENVER_TO_OKLAHOMA_CITY}&variable=temperature`);
    const row = values[pressures.indexOf(500)];
    expect([row[0], row.at(-1)]).toEqual([expect.closeTo(-8.16, 0), expect.closeTo(-5.06, 0)]);
  });

  test.each(crossSectionVariableSchema.options)('a cross-section of %s has a value exactly where a level is above ground', async variable => {
    const {pressures, values, groundPressures} = await fetchJson(`/xsection?${DENVER_TO_OKLAHOMA_CITY}&variable=${variable}`);
    expect(values.map(row => row.map(Number.isFinite))).toEqual(pressures.map(pressure => groundPressures.map(groundPressure => pressure < groundPressure)));
  });
});
