import {openFileCache} from '@skyperch/app/cache/fileCache';
import {createTileLoader} from '@skyperch/app/network/tiles/tileLoader';
import {createLog} from '@skyperch/app/utils/log';
import {createMemoryDirectory} from '@skyperch/dev-app/testing/testDevice';
import {MINUTE, SECOND} from '@skyperch/domain/time';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AxiosError, CanceledError} from 'axios';

const TILE_URL = '/tiles/token/0/0/0';
const TILE_BASE64 = 'AQID';
const TILE_RESPONSE = {status: 200, headers: {'content-type': 'image/webp'}, data: Uint8Array.of(1, 2, 3).buffer};

let transport;
let loader;

const createHttpError = (status, headers = {}) => new AxiosError('refused', undefined, undefined, undefined, {status, headers});
const hangUntilAborted = ({signal}) => new Promise((_resolve, reject) => signal.addEventListener('abort', () => reject(new CanceledError())));

async function loadTile() {
  const {data} = loader.load(TILE_URL);
  await jest.advanceTimersByTimeAsync(MINUTE);
  return data;
}

beforeEach(() => {
  jest.useFakeTimers();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  transport = jest.fn(() => Promise.resolve({...TILE_RESPONSE}));
  loader = createTileLoader({apiUrl: 'http://127.0.0.1:0', transport}, openFileCache(createMemoryDirectory(), createLog('fatal')));
});
afterEach(() => jest.useRealTimers());

test('concurrent loads share one download', async () => {
  const concurrentLoad = loader.load(TILE_URL);

  expect([await loadTile(), await concurrentLoad.data]).toEqual([TILE_BASE64, TILE_BASE64]);
  expect(transport).toHaveBeenCalledTimes(1);
});

test('a cached tile is not downloaded again', async () => {
  await loadTile();

  expect(await loadTile()).toBe(TILE_BASE64);
  expect(transport).toHaveBeenCalledTimes(1);
});

test('a download is aborted only when its last caller cancels', async () => {
  transport.mockImplementation(hangUntilAborted);
  const [firstLoad, secondLoad] = [loader.load(TILE_URL), loader.load(TILE_URL)];
  await jest.advanceTimersByTimeAsync(0);
  const [{signal}] = transport.mock.lastCall;

  firstLoad.cancel();
  expect(signal.aborted).toBe(false);
  secondLoad.cancel();
  expect(signal.aborted).toBe(true);
});

test.each([
  ['a dropped connection', () => Promise.reject(new AxiosError('Network Error'))],
  ['a stalled download', hangUntilAborted],
  ['a captive portal page', () => Promise.resolve({status: 200, headers: {'content-type': 'text/html'}, data: new ArrayBuffer(8)})],
])('%s is retried', async (_name, failure) => {
  transport.mockImplementationOnce(failure);

  expect(await loadTile()).toBe(TILE_BASE64);
});

test('status 503 is retried after its Retry-After delay', async () => {
  transport.mockRejectedValueOnce(createHttpError(503, {'retry-after': '5'}));
  loader.load(TILE_URL);

  await jest.advanceTimersByTimeAsync(4 * SECOND);
  expect(transport).toHaveBeenCalledTimes(1);
  await jest.advanceTimersByTimeAsync(2 * SECOND);
  expect(transport).toHaveBeenCalledTimes(2);
});

test('status 404 is not retried', async () => {
  transport.mockRejectedValueOnce(createHttpError(404));

  expect(await loadTile()).toBeNull();
});

test.each([
  ['offline', () => onlineManager.setOnline(false)],
  ['in the background', () => focusManager.setFocused(false)],
])('no request is made while %s', async (_name, enterState) => {
  enterState();
  await loadTile();

  expect(transport).not.toHaveBeenCalled();
});
