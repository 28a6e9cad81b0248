import {getRapAddress, writeRapIndex, writeSimulatedRap} from '@skyperch/dev/noaa/grids/rapFile';
import {memorySky} from '@skyperch/dev/noaa/sky';
import {startImageryServer} from '@skyperch/dev/testing/imageryServer';
import {analyzeSounding} from '@skyperch/domain/thermodynamics/analyzeSounding';
import {beforeAll, expect, test} from 'vitest';

const FORECAST = {runTime: Date.parse('2027-05-06T19:00Z'), forecastHour: 2};
const SOUNDING_URL = '/sounding?lat=35.5&lon=-97.5';
const CROSS_SECTION_URL = '/xsection?line=40,-107,40,-85&variable=theta';
let server;

const fetchJson = async url => (await server.get(url, 'pro')).json();

beforeAll(async () => {
  const sky = memorySky();
  sky.put(getRapAddress(FORECAST), writeSimulatedRap(FORECAST));
  sky.put(`${getRapAddress(FORECAST)}.idx`, writeRapIndex(FORECAST));
  server = await startImageryServer(sky, {now: () => Date.parse('2027-05-06T20:40Z')});
  return server.close;
});

test('a sounding names its run and valid time', async () => {
  expect(await fetchJson(SOUNDING_URL)).toMatchObject({runTime: '2027-05-06T19:00:00.000Z', validTime: '2027-05-06T21:00:00.000Z'});
});

test('a sounding in the mountains rises from the ground', async () => {
  const [ground, ...levelsAloft] = (await fetchJson('/sounding?lat=40&lon=-107')).levels;
  expect(ground.pressure).toBeLessThan(880);
  expect(levelsAloft.filter(level => level.pressure >= ground.pressure || level.height <= ground.height)).toEqual([]);
});

test('a sounding’s CAPE is that of its surface parcel', async () => {
  const {cape, levels} = await fetchJson(SOUNDING_URL);
  expect(cape).toBeGreaterThan(500);
  expect(cape).toBeCloseTo(analyzeSounding(levels).parcels.surface.cape, 0);
});

test('a cross-section follows the great circle, which bows toward the pole', async () => {
  const {positions, distances} = await fetchJson(CROSS_SECTION_URL);
  expect(Math.max(...positions.map(position => position.lat))).toBeCloseTo(40.52, 1);
  expect(distances.at(-1)).toBeCloseTo(1869, -1);
});

test('a cross-section has a value exactly where a level is above ground', async () => {
  const {pressures, values, groundPressures} = await fetchJson(CROSS_SECTION_URL);
  expect(values[0][0]).toBeNull();
  expect(values.map(row => row.map(Number.isFinite))).toEqual(pressures.map(pressure => groundPressures.map(groundPressure => pressure < groundPressure)));
});

test('a cross-section ignores case and spaces in its parameters', async () => {
  expect(await fetchJson('/xsection?line=40, -107, 40, -85&variable= THETA')).toEqual(await fetchJson(CROSS_SECTION_URL));
});

test.each([
  ['/sounding?lat=0&lon=-30', 404, /^This point is outside the model/],
  ['/sounding?lat=91&lon=-97', 400, /^lat: /],
  [`${SOUNDING_URL}&time=2027-05-01T00:00:00Z`, 404, /48 hours/],
  ['/xsection?line=35,-97,0,-30&variable=wind', 404, /^This line reaches outside the model/],
  ['/xsection?line=35,-97,35,-97&variable=wind', 400, /at least 1 km apart/],
  ['/xsection?line=35,-97&variable=wind', 400, /^line: expected four numbers/],
  ['/xsection?line=35,-97,36,-98&variable=ozone', 400, /^variable: /],
])('%s answers %i with a sentence', async (url, status, message) => {
  const response = await server.get(url, 'pro');
  expect([response.status, (await response.json()).message]).toEqual([status, expect.stringMatching(message)]);
});

test.each([SOUNDING_URL, CROSS_SECTION_URL])('%s answers 403 to a free caller', async url => {
  expect((await server.get(url)).status).toBe(403);
});
