import {getGlmAddress, writeGlmFile, type FlashToWrite} from '@skyperch/dev/noaa/grids/glmFile';
import {movedBy} from '@skyperch/dev/noaa/scene/plane';
import {memorySky} from '@skyperch/dev/noaa/sky';
import {createColorReader} from '@skyperch/dev/testing/gridPixels';
import {startGridServer, type GridServer} from '@skyperch/dev/testing/gridServer';
import {sampleColor} from '@skyperch/domain/colors/colorTable';
import type {Bbox, LatLon} from '@skyperch/domain/geo/coordinates';
import {getDistanceKm} from '@skyperch/domain/geo/greatCircle';
import {FLASH_DENSITY_TABLE} from '@skyperch/domain/grids/observationColors';
import {unpackFeatures} from '@skyperch/domain/overlays/featureBatches';
import type {OverlayFeature} from '@skyperch/domain/overlays/overlay';
import type {Satellite} from '@skyperch/domain/satellites';
import {toIsoTime} from '@skyperch/domain/time';
import {createGlmNavigation} from '@skyperch/server/grids/lightning/glmNavigation';
import {afterAll, beforeAll, describe, expect, test} from 'vitest';

const STORM = {lat: 35.5, lon: -97.5};
const ANVIL = movedBy(STORM, {east: 60, north: 0});
const ISOLATED = {lat: 28, lon: -82};

const sky = memorySky();
let server: GridServer;

const formatTime = (timeOfDay: string) => toIsoTime(Date.parse(`2027-05-06T${timeOfDay}Z`));
const createFlash = (point: LatLon, areaKm2 = 100, events = [point]): FlashToWrite => ({...point, secondsAfterStart: 5, areaKm2, events});

function getPoint({geometry}: OverlayFeature): LatLon {
  const [lon, lat] = geometry.coordinates as number[];
  return {lat, lon};
}

async function publishFile(timeOfDay: string, flashes: FlashToWrite[], satellite: Satellite = 'east', byteCount?: number) {
  const scan = {satellite, start: Date.parse(formatTime(timeOfDay))};
  sky.put(getGlmAddress(scan), (await writeGlmFile(scan, flashes)).subarray(0, byteCount));
}

async function fetchFlashes(query: string) {
  return (await server.fetchOverlay('lightning-flashes', query)).features;
}

beforeAll(async () => {
  const crowd = Array.from({length: 13_000}, (_, index) => createFlash(movedBy(STORM, {east: index % 100, north: index / 100})));
  await publishFile('18:00:00', [createFlash(ISOLATED), ...crowd]);
  await publishFile('19:00:00', [createFlash(STORM)]);
  await publishFile('19:00:20', [createFlash(STORM)], 'east', 3000);
  await publishFile('20:00:00', [createFlash(STORM, 900, [STORM, STORM, STORM, ANVIL])]);
  await publishFile('20:00:20', [createFlash(STORM, 150)]);
  await publishFile('20:00:00', [createFlash({lat: -10, lon: 178}), createFlash({lat: -10, lon: -178}), createFlash({lat: 20, lon: -150})], 'west');
  await publishFile('20:08:00', [createFlash(ISOLATED)]);
  await publishFile('20:20:40', [createFlash(ANVIL)]);
  server = await startGridServer(sky, {now: () => Date.parse(formatTime('21:00'))});
});
afterAll(() => server.close());

describe('navigation', () => {
  const navigation = createGlmNavigation('east', Date.parse('2027-01-01'));

  test('projects through the lightning ellipsoid to within 2 µrad', () => {
    const {x, y} = navigation.toAngles({lat: 42, lon: -110})!;
    expect(Math.hypot(x * 1e6 + 70_709.98, y * 1e6 - 110_667.79)).toBeLessThan(2);
  });

  test('round-trips to within 200 m', () => {
    expect(getDistanceKm(navigation.toPoint(navigation.toAngles(STORM)!)!, STORM)).toBeLessThan(0.2);
  });
});

