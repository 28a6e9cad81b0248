import {memorySky} from '@skyperch/dev/noaa/sky';
import {startImageryServer, tilePath} from '@skyperch/dev/testing/imageryServer';
import {publishScans, timesUpTo} from '@skyperch/dev/testing/plainScans';
import {DAY, HOUR, MINUTE, SECOND, toIsoTime} from '@skyperch/domain/time';
import sharp from 'sharp';
import {beforeAll, beforeEach, expect, onTestFinished, test, vi} from 'vitest';

const CONUS = 'sat=east&view=conus&product=c13&count=3';
const PATIENTLY = {timeout: 30 * SECOND};
const sky = memorySky();
let newest = Date.parse('2027-05-06T18:21:17.3Z');
let now, server, published, renderLevel;

const newestFrame = async (query = CONUS, tier) => (await server.frames(query, tier)).frames.at(-1);
const bytesOf = async response => Buffer.from(await (await response).arrayBuffer());
const statusOf = async path => (await server.get(path)).status;

beforeAll(async () => {
  server = await startImageryServer(sky, {now: () => now});
  renderLevel = vi.spyOn(server.imagery.context.renderer, 'renderLevel');
  return server.close;
});

beforeEach(async () => {
  newest += 3 * DAY;
  now = newest + MINUTE;
  published = await publishScans(sky, timesUpTo(newest, 3, 5 * MINUTE), {channels: {13: column => 200 + column}});
  renderLevel.mockClear();
});

test('tiles have their level’s size, and may be cached until they leave the archive', async () => {
  const frame = await newestFrame();
  const [small, large] = await Promise.all([server.get(tilePath(frame)), server.get(tilePath(frame, 2, 1, 1))]);
  expect(small.headers.get('cache-control')).toBe('public, max-age=21540, immutable');
  expect([small, large].map(response => response.headers.get('content-type'))).toEqual(['image/webp', 'image/jpeg']);
  expect(await sharp(await bytesOf(small)).metadata()).toMatchObject({width: 625, height: 375});
  expect(await sharp(await bytesOf(large)).metadata()).toMatchObject({width: 1250, height: 750});

  expect(await Promise.all([tilePath(frame, 2), tilePath(frame, 3), tilePath(frame, 0, 1), tilePath(frame, -1)].map(statusOf))).toEqual([200, 404, 404, 400]);
  expect(renderLevel).toHaveBeenCalledTimes(2);
});

test('a color table changes the pixels', async () => {
  const [standard, gray] = await Promise.all([CONUS, `${CONUS}&colorTable=Gray`].map(async query => bytesOf(server.get(tilePath(await newestFrame(query))))));
  expect(standard.equals(gray)).toBe(false);
});

test('200 callers cost one read and one render', async () => {
  const [frame] = (await server.frames(CONUS)).frames;
  const traffic = server.noaa.count(published.addresses[0]);
  const statuses = await Promise.all(Array.from({length: 200}, () => statusOf(tilePath(frame))));
  expect([new Set(statuses), traffic.requests]).toEqual([new Set([200]), 1]);
  expect(renderLevel).toHaveBeenCalledOnce();
});

test('both tiers share a render, and each address lapses with its own archive', async () => {
  const paths = [tilePath(await newestFrame(CONUS, 'free')), tilePath(await newestFrame(CONUS, 'pro'))];
  expect(await Promise.all(paths.map(statusOf))).toEqual([200, 200]);
  expect(renderLevel).toHaveBeenCalledOnce();
  now += 6 * HOUR;
  expect(await Promise.all(paths.map(statusOf))).toEqual([404, 200]);
  now += 42 * HOUR;
  expect(await statusOf(paths[1])).toBe(404);
});

test('no part of a free address can be swapped for a Pro one', async () => {
  const free = tilePath(await newestFrame()).split('.');
  const pro = tilePath((await server.frames('sat=east&view=state-ok&product=c13&count=3', 'pro')).frames[0]).split('.');
  expect(await statusOf(pro.join('.'))).toBe(200);
  const edits = [...free.map((_, index) => free.with(index, pro[index])), pro.with(-1, free.at(-1)), pro.with(-1, '/0/0/0')];
  expect(await Promise.all(edits.map(parts => statusOf(parts.join('.'))))).toEqual(edits.map(() => 404));
});

