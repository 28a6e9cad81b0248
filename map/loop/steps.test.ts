import {createFrames} from '@skyperch/dev/testing/mapFixtures';
import {buildSteps} from '@skyperch/map/loop/steps';
import {expect, test} from 'vitest';

test('a second pane shows its newest scan at or before each step', () => {
  const [, second, , fourth] = createFrames(4, {productId: 'c02'});
  const steps = buildSteps({loops: [createFrames(4), [second, fourth]], pictures: []});
  expect(steps.map(({panes}) => panes[1].frame)).toEqual([null, second, second, fourth]);
});

test('a picture layer appears only on the step with its scan time', () => {
  const [radar] = createFrames(1, {productId: 'radar'});
  const steps = buildSteps({loops: [createFrames(2)], pictures: [{radar: {[radar.scanTime]: radar}}]});
  expect(steps.map(({panes}) => panes[0].pictures)).toEqual([{radar}, {}]);
});
