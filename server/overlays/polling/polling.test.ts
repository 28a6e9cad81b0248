import {FEED_ADDRESSES} from '@skyperch/dev/noaa/feeds/addresses';
import {writeAlert} from '@skyperch/dev/noaa/feeds/alerts';
import {FIRE_HEADER, writeDetection} from '@skyperch/dev/noaa/feeds/fires';
import {createOval, createPolygon, writeCollection, writeKmz} from '@skyperch/dev/noaa/feeds/writing';
import {startOverlayRig} from '@skyperch/dev/testing/overlayRig';
import {HOUR, MINUTE, SECOND, toIsoTime} from '@skyperch/domain/time';
import {MOST_FEATURES} from '@skyperch/server/overlays/history/features';
import {MOST_FEED_BYTES} from '@skyperch/server/overlays/polling/download';
import {gzipSync} from 'node:zlib';
import {afterAll, beforeEach, describe, expect, onTestFinished, test} from 'vitest';

const NOW = Date.parse('2027-05-06T20:00Z');
const GEOMETRY = createPolygon(createOval({lat: 35, lon: -97}, {east: 20, north: 20}, 4));
const WARNING = writeAlert({id: 'warning', event: 'Tornado Warning', vtec: 'NEW.KOUN.TO.W.0001', sent: NOW, ends: NOW + HOUR, geometry: GEOMETRY});
const ALERT_LIST = writeCollection([WARNING], {updated: toIsoTime(NOW)});

const rig = await startOverlayRig();
afterAll(rig.close);

beforeEach(async () => {
  await rig.reset(NOW);
  rig.put(FEED_ADDRESSES.alerts, ALERT_LIST);
});

async function pollDuringOutage() {
  const removeFault = rig.noaa.addFault(FEED_ADDRESSES.alerts, {status: 503});
  await expect(rig.run('poll-alerts')).rejects.toThrow('503');
  removeFault();
}

describe('requests to the agencies', () => {
  test('a repeated poll is conditional and transfers no body', async () => {
    await rig.run('poll-alerts');
    const traffic = rig.noaa.count();
    await rig.run('poll-alerts');

    expect(traffic).toEqual({requests: 1, bytes: 0});
    expect(await rig.get('warnings')).toMatchObject({status: 'ok', features: {length: 1}});
  });

  test('status 429 suspends requests to that service for 30 s', async () => {
    onTestFinished(rig.noaa.addFault('gairmet', {status: 429}));
    const traffic = rig.noaa.count();
    const requestCounts = [];
    for (const seconds of [0, 29, 30]) {
      rig.setTime(NOW + seconds * SECOND);
      await expect(rig.run('poll-airmets')).rejects.toThrow();
      requestCounts.push(traffic.requests);
    }

    expect(requestCounts).toEqual([1, 1, 2]);
  });
});

describe('failures', () => {
  test.each([
    ['an HTML page', '<html><body>Down for maintenance</body></html>'],
    ['truncated JSON', ALERT_LIST.slice(0, 200)],
    ['an empty body', ''],
    ['an error object', '{"title": "Unexpected Problem", "status": 500}'],
    ['a list with no readable record', writeCollection([{properties: {}}])],
  ])('%s keeps the stored features', async (_, body) => {
    await rig.run('poll-alerts');
    rig.put(FEED_ADDRESSES.alerts, body);
    await expect(rig.run('poll-alerts')).rejects.toThrow();

    expect(await rig.get('warnings')).toMatchObject({status: 'failed', features: {length: 1}});
  });

  test.each([{status: 503}, {status: 302}, {cutShort: true}])('the HTTP fault %o keeps the stored features', async fault => {
    await rig.run('poll-alerts');
    rig.put(FEED_ADDRESSES.alerts, writeCollection([]));
    onTestFinished(rig.noaa.addFault(FEED_ADDRESSES.alerts, fault));
    await expect(rig.run('poll-alerts')).rejects.toThrow();

    expect(await rig.get('warnings')).toMatchObject({status: 'failed', features: {length: 1}});
  });

  test('a feed that never loaded returns 503', async () => {
    await pollDuringOutage();

    await expect(rig.get('warnings')).rejects.toThrow(/^503 .*source_unavailable/);
  });

  test('an empty list is not a failure', async () => {
    rig.put(FEED_ADDRESSES.alerts, writeCollection([], {updated: toIsoTime(NOW)}));
    await rig.run('poll-alerts');

    expect(await rig.get('warnings')).toMatchObject({status: 'ok', features: []});
  });

  test('a fresh reply with a 31-minute-old body is stale', async () => {
    rig.setTime(NOW + 31 * MINUTE);
    await rig.run('poll-alerts');

    expect(await rig.get('warnings')).toMatchObject({status: 'stale', dataTime: toIsoTime(NOW)});
  });
});

