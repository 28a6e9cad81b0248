import {FEED_ADDRESSES} from '@skyperch/dev/noaa/feeds/addresses';
import {writeKmz} from '@skyperch/dev/noaa/feeds/writing';
import {folderSky} from '@skyperch/dev/noaa/replay/folderSky';
import {startOverlayRig} from '@skyperch/dev/testing/overlayRig';
import {samplePath} from '@skyperch/dev/testing/samples';
import {outlookLevels} from '@skyperch/domain/layers/outlookColors';
import {readFileSync} from 'node:fs';
import {afterAll, expect, test} from 'vitest';

const rig = await startOverlayRig(() => folderSky(samplePath('probsevere')));
afterAll(rig.close);

const sample = name => readFileSync(samplePath('spc', name));
const propertiesOf = async path => (await rig.get(path)).features.map(feature => feature.properties);

test.each([
  ['20240506_1300_cat.lyr', 'cat', 'categorical', ['TSTM', 'MRGL', 'SLGT', 'ENH', 'MDT', 'HIGH']],
  ['20260815_2000_cat.lyr', 'cat', 'categorical', ['TSTM', 'MRGL', 'SLGT']],
  ['20240506_1300_torn.lyr', 'torn', 'tornado', ['2%', '5%', '10%', '15%', '30%', 'SIGN']],
  ['20261028_1630_torn.lyr', 'torn', 'tornado', ['2%', '5%', 'CIG1']],
  ['20261028_1630_wind.nolyr', 'wind', 'wind', ['5%']],
  ['20261028_1630_cighail_empty.nolyr', 'hail', 'hail', []],
])('outlook %s', async (name, kind, variable, labels) => {
  await rig.reset(name.replace(/(....)(..)(..).*/, '$1-$2-$3T21:00Z'));
  rig.put(FEED_ADDRESSES.outlook(1, kind), sample(`day1otlk_${name}.geojson`));
  await rig.run(`day1-${variable}`);
  const {features, status, skipped} = await rig.get(`outlook-day1?variable=${variable}`);
  expect({status, skipped, labels: features.map(({properties}) => properties.label)}).toEqual({status: 'ok', skipped: 0, labels});
  for (const {label, percent, intensityGroup} of features.map(feature => feature.properties)) {
    expect({percent, intensityGroup}).toEqual({percent: parseInt(label) || undefined, intensityGroup: /CIG|SIGN/.test(label) ? 1 : undefined});
  }
});

test('the categories have the colors that the agency sends', () => {
  const sent = JSON.parse(sample('day1otlk_20240506_1300_cat.lyr.geojson')).features.map(({properties: {LABEL, fill, stroke}}) => ({label: LABEL, fill, stroke}));
  expect(outlookLevels('categorical')).toMatchObject(sent);
});

async function discuss(number, name) {
  rig.put(FEED_ADDRESSES.discussionIndex, writeKmz(`<name>MD ${number} Active Till 2145 UTC</name>`));
  rig.put(FEED_ADDRESSES.discussion(number), sample(name));
  await rig.run('discussions');
  return (await rig.get('discussions')).features;
}

test('a corrected discussion replaces the first from its own time on', async () => {
  await rig.reset('2024-03-25T19:40Z');
  const [first] = await discuss('0301', 'mcd0301.txt');
  expect(first.properties).toMatchObject({number: 301, watchPercent: 5, summary: 'Storms capable of hail, gusty wind, and an isolated tornado possible through the afternoon.'});
  rig.setTime('2024-03-25T19:50Z');
  const corrected = await discuss('0301', 'mcd0301_corrected.txt');
  expect(corrected.map(({geometry}) => geometry.coordinates[0][0])).toEqual([[-95.53, 40.27]]);
  expect((await rig.text(corrected[0]))[0].text).toContain('CORRECTED FOR GRAPHIC');
  expect((await rig.get('discussions?time=2024-03-25T19:43:00Z')).features).toEqual([{...first, validTo: '2024-03-25T19:44:00.000Z'}]);
});

