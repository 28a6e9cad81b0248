import {FEED_ADDRESSES} from '@skyperch/dev/noaa/feeds/addresses';
import {memorySky} from '@skyperch/dev/noaa/sky';
import {startNoaa} from '@skyperch/dev/noaa/startNoaa';
import {createScratchDatabase} from '@skyperch/dev/server/databases';
import {imageryClient, tilePath} from '@skyperch/dev/testing/imageryServer';
import {publishScans, timesUpTo} from '@skyperch/dev/testing/plainScans';
import {spawnProductionServer} from '@skyperch/dev/testing/spawnProductionServer';
import {floorTime, MINUTE, toIsoTime} from '@skyperch/domain/time';
import {afterAll, beforeAll, expect, test} from 'vitest';

const POLL_OPTIONS = {timeout: 45_000};
const EAST_CONUS_LISTING = /goes19.*OR_ABI-L1b-RadC$/;

const sky = memorySky();
const newestScanTime = floorTime(Date.now(), MINUTE) - 10 * MINUTE;
const processes = [];
let database, noaa, apis, workers, frames, surfaceFeedTraffic;

async function spawnProcess(role) {
  const serverProcess = await spawnProductionServer({ROLE: role, DATABASE_URL: database.url, SOURCE_URL_TEMPLATE: noaa.urlTemplate, RENDER_AHEAD_VIEWS: '0', RENDER_THREADS: '1'});
  processes.push(serverProcess);
  return serverProcess;
}

async function fetchTile(api, frame) {
  const response = await fetch(api.url + tilePath(frame));
  return {status: response.status, bytes: Buffer.from(await response.arrayBuffer())};
}

async function fetchIndexedScanTime(api) {
  const {sources} = await (await fetch(`${api.url}/health`)).json();
  return sources['imagery-east-conus'].dataTime;
}

beforeAll(async () => {
  database = await createScratchDatabase();
  noaa = await startNoaa({sky});
  surfaceFeedTraffic = noaa.count(FEED_ADDRESSES.surface);
  await publishScans(sky, timesUpTo(newestScanTime, 3, 5 * MINUTE));
  [apis, workers] = await Promise.all(['api', 'worker'].map(role => Promise.all([spawnProcess(role), spawnProcess(role)])));
  ({frames} = await imageryClient(apis[0].url).frames('sat=east&view=conus&product=c13&count=3'));
});

afterAll(async () => {
  await Promise.all(processes.map(serverProcess => serverProcess.stop()));
  await Promise.all([noaa.close(), database.drop()]);
});

test('two workers poll a feed once', async () => {
  await expect.poll(() => surfaceFeedTraffic.requests, POLL_OPTIONS).toBeGreaterThan(0);
  // The next listing cycle starts after both workers have run their startup jobs.
  const listings = noaa.count(EAST_CONUS_LISTING);
  await expect.poll(() => listings.requests, POLL_OPTIONS).toBeGreaterThan(0);
  expect(surfaceFeedTraffic.requests).toBe(1);
});

test('both API processes serve the same bytes for one tile URL', async () => {
  const [first, second] = await Promise.all(apis.map(api => fetchTile(api, frames[2])));
  expect(first.status).toBe(200);
  expect(second).toEqual(first);
});

test('a tile whose API process is killed during the render is served by the other', async () => {
  const fileReads = noaa.count('.nc');
  const removeFault = noaa.addFault('.nc', {hang: true});
  const interruptedRequest = expect(fetchTile(apis[0], frames[0])).rejects.toThrow();
  await expect.poll(() => fileReads.requests, POLL_OPTIONS).toBeGreaterThan(0);
  await apis[0].stop('SIGKILL');
  await interruptedRequest;
  removeFault();

  expect((await fetchTile(apis[1], frames[0])).status).toBe(200);
});

test('a job whose worker is killed during the run is continued by another worker', async () => {
  const listings = noaa.count(EAST_CONUS_LISTING);
  const removeFault = noaa.addFault(EAST_CONUS_LISTING, {hang: true});
  await expect.poll(() => listings.requests, POLL_OPTIONS).toBeGreaterThan(0);
  // Either worker may hold the job's lock, so both are killed.
  await Promise.all(workers.map(worker => worker.stop('SIGKILL')));
  removeFault();
  const nextScanTime = newestScanTime + 5 * MINUTE;
  await publishScans(sky, [nextScanTime]);
  await spawnProcess('worker');

  await expect.poll(() => fetchIndexedScanTime(apis[1]), POLL_OPTIONS).toBe(toIsoTime(nextScanTime));
});

test('SIGTERM stops a process with exit code 0', async () => {
  expect(await apis[1].stop()).toBe(0);
});
