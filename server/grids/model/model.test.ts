import {MODEL_GRID} from '@skyperch/dev/noaa/grids/modelFields';
import {getRapAddress, RAP_FILE_SIZE, writeRapFile, writeRapIndex} from '@skyperch/dev/noaa/grids/rapFile';
import {memorySky} from '@skyperch/dev/noaa/sky';
import {createColorReader} from '@skyperch/dev/testing/gridPixels';
import {startGridServer, type GridServer} from '@skyperch/dev/testing/gridServer';
import {sampleColor} from '@skyperch/domain/colors/colorTable';
import type {Bbox, LatLon} from '@skyperch/domain/geo/coordinates';
import {MODEL_VARIABLES} from '@skyperch/domain/grids/modelVariables';
import {toIsoTime} from '@skyperch/domain/time';
import {createGridProjection} from '@skyperch/server/grib/gridProjection';
import {parseGribIndex} from '@skyperch/server/grids/model/gribIndex';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';

const PLAINS = {lat: 35.5, lon: -95};
const MOUNTAINS = {lat: 40, lon: -107};

const sky = memorySky();
let server: GridServer;

const formatTime = (timeOfDay: string) => toIsoTime(Date.parse(`2027-05-06T${timeOfDay}Z`));
const AT_20Z = `time=${formatTime('20:00')}`;

function createValues(getValue: (point: LatLon) => number) {
  const {width, height} = MODEL_GRID;
  const {toGround} = createGridProjection(MODEL_GRID);
  return Float32Array.from({length: width * height}, (_, index) => getValue(toGround({column: index % width, row: Math.floor(index / width)})));
}

const FIELDS: Record<string, Float32Array> = {
  'PRES surface': createValues(({lon}) => (lon > -112 && lon < -103 ? 80_000 : 101_000)),
  'TMP 850': createValues(({lat}) => 273.15 + 50.5 - lat),
  'RH 850': createValues(() => 50),
  'HGT 500': createValues(({lat}) => 5700 - 12 * (lat - 40)),
  'UGRD 500': createValues(() => 20),
};
const FILE_BYTES = writeRapFile({runTime: 0, forecastHour: 0}, (name, level) => FIELDS[`${name} ${level}`]);

function publishForecast(runTimeOfDay: string, forecastHour: number, {bytes = FILE_BYTES, editIndex = (text: string) => text} = {}) {
  const forecast = {runTime: Date.parse(formatTime(runTimeOfDay)), forecastHour};
  sky.put(getRapAddress(forecast), bytes);
  sky.put(`${getRapAddress(forecast)}.idx`, editIndex(writeRapIndex(forecast)));
}

beforeAll(async () => {
  const truncatedBytes = FILE_BYTES.subarray(0, RAP_FILE_SIZE / 2);
  publishForecast('05:00', 0);
  publishForecast('09:00', 1);
  publishForecast('10:00', 0, {bytes: truncatedBytes});
  publishForecast('11:00', 0, {bytes: truncatedBytes});
  publishForecast('12:00', 0, {editIndex: text => text.replace('HGT:500 mb', 'X:500 mb').replace('TMP:500 mb', 'HGT:500 mb')});
  publishForecast('18:00', 2);
  publishForecast('18:00', 3);
  publishForecast('19:00', 1);
  server = await startGridServer(sky, {now: () => Date.parse(formatTime('20:45'))});
});
afterAll(() => server.close());

