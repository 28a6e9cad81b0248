import {ByteCache} from '@skyperch/server/cache/byteCache';
import {mkdtemp, readdir, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {beforeEach, expect, test, vi} from 'vitest';

let folder, log;
const open = (diskBytes = 300) => ByteCache.open({folder, diskBytes, memoryBytes: 100, log});

async function store(cache, ...keys) {
  for (const key of keys) {
    cache.set(key, Buffer.alloc(100, key));
    await cache.flush();
  }
}

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'skyperch-'));
  log = {warn: vi.fn(), debug: vi.fn()};
  return () => rm(folder, {recursive: true});
});

test('the disk keeps the most recently used, within its limit', async () => {
  const cache = await open();
  await store(cache, 'a', 'b', 'c');
  await cache.get('a');
  await store(cache, 'd');
  expect(await readdir(folder)).toHaveLength(3);
  expect(await cache.get('b')).toBeUndefined();
  expect(await cache.get('a')).toEqual(Buffer.alloc(100, 'a'));
});

test('a restart keeps the entries, and applies a lower limit', async () => {
  await store(await open(), 'a', 'b', 'c');
  expect(await (await open()).get('b')).toEqual(Buffer.alloc(100, 'b'));
  await (await open(100)).flush();
  expect(await readdir(folder)).toHaveLength(1);
});

test('a disk that refuses writes is logged once, answers from memory and is used again when it recovers', async () => {
  const cache = await open();
  await rm(folder, {recursive: true});
  await writeFile(folder, '');
  await store(cache, 'a', 'b');
  expect(await cache.get('b')).toEqual(Buffer.alloc(100, 'b'));
  expect(log.warn).toHaveBeenCalledOnce();

  await rm(folder);
  await store(cache, 'c');
  expect(await readdir(folder)).toHaveLength(1);
});
