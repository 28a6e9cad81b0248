import {noaaAddress} from '@skyperch/dev/noaa/names';
import {folderSky} from '@skyperch/dev/noaa/replay/folderSky';
import {mkdir, mkdtemp, rm, writeFile} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import {beforeAll, expect, test} from 'vitest';

const NOAA_NAME = 'MRMS_PROBSEVERE_20270506_200000.json';
let sky;

beforeAll(async () => {
  const rootDirectory = await mkdtemp(join(tmpdir(), 'skyperch-'));
  for (const path of ['replay/api.weather.gov/alerts/active', `replay/nested/${NOAA_NAME}`, 'outside.txt']) {
    await mkdir(dirname(join(rootDirectory, path)), {recursive: true});
    await writeFile(join(rootDirectory, path), '{}');
  }
  sky = folderSky(join(rootDirectory, 'replay'));
  return () => rm(rootDirectory, {recursive: true});
});

test('serves a feed file by its path', async () => {
  expect(await sky('api.weather.gov/alerts/active')).toMatchObject([{address: 'api.weather.gov/alerts/active', size: 2}]);
});

test('serves a file with a NOAA name under its bucket key', async () => {
  expect(await sky(noaaAddress(NOAA_NAME))).toMatchObject([{address: noaaAddress(NOAA_NAME), size: 2}]);
});

test('serves no file outside the directory', async () => {
  expect(await sky('../outside.txt')).toEqual([]);
});
