import {memorySky} from '@skyperch/dev/noaa/sky';
import {startImageryServer} from '@skyperch/dev/testing/imageryServer';
import {advancePosition, publishMovingScene} from '@skyperch/dev/testing/movingScenes';
import {timesUpTo} from '@skyperch/dev/testing/plainScans';
import {getDestination, getDistanceKm} from '@skyperch/domain/geo/greatCircle';
import {DAY, MINUTE, toIsoTime} from '@skyperch/domain/time';
import {beforeAll, beforeEach, expect, test} from 'vitest';

const CENTER = {lat: 35.5, lon: -97.5};
const VELOCITY = {knots: 30, heading: 60};
const GROUND_KELVIN = 295;
const sky = memorySky();
let now = Date.parse('2027-05-06T18:50:17.3Z');
let server;

beforeAll(async () => {
  server = await startImageryServer(sky, {now: () => now});
  return server.close;
});

// Each test publishes into a day that the server has not listed yet.
beforeEach(() => {
  now += DAY;
});

/** The main storm is at CENTER at the current time. */
function getStormCenter(time, velocity = VELOCITY) {
  return advancePosition(CENTER, velocity, time - now);
}

function publishStorms(times, getCenters = time => [getStormCenter(time)]) {
  const getKelvin = (position, time) => GROUND_KELVIN - Math.max(0, ...getCenters(time).map(center => 80 * Math.exp(-((getDistanceKm(center, position) / 8) ** 2))));
  return publishMovingScene(sky, {center: CENTER, times, getKelvin, noiseKelvin: 0.5});
}

function createQuery(position, times, extraParams) {
  return new URLSearchParams({...position, sat: 'east', view: 'meso1', times: times.map(toIsoTime).join(','), ...extraParams});
}

async function fetchTrack(times, startTime = now, position = getStormCenter(startTime)) {
  return (await server.get(`/track?${createQuery(position, times, {time: toIsoTime(startTime)})}`, 'pro')).json();
}

function expectMotion({motion}, {knots, heading}) {
  expect(Math.abs(motion.speed / knots - 1)).toBeLessThan(0.05);
  expect(Math.abs(motion.heading - heading)).toBeLessThan(5);
}

test('follows a storm backward and forward from the tapped scan', async () => {
  const times = timesUpTo(now, 5, 5 * MINUTE);
  await publishStorms(times);
  const track = await fetchTrack(times, times[2]);
  expect(track).toMatchObject({points: times.map(time => ({scanTime: toIsoTime(time)})), lostBefore: null, lostAfter: null});
  expectMotion(track, VELOCITY);
});

test('measures motion of a sixth of a pixel per scan', async () => {
  const velocity = {knots: 14, heading: 100};
  const times = timesUpTo(now, 11, MINUTE);
  await publishStorms(times, time => [getStormCenter(time, velocity)]);
  expectMotion(await fetchTrack(times), velocity);
});

test('starts from the coldest pixel near the tap', async () => {
  await publishStorms([now]);
  const {points} = await fetchTrack([now], now, getDestination(CENTER, 90, 12));
  expect(getDistanceKm(points[0], CENTER)).toBeLessThan(3);
});

test('with parallax, the track lies nearer the satellite and keeps its motion', async () => {
  const times = timesUpTo(now, 7, 5 * MINUTE);
  await publishStorms(times);
  const track = await (await server.get(`/track?${createQuery(CENTER, times, {parallax: 1})}`, 'pro')).json();
  expect(getDistanceKm(track.points.at(-1), getDestination(CENTER, 144, 13))).toBeLessThan(4);
  expectMotion(track, VELOCITY);
});

test('continues across a missing scan', async () => {
  const times = timesUpTo(now, 4, 5 * MINUTE);
  sky.remove((await publishStorms(times))[1]);
  const track = await fetchTrack(times);
  expect(track.points.map(point => Date.parse(point.scanTime))).toEqual(times.toSpliced(1, 1));
  expectMotion(track, VELOCITY);
});

test('continues across a damaged scan', async () => {
  const times = timesUpTo(now, 3, 5 * MINUTE);
  sky.put((await publishStorms(times))[1], new Uint8Array(1000));
  expect((await fetchTrack(times)).points.map(point => Date.parse(point.scanTime))).toEqual(times.toSpliced(1, 1));
});

test('stays on the tapped storm beside an identical neighbor', async () => {
  const times = timesUpTo(now, 5, 5 * MINUTE);
  await publishStorms(times, time => [getStormCenter(time), getDestination(getStormCenter(time), 240, 22)]);
  const {points} = await fetchTrack(times);
  expect(getDistanceKm(points[0], getStormCenter(times[0]))).toBeLessThan(3);
});

test.each([
  {situation: 'before its motion is known', lastIndex: 0},
  {situation: 'after its motion is known', lastIndex: 1},
])('loses a storm that vanishes $situation, and does not jump to its neighbor', async ({lastIndex}) => {
  const times = [...timesUpTo(now - 15 * MINUTE, lastIndex + 1, 5 * MINUTE), now];
  await publishStorms(times, time => [getDestination(getStormCenter(time), 100, 35), ...(time <= times[lastIndex] ? [getStormCenter(time)] : [])]);
  const track = await fetchTrack(times, times[0]);
  expect(track.lostAfter).toEqual({scanTime: toIsoTime(times[lastIndex]), reason: 'no_match'});
  expect(track.points).toHaveLength(lastIndex + 1);
});

test('reports a storm that comes from outside the sector', async () => {
  const times = timesUpTo(now, 11, 15 * MINUTE);
  await publishStorms(times);
  expect((await fetchTrack(times)).lostBefore).toMatchObject({reason: 'outside_sector'});
});

test('does not match scans an hour apart', async () => {
  const times = timesUpTo(now, 2, 60 * MINUTE);
  await publishStorms(times);
  expect(await fetchTrack(times)).toMatchObject({motion: null, lostBefore: {reason: 'interval_too_long'}});
});

test('answers a tap on clear ground with a sentence', async () => {
  await publishStorms([now], () => []);
  expect(await fetchTrack([now])).toEqual({code: 'not_found', message: expect.stringMatching(/no cloud top colder than −10 °C/)});
});

test('a time series with a track reads each scan at its own position', async () => {
  const times = timesUpTo(now, 3, 15 * MINUTE);
  await publishStorms(times);
  const track = times.map(time => getStormCenter(time)).flatMap(({lat, lon}) => [lat, lon]);
  const {points} = await (await server.get(`/timeseries?${createQuery(CENTER, times, {product: 'c13', radiusKm: 5, track})}`, 'pro')).json();
  expect(points.map(point => point.value > 200 && point.value < 225)).toEqual([true, true, true]);
});

test.each(['35,-97', '35,-97,36', '35,-97,95,-97'])('a two-scan time series rejects track=%s', async track => {
  const response = await server.get(`/timeseries?${createQuery(CENTER, [now - MINUTE, now], {product: 'c13', radiusKm: 5, track})}`, 'pro');
  expect(await response.json()).toEqual({code: 'invalid_request', message: expect.stringMatching(/^track/)});
});

test('answers 403 to a free caller', async () => {
  expect((await server.get(`/track?${createQuery(CENTER, [now])}`)).status).toBe(403);
});
