import {createFrames, parseTileUrl} from '@skyperch/dev/testing/mapFixtures';
import type {Frame} from '@skyperch/domain/frames';
import {buildSteps} from '@skyperch/map/loop/steps';
import {planTiles} from '@skyperch/map/loop/tilePlan';
import {getWidth} from 'ol/extent.js';
import {expect, test} from 'vitest';

const [{extent}] = createFrames(1);
const HALF_SIZE = {extent, resolution: getWidth(extent) / 1250};
const FULL_SIZE = {extent, resolution: getWidth(extent) / 2500};
const TOP_LEFT_CORNER = {...FULL_SIZE, extent: [extent[0], extent[3] - 100_000, extent[0] + 100_000, extent[3]]};

function planForFirstStep(loops: Frame[][], viewport: typeof TOP_LEFT_CORNER, quality = {}) {
  const steps = buildSteps({loops, pictures: []});
  const viewports = loops.map(() => viewport);
  return planTiles(steps, steps[0], viewports, {levelCap: null, wholeView: false, ...quality});
}

test('the target and the newest frame are urgent', () => {
  expect(planForFirstStep([createFrames(4)], HALF_SIZE).urgent).toEqual(['c13/0/0/0/0', 'c13/3/0/0/0']);
});

test('every frame loads at level 0 before any loads at a higher level', () => {
  const tiles = planForFirstStep([createFrames(4)], HALF_SIZE).rest.map(parseTileUrl);
  expect(tiles.map(({levelIndex}) => levelIndex)).toEqual([0, 0, 0, 0, 1, 1, 1, 1]);
});

test('after the target, frames load from newest to oldest', () => {
  const tiles = planForFirstStep([createFrames(4)], HALF_SIZE, {levelCap: 0}).rest.map(parseTileUrl);
  expect(tiles.map(({frameIndex}) => frameIndex)).toEqual([0, 3, 2, 1]);
});

test('only the tiles in the viewport load', () => {
  expect(planForFirstStep([createFrames(1)], TOP_LEFT_CORNER).rest).toEqual(['c13/0/0/0/0', 'c13/0/2/0/0']);
});

test('with wholeView, the plan does not depend on the center', () => {
  expect(planForFirstStep([createFrames(2)], TOP_LEFT_CORNER, {wholeView: true})).toEqual(planForFirstStep([createFrames(2)], FULL_SIZE));
});

test('four panes of 100 frames load only the target and the newest frame at full size', () => {
  const loops = ['c02', 'c07', 'c09', 'c13'].map(productId => createFrames(100, {productId}));
  const fullSizeTiles = planForFirstStep(loops, FULL_SIZE)
    .rest.map(parseTileUrl)
    .filter(({levelIndex}) => levelIndex === 2);
  expect(new Set(fullSizeTiles.map(({frameIndex}) => frameIndex))).toEqual(new Set([0, 99]));
});
