import {createFrames, getScanTime} from '@skyperch/dev/testing/mapFixtures';
import {Player} from '@skyperch/map/loop/Player';
import {buildSteps, LAST_STEP_DELAY, type Step} from '@skyperch/map/loop/steps';
import type {LoadState} from '@skyperch/map/messages/fromPage';
import {afterEach, beforeEach, expect, test, vi} from 'vitest';

const FPS = 10;
const STEP_DURATION = 100;

function getFrameIndex({instant}: Step) {
  return (instant - getScanTime(0)) / (getScanTime(1) - getScanTime(0));
}

/** `shownIndexes` gets null when the map goes blank. */
function createPlayer(startIndex: number, isPlaying: boolean) {
  const loadStates = new Map<number, LoadState>();
  const undecodedIndexes = new Set<number>();
  const shownIndexes: (number | null)[] = [];
  const source = {
    getLoadState: (step: Step) => loadStates.get(getFrameIndex(step)) ?? 'loaded',
    isReady: (step: Step) => !undecodedIndexes.has(getFrameIndex(step)),
    decode: () => {},
  };
  const player: Player = new Player(source, () => shownIndexes.push(player.shown ? getFrameIndex(player.shown) : null));
  function setFrames(frames = createFrames(4)) {
    player.setSteps(buildSteps({loops: [frames], pictures: []}));
    player.refresh();
  }
  player.seek(getScanTime(startIndex));
  player.setPlayback(isPlaying, FPS);
  setFrames();
  return {player, setFrames, loadStates, undecodedIndexes, shownIndexes};
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('advances at the frame rate', () => {
  const {shownIndexes} = createPlayer(0, true);
  vi.advanceTimersByTime(3 * STEP_DURATION);
  expect(shownIndexes).toEqual([0, 1, 2, 3]);
});

test('restarts after a longer last step', () => {
  const {shownIndexes} = createPlayer(2, true);
  vi.advanceTimersByTime(2 * STEP_DURATION + LAST_STEP_DELAY - 1);
  expect(shownIndexes).toEqual([2, 3]);
  vi.advanceTimersByTime(1);
  expect(shownIndexes).toEqual([2, 3, 0]);
});

test.each(['loading', 'failed'] as const)('skips a %s frame', loadState => {
  const {loadStates, shownIndexes} = createPlayer(0, true);
  loadStates.set(1, loadState);
  vi.advanceTimersByTime(STEP_DURATION);
  expect(shownIndexes).toEqual([0, 2]);
});

test('waits for a slow decode and does not rush afterwards', () => {
  const {player, undecodedIndexes, shownIndexes} = createPlayer(0, true);
  undecodedIndexes.add(1);
  vi.advanceTimersByTime(10 * STEP_DURATION);
  undecodedIndexes.clear();
  player.refresh();
  vi.advanceTimersByTime(STEP_DURATION - 1);
  expect(shownIndexes).toEqual([0, 1]);
});

test('a new scan joins a playing loop without a blank or a jump', () => {
  const {setFrames, shownIndexes} = createPlayer(2, true);
  setFrames(createFrames(5).slice(1));
  vi.advanceTimersByTime(2 * STEP_DURATION);
  expect(shownIndexes).toEqual([2, 2, 3, 4]);
});

test('a loop paused on its newest frame moves to a new scan once it has loaded', () => {
  const {player, setFrames, loadStates, shownIndexes} = createPlayer(3, false);
  loadStates.set(4, 'loading');
  setFrames(createFrames(5));
  expect(shownIndexes).toEqual([3]);
  loadStates.clear();
  player.refresh();
  expect(shownIndexes).toEqual([3, 4]);
});

test('a change of product keeps the position', () => {
  const {player, setFrames} = createPlayer(1, false);
  setFrames(createFrames(4, {productId: 'c02'}));
  expect(player.shown).toMatchObject({instant: getScanTime(1), panes: [{frame: {productId: 'c02'}}]});
});