describe('flashes', () => {
  test('cover the five minutes up to the time', async () => {
    expect(await fetchFlashes(`time=${formatTime('20:05:10')}`)).toMatchObject([{validFrom: formatTime('20:00:25'), properties: {kind: 'flash', areaKm2: 150}}]);
  });

  test('start at `from` when it is less than five minutes before the time', async () => {
    expect(await fetchFlashes(`from=${formatTime('20:00:20')}&time=${formatTime('20:01')}`)).toMatchObject([{validFrom: formatTime('20:00:25')}]);
  });

  test('include one that falls in a gap between frames', async () => {
    const flashes = await fetchFlashes(`times=${['20:01', '20:21'].map(formatTime)}`);
    expect(flashes.map(flash => flash.validFrom)).toEqual(['20:00:05', '20:00:25', '20:08:05', '20:20:45'].map(formatTime));
  });

  test('lie at the ground position with parallax correction', async () => {
    const [flash] = await fetchFlashes(`time=${formatTime('20:01')}&parallax=1`);
    expect(getPoint(flash)).toEqual(STORM);
  });

  test('shift away from the satellite like a cloud top without parallax correction', async () => {
    const [flash] = await fetchFlashes(`time=${formatTime('20:01')}`);
    expect(getDistanceKm(getPoint(flash), movedBy(STORM, {east: -7.2, north: 10.1}))).toBeLessThan(0.5);
  });

  test('come from the viewed satellite, in a box across 180°', async () => {
    const flashes = await fetchFlashes(`time=${formatTime('20:01')}&sat=west&bbox=170,-20,-170,0&parallax=1`);
    expect(flashes.map(flash => getPoint(flash).lon)).toEqual([178, -178]);
  });

  test('unpack from a batch to the same features', async () => {
    const query = `time=${formatTime('20:01')}&parallax=1`;
    const batches = await fetchFlashes(`${query}&packed=1`);
    expect(batches).toHaveLength(1);
    expect(unpackFeatures(batches)).toEqual(await fetchFlashes(query));
  });

  test('keep an isolated flash when a crowd is thinned', async () => {
    const {thinned, features} = await server.fetchOverlay('lightning-flashes', `time=${formatTime('18:01')}&parallax=1`);
    expect(thinned).toBe(true);
    expect(features.length).toBeLessThanOrEqual(12_000);
    expect(features.map(getPoint)).toContainEqual(ISOLATED);
  });

  test('of the other files remain when one file is truncated', async () => {
    expect(await server.fetchOverlay('lightning-flashes', `time=${formatTime('19:01')}`)).toMatchObject({status: 'failed', features: [{validFrom: formatTime('19:00:05')}]});
  });
});

describe('grids', () => {
  const fetchValue = async (layerId: string, point: LatLon) => (await server.fetchValue(layerId, point, `time=${formatTime('20:01')}&parallax=1`)).value;

  test('density counts each flash once wherever its events fell', async () => {
    expect([await fetchValue('lightning-density', STORM), await fetchValue('lightning-density', ANVIL)]).toEqual([2, 1]);
  });

  test.each([
    [-3, 2],
    [3, 2],
    [9, null],
  ])('an event covers its whole pixel: the density %d km east of it is %s', async (east, expected) => {
    expect(await fetchValue('lightning-density', movedBy(STORM, {east, north: 0}))).toBe(expected);
  });

  test('minimum area is that of the smallest flash in the cell', async () => {
    expect([await fetchValue('lightning-min-area', STORM), await fetchValue('lightning-min-area', ANVIL)]).toEqual([150, 900]);
  });

  test('density spans a gap between frames, scaled to five minutes', async () => {
    const query = `from=${formatTime('20:01')}&time=${formatTime('20:21')}&parallax=1`;
    expect(await server.fetchValue('lightning-density', ISOLATED, query)).toMatchObject({value: 0.25, unit: 'flashes/5 min'});
  });

  test.each([0, 1])('the density tile lies under the marker with parallax=%d', async parallax => {
    const bbox: Bbox = [-100, 34, -95, 37];
    const query = `time=${formatTime('20:01')}&view=custom&bbox=${bbox}&parallax=${parallax}`;
    const [[picture], [flash]] = await Promise.all([server.fetchPictures('lightning-density', query), fetchFlashes(query)]);
    const readColor = await createColorReader(await server.fetchTile(picture), bbox);
    expect(readColor(getPoint(flash))).toEqual(sampleColor(FLASH_DENSITY_TABLE, 2));
  });
});
