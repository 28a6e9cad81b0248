import {abiGrid} from '@skyperch/dev/noaa/abi/grid';
import {writeAbi} from '@skyperch/dev/noaa/abi/writeAbi';
import {MODEL_GRID} from '@skyperch/dev/noaa/grids/modelFields';
import {getRapAddress, writeRapFile, writeRapIndex} from '@skyperch/dev/noaa/grids/rapFile';
import {memorySky} from '@skyperch/dev/noaa/sky';
import {startImageryServer, tilePath} from '@skyperch/dev/testing/imageryServer';
import {findCentroid, toSourcePixel} from '@skyperch/dev/testing/testRenderer';
import {getDistanceKm} from '@skyperch/domain/geo/greatCircle';
import {HOUR, MINUTE, toIsoTime} from '@skyperch/domain/time';
import {getPressureAltitude} from '@skyperch/server/parallax/standardAtmosphere';
import {mercatorGrid, pixelToGround} from '@skyperch/server/render/viewGrid';
import sharp from 'sharp';
import {beforeAll, describe, expect, test} from 'vitest';

const RUN_TIME = Date.parse('2027-05-06T18:00Z');
const TOP_HEIGHT = 12_000;
const TROPOPAUSE_HEIGHT = getPressureAltitude(150);
const getTemperature = height => 300 - 0.0065 * Math.min(height, TROPOPAUSE_HEIGHT);

// Each site has a mesoscale scan of its own, with one cloud directly above `location`.
const CITIES = [
  {name: 'Miami', satellite: 'east', location: {lat: 25.76, lon: -80.19}, shiftKm: 7, time: RUN_TIME},
  {name: 'Oklahoma City', satellite: 'east', location: {lat: 35.47, lon: -97.52}, shiftKm: 13, time: RUN_TIME + MINUTE},
  {name: 'Seattle', satellite: 'east', location: {lat: 47.61, lon: -122.33}, shiftKm: 35, time: RUN_TIME + 2 * MINUTE},
  {name: 'Seattle', satellite: 'west', location: {lat: 47.61, lon: -122.33}, shiftKm: 18, time: RUN_TIME},
];
const OKLAHOMA = CITIES[1];
const HAWAII = {satellite: 'west', location: {lat: 20, lon: -157}, time: RUN_TIME + MINUTE};
const OVERSHOOT = {...OKLAHOMA, time: RUN_TIME + 3 * MINUTE};
const COLD_ANVIL = {...OKLAHOMA, time: RUN_TIME + 4 * MINUTE};
const CLEAR = {...OKLAHOMA, time: RUN_TIME + 5 * MINUTE};
const TWO_LAYERS = {...OKLAHOMA, time: RUN_TIME + 6 * MINUTE};
const NO_INFRARED = {...OKLAHOMA, time: RUN_TIME + 7 * MINUTE};
const NEXT_HOUR = {...OKLAHOMA, time: RUN_TIME + HOUR};

const sky = memorySky();
let server;

const getGrid = ({satellite, location}) => abiGrid(satellite, 'M1', 500, location);
const getJson = async path => (await server.get(path, 'pro')).json();
const getQuery = ({satellite, location, time}) => `sat=${satellite}&lat=${location.lat}&lon=${location.lon}&time=${toIsoTime(time)}`;
const probe = (site, query = 'product=c13&parallax=1') => getJson(`/probe?${getQuery(site)}&${query}`);
const getFrame = async ({time}, query) => (await server.frames(`sat=east&view=meso1&count=1&to=${toIsoTime(time)}&${query}`, 'pro')).frames[0];

/** Publishes a disk of `value` with a radius of 2.5 pixels, where the satellite sees a point `height` meters above the site. */
async function publishDisk(site, {channel = 13, height = TOP_HEIGHT, value = getTemperature(height), background = 300} = {}) {
  const center = toSourcePixel(getGrid(site), site.location, height);
  const getValue = (column, row) => ((column - center.x) ** 2 + (row - center.y) ** 2 < 2.5 ** 2 ? value : background);
  const {address, bytes} = await writeAbi({grid: getGrid(site), start: site.time, channels: {[channel]: getValue}});
  sky.put(address, bytes);
}

function publishModelRun(runTime) {
  const forecast = {runTime, forecastHour: 0};
  const getValues = (name, level) => {
    const height = level === 'surface' ? 0 : getPressureAltitude(level);
    const value = {HGT: height, TMP: getTemperature(height), PRES: 101_325}[name];
    return value === undefined ? undefined : new Float32Array(MODEL_GRID.width * MODEL_GRID.height).fill(value);
  };
  sky.put(getRapAddress(forecast), writeRapFile(forecast, getValues));
  sky.put(`${getRapAddress(forecast)}.idx`, writeRapIndex(forecast));
}

/** The centroid of the bright pixels of an encoded picture, resized to `width`. */
async function findBrightCentroid(response, width) {
  const {data, info} = await sharp(await response.arrayBuffer())
    .resize(width)
    .ensureAlpha()
    .raw()
    .toBuffer({resolveWithObject: true});
  return findCentroid({...info, data}, 150);
}

async function findRenderedLocation(site, query) {
  const {lat, lon} = site.location;
  const bbox = [lon - 1, lat - 0.4, lon + 1, lat + 0.4];
  const {x, y} = await findBrightCentroid(await server.get(`/render?bbox=${bbox}&colorTable=gray&${getQuery(site)}&${query}`, 'pro'), 500);
  return pixelToGround({...mercatorGrid(bbox), width: 500, height: 300}, x, y);
}

function getErrorInSourcePixels(site, pixel) {
  const expected = toSourcePixel(getGrid(site), site.location);
  return Math.hypot(pixel.x - expected.x, pixel.y - expected.y);
}

