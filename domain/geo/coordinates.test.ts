import {bboxCenter, bboxContains, bboxTextSchema} from '@skyperch/domain/geo/coordinates';
import {expect, test} from 'vitest';

test('reads a box with spaces round its numbers', () => {
  expect(bboxTextSchema.parse(' -100, 30 ,-90,40')).toEqual([-100, 30, -90, 40]);
});

test.each([
  ['-100,40,-90,30', 'inverted'],
  ['-100,30,-100,40', 'empty'],
  ['-100,30,-90', 'four numbers'],
  ['-100,,-90,40', 'expected a number'],
  ['-100,30,-90,95', 'latitude'],
])('refuses %s and names the cause', (text, cause) => {
  expect(bboxTextSchema.safeParse(text).error?.issues[0].message).toContain(cause);
});

test('a box can cross 180°', () => {
  expect(bboxCenter([170, 50, -150, 60])).toEqual({lat: 55, lon: -170});
  expect(bboxContains([170, 50, -150, 60], {lat: 55, lon: 179})).toBe(true);
  expect(bboxContains([170, 50, -150, 60], {lat: 55, lon: 0})).toBe(false);
});
