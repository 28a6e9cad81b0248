import {convertSelectionToBbox, validateRegionBbox} from '@skyperch/app/components/regions/selection';
import type {Bbox} from '@skyperch/domain/geo/coordinates';

test('a rectangle dragged from northeast to southwest gives an ordered bbox', () => {
  expect(
    convertSelectionToBbox(
      [
        {lat: 36.004, lon: -95},
        {lat: 33, lon: -100},
      ],
      'east',
    ),
  ).toEqual([-100, 33, -95, 36]);
});

test('a rectangle across 180° gives a bbox whose west exceeds its east', () => {
  expect(
    convertSelectionToBbox(
      [
        {lat: 50, lon: -170},
        {lat: 55, lon: 172},
      ],
      'west',
    ),
  ).toEqual([172, 50, -170, 55]);
});

test.each<[Bbox, string]>([
  [[-100, 33, -100, 36], 'too small'],
  [[60, 10, 70, 20], 'Neither satellite'],
])('the bbox %j is rejected with "%s"', (bbox, expectedMessage) => {
  expect(validateRegionBbox(bbox)).toContain(expectedMessage);
});
