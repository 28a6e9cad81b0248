import {MINUTE, toIsoTime} from '@skyperch/domain/time';
import {listLoopSteps} from '@skyperch/server/grids/loopSteps';
import type {OverlayRequest} from '@skyperch/server/overlays/provider';
import {expect, test} from 'vitest';

const NOW = Date.parse('2027-05-06T21:00Z');

function listSteps(minutesAgo: number[], live: boolean) {
  const request = {instants: minutesAgo.map(minutes => NOW - minutes * MINUTE), live, caller: () => Promise.resolve({tier: 'free'})};
  return listLoopSteps(request as OverlayRequest, {now: () => NOW});
}

test('the newest frame of a live loop shows the present, and reaches back to the frame before it', async () => {
  const steps = await listSteps([13, 3, 0], true);
  expect(steps).toHaveLength(2);
  expect(steps[1]).toEqual({time: NOW, previousTime: NOW - 13 * MINUTE, validFrom: toIsoTime(NOW - 3 * MINUTE), validTo: null});
});

test('frames older than the caller’s archive are dropped', async () => {
  expect((await listSteps([420, 300], false)).map(step => step.time)).toEqual([NOW - 300 * MINUTE]);
});
