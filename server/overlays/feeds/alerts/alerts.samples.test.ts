import {FEED_ADDRESSES} from '@skyperch/dev/noaa/feeds/addresses';
import {writeAlert, writeZone} from '@skyperch/dev/noaa/feeds/alerts';
import {writeCollection} from '@skyperch/dev/noaa/feeds/writing';
import {memoryFile} from '@skyperch/dev/noaa/sky';
import {startOverlayRig} from '@skyperch/dev/testing/overlayRig';
import {samplePath} from '@skyperch/dev/testing/samples';
import {HOUR} from '@skyperch/domain/time';
import {readFileSync} from 'node:fs';
import {afterAll, expect, test} from 'vitest';

// Every zone has a shape, so that an alert can be absent only because it was filtered out.
const rig = await startOverlayRig(
  () => address => (address.startsWith(FEED_ADDRESSES.zones) ? [memoryFile(address, writeZone(80 + Number(address.slice(-1)), 200 + Number(address.slice(-3, -1))))] : []),
);
afterAll(rig.close);

const sample = name => readFileSync(samplePath('alerts', name), 'utf8');

async function load(name) {
  const {updated, features} = JSON.parse(sample(name));
  await rig.reset(updated);
  rig.put(FEED_ADDRESSES.alerts, sample(name));
  await rig.run('poll-alerts');
  const replies = await Promise.all(['warnings', 'watches', 'advisories'].map(rig.get));
  for (const reply of replies) expect(reply).toMatchObject({status: 'ok', skipped: 0, dataTime: new Date(updated).toISOString()});
  const unexpired = features.map(feature => feature.properties).filter(({ends, expires}) => Date.parse(ends ?? expires) > Date.parse(updated));
  const shown = replies.flatMap(reply => reply.features);
  const named = event => shown.filter(({properties}) => properties.event === event);
  return {shown, named, missing: event => unexpired.filter(alert => alert.event === event).length - named(event).length};
}

test('9 May 2024: the test and the cancelled watch are gone, 14 pieces make 4 tornado watches, and emergencies are set apart', async () => {
  const {shown, named, missing} = await load('active-2024-05-09-tornado-watches.json');
  expect(['Test Message', 'Flood Watch', 'Small Craft Advisory', 'Flood Warning', 'Tornado Warning'].map(missing)).toEqual([1, 1, 0, 0, 0]);
  expect(named('Flood Watch').map(({properties}) => properties.eventId)).not.toContain('KLSX.FA.A.0003');
  expect(
    named('Tornado Watch')
      .map(({properties}) => properties.title)
      .sort(),
  ).toEqual([210, 212, 213, 214].map(number => `Tornado Watch ${number}`));
  expect(shown.filter(({properties}) => properties.emergency).map(({properties}) => properties.title)).toEqual(Array(2).fill('Flash Flood Warning: Emergency'));

  const warning = shown.find(({properties}) => properties.eventId === 'KPAH.SV.W.0164');
  expect(warning).toMatchObject({layerId: 'warnings', validFrom: '2024-05-09T04:46:00.000Z', validTo: '2024-05-09T05:00:00.000Z'});
  expect(warning.properties).toMatchObject({hailInches: 0.75, gustKt: 52.1, motion: {heading: 85, speedKt: 43}, area: 'Fulton, KY; New Madrid, MO'});
  expect(warning.geometry.coordinates[0]).toHaveLength(9);
  expect((await rig.text(warning))[0].text).toContain('HAZARD...60 mph wind gusts.');
});

test('10 August 2026: the upgraded watch is gone, expiring warnings stay to their end, and 15 pieces make 6 watches', async () => {
  const {named, missing} = await load('active-2026-08-10.json');
  expect(['Extreme Heat Watch', 'Severe Thunderstorm Warning', 'Air Quality Alert', 'Heat Advisory'].map(missing)).toEqual([1, 0, 0, 0]);
  expect(named('Severe Thunderstorm Watch')).toHaveLength(6);
});

test('13 September 2023: multipolygons and open-ended tropical watches are kept', async () => {
  const {named, missing} = await load('active-2023-09-13-multipolygon.json');
  expect(['Small Craft Advisory', 'Test Message', 'Tropical Storm Watch', 'Storm Surge Watch'].map(missing)).toEqual([1, 1, 0, 0]);
  expect(named('Hurricane Watch')).toHaveLength(4);
});

test('a page of past messages never shows two versions of one warning at once', async () => {
  await rig.reset('2025-08-11T15:24Z');
  rig.put(FEED_ADDRESSES.alerts, writeCollection([]));
  rig.put(FEED_ADDRESSES.pastAlerts, JSON.stringify({...JSON.parse(sample('history-page-2025-08-11.json')), pagination: undefined}));
  await rig.run('poll-alerts', 'past-warnings');
  const seen = new Set();
  for (let time = Date.parse('2025-08-11T04:00Z'); time < Date.parse('2025-08-11T15:00Z'); time += HOUR / 6) {
    const {features} = await rig.get(`warnings?time=${new Date(time).toISOString()}`);
    const ids = features.map(({properties}) => properties.eventId).filter(id => id.includes('SV.W'));
    expect(ids).toEqual([...new Set(ids)]);
    ids.forEach(id => seen.add(id));
  }
  expect(seen.size).toBeGreaterThan(15);
});

test('error replies leave the alerts in place, and an empty list is not an error', async () => {
  await load('active-2023-09-13-multipolygon.json');
  const {features} = await rig.get('warnings');
  for (const name of ['error-400.json', 'error-403-no-user-agent.html']) {
    rig.put(FEED_ADDRESSES.alerts, sample(name));
    await expect(rig.run('poll-alerts')).rejects.toThrow();
    expect(await rig.get('warnings')).toMatchObject({status: 'failed', features});
  }
  rig.put(FEED_ADDRESSES.alerts, sample('active-empty.json'));
  await rig.run('poll-alerts');
  expect(await rig.get('warnings')).toMatchObject({status: 'ok', features: []});
});

test.each([
  ['a collection of two touching polygons becomes one', 'forecast/FLZ262', {type: 'Polygon'}],
  ['tiny islands survive', 'county/FMC010', {type: 'MultiPolygon', coordinates: {length: 2}}],
])('%s', async (_, zone, shape) => {
  const sent = Date.parse('2026-08-13T12:00Z');
  await rig.reset(sent);
  rig.put(FEED_ADDRESSES.zones + zone, `{"type": "Feature", "geometry": ${sample(`zone-geometry-${zone.replace('/', '-')}.json`)}}`);
  rig.put(FEED_ADDRESSES.alerts, writeCollection([writeAlert({id: 'a', event: 'Heat Advisory', vtec: 'NEW.KTBW.HT.Y.0001', sent, ends: sent + HOUR, zones: [zone]})]));
  await rig.run('poll-alerts');
  expect((await rig.get('advisories')).features[0].geometry).toMatchObject(shape);
});