test('discussions in wire bytes and with peak intensities', async () => {
  await rig.reset('2013-08-11T00:30Z');
  expect(await discuss('1691', 'mcd1691_wire_bytes.txt')).toMatchObject([{validTo: '2013-08-11T02:00:00.000Z', properties: {area: 'SERN SD...FAR NERN NEB', watchPercent: 20}}]);
  await rig.reset('2024-11-19T06:00Z');
  const properties = {
    area: 'Lower Mississippi Valley',
    concerning: 'Severe potential...Watch possible',
    peakTornado: '85-115 MPH',
    peakGust: '55-70 MPH',
    peakHail: '1.00-1.75 INCHES',
  };
  expect(await discuss('2237', 'mcd_peak_intensity_example.txt')).toMatchObject([{properties}]);
});

test('the recorded index leads to its two texts', async () => {
  await rig.reset('2024-05-07T17:50Z');
  rig.put(FEED_ADDRESSES.discussionIndex, sample('ActiveMD_20240507.kmz'));
  for (const number of ['0676', '0677']) {
    rig.put(FEED_ADDRESSES.discussion(number), String(sample('mcd0301.txt')).replace('0301', number).replace('Mar 25', 'May 07').replace('251938Z - 252145Z', '071715Z - 071915Z'));
  }
  await rig.run('discussions');
  expect(await rig.get('discussions')).toMatchObject({dataTime: '2024-05-07T17:49:01.000Z', features: [{properties: {number: 677}}, {properties: {number: 676}}]});
});

test('storm reports before 12Z fall on the next date', async () => {
  await rig.reset('2025-06-04T11:59Z');
  rig.put(FEED_ADDRESSES.stormReports('250603'), sample('250603_rpts_filtered.csv'));
  await rig.run('storm-reports');
  const {features} = await rig.get('storm-reports');
  expect(['tornado', 'wind', 'hail'].map(hazard => features.filter(({properties}) => properties.hazard === hazard).length)).toEqual([10, 139, 18]);
  expect(features.filter(({validFrom}) => validFrom.startsWith('2025-06-04'))).toHaveLength(45);
});

test('a comma in a place shifts nothing, and wind and hail at one spot are two reports', async () => {
  await rig.reset('2026-04-16T11:00Z');
  rig.put(FEED_ADDRESSES.stormReports('260415'), sample('260415_rpts_excerpt.csv'));
  await rig.run('storm-reports');
  const reports = await propertiesOf('storm-reports');
  expect(reports).toHaveLength(12);
  expect(reports).toContainEqual(expect.objectContaining({place: 'Brookland, PA', county: 'Potter', state: 'PA', gustKt: 52.1}));
  expect(reports.filter(({place}) => place === '1 SW Cherryvale')).toMatchObject([{hazard: 'wind'}, {hazard: 'hail', hailInches: 1}]);
});

test('ProbSevere 2 gives each frame of a loop its own file', async () => {
  rig.setTime('2021-10-11T00:32Z');
  const {features} = await rig.get('probsevere?time=2021-10-11T00:01:00Z');
  const storm = features.find(({properties}) => properties.stormId === '89906');
  expect(features).toHaveLength(62);
  expect(storm.properties).toMatchObject({severePercent: 97, hailPercent: 97, windPercent: 81, tornadoPercent: 1});
  expect((await rig.text(storm))[0].text).toContain('MESH');

  const loop = await rig.get('probsevere?times=2021-10-11T00:01:00Z,2021-10-11T00:11:00Z&live=1');
  const spans = new Set(loop.features.map(({validFrom, validTo}) => `${validFrom.slice(14, 19)} to ${validTo.slice(14, 19)}`));
  expect([...spans]).toEqual(['00:53 to 02:40', '10:59 to 12:40', '30:43 to 40:43']);
});

test('ProbSevere 3', async () => {
  rig.setTime('2026-11-18T01:16Z');
  const storms = await propertiesOf('probsevere');
  expect(storms).toHaveLength(4);
  expect(storms.find(({stormId}) => stormId === '34590')).toMatchObject({severePercent: 87, hailPercent: 64, windPercent: 70, tornadoPercent: 19, hailInches: 1.37});
});
