import {memorySky} from '@skyperch/dev/noaa/sky';
import {startNoaa} from '@skyperch/dev/noaa/startNoaa';
import {createTestContext} from '@skyperch/dev/testing/testContext';
import {DAY, HOUR, MINUTE, SECOND} from '@skyperch/domain/time';
import {createSources} from '@skyperch/server/sources/createSources';
import {DamagedFileError} from '@skyperch/server/sources/sourceFile';
import {randomBytes} from 'node:crypto';
import {beforeAll, beforeEach, expect, onTestFinished, test} from 'vitest';

const HOST = 'noaa-test.s3.amazonaws.com';
const CONTENT = randomBytes(1_000_000);
const product = {
  name: 'test',
  host: HOST,
  period: HOUR,
  filesPerPeriod: 3,
  prefixes: hour => [`${hour / HOUR}/`],
  parseKey: key => (key.endsWith('.dat') ? {time: parseInt(key.split('/')[1]), part: 0} : null),
};
const sky = memorySky();
let hour = Date.parse('2027-05-06T00:00Z');
let now, noaa, context, sources;

const addressAt = time => `${HOST}/${Math.floor(time / HOUR)}/${time}.dat`;
const publish = (...minutes) => minutes.forEach(minute => sky.put(addressAt(hour + minute * MINUTE), 'data'));
const minutesListed = async (from = hour) => (await sources.index.list(product, from, hour + HOUR - 1)).map(file => (file.time - hour) / MINUTE);
const spoil = fault => onTestFinished(noaa.addFault('', fault));
const matches = (bytes, start, end) => CONTENT.subarray(start, end).equals(bytes);

async function largeFile() {
  sky.put(addressAt(hour), CONTENT);
  return (await sources.index.list(product, hour, hour))[0];
}

beforeAll(async () => {
  noaa = await startNoaa({sky, pageSize: 2});
  context = await createTestContext({SOURCE_URL_TEMPLATE: noaa.urlTemplate}, {now: () => now});
  sources = await createSources(context);
  return async () => {
    for (const part of [sources, noaa, context]) await part.close();
  };
});

beforeEach(() => {
  hour += DAY;
  now = hour + 2 * HOUR;
});

test('lists every page of every period, without strangers and empty files', async () => {
  publish(-1, 0, 1, 2, 3, 4);
  sky.put(addressAt(hour + 5 * MINUTE), '');
  sky.put(`${HOST}/${hour / HOUR}/index.html`, 'other');
  expect(await minutesListed(hour - MINUTE)).toEqual([-1, 0, 1, 2, 3, 4]);
});

test('an old period is listed again while it has gaps, and never once it is whole', async () => {
  publish(0, 40);
  expect(await minutesListed()).toEqual([0, 40]);
  publish(20);
  expect(await minutesListed()).toEqual([0, 40]);
  now += 2 * MINUTE;
  await expect.poll(minutesListed, {timeout: 20 * SECOND}).toEqual([0, 20, 40]);

  const traffic = noaa.count();
  now += HOUR;
  await minutesListed();
  expect(traffic.requests).toBe(0);
});

test('the job catches a file that lands late in the hour before', async () => {
  now = hour + HOUR + 10 * MINUTE;
  const job = sources.index.job(product, SECOND);
  await job.run(new AbortController().signal);
  publish(59);
  await job.run(new AbortController().signal);
  expect(await sources.index.newestTime(product)).toBe(hour + 59 * MINUTE);
});

test('callers share one listing', async () => {
  const traffic = noaa.count();
  await Promise.all(Array.from({length: 30}, () => minutesListed()));
  expect(traffic.requests).toBe(1);
});

test.each([{status: 503}, {hang: true}, {cutShort: true}])('a stored listing outlives a bucket with %j', async fault => {
  publish(0);
  await minutesListed();
  spoil(fault);
  now += HOUR;
  expect(await minutesListed()).toEqual([0]);
});

test('a period that could never be listed is an outage, not an empty hour', async () => {
  spoil({status: 503});
  await expect(minutesListed()).rejects.toMatchObject({code: 'source_unavailable'});
});

test('fetches each block once, however the reads overlap', async () => {
  const file = await largeFile();
  const traffic = noaa.count('.dat');
  const starts = [0, 100_000, 131_072, 400_000, 700_000];
  const parts = await Promise.all(starts.map(start => sources.readRange(file, start, start + 400_000)));
  await sources.prefetchRange(file, 0, file.size);
  expect(starts.every((start, index) => matches(parts[index], start, start + 400_000))).toBe(true);
  expect(traffic.bytes).toBe(CONTENT.length);
});

test('finds its bytes when the bucket ignores Range', async () => {
  const file = await largeFile();
  spoil({ignoreRange: true});
  expect(matches(await sources.readRange(file, 500_000, 600_000), 500_000, 600_000)).toBe(true);
});

test.each([{status: 503}, {status: 429}, {cutShort: true}, {hang: true}])('a read from a bucket with %j is an outage, and nothing of it is kept', async fault => {
  const file = await largeFile();
  const impatient = await createSources({...context, settings: {...context.settings, BUCKET_TIMEOUT_SECONDS: 0.1}});
  const repair = noaa.addFault('', fault);
  await expect(impatient.readRange(file, 0, file.size)).rejects.toMatchObject({code: 'source_unavailable'});
  await impatient.close();
  repair();
  expect(matches(await sources.readRange(file, 0, file.size))).toBe(true);
});

test('never joins bytes of two copies of a file', async () => {
  const file = await largeFile();
  await sources.readRange(file, 0, 100);
  sky.put(addressAt(hour), randomBytes(CONTENT.length));
  await expect(sources.readRange(file, 0, file.size)).rejects.toBeInstanceOf(DamagedFileError);
});
