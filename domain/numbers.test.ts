import {createRange} from '@skyperch/domain/numbers';
import {expect, test} from 'vitest';

test.each([
  [0, 1, 0.5, [0, 0.5, 1]],
  [0, 5, 3, [0, 3]],
  [1000, 950, -25, [1000, 975, 950]],
  [5, 0, 1, []],
])('createRange(%d, %d, %d) is %j', (first, last, step, expected) => {
  expect(createRange(first, last, step)).toEqual(expected);
});