test('a render stops when its caller hangs up', async () => {
  renderLevel.mockImplementationOnce((_job, _level, signal) => new Promise((_, reject) => signal.addEventListener('abort', reject)));
  const caller = new AbortController();
  const request = fetch(server.url + tilePath(await newestFrame()), caller);
  await vi.waitFor(() => expect(renderLevel).toHaveBeenCalled(), PATIENTLY);
  caller.abort();
  await expect(request).rejects.toThrow();
  await expect.poll(() => renderLevel.mock.calls[0][2].aborted, PATIENTLY).toBe(true);
});

test('a file that proves corrupt becomes a logged gap, and the same address works once a good copy arrives', async () => {
  const warn = vi.spyOn(server.imagery.context.log, 'warn');
  sky.put(published.addresses[1], new Uint8Array(published.bytes.length));
  const [, frame] = (await server.frames(CONUS)).frames;
  expect(await statusOf(tilePath(frame))).toBe(404);
  expect((await server.frames(CONUS)).gaps).toEqual([frame.scanTime]);
  expect(warn.mock.calls[0][0].err.message).toContain(published.addresses[1]);

  sky.put(published.addresses[1], published.bytes);
  now += MINUTE;
  await expect.poll(() => statusOf(tilePath(frame)), PATIENTLY).toBe(200);
});

test('with the bucket down for hours, cached frames still list and serve', async () => {
  const {frames} = await server.frames(CONUS);
  await statusOf(tilePath(frames[2]));
  onTestFinished(server.noaa.addFault('', {status: 503}));
  now += 3 * HOUR;
  expect((await server.frames(CONUS)).frames).toEqual(frames);
  expect(await statusOf(tilePath(frames[2]))).toBe(200);
  const cold = await server.get(tilePath(frames[0]));
  expect([(await cold.json()).code, cold.headers.get('cache-control'), cold.headers.has('retry-after')]).toEqual(['source_unavailable', 'no-store', true]);
});

test('the multi-channel file serves views at 2 km, and never a finer one', async () => {
  await publishScans(sky, [newest], {channels: {2: () => 0.5}});
  await publishScans(sky, [newest], {channels: {2: () => 0.5}, family: 'L2-MCMIP'});
  await statusOf(tilePath(await newestFrame('sat=east&view=conus&product=c02&count=1')));
  await statusOf(tilePath(await newestFrame('sat=east&view=custom&bbox=-98,35,-97,36&product=c02&count=1', 'pro')));
  expect(renderLevel.mock.calls.map(([job]) => job.files[0].file.url)).toEqual([expect.stringContaining('MCMIP'), expect.stringContaining('L1b')]);
});

test('another process serves the same addresses, and draws a watched loop’s newest frame ahead', async () => {
  const environment = {DATABASE_URL: server.imagery.context.settings.DATABASE_URL, RENDER_AHEAD_VIEWS: '1'};
  const other = await startImageryServer(sky, {now: () => now}, environment);
  onTestFinished(other.close);
  const path = tilePath((await server.frames(CONUS)).frames[0]);
  expect(await sharp(await bytesOf(other.get(path))).metadata()).toMatchObject({width: 625});

  const drawn = vi.spyOn(other.imagery.context.renderer, 'renderLevel');
  await other.frames(CONUS);
  await expect.poll(() => drawn.mock.calls.map(([job, level]) => [job.scanTime, level.width]), PATIENTLY).toEqual([625, 1250, 2500].map(width => [newest, width]));
});

test('/render draws a box for Pro callers, from a scan near the time', async () => {
  const path = '/render?bbox=-98,35,-97,36&product=c13';
  expect(await sharp(await bytesOf(server.get(`${path}&time=${toIsoTime(newest)}`, 'pro'))).metadata()).toMatchObject({format: 'jpeg', width: 2500, height: 1500});
  expect(await statusOf(path)).toBe(403);
  expect((await server.get(`${path}&time=${toIsoTime(newest - HOUR)}`, 'pro')).status).toBe(404);
  expect((await (await server.get('/render?bbox=70,10,80,20&product=c13', 'pro')).json()).message).toMatch(/Neither satellite/);
});
