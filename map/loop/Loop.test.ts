import {createFrames} from '@skyperch/dev/testing/mapFixtures';
import {Loop} from '@skyperch/map/loop/Loop';
import {afterEach, beforeEach, expect, test, vi} from 'vitest';

const STEP_DURATION = 100;
const RESOLUTION = 4000;

/** A playing loop whose tiles are all loaded. */
function createLoop(isCameraMoving: boolean) {
  const frames = createFrames(4);
  const device = {isCameraMoving, isDecoded: true};
  const tiles = Object.assign(new EventTarget(), {setRequired: () => {}, isLoaded: () => true, isPending: () => false});
  const bitmaps = {prepare: vi.fn(() => []), retainOnly: () => {}, get: () => (device.isDecoded ? {} : undefined)};
  const display = {getViewports: () => [{extent: frames[0].extent, resolution: RESOLUTION}], isCameraMoving: () => device.isCameraMoving, show: () => {}};
  new Loop(tiles, bitmaps, display, () => {}).update({loops: [frames], pictures: [], playing: true, fps: 10, levelCap: null});
  const refresh = () => tiles.dispatchEvent(new Event('change'));
  refresh();

  function playLateStep() {
    device.isDecoded = false;
    vi.advanceTimersByTime(1.5 * STEP_DURATION);
    device.isDecoded = true;
    refresh();
  }
  return {device, refresh, playLateStep, getDecodedResolution: () => bitmaps.prepare.mock.lastCall[0][0].viewport.resolution};
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('a gesture keeps the full resolution while steps are on time', () => {
  const {getDecodedResolution} = createLoop(true);
  vi.advanceTimersByTime(2 * STEP_DURATION);
  expect(getDecodedResolution()).toBe(RESOLUTION);
});

test('a late step without a gesture keeps the full resolution', () => {
  const {playLateStep, getDecodedResolution} = createLoop(false);
  playLateStep();
  expect(getDecodedResolution()).toBe(RESOLUTION);
});

test('a late step during a gesture halves the resolution', () => {
  const {playLateStep, getDecodedResolution} = createLoop(true);
  playLateStep();
  expect(getDecodedResolution()).toBe(2 * RESOLUTION);
});

test('the full resolution returns when the gesture ends', () => {
  const {device, refresh, playLateStep, getDecodedResolution} = createLoop(true);
  playLateStep();
  device.isCameraMoving = false;
  refresh();
  expect(getDecodedResolution()).toBe(RESOLUTION);
});
