import {memorySky} from '@skyperch/dev/noaa/sky';
import {startNoaa} from '@skyperch/dev/noaa/startNoaa';
import {SECOND} from '@skyperch/domain/time';
import {fetchSource} from '@skyperch/server/sources/fetchSource';
import {getEventListeners} from 'node:events';
import {text} from 'node:stream/consumers';
import {afterAll, expect, onTestFinished, test} from 'vitest';

const CONTENT = 'x'.repeat(2000);

const sky = memorySky();
sky.put('agency.test/file', CONTENT);
const noaa = await startNoaa({sky});
afterAll(noaa.close);

function fetchText(request, sender = 'ops@skyperch.test') {
  return fetchSource({SOURCE_URL_TEMPLATE: noaa.urlTemplate, MAIL_FROM: sender}, {url: 'https://agency.test/file', ...request}, response => text(response.body));
}

test('a slow transfer may take longer than idleTimeout while chunks keep arriving', async () => {
  onTestFinished(noaa.addFault('', {bytesPerSecond: 800}));
  expect(await fetchText({idleTimeout: 2 * SECOND})).toBe(CONTENT);
});

test('a stalled transfer fails after idleTimeout', async () => {
  onTestFinished(noaa.addFault('', {hang: true}));
  await expect(fetchText({idleTimeout: 50})).rejects.toThrow('agency.test sent no data for 50 ms');
});

test('a slow transfer fails after timeout', async () => {
  onTestFinished(noaa.addFault('', {bytesPerSecond: 20}));
  await expect(fetchText({timeout: 200, idleTimeout: 60 * SECOND})).rejects.toThrow('timed out after 200 ms');
});

test('aborting the signal cancels the request', async () => {
  onTestFinished(noaa.addFault('', {hang: true}));
  const controller = new AbortController();
  const request = fetchText({signal: controller.signal});
  controller.abort();
  await expect(request).rejects.toMatchObject({name: 'AbortError'});
});

test('a finished request leaves no listener on the signal', async () => {
  const {signal} = new AbortController();
  await fetchText({signal});
  expect(getEventListeners(signal, 'abort')).toEqual([]);
});

test('a MAIL_FROM outside Latin-1 gives a valid User-Agent', async () => {
  expect(await fetchText({}, 'Skyperch ☁ <ops@skyperch.test>')).toBe(CONTENT);
});