let now = NEXT_HOUR.time + MINUTE;

beforeAll(async () => {
  publishModelRun(RUN_TIME);
  for (const site of [...CITIES, HAWAII, NEXT_HOUR]) await publishDisk(site);
  for (const site of [OKLAHOMA, NO_INFRARED]) await publishDisk(site, {channel: 2, value: 0.9, background: 0.05});
  await publishDisk(OVERSHOOT, {height: 15_000, value: 201.4, background: 212});
  await publishDisk(COLD_ANVIL, {value: 208, background: 208});
  await publishDisk(TWO_LAYERS, {background: getTemperature(3000)});
  await publishDisk(CLEAR, {height: 0, value: 296});
  await publishDisk(CLEAR, {channel: 2, height: 0, value: 0.9, background: 0.05});
  server = await startImageryServer(sky, {now: () => now});
  return server.close;
});

describe.each(CITIES)('a 12 km top over $name from $satellite', site => {
  test(`is drawn ${site.shiftKm} km away without correction`, async () => {
    const actualShiftKm = getDistanceKm(site.location, await findRenderedLocation(site, 'product=c13'));
    expect(Math.abs(actualShiftKm - site.shiftKm)).toBeLessThan(1.5);
  });

  test('is corrected to within one source pixel', async () => {
    const location = await findRenderedLocation(site, 'product=c13&parallax=1');
    expect(getErrorInSourcePixels(site, toSourcePixel(getGrid(site), location))).toBeLessThan(1);
  });
});

describe('pictures', () => {
  test('a product without channel 13 is corrected too', async () => {
    const location = await findRenderedLocation(OKLAHOMA, 'product=c02&parallax=1');
    expect(getErrorInSourcePixels(OKLAHOMA, toSourcePixel(getGrid(OKLAHOMA), location))).toBeLessThan(1);
  });

  test('clear ground does not move', async () => {
    expect(getDistanceKm(await findRenderedLocation(CLEAR, 'product=c02&parallax=1'), await findRenderedLocation(CLEAR, 'product=c02'))).toBeLessThan(0.01);
  });

  test('tiles on the satellite’s own grid are corrected', async () => {
    const tile = await server.get(tilePath(await getFrame(OKLAHOMA, 'product=c13&colorTable=gray&parallax=1')));
    expect(getErrorInSourcePixels(OKLAHOMA, await findBrightCentroid(tile, 500))).toBeLessThan(1);
  });

  test('a corrected loop skips a scan that lacks channel 13', async () => {
    expect((await getFrame(NO_INFRARED, 'product=c02')).scanTime).toBe(toIsoTime(NO_INFRARED.time));
    expect((await getFrame(NO_INFRARED, 'product=c02&parallax=1')).scanTime).toBe(toIsoTime(CLEAR.time));
  });

  test('a newer model run changes the tile URL', async () => {
    const before = await getFrame(NEXT_HOUR, 'product=c13&parallax=1');
    publishModelRun(NEXT_HOUR.time);
    now += HOUR;
    await expect.poll(async () => (await getFrame(NEXT_HOUR, 'product=c13&parallax=1')).tileUrlTemplate, {timeout: 20_000}).not.toBe(before.tileUrlTemplate);
  });
});

describe('pixel values', () => {
  test.each([
    [0, 300],
    [1, 222],
  ])('with parallax=%d, /probe reads %d K below the cloud', async (parallax, expected) => {
    expect((await probe(OKLAHOMA, `product=c13&parallax=${parallax}`)).readings[0].value).toBeCloseTo(expected, 0);
  });

  test.each([
    [0, 300],
    [1, 222],
  ])('with parallax=%d, /timeseries reads %d K below the cloud', async (parallax, expected) => {
    const {points} = await getJson(`/timeseries?product=c13&${getQuery(OKLAHOMA)}&times=${toIsoTime(OKLAHOMA.time)}&radiusKm=2&parallax=${parallax}`);
    expect(points[0].value).toBeCloseTo(expected, 0);
  });

  test('higher cloud covers lower cloud', async () => {
    expect((await probe(TWO_LAYERS)).readings[0].value).toBeCloseTo(222, 0);
  });

  test('the ground that a cloud uncovers is filled with clear ground', async () => {
    const location = await findRenderedLocation(OKLAHOMA, 'product=c13');
    expect((await probe({...OKLAHOMA, location})).readings[0].value).toBeCloseTo(300, 0);
  });
});

describe('cloud-top height', () => {
  test('comes from the RAP profile, for any product', async () => {
    expect((await probe(OKLAHOMA, 'product=c02&parallax=1')).cloudTop).toEqual({heightKm: 12, flightLevel: 390, isOvershooting: false, profileSource: 'rap'});
  });

  test('comes from the standard atmosphere outside the model', async () => {
    expect((await probe(HAWAII)).cloudTop).toMatchObject({heightKm: 12, profileSource: 'standard'});
  });

  test('names a top that is colder than the tropopause and its anvil as overshooting', async () => {
    expect((await probe(OVERSHOOT)).cloudTop).toMatchObject({heightKm: 15, isOvershooting: true});
  });

  test('does not name a uniformly cold anvil as overshooting', async () => {
    expect((await probe(COLD_ANVIL)).cloudTop.isOvershooting).toBe(false);
  });

  test('is null for clear ground', async () => {
    expect((await probe(CLEAR)).cloudTop).toBeNull();
  });

  test('is absent when the scan lacks channel 13', async () => {
    expect(Object.keys(await probe(NO_INFRARED, 'product=c02'))).toEqual(['lat', 'lon', 'scanTime', 'readings']);
  });
});