describe('reading', () => {
  test('an index with CRLF line ends gives both fields of a message its whole range', () => {
    const lines = ['1.1:0:d=2027050620:UGRD:100 mb:anl:', '1.2:0:d=2027050620:VGRD:100 mb:anl:', '2:700:d=2027050620:HGT:125 mb:anl:'];
    const expected = {'UGRD:100 mb': {start: 0, end: 700}, 'VGRD:100 mb': {start: 0, end: 700}, 'HGT:125 mb': {start: 700, end: 900}};
    expect(Object.fromEntries(parseGribIndex(lines.join('\r\n'), 900))).toEqual(expected);
  });

  test.each([
    ['20:20', '19:00', '20:00'],
    ['20:40', '18:00', '21:00'],
  ])('a frame at %s uses the %s run valid at %s', async (frameTime, runTime, validTime) => {
    const [picture] = await server.fetchPictures('model-shaded', `time=${formatTime(frameTime)}`);
    expect(picture).toMatchObject({title: 'Temperature at 850 hPa', runTime: formatTime(runTime), validTime: formatTime(validTime)});
  });

  test('one field downloads a small part of the file', async () => {
    const traffic = server.noaa.count(/t05z.*grib2$/);
    await server.fetchValue('model-shaded', PLAINS, `time=${formatTime('05:00')}`);
    expect(traffic.bytes).toBeGreaterThan(0);
    expect(traffic.bytes).toBeLessThan(RAP_FILE_SIZE / 10);
  });

  test('an older run replaces a truncated file', async () => {
    expect(await server.fetchValue('model-shaded', PLAINS, `time=${formatTime('10:00')}`)).toMatchObject({runTime: formatTime('09:00'), dataTime: formatTime('10:00')});
  });

  test('a truncated file without a replacement fails its own hour only', async () => {
    const {status, features} = await server.fetchOverlay('model-contours', `times=${['11:00', '20:00'].map(formatTime)}`);
    expect(status).toBe('failed');
    expect(new Set(features.map(feature => feature.validFrom))).toEqual(new Set([formatTime('20:00')]));
  });

  test('an index that points to another parameter is an error', async () => {
    await expect(server.fetchValue('model-contours', PLAINS, `time=${formatTime('12:00')}`)).rejects.toThrow(/503.*damaged/);
  });
});

describe('values', () => {
  test('dewpoint derives from temperature and humidity', async () => {
    // 15 °C at 50 %.
    expect((await server.fetchValue('model-shaded', PLAINS, `${AT_20Z}&variable=dewpoint`)).value).toBeCloseTo(4.7, 0);
  });

  test.each([
    [{lat: 47.6, lon: -122.3}, 258],
    [PLAINS, 270],
    [{lat: 42.4, lon: -71.1}, 280],
  ])('a wind along the grid’s x axis at %o is from %d° true', async (point, windDirection) => {
    expect(await server.fetchValue('model-wind', point, AT_20Z)).toMatchObject({value: 38.88, unit: 'kt', windDirection});
  });

  test('the absolute vorticity of calm air is the Coriolis parameter', async () => {
    expect((await server.fetchValue('model-shaded', {lat: 45, lon: -95}, `${AT_20Z}&variable=vorticity&level=700`)).value).toBeCloseTo(10.3, 1);
  });

  test.each([
    [MOUNTAINS, 'below-ground'],
    [{lat: 21, lon: -157}, 'no-coverage'],
  ])('850 hPa at %o is %s', async (point, reason) => {
    expect(await server.fetchValue('model-shaded', point, AT_20Z)).toMatchObject({value: null, reason});
  });
});

describe('layers', () => {
  async function fetchContourVertices(query: string, label: string) {
    const {features} = await server.fetchOverlay('model-contours', `${AT_20Z}&${query}`);
    const {geometry} = features.find(({properties}) => properties.kind === 'contour' && properties.label === label)!;
    return (geometry.coordinates as number[][][]).flat();
  }

  test('the 570 dam contour follows the latitude where the height is 5700 m', async () => {
    for (const [, lat] of await fetchContourVertices('bbox=-120,30,-70,50', '570')) expect(lat).toBeCloseTo(40, 1);
  });

  test('contours stop where the level is below ground', async () => {
    const vertices = await fetchContourVertices('variable=temperature', '10');
    expect(vertices.filter(([lon]) => lon > -111.5 && lon < -103.5)).toEqual([]);
  });

  test('barbs are left out where the level is below ground', async () => {
    const {features} = await server.fetchOverlay('model-wind', `${AT_20Z}&level=850&bbox=-110,35,-95,40`);
    expect(Math.min(...features.map(({geometry}) => geometry.coordinates[0] as number))).toBeCloseTo(-103, 0);
  });

  test.each(['model-contours', 'model-wind'])('%s is empty for a box outside the model', async layerId => {
    expect((await server.fetchOverlay(layerId, `${AT_20Z}&bbox=-161,18,-154,23`)).features).toEqual([]);
  });

  test('shading has the legend’s color above ground, and none below', async () => {
    const bbox: Bbox = [-115, 30, -90, 45];
    const [picture] = await server.fetchPictures('model-shaded', `${AT_20Z}&view=custom&bbox=${bbox}`);
    const readColor = await createColorReader(await server.fetchTile(picture), bbox);
    expect(readColor(PLAINS)).toEqual(sampleColor(MODEL_VARIABLES.temperature.getColorTable(850), 15));
    expect(readColor(MOUNTAINS)[3]).toBe(0);
  });
});
