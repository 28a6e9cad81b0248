import {memorySky} from '@skyperch/dev/noaa/sky';
import {startImageryServer} from '@skyperch/dev/testing/imageryServer';
import {publishScans, timesUpTo} from '@skyperch/dev/testing/plainScans';
import {DAY, HOUR, MINUTE, SECOND, toIsoTime} from '@skyperch/domain/time';
import {beforeAll, beforeEach, expect, test} from 'vitest';

const CONUS = 'sat=east&view=conus&product=c13';
const OKLAHOMA_CITY = 'sat=east&view=custom&bbox=-98.5,35,-96.5,36&product=c13';
const FLORIDA = {lat: 28, lon: -82};
const sky = memorySky();
let newest = Date.parse('2027-05-06T00:21:17.3Z');
let now, server;

const timesOf = ({frames}) => frames.map(frame => Date.parse(frame.scanTime));
const conusTimes = count => timesUpTo(newest, count, 5 * MINUTE);

beforeAll(async () => {
  server = await startImageryServer(sky, {now: () => now});
  return server.close;
});

beforeEach(() => {
  for (const {address} of sky()) sky.remove(address);
  newest += 3 * DAY;
  now = newest + MINUTE;
});

test('a loop holds the newest consecutive scans, placed as their files say', async () => {
  await publishScans(sky, conusTimes(30));
  const list = await server.frames('sat=%20East&view=CONUS%20&product=C13&count=50');
  expect(timesOf(list)).toEqual(conusTimes(20));
  expect(list).toMatchObject({gaps: [], sector: 'C', cadenceSeconds: 300});
  expect(list.frames[0]).toMatchObject({viewId: 'conus', productId: 'c13', width: 2500, height: 1500, projection: expect.stringContaining('+lon_0=-75 ')});
  expect(list.frames[0].extent.map(meters => Math.round(meters / 1000))).toEqual([-3627, 1583, 1383, 4589]);
  expect((await (await server.get('/health')).json()).sources).toMatchObject({'imagery-east-conus': {ageSeconds: 60}, 'imagery-west-disk': {ageSeconds: null}});
});

test('pages through the archive and stops at the tier’s edge', async () => {
  const times = conusTimes(90);
  await publishScans(sky, times);
  expect(timesOf(await server.frames(`${CONUS}&count=5&to=${toIsoTime(times[50] - 1)}`))).toEqual(times.slice(45, 50));
  expect(timesOf(await server.frames(`${CONUS}&count=5&after=${toIsoTime(times[50])}`))).toEqual(times.slice(51, 56));
  expect(timesOf(await server.frames(`${CONUS}&to=${toIsoTime(times[20])}`))).toEqual(times.slice(18, 21));
  expect(timesOf(await server.frames(`${CONUS}&to=${toIsoTime(times[17])}`))).toEqual([]);
  expect(timesOf(await server.frames(`${CONUS}&to=${toIsoTime(times[17])}`, 'pro'))).toEqual(times.slice(0, 18));
});

test.each([
  ['free', 20, 6],
  ['pro', 100, 48],
])('hours back gives %s %i frames over %i hours', async (tier, count, hours) => {
  await publishScans(sky, timesUpTo(newest, 320, 10 * MINUTE), {sector: 'F'});
  const times = timesOf(await server.frames('sat=east&view=disk&product=c13&count=500&hours=72', tier));
  expect(times).toHaveLength(count);
  expect(times.at(-1)).toBe(newest);
  expect(Math.ceil((now - times[0]) / HOUR)).toBe(hours);
  expect(timesOf(await server.frames('sat=east&view=disk&product=c13&from=2000-01-01T00:00:00Z', tier))).toEqual(times);
});

test('a late channel holds back only the products that need it, and a missing one is their gap', async () => {
  const times = conusTimes(4);
  await publishScans(sky, times);
  await publishScans(sky, [times[0], times[2]], {channels: {15: () => 278}});
  expect(timesOf(await server.frames(CONUS))).toEqual(times);
  const split = await server.frames('sat=east&view=conus&product=split-window');
  expect([timesOf(split), split.gaps]).toEqual([[times[0], times[2]], [toIsoTime(times[1])]]);
});

test('missing, empty and truncated files are gaps until good copies arrive', async () => {
  const times = conusTimes(8);
  const {addresses, bytes} = await publishScans(sky, times);
  sky.remove(addresses[1]);
  sky.put(addresses[3], '');
  for (const index of [5, 7]) sky.put(addresses[index], bytes.subarray(0, bytes.length / 2));
  const list = await server.frames(CONUS);
  expect([timesOf(list), list.gaps]).toEqual([[0, 2, 4, 6].map(index => times[index]), [1, 3, 5, 7].map(index => toIsoTime(times[index]))]);

  await publishScans(sky, times);
  now += MINUTE;
  await expect.poll(async () => timesOf(await server.frames(CONUS)), {timeout: 20 * SECOND}).toEqual(times);
});

