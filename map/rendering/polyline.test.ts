import {samplePolyline, smoothPolyline} from '@skyperch/map/rendering/polyline';
import {expect, test} from 'vitest';

const RIGHT_ANGLE = [
  [0, 0],
  [10, 0],
  [10, 10],
];

test('samples keep their spacing around a corner', () => {
  expect(samplePolyline(RIGHT_ANGLE, 10, 5)).toEqual([
    {pixel: [5, 0], angle: 0},
    {pixel: [10, 5], angle: Math.PI / 2},
  ]);
});

test('smoothing removes a corner and keeps the endpoints', () => {
  const smoothed = smoothPolyline(RIGHT_ANGLE, 2);
  expect(smoothed).not.toContainEqual(RIGHT_ANGLE[1]);
  expect([smoothed[0], smoothed.at(-1)]).toEqual([RIGHT_ANGLE[0], RIGHT_ANGLE[2]]);
});
