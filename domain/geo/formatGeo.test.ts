import {formatLatLon} from '@skyperch/domain/geo/formatGeo';
import {expect, test} from 'vitest';

test.each([
  [{lat: 35.467, lon: -97.516}, '35.47° N, 97.52° W'],
  [{lat: -18, lon: 178.4}, '18.00° S, 178.40° E'],
])('formatLatLon(%o) names the hemispheres', (position, expected) => {
  expect(formatLatLon(position)).toBe(expected);
});
