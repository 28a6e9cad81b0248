import {FEED_ADDRESSES} from '@skyperch/dev/noaa/feeds/addresses';
import {startOverlayRig} from '@skyperch/dev/testing/overlayRig';
import {samplePath} from '@skyperch/dev/testing/samples';
import {readFileSync} from 'node:fs';
import {afterAll, beforeEach, expect, test} from 'vitest';

const LAYER_FILES = {5: 'forecastPoints', 6: 'forecastTrack', 7: 'cone', 8: 'watchWarning', 10: 'pastPoints', 11: 'pastTrack'};

const rig = await startOverlayRig();
afterAll(rig.close);

const stage = (address, name) => rig.put(address, readFileSync(samplePath('tropical', name)));
const find = async (wanted, query = '') => (await rig.get(`tropical${query}`)).features.filter(({properties: {kind, part, phase}}) => [kind, part, phase].includes(wanted));

beforeEach(async () => {
  await rig.reset('2026-08-22T18:00Z');
  stage(FEED_ADDRESSES.cyclones, 'CurrentStorms_20260822.json');
  for (const [layer, name] of Object.entries(LAYER_FILES)) stage(FEED_ADDRESSES.cycloneLayer(layer), `lala_041_${name}.geojson`);
  for (const basin of ['atl', 'pac']) stage(FEED_ADDRESSES.tropicalOutlook(basin), `gtwo_${basin}_20260822.kmz`);
  await rig.run('cyclones', 'tropical-outlook');
});

test('the cone across 180° is in two parts, and is found from either side but not from afar', async () => {
  const [{geometry}] = await find('cone');
  expect(geometry.coordinates.map(([ring]) => [...new Set(ring.map(([lon]) => Math.sign(lon)))])).toEqual([[-1], [1]]);
  const boxes = ['179,30,179.99,45', '-179,30,-170,45', '170,30,-170,45', '-125,24,-66,50'];
  expect(await Promise.all(boxes.map(async box => (await find('cone', `?bbox=${box}`)).length))).toEqual([1, 1, 1, 0]);
});

test('the stale coastal warning is dropped, and nothing is unreadable', async () => {
  expect(await find('cyclone-coast')).toEqual([]);
  expect(await rig.get('tropical')).toMatchObject({status: 'ok', skipped: 0});
});

test('positions', async () => {
  const lala = {title: 'Hurricane Lala', advisory: '41', category: 1, windKt: 70, pressureHpa: 979, motion: {heading: 310, speedKt: 8.7}};
  expect(await find('current')).toMatchObject([{properties: lala}, {properties: {stormName: 'Moke'}}]);
  expect(await find('past')).toHaveLength(51);
  const last = (await find('forecast')).at(-1);
  expect(last).toMatchObject({geometry: {coordinates: [-179.9, 38.8]}, properties: {time: '2026-08-27T12:00:00.000Z', windKt: 40, classification: 'Tropical Storm'}});
  expect(last.properties.pressureHpa).toBeUndefined();
});

test('both basins’ outlook areas', async () => {
  const disturbances = await find('disturbance');
  expect(['Polygon', 'Point'].map(type => disturbances.filter(({geometry}) => geometry.type === type).length)).toEqual([6, 4]);
  expect(disturbances[0].properties).toMatchObject({title: 'Disturbance 1: Northeastern Atlantic', twoDayPercent: 20, sevenDayPercent: 20});
});

test('a quiet basin’s captions are not disturbances', async () => {
  await rig.reset('2026-08-19T06:00Z');
  stage(FEED_ADDRESSES.cyclones, 'CurrentStorms_empty.json');
  for (const basin of ['atl', 'pac']) stage(FEED_ADDRESSES.tropicalOutlook(basin), 'gtwo_atl_20260819_quiet.kmz');
  await rig.run('cyclones', 'tropical-outlook');
  expect(await rig.get('tropical')).toMatchObject({status: 'ok', skipped: 0, features: []});
});
