import {formatDistance, formatHeight, formatNumber, formatSize, formatSpeed, formatTemperature} from '@skyperch/domain/units';
import {expect, test} from 'vitest';

test.each([
  [formatTemperature, -40, '−40 °C', '−40 °F'],
  [formatDistance, 111.2, '111 km', '69 mi'],
  [formatDistance, 8, '8.0 km', '5.0 mi'],
  [formatSpeed, 50, '93 km/h', '58 mph'],
  [formatHeight, 3048, '3,048 m', '10,000 ft'],
  [formatSize, 44.45, '44 mm', '1.75 in'],
])('%o writes %d in both systems', (format, value, metric, imperial) => {
  expect([format(value, 'metric'), format(value, 'imperial')]).toEqual([metric, imperial]);
});

test('a value that rounds to zero has no sign', () => {
  expect(formatNumber(-0.04, 1)).toBe('0.0');
});
