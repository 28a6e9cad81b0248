import {noaaAddress} from '@skyperch/dev/noaa/names';
import {folderSky} from '@skyperch/dev/noaa/replay/folderSky';
import {memoryFile} from '@skyperch/dev/noaa/sky';
import {startGridServer} from '@skyperch/dev/testing/gridServer';
import {samplePath} from '@skyperch/dev/testing/samples';
import {getDistanceKm} from '@skyperch/domain/geo/greatCircle';
import {SECOND} from '@skyperch/domain/time';
import type {BlockingFile} from '@skyperch/server/abi/blockingFile';
import {HdfFile} from '@skyperch/server/abi/hdfFile';
import {CELLS_PER_SIDE, createCellProjection} from '@skyperch/server/grids/lightning/cellGrid';
import {createGlmNavigation} from '@skyperch/server/grids/lightning/glmNavigation';
import {readFlashFootprints} from '@skyperch/server/grids/lightning/readGlmCells';
import {readGlmFlashes} from '@skyperch/server/grids/lightning/readGlmFlashes';
import {selectFlashes} from '@skyperch/server/grids/lightning/selectFlashes';
import {goesStartTime} from '@skyperch/server/sources/goesNames';
import {readdirSync, readFileSync} from 'node:fs';
import {expect, onTestFinished, test} from 'vitest';

const EXPECTED_FLASH_COUNTS = {
  'g16-2018-02-16': [23],
  'g16-2018-07-02': [302, 277, 274],
  'g16-2018-10-17': [208],
  'g17-2019-09-26': [123],
  'g17-2020-01-16-empty': [0],
  'g16-2020-12-31': [179],
  'g16-2021-03-23': [125],
  'g17-2022-06-03': [117],
  'g18-2023-01-26': [34],
  'g16-g18-2024-04-25': [115, 123, 51, 54],
  'g19-2025-04-07': [115],
  'g19-2026-06-11': [107],
  'g19-2026-07-26': [246],
};
const SCENES = Object.keys(EXPECTED_FLASH_COUNTS);
const SCENES_WITH_FLASHES = SCENES.filter(scene => !scene.endsWith('empty'));

function readScene(scene: string, parallax = true) {
  return readdirSync(samplePath('glm', scene)).map(name => {
    const bytes = readFileSync(samplePath('glm', scene, name));
    const file = {url: name, size: bytes.length, version: '1', time: goesStartTime(name)!, part: 0};
    const hdfFile = new HdfFile({source: file, read: (target: Uint8Array, position: number) => void bytes.copy(target, 0, position)} as unknown as BlockingFile);
    onTestFinished(() => hdfFile.close());

    const satellite = /_G1[69]_/.test(name) ? 'east' : 'west';
    const content = readGlmFlashes({satellite, file}, () => hdfFile);
    const {toGround} = createCellProjection({satellite, time: file.time, parallax});
    const positions = parallax ? content.groundPositions : content.apparentPositions;
    const footprintDistancesKm = readFlashFootprints(hdfFile, createGlmNavigation(satellite, file.time)).map((cellIndices, index) => {
      const points = [...cellIndices].flatMap(cellIndex => toGround({column: cellIndex % CELLS_PER_SIDE, row: Math.floor(cellIndex / CELLS_PER_SIDE)}) ?? []);
      return Math.min(...points.map(point => getDistanceKm(point, {lat: positions[2 * index], lon: positions[2 * index + 1]})));
    });
    return {startTime: file.time, footprintDistancesKm, ...selectFlashes({files: [content], from: 0, to: Infinity, maxCount: Infinity})};
  });
}

test.each(Object.entries(EXPECTED_FLASH_COUNTS))('%s has %j flashes', (scene, expected) => {
  expect(readScene(scene).map(({flashes}) => flashes.length)).toEqual(expected);
});

test.each(SCENES_WITH_FLASHES)('%s has areas in km², from about one pixel up', scene => {
  const areas = readScene(scene).flatMap(({flashes}) => flashes.flatMap(flash => flash.areaKm2 ?? []));
  expect(Math.min(...areas)).toBeGreaterThan(50);
  expect(Math.min(...areas)).toBeLessThan(200);
  expect(Math.max(...areas)).toBeLessThanOrEqual(10_001);
});

test.each(SCENES_WITH_FLASHES)('%s has flash times within seconds of their files', scene => {
  const seconds = readScene(scene).flatMap(({flashes, startTime}) => flashes.map(flash => (flash.time - startTime) / SECOND));
  expect(Math.min(...seconds)).toBeGreaterThanOrEqual(-5);
  expect(Math.max(...seconds)).toBeGreaterThan(15);
  expect(Math.max(...seconds)).toBeLessThanOrEqual(20.5);
});

test.each([false, true])('all but four markers lie within 15 km of their own footprints with parallax %s', parallax => {
  const distancesKm = SCENES.flatMap(scene => readScene(scene, parallax)).flatMap(file => file.footprintDistancesKm);
  // The four have missing or misplaced events in NOAA's files.
  expect(distancesKm.filter(distance => distance > 15)).toHaveLength(4);
});

test('a busy minute has a density and a minimum area under its flashes', async () => {
  const server = await startGridServer(folderSky(samplePath('glm/g16-2018-07-02')), {now: () => Date.parse('2018-07-02T04:35Z')});
  onTestFinished(server.close);
  const {features} = await server.fetchOverlay('lightning-flashes', '');
  expect(features).toHaveLength(302 + 277 + 274);
  for (const {geometry, properties} of features.slice(0, 20)) {
    const [lon, lat] = geometry.coordinates as number[];
    expect((await server.fetchValue('lightning-density', {lat, lon}, '')).value).toBeGreaterThanOrEqual(1);
    expect((await server.fetchValue('lightning-min-area', {lat, lon}, '')).value).toBeLessThanOrEqual((properties as {areaKm2: number}).areaKm2);
  }
});

test('a file with corrupt chunks is an error, not a set of misplaced flashes', async () => {
  const [name] = readdirSync(samplePath('glm/g19-2026-07-26'));
  const bytes = readFileSync(samplePath('glm/g19-2026-07-26', name));
  const zlibHeader = Buffer.of(0x78, 0x5e);
  for (let offset = bytes.indexOf(zlibHeader); offset >= 0; offset = bytes.indexOf(zlibHeader, offset)) bytes[offset] = 0;
  const server = await startGridServer(() => [memoryFile(noaaAddress(name), bytes)], {now: () => Date.parse('2026-07-26T03:01Z')});
  onTestFinished(server.close);
  await expect(server.fetchOverlay('lightning-flashes', '')).rejects.toThrow('503');
});
