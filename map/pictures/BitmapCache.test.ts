import {createFrames} from '@skyperch/dev/testing/mapFixtures';
import type {Frame} from '@skyperch/domain/frames';
import {BitmapCache} from '@skyperch/map/pictures/BitmapCache';
import {getTileUrls} from '@skyperch/map/pictures/tileRegions';
import {TileStore} from '@skyperch/map/pictures/TileStore';
import {getWidth} from 'ol/extent.js';
import {afterEach, expect, test, vi} from 'vitest';

const LEVEL_ONE_BYTES = 1250 * 750 * 4;
const VALID_TILE = 'AAAA';
const CORRUPT_TILE = '';

function createCache(budgetBytes: number) {
  const openBitmaps = new Set<object>();
  vi.stubGlobal('createImageBitmap', async (blob: Blob) => {
    if (blob.size === 0) throw new Error('The source image could not be decoded.');
    const bitmap = {close: () => openBitmaps.delete(bitmap)};
    openBitmaps.add(bitmap);
    return bitmap;
  });
  const send = vi.fn();
  const tiles = new TileStore(send);
  const cache = new BitmapCache(tiles, budgetBytes);
  const decodeFrame = (picture: Frame) => Promise.all(cache.prepare([{picture, viewport: {extent: picture.extent, resolution: getWidth(picture.extent) / 1250}}]));
  return {cache, tiles, send, openBitmaps, decodeFrame};
}

afterEach(() => void vi.unstubAllGlobals());

test('decoding 100 frames keeps only the bitmaps that fit the budget', async () => {
  const {tiles, openBitmaps, decodeFrame} = createCache(5 * LEVEL_ONE_BYTES);
  for (const frame of createFrames(100)) {
    tiles.receive(getTileUrls(frame, 1)[0], VALID_TILE);
    await decodeFrame(frame);
  }
  expect(openBitmaps.size).toBe(5);
});

test('a corrupt tile is reported, and the frame falls back to level 0', async () => {
  const {cache, tiles, send, decodeFrame} = createCache(LEVEL_ONE_BYTES);
  const [frame] = createFrames(1);
  tiles.receive('c13/0/0/0/0', VALID_TILE);
  tiles.receive('c13/0/1/0/0', CORRUPT_TILE);
  await decodeFrame(frame);
  expect(send).toHaveBeenCalledWith({type: 'tileCorrupt', url: 'c13/0/1/0/0'});
  await decodeFrame(frame);
  expect(cache.get(frame)?.base).toHaveLength(1);
});