test('a scan that was published twice is one frame, and mode 3 has no false gaps', async () => {
  const times = timesUpTo(newest, 3, 15 * MINUTE);
  const {addresses, bytes} = await publishScans(sky, times, {sector: 'F'});
  for (const address of addresses) {
    sky.remove(address);
    for (const ending of ['8.nc', '9.nc']) sky.put(address.replace('-M6', '-M3').replace(/\d\.nc$/, ending), bytes);
  }
  const list = await server.frames('sat=east&view=disk&product=c13');
  expect([timesOf(list), list.gaps, list.cadenceSeconds]).toEqual([times, [], 900]);
});

test.each(['count=20', 'count=4&hours=0.5'])('a mesoscale loop with %s starts after the sector’s last move, even a move back', async window => {
  const times = timesUpTo(newest, 30, MINUTE);
  await publishScans(sky, times, {sector: 'M2', aim: FLORIDA});
  await publishScans(sky, times.slice(12, 20), {sector: 'M2'});
  const list = await server.frames(`sat=east&view=meso2&product=c13&${window}`);
  expect(list).toMatchObject({sectorMovedAt: toIsoTime(times[20]), gaps: []});
  expect(list.frames.length).toBeGreaterThanOrEqual(4);
  expect(timesOf(list)[0]).toBeGreaterThanOrEqual(times[20]);
  expect(await (await server.get('/sectors?sat=east')).json()).toEqual({M1: null, M2: {lat: expect.closeTo(28), lon: expect.closeTo(-82)}});
});

test('a local view reads CONUS where that covers it and is scanning, else the full disk, and offers a covering mesoscale sector', async () => {
  await publishScans(sky, [newest - 10 * SECOND]);
  await publishScans(sky, [newest - 20 * SECOND, newest + HOUR], {sector: 'F'});
  await publishScans(sky, [newest], {sector: 'M1', aim: FLORIDA});
  await publishScans(sky, [newest], {sector: 'M2'});
  expect(await server.frames(OKLAHOMA_CITY, 'pro')).toMatchObject({sector: 'C', rapidSector: 'M2', frames: [{width: 2500, height: 1500}]});
  expect(await server.frames(`${OKLAHOMA_CITY}&rapid=1&count=1`, 'pro')).toMatchObject({sector: 'M2', frames: [{scanTime: toIsoTime(newest)}]});
  const caribbean = await server.frames('sat=east&view=custom&bbox=-80,10,-65,20&product=c13&rapid=1&count=1', 'pro');
  expect([caribbean.sector, caribbean.rapidSector]).toEqual(['F', undefined]);
  now += HOUR;
  expect((await server.frames(`${OKLAHOMA_CITY}&count=1`, 'pro')).sector).toBe('F');
});

test('an unchanged list is not sent again', async () => {
  await publishScans(sky, conusTimes(5));
  const headers = {'if-none-match': (await server.get(`/frames?${CONUS}`)).headers.get('etag')};
  now += SECOND;
  expect((await fetch(`${server.url}/frames?${CONUS}`, {headers})).status).toBe(304);
  expect((await fetch(`${server.url}/frames?${CONUS}&count=2`, {headers})).status).toBe(200);
});

test.each(['meso1', 'disk-north', 'state-ok', 'custom&bbox=-98,35,-97,36'])('a free caller is refused %s', async view => {
  const response = await server.get(`/frames?sat=east&product=c13&view=${view}`);
  expect([response.status, (await response.json()).code]).toEqual([403, 'pro_required']);
});

test.each([
  ['sat=north&view=conus&product=c13', /^sat: /],
  ['sat=east&view=mars&product=c13', /no view "mars"/],
  ['sat=east&view=conus&product=c17', /no product "c17"/],
  ['sat=east&view=conus', /^product: /],
  [`${CONUS}&count=0`, /^count: expected at least 1/],
  [`${CONUS}&colorTable=pink`, /^colorTable: /],
  [`${CONUS}&to=yesterday`, /^to: expected an ISO[^;]*$/],
  [`${CONUS}&from=2027-01-02T00:00:00Z&to=2027-01-01T00:00:00Z`, /^from: must not be later/],
  [`${CONUS}&hours=1&after=2027-01-01T00:00:00Z`, /only one of/],
  ['sat=east&view=custom&product=c13', /^bbox: /],
  ['sat=east&view=custom&product=c13&bbox=-98,36,-97,35', /inverted/],
  ['sat=east&view=custom&product=c13&bbox=-98,35,-98,36', /empty/],
  ['sat=east&view=custom&product=c13&bbox=170,10,-170,20', /East satellite cannot see.*West/],
  ['sat=east&view=custom&product=c13&bbox=70,10,80,20', /Neither satellite/],
])('%s is refused with its cause', async (query, cause) => {
  const response = await server.get(`/frames?${query}`, 'pro');
  expect([response.status, (await response.json()).message]).toEqual([400, expect.stringMatching(cause)]);
});

test('a loop runs across the end of a leap year', async () => {
  newest = now = Date.parse('2029-01-01T00:06:17.3Z');
  await publishScans(sky, conusTimes(4));
  expect(timesOf(await server.frames(CONUS))).toEqual(conusTimes(4));
});