describe('retry=1', () => {
  test('polls a failing feed ahead of its schedule', async () => {
    await pollDuringOutage();

    await expect.poll(() => rig.get('warnings?retry=1'), {timeout: 20 * SECOND}).toMatchObject({status: 'ok', features: {length: 1}});
  });

  test('does not poll a healthy feed', async () => {
    await rig.run('poll-alerts');
    const traffic = rig.noaa.count();
    await rig.get('warnings?retry=1');

    expect(traffic.requests).toBe(0);
  });

  test('backs off after repeated failures', async () => {
    for (let attempt = 0; attempt < 5; attempt++) await pollDuringOutage();
    const traffic = rig.noaa.count();
    await expect(rig.get('warnings?retry=1')).rejects.toThrow('503');

    expect(traffic.requests).toBe(0);
  });
});

describe('size limit', () => {
  const oversizedText = ' '.repeat(MOST_FEED_BYTES + 1);

  test('rejects an oversized body', async () => {
    rig.put(FEED_ADDRESSES.alerts, oversizedText);

    await expect(rig.run('poll-alerts')).rejects.toThrow(`${MOST_FEED_BYTES} bytes`);
  });

  test('rejects a gzip file that unpacks past the limit', async () => {
    rig.put(FEED_ADDRESSES.metars, gzipSync(oversizedText));

    await expect(rig.run('poll-metars')).rejects.toThrow(`${MOST_FEED_BYTES} bytes`);
  });

  test('rejects a KMZ file that unpacks past the limit', async () => {
    rig.put(FEED_ADDRESSES.discussionIndex, writeKmz(oversizedText));

    await expect(rig.run('poll-discussions')).rejects.toThrow(`${MOST_FEED_BYTES} bytes`);
  });
});

describe('GET /overlays/:layerId', () => {
  beforeEach(() => rig.run('poll-alerts'));

  test('returns 304 for a matching ETag', async () => {
    const {etag} = (await rig.api.inject('/overlays/warnings')).headers;

    expect((await rig.api.inject({url: '/overlays/warnings', headers: {'if-none-match': etag}})).statusCode).toBe(304);
  });

  test.each([
    ['bbox=-100,30,-90,40', 1],
    ['bbox=-90,30,-80,40', 0],
    ['bbox=170,30,-90,40', 1],
    [`time=${toIsoTime(NOW - 1)}`, 0],
    [`times=${toIsoTime(NOW - HOUR)},${toIsoTime(NOW + HOUR)}`, 0],
    [`times=${toIsoTime(NOW - HOUR)}&live=1`, 1],
  ])('%s selects %i features', async (query, expectedCount) => {
    expect((await rig.get(`warnings?${query}`)).features).toHaveLength(expectedCount);
  });

  test.each([
    ['unknown-layer', 404],
    [`warnings?time=${toIsoTime(NOW - 50 * HOUR)}`, 404],
    ['warnings?time=noon', 400],
    ['warnings?bbox=1,2,3', 400],
    ['outlook-day3?variable=tornado', 400],
  ])('%s returns %i', async (path, expectedStatus) => {
    expect((await rig.api.inject(`/overlays/${path}`)).statusCode).toBe(expectedStatus);
  });
});

test('a reply over the feature limit omits the weakest fires', async () => {
  const rows = Array.from({length: MOST_FEATURES + 1}, (_, index) => writeDetection({lat: 30 + index / 1000, lon: -97}, NOW, index + 1));
  for (const address of FEED_ADDRESSES.fires) rig.put(address, FIRE_HEADER);
  rig.put(FEED_ADDRESSES.fires[0], [FIRE_HEADER, ...rows].join('\n'));
  await rig.run('poll-fires');

  const {features, thinned} = await rig.get('fires');
  expect({thinned, count: features.length}).toEqual({thinned: true, count: MOST_FEATURES});
  expect(Math.min(...features.map(({properties}) => properties.megawatts))).toBe(2);
});
