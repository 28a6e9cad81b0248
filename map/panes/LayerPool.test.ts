import {createFrames} from '@skyperch/dev/testing/mapFixtures';
import {buildSteps} from '@skyperch/map/loop/steps';
import {findSourcePaneIndex} from '@skyperch/map/panes/LayerPool';
import {expect, test} from 'vitest';

const PANE_INDEXES = [0, 1, 2];

test('panes share a vector layer only if their overlay keys match', () => {
  const overlayKeys = [{warnings: 'east'}, {warnings: 'west'}, {warnings: 'east'}];

  expect(PANE_INDEXES.map(paneIndex => findSourcePaneIndex('warnings', paneIndex, undefined, overlayKeys))).toEqual([0, 1, 0]);
});

test('panes share a picture layer only if their pictures match', () => {
  const loops = ['first', 'second', 'second'].map(productId => createFrames(1, {productId}));
  const [step] = buildSteps({loops, pictures: loops.map(([picture]) => ({radar: {[picture.scanTime]: picture}}))});

  expect(PANE_INDEXES.map(paneIndex => findSourcePaneIndex('radar', paneIndex, step, []))).toEqual([0, 1, 1]);
});
