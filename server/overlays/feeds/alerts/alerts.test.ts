import {FEED_ADDRESSES} from '@skyperch/dev/noaa/feeds/addresses';
import {writeAlert, writeZone, type AlertOptions} from '@skyperch/dev/noaa/feeds/alerts';
import {createOval, createPolygon, writeCollection} from '@skyperch/dev/noaa/feeds/writing';
import {startOverlayRig} from '@skyperch/dev/testing/overlayRig';
import {HOUR, MINUTE, toIsoTime} from '@skyperch/domain/time';
import {afterAll, beforeEach, describe, expect, test} from 'vitest';

const NOW = Date.parse('2027-05-06T20:00Z');
const GEOMETRY = createPolygon(createOval({lat: 35, lon: -97}, {east: 20, north: 20}, 4));
const WARNING: AlertOptions = {id: 'warning', event: 'Tornado Warning', vtec: 'NEW.KOUN.TO.W.0001', sent: NOW, ends: NOW + HOUR, geometry: GEOMETRY};
const WATCH: AlertOptions = {id: 'watch', event: 'Tornado Watch', vtec: 'NEW.KOUN.TO.A.0200', sent: NOW, ends: NOW + HOUR, zones: ['county/OKC001']};

const rig = await startOverlayRig();
afterAll(rig.close);

beforeEach(async () => {
  await rig.reset(NOW);
  rig.put(`${FEED_ADDRESSES.zones}county/OKC001`, writeZone(88, 243));
  rig.put(`${FEED_ADDRESSES.zones}county/OKC003`, writeZone(88, 244));
});

async function pollAlerts(alerts: AlertOptions[], time = NOW) {
  rig.setTime(time);
  rig.put(FEED_ADDRESSES.alerts, writeCollection(alerts.map(writeAlert), {updated: toIsoTime(time)}));
  await rig.run('poll-alerts');
}

async function getTitles(path: string) {
  return (await rig.get(path)).features.map(feature => feature.properties.title);
}

describe('filtering', () => {
  test.each([
    ['cancelled', {vtec: 'CAN.KOUN.SV.W.0002'}],
    ['upgraded', {vtec: 'UPG.KOUN.SV.W.0002'}],
    ['test', {vtec: 'NEW.KOUN.SV.W.0002', fields: {status: 'Test'}}],
  ])('omits %s alerts', async (_, overrides) => {
    await pollAlerts([WARNING, {...WARNING, id: 'other', event: 'Severe Thunderstorm Warning', ...overrides}]);

    expect(await getTitles('warnings')).toEqual(['Tornado Warning']);
  });

  test('keeps a watch that is cancelled for only some of its counties', async () => {
    await pollAlerts([
      {...WATCH, zones: ['county/OKC001', 'county/OKC003']},
      {...WATCH, id: 'cancellation', vtec: 'CAN.KOUN.TO.A.0200', references: ['watch']},
    ]);

    expect(await getTitles('watches')).toEqual(['Tornado Watch 200']);
  });

  test('skips and counts a malformed alert', async () => {
    await pollAlerts([WARNING, {...WARNING, id: 'other', fields: {sent: 'yesterday'}}]);

    expect(await rig.get('warnings')).toMatchObject({status: 'ok', skipped: 1, features: {length: 1}});
  });

  test('keeps a warning whose hail size overflows a number', async () => {
    await pollAlerts([{...WARNING, parameters: {maxHailSize: ['9'.repeat(400)]}}]);

    expect((await rig.get('warnings')).features[0].properties).not.toHaveProperty('hailInches');
  });

  test('marks a catastrophic damage threat as an emergency', async () => {
    await pollAlerts([{...WARNING, parameters: {tornadoDamageThreat: ['CATASTROPHIC']}}]);

    expect((await rig.get('warnings')).features).toMatchObject([{properties: {emergency: true}}]);
  });
});

describe('zones', () => {
  test('merges the zones that two offices send for one watch', async () => {
    await pollAlerts([WATCH, {...WATCH, id: 'other', vtec: 'NEW.KTSA.TO.A.0200', zones: ['county/OKC003']}]);

    expect((await rig.get('watches')).features).toMatchObject([{geometry: {type: 'Polygon'}, properties: {title: 'Tornado Watch 200'}}]);
  });

  test('downloads each zone once', async () => {
    const traffic = rig.noaa.count('/zones/');
    await pollAlerts([WATCH]);
    await pollAlerts([WATCH], NOW + MINUTE);

    expect(traffic.requests).toBe(1);
  });
});

// The rig routes every host to its loopback stand-in, which counts any request that the guard lets through.
describe('links', () => {
  test.each(['https://other.invalid', 'https://api.weather.gov.other.invalid', 'https://api.weather.gov@other.invalid'])('ignores a zone link on %s', async origin => {
    const traffic = rig.noaa.count('/zones/');
    await pollAlerts([{...WATCH, fields: {affectedZones: [`${origin}/zones/county/OKC001`]}}]);

    expect(traffic.requests).toBe(0);
    expect(await rig.get('watches')).toMatchObject({skipped: 1, features: []});
  });

  test('ignores a pagination link on another host', async () => {
    const traffic = rig.noaa.count();
    rig.put(FEED_ADDRESSES.pastAlerts, writeCollection([writeAlert(WARNING)], {pagination: {next: 'https://other.invalid/alerts'}}));
    await rig.run('past-warnings');

    expect(traffic.requests).toBe(1);
  });
});

describe('history', () => {
  test('ends a version where its update starts', async () => {
    const updateTime = NOW + 10 * MINUTE;
    await pollAlerts([WARNING]);
    await pollAlerts([{...WARNING, id: 'update', vtec: 'CON.KOUN.TO.W.0001', sent: updateTime, references: ['warning']}], updateTime + MINUTE);

    expect((await rig.get(`warnings?times=${toIsoTime(NOW)}&live=1`)).features).toMatchObject([{validTo: toIsoTime(updateTime)}, {validFrom: toIsoTime(updateTime)}]);
  });

  test('ends a warning when it leaves the active list', async () => {
    await pollAlerts([WARNING]);
    expect((await rig.get('warnings')).features).toMatchObject([{validTo: toIsoTime(WARNING.ends)}]);
    await pollAlerts([], NOW + 10 * MINUTE);

    expect((await rig.get(`warnings?time=${toIsoTime(NOW)}`)).features).toMatchObject([{validTo: toIsoTime(NOW + 10 * MINUTE)}]);
  });

  test('ignores a cached reply that is older than the stored one', async () => {
    await pollAlerts([WARNING]);
    rig.put(FEED_ADDRESSES.alerts, writeCollection([], {updated: toIsoTime(NOW - MINUTE)}));
    await rig.run('poll-alerts');

    expect(await getTitles('warnings')).toEqual(['Tornado Warning']);
  });

  test.each([
    {hours: 48, expectedStatus: 200},
    {hours: 50, expectedStatus: 404},
  ])('pruning $hours h after a warning ends leaves its text route at $expectedStatus', async ({hours, expectedStatus}) => {
    await pollAlerts([WARNING]);
    const [{id}] = (await rig.get('warnings')).features;
    rig.setTime(WARNING.ends + hours * HOUR);
    await rig.run('prune-overlays');

    expect((await rig.api.inject(`/overlays/warnings/text/${id}`)).statusCode).toBe(expectedStatus);
  });
});
