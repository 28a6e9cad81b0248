import {FEED_ADDRESSES} from '@skyperch/dev/noaa/feeds/addresses';
import {startOverlayRig} from '@skyperch/dev/testing/overlayRig';
import {samplePath} from '@skyperch/dev/testing/samples';
import {readFileSync} from 'node:fs';
import {gzipSync} from 'node:zlib';
import {afterAll, expect, test} from 'vitest';

const rig = await startOverlayRig();
afterAll(rig.close);

const sample = path => readFileSync(samplePath(path));
const titled = (features, title) => features.filter(({properties}) => properties.title === title);

async function load(time, address, path, job) {
  await rig.reset(time);
  for (const product of ['airsigmet', 'isigmet']) rig.put(FEED_ADDRESSES.aviation(product), '[]');
  rig.put(address, address.endsWith('.gz') ? gzipSync(sample(path)) : sample(path));
  await rig.run(job);
}

test('4,931 stations, of which 29 have no position', async () => {
  await load('2026-01-26T07:56Z', FEED_ADDRESSES.metars, 'aviation/metars.cache.xml', 'metars');
  const {features, skipped} = await rig.get('stations?from=2026-01-26T00:00:00Z&time=2026-01-26T12:00:00Z');
  expect([features.length, skipped]).toEqual([4902, 29]);
  expect(titled(features, 'KBEA')).toMatchObject([
    {
      geometry: {coordinates: [-97.795, 28.369]},
      properties: {
        temperatureC: -3.3,
        dewpointC: -9.1,
        windDirection: 340,
        windKt: 4,
        visibilityMiles: 10,
        altimeterInHg: 30.49,
        sky: 'OVC',
        ceilingFeet: 2700,
        flightCategory: 'MVFR',
      },
    },
  ]);
  expect(features.some(({properties}) => properties.windKt > 0 && properties.windDirection === undefined)).toBe(true);
  const categorized = (await rig.get('stations')).features.filter(({properties}) => properties.flightCategory);
  expect((await rig.get('flight-categories')).features.map(({id}) => id)).toEqual(categorized.map(({id}) => id));
});

test('a station’s text holds its TAF', async () => {
  await load('2026-09-30T08:00Z', FEED_ADDRESSES.tafs, 'aviation/tafs.cache.sample.xml', 'tafs');
  rig.put(FEED_ADDRESSES.metars, gzipSync(String(sample('aviation/metars.cache.xml')).replaceAll('2026-01-26', '2026-09-30')));
  await rig.run('metars');
  const [metar, taf] = await rig.text(titled((await rig.get('flight-categories?bbox=-80,33,-78,34')).features, 'KMYR')[0]);
  expect(metar.text).toContain('KMYR');
  expect(taf.text).toContain('TAF KMYR 292324Z 3000/3024 VRB05KT P6SM FEW060\nFM300900 00000KT');
});

test('pilot reports', async () => {
  await load('2026-07-21T02:40Z', FEED_ADDRESSES.aviation('pirep'), 'aviation/pirep.json', 'pireps');
  const {features} = await rig.get('pireps');
  expect(features).toHaveLength(16);
  expect(titled(features, 'Urgent Pilot Report')).toMatchObject([{properties: {altitudeFeet: 5200, turbulence: 'light'}}, {properties: {altitudeFeet: 4600}}]);
});

test('domestic SIGMETs move away from their direction, and international ones toward it', async () => {
  await load('2026-07-21T02:40Z', FEED_ADDRESSES.aviation('airsigmet'), 'aviation/airsigmet.json', 'sigmets');
  const domestic = (await rig.get('sigmets')).features;
  expect(domestic).toHaveLength(16);
  expect(domestic[0].properties).toMatchObject({title: 'SIGMET 8C: Thunderstorms', topFeet: 45000, topAbove: true, motion: {heading: 150, speedKt: 25}});

  await load('2026-09-06T16:00Z', FEED_ADDRESSES.aviation('isigmet'), 'aviation/isigmet_excerpt.json', 'sigmets');
  const {features} = await rig.get('sigmets');
  expect(features.map(feature => feature.properties)).toMatchObject([
    {hazard: 'turbulence'},
    {hazard: 'ash', detail: 'REVENTADOR', motion: {heading: 270, speedKt: 10}},
    {hazard: 'thunderstorms'},
  ]);
  for (const [ring] of features.map(({geometry}) => geometry.coordinates)) expect(ring.at(-1)).toEqual(ring[0]);
});

test('G-AIRMETs, with freezing levels as lines', async () => {
  await load('2026-07-21T02:40Z', FEED_ADDRESSES.aviation('gairmet'), 'aviation/gairmet.json', 'airmets');
  const {features} = await rig.get('airmets');
  expect(features).toHaveLength(23);
  expect(titled(features, 'G-AIRMET: Freezing Level').map(({geometry}) => geometry.type)).toEqual(Array(11).fill('LineString'));
  expect(features.at(-1).properties).toMatchObject({hazard: 'turbulence', baseFeet: 24000, topFeet: 39000});
});

test('the surface analysis', async () => {
  await load('2021-06-28T20:00Z', FEED_ADDRESSES.surface, 'surface/asus02_20210628_18z.txt', 'surface');
  const {features, dataTime} = await rig.get('surface-analysis');
  const titles = ['High Pressure', 'Low Pressure', 'Cold Front', 'Warm Front', 'Stationary Front', 'Occluded Front', 'Trough'];
  expect(titles.map(title => titled(features, title).length)).toEqual([16, 24, 8, 3, 13, 3, 22]);
  expect(titled(features, 'Low Pressure').filter(({properties}) => !properties.pressureHpa)).toHaveLength(2);
  expect(features[0]).toMatchObject({geometry: {coordinates: [-106.9, 39.6]}, properties: {pressureHpa: 1022}});
  expect(dataTime).toBe('2021-06-28T18:00:00.000Z');
});

test('a bulletin issued on the local day before, with a pressure wrapped away from its position', async () => {
  await load('2026-11-08T05:00Z', FEED_ADDRESSES.surface, 'surface/codsus_hr_20261108_03z_short.txt', 'surface');
  const {features} = await rig.get('surface-analysis');
  expect(features[5]).toMatchObject({validFrom: '2026-11-08T03:00:00.000Z', geometry: {coordinates: [-103.7, 35]}, properties: {pressureHpa: 1025}});
});

test('the bulletin in whole degrees is refused, not misread', async () => {
  await expect(load('2021-06-28T20:00Z', FEED_ADDRESSES.surface, 'surface/asus01_20210628_18z.txt', 'surface')).rejects.toThrow('is not a point');
});

test('fires', async () => {
  await load('2026-11-16T12:00Z', FEED_ADDRESSES.fires[1], 'fires/viirs_noaa21_short.csv', 'fires');
  const kilauea = {validFrom: '2026-11-16T00:05:00.000Z', geometry: {coordinates: [-155.29, 19.405]}, properties: {satellite: 'NOAA-21', megawatts: 18.5, confidence: 'nominal'}};
  expect((await rig.get('fires')).features).toMatchObject([kilauea, {}, {}]);

  await load('2025-10-30T00:00Z', FEED_ADDRESSES.fires[0], 'fires/SUOMI_VIIRS_C2_USA_contiguous_and_Hawaii_7d.csv', 'fires');
  expect((await rig.get('fires?from=2025-10-29T00:00:00Z&time=2025-11-06T00:00:00Z')).features.length).toBe(13_100);
});
