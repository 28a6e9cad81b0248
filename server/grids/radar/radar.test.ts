import {createMrmsGrid, getMrmsAddress, writeMrmsFile} from '@skyperch/dev/noaa/grids/mrmsFile';
import {memorySky} from '@skyperch/dev/noaa/sky';
import {createColorReader} from '@skyperch/dev/testing/gridPixels';
import {startGridServer, type GridServer} from '@skyperch/dev/testing/gridServer';
import {sampleColor} from '@skyperch/domain/colors/colorTable';
import type {Bbox, LatLon} from '@skyperch/domain/geo/coordinates';
import {REFLECTIVITY_TABLE, ROTATION_TABLE} from '@skyperch/domain/grids/observationColors';
import {MINUTE, toIsoTime} from '@skyperch/domain/time';
import {createGridProjection} from '@skyperch/server/grib/gridProjection';
import {afterAll, beforeAll, expect, test} from 'vitest';

const COMPOSITE = 'MergedReflectivityQCComposite_00.50';
const GRID = {...createMrmsGrid(0.01), width: 400, height: 400, firstPoint: {lat: 37, lon: -100}};
/** No cell center lies exactly on a pixel edge of this view. */
const BBOX: Bbox = [-115.0031, 27, -81, 43];
const CUSTOM_VIEW = `view=custom&bbox=${BBOX}`;
const [ECHO, NO_ECHO, NO_COVERAGE] = [-99.5, -98, -96.5].map(lon => ({lat: 35, lon}));

const sky = memorySky();
let now = Date.parse('2027-05-06T21:00Z');
let server: GridServer;

const formatTime = (timeOfDay: string) => toIsoTime(Date.parse(`2027-05-06T${timeOfDay}Z`));
const getReflectivity = ({lon}: LatLon) => (lon < -99 ? 42.5 : lon < -97 ? -99 : -999);

async function publishFile(product: string, timeOfDay: string, getValue: (point: LatLon) => number, byteCount?: number) {
  const {toGround} = createGridProjection(GRID);
  const codes = Uint16Array.from(
    {length: GRID.width * GRID.height},
    (_, index) => 9990 + 10 * getValue(toGround({column: index % GRID.width, row: Math.floor(index / GRID.width)})),
  );
  const scan = {product, time: Date.parse(formatTime(timeOfDay))};
  const bytes = await writeMrmsFile(scan, GRID, codes, {referenceValue: -9990, binaryScale: 0, decimalScale: 1});
  sky.put(getMrmsAddress(scan), bytes.subarray(0, byteCount));
  // Expires the server's listing of the file's hour.
  now += 5 * MINUTE;
}

beforeAll(async () => {
  for (const timeOfDay of ['20:00:39', '20:02:38', '20:04:41']) await publishFile(COMPOSITE, timeOfDay, getReflectivity);
  server = await startGridServer(sky, {now: () => now});
});
afterAll(() => server.close());

test.each([
  [ECHO, {value: 42.5}],
  [NO_ECHO, {value: null, reason: 'none-detected'}],
  [NO_COVERAGE, {value: null, reason: 'no-coverage'}],
  [
    {lat: 10, lon: -60},
    {value: null, reason: 'no-coverage'},
  ],
])('the value at %o is %o', async (point, expected) => {
  expect(await server.fetchValue('radar-reflectivity', point, `time=${formatTime('20:03')}`)).toEqual({...expected, unit: 'dBZ', dataTime: formatTime('20:02:38')});
});

test('a tile tells an echo, no echo and no coverage apart', async () => {
  const [picture] = await server.fetchPictures('radar-reflectivity', `time=${formatTime('20:03')}&${CUSTOM_VIEW}`);
  const readColor = await createColorReader(await server.fetchTile(picture), BBOX);
  expect(readColor(ECHO)).toEqual(sampleColor(REFLECTIVITY_TABLE, 42.5));
  expect(readColor(NO_ECHO)[3]).toBe(0);
  expect(readColor(NO_COVERAGE)[3]).toBeGreaterThan(0);
});

test('each frame gets the newest file at or before it, and frames share a picture', async () => {
  const {features} = await server.fetchOverlay('radar-reflectivity', `times=${['20:01', '20:02', '20:03'].map(formatTime)}`);
  expect(features).toMatchObject([
    {validFrom: formatTime('20:01'), validTo: formatTime('20:03'), properties: {dataTime: formatTime('20:00:39')}},
    {validFrom: formatTime('20:03'), properties: {dataTime: formatTime('20:02:38')}},
  ]);
});

test('a rotation track one cell wide survives shrinking by five', async () => {
  await publishFile('RotationTrack60min_00.50', '20:00', ({lat, lon}) => (Math.abs(lon + 98 - (lat - 35)) < 0.005 ? 15 : 0));
  const [picture] = await server.fetchPictures('radar-rotation', `time=${formatTime('20:01')}&${CUSTOM_VIEW}`);
  const readColor = await createColorReader(await server.fetchTile(picture), BBOX);
  for (let step = -150; step <= 150; step++) expect(readColor({lat: 35 + step / 100, lon: -98 + step / 100})).toEqual(sampleColor(ROTATION_TABLE, 15));
});

test('a hail swath reads the product of its period', async () => {
  await publishFile('MESH_Max_120min_00.50', '20:00', () => 44.5);
  expect(await server.fetchValue('radar-hail', ECHO, `time=${formatTime('20:29')}&variable=120min`)).toMatchObject({value: 44.5, unit: 'mm'});
});

test('a truncated file fails its own frame only', async () => {
  await publishFile(COMPOSITE, '20:10', getReflectivity, 200);
  const reply = await server.fetchOverlay('radar-reflectivity', `times=${['20:06', '20:11'].map(formatTime)}`);
  expect(reply).toMatchObject({status: 'failed', features: [{validFrom: formatTime('20:06'), validTo: formatTime('20:11')}]});
});

test('a truncated file is read again once it is replaced', async () => {
  await publishFile(COMPOSITE, '20:20', getReflectivity, 200);
  await expect(server.fetchValue('radar-reflectivity', ECHO, `time=${formatTime('20:21')}`)).rejects.toThrow(/503.*damaged/);
  await publishFile(COMPOSITE, '20:20', getReflectivity);
  expect(await server.fetchValue('radar-reflectivity', ECHO, `time=${formatTime('20:21')}`)).toMatchObject({value: 42.5});
});

test('a time without a recent file is 404', async () => {
  await expect(server.fetchOverlay('radar-reflectivity', `time=${formatTime('20:50')}`)).rejects.toThrow('404');
});

test('a product that never loaded is 503', async () => {
  await expect(server.fetchOverlay('radar-hail', `time=${formatTime('20:03')}`)).rejects.toThrow('503');
});

test.each([`time=${formatTime('20:03')}&view=state-ok`, `time=${formatTime('10:00')}`])('a free caller is refused %s', async query => {
  expect((await server.get(`/overlays/radar-reflectivity?${query}`)).status).toBe(403);
});

test.each(['radar-reflectivity', 'model-shaded', 'lightning-density'])('a %s value older than the free archive needs Pro', async layerId => {
  const response = await server.get(`/overlays/${layerId}/value?lat=35&lon=-98&time=${formatTime('10:00')}`, 'free');
  expect(await response.json()).toMatchObject({code: 'pro_required'});
});
