import {memorySky} from '@skyperch/dev/noaa/sky';
import {startImageryServer} from '@skyperch/dev/testing/imageryServer';
import {publishScans, timesUpTo} from '@skyperch/dev/testing/plainScans';
import {MINUTE, SECOND, toIsoTime} from '@skyperch/domain/time';
import {beforeAll, expect, test} from 'vitest';

const NEWEST = Date.parse('2027-05-06T18:51:17.3Z');
const MESO_TIMES = timesUpTo(NEWEST + 30 * SECOND, 5, MINUTE);
const HERE = 'lat=35.5&lon=-97.5';
let server;

const ask = async path => (await server.get(path, 'pro')).json();
const about = value => expect.closeTo(value, 0);

beforeAll(async () => {
  const sky = memorySky();
  await publishScans(sky, [NEWEST]);
  await publishScans(sky, [NEWEST - 5 * MINUTE, NEWEST], {channels: {13: () => 250}, family: 'L2-CMIP'});
  await publishScans(sky, [NEWEST], {channels: {2: () => 0.6}});
  const {addresses, bytes} = await publishScans(sky, MESO_TIMES, {sector: 'M1', channels: {13: (column, row) => (column === 53 && row === 50 ? 210 : 270)}});
  sky.remove(addresses[1]);
  sky.put(addresses[3], new Uint8Array(bytes.length));
  server = await startImageryServer(sky, {now: () => NEWEST + MINUTE});
  return server.close;
});

test('a probe reads each channel of the product, from L1b where that is listed', async () => {
  expect(await ask(`/probe?product=sandwich&${HERE}`)).toEqual({
    cloudTop: expect.objectContaining({profileSource: 'standard'}),
    lat: 35.5,
    lon: -97.5,
    scanTime: toIsoTime(NEWEST),
    readings: [
      {channel: 2, value: about(60), unit: '%'},
      {channel: 13, value: about(280), unit: 'K'},
    ],
  });
});

test('`time` picks the newest scan at or before it, and a frame’s exact time picks that frame’s sector', async () => {
  expect(await ask(`/probe?product=c13&${HERE}&time=${toIsoTime(NEWEST - 1)}`)).toMatchObject({scanTime: toIsoTime(NEWEST - 5 * MINUTE), readings: [{value: about(250)}]});
  expect(await ask(`/probe?product=c13&${HERE}&view=state-ok&time=${toIsoTime(MESO_TIMES[4])}`)).toMatchObject({readings: [{value: about(270)}]});
});

test('a series has the lowest value in the radius, and null for missing and damaged scans', async () => {
  const series = radius => ask(`/timeseries?product=c13&${HERE}&view=meso1&radiusKm=${radius}&times=${MESO_TIMES.map(toIsoTime)}`);
  const expected = kelvin => ({unit: 'K', points: MESO_TIMES.map((time, index) => ({scanTime: toIsoTime(time), value: index % 2 ? null : about(kelvin)}))});
  expect(await series(15)).toEqual(expected(270));
  expect(await series(80)).toEqual(expected(210));
});

test.each([
  ['/probe?product=c13&lat=10&lon=80', 400, /Neither satellite can see/],
  ['/probe?product=c13&lat=20&lon=-170&sat=east', 400, /East satellite cannot see/],
  ['/probe?product=c13&lat=95&lon=-90', 400, /^lat: /],
  ['/probe?product=c13&lat=28&lon=-82&view=meso1', 404, /outside the scanned sector/],
  [`/probe?product=c13&${HERE}&time=${toIsoTime(NEWEST + 16 * MINUTE)}`, 404, /no scan/],
  [`/probe?product=c13&${HERE}&time=2027-05-01T00:00:00Z`, 404, /48 hours/],
  [`/timeseries?product=dust&${HERE}&radiusKm=5&times=${toIsoTime(NEWEST)}`, 400, /single channel/],
  [`/timeseries?product=c99&${HERE}&radiusKm=5&times=${toIsoTime(NEWEST)}`, 400, /no product "c99"/],
  [`/timeseries?product=c13&${HERE}&radiusKm=5000&times=${toIsoTime(NEWEST)}`, 400, /^radiusKm: /],
  [`/timeseries?product=c13&${HERE}&radiusKm=5&times=`, 400, /^times/],
])('%s answers %i in a sentence, and 403 to a free caller', async (path, status, sentence) => {
  const response = await server.get(path, 'pro');
  expect([response.status, (await response.json()).message]).toEqual([status, expect.stringMatching(sentence)]);
  expect((await server.get(path)).status).toBe(403);
});
