import {solarZenithCosine, subsolarPoint} from '@skyperch/domain/geo/sun';
import {expect, test} from 'vitest';

test('at noon UTC on the June solstice the sun stands over the Tropic of Cancer near Greenwich', () => {
  const sun = subsolarPoint(Date.parse('2024-06-20T12:00:00Z'));
  expect(sun).toEqual({lat: expect.closeTo(23.44, 1), lon: expect.closeTo(0.43, 1)});
  expect(solarZenithCosine(sun, sun)).toBeCloseTo(1);
  expect(solarZenithCosine(sun, {lat: -70, lon: 0})).toBeLessThan(0);
});
