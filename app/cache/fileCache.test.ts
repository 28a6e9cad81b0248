import {openFileCache} from '@skyperch/app/cache/fileCache';
import {CACHE_NAME} from '@skyperch/app/platform/fileCache/cacheDirectory';
import {openPhoneCacheDirectory} from '@skyperch/app/platform/fileCache/phoneCacheDirectory';
import {createLog} from '@skyperch/app/utils/log';
import {HOUR} from '@skyperch/domain/time';
import {waitFor} from '@testing-library/react-native';
import {Directory, Paths} from 'expo-file-system';

// The phone adapter runs on the in-memory file system that expo-file-system ships for jest-expo.
const directory = new Directory(Paths.cache, CACHE_NAME);
const KILOBYTE_TEXT = 'x'.repeat(1000);

let adapter;

const openCache = limitBytes => openFileCache(adapter, createLog('fatal'), limitBytes);

beforeEach(() => {
  if (directory.exists) directory.delete();
  adapter = openPhoneCacheDirectory();
});

test('an entry survives a relaunch', async () => {
  await openCache().set('/tiles/a', 'first');

  expect(await openCache().get('/tiles/a')).toBe('first');
});

test('usage after a relaunch equals the size of the files', async () => {
  await openCache().set('a', KILOBYTE_TEXT);
  const cache = openCache();

  await waitFor(() => expect(cache.usage.getState().bytes).toBe(directory.list()[0].size));
});

test('the least recently used entry is evicted at the byte limit', async () => {
  const cache = openCache(2500);
  await cache.set('a', KILOBYTE_TEXT);
  await cache.set('b', KILOBYTE_TEXT);
  await cache.get('a');
  await cache.set('c', KILOBYTE_TEXT);

  expect(await Promise.all(['a', 'b', 'c'].map(cache.get))).toEqual([KILOBYTE_TEXT, null, KILOBYTE_TEXT]);
});

test('a truncated file loses only its own entry', async () => {
  const cache = openCache();
  await cache.set('truncated', KILOBYTE_TEXT);
  const [file] = directory.list();
  await cache.set('intact', 'text');
  file.write((await file.text()).slice(0, 500));

  expect(await Promise.all(['truncated', 'intact'].map(cache.get))).toEqual([null, 'text']);
});

test('a write to a full disk loses only its own entry', async () => {
  const cache = openCache();
  await cache.set('before', 'text');
  jest.spyOn(adapter, 'write').mockRejectedValueOnce(new Error('ENOSPC'));
  await cache.set('failed', 'text');
  await cache.set('after', 'text');

  expect(await Promise.all(['before', 'failed', 'after'].map(cache.get))).toEqual(['text', null, 'text']);
});

test('a write succeeds after the operating system deletes the directory', async () => {
  const cache = openCache();
  await cache.set('a', 'first');
  directory.delete();
  await cache.set('b', 'second');

  expect(await cache.get('b')).toBe('second');
});

test('files over 48 hours older than the newest are deleted at launch', async () => {
  await adapter.write('old', 'text');
  await adapter.write('new', 'text');
  jest.spyOn(adapter, 'list').mockResolvedValue([
    {name: 'old', bytes: 4, savedAt: 0},
    {name: 'new', bytes: 4, savedAt: 49 * HOUR},
  ]);
  openCache();

  await waitFor(() => expect(directory.list().map(file => file.name)).toEqual(['new']));
});

test('clear deletes the files of earlier launches too', async () => {
  await openCache().set('a', 'text');
  await openCache().clear();

  expect(directory.list()).toEqual([]);
});
