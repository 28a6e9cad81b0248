import {findProduct} from '@skyperch/domain/products/catalog';
import {counterpartForLight} from '@skyperch/domain/products/daylight';
import {homeBox} from '@skyperch/domain/views/boxes';
import {findView} from '@skyperch/domain/views/catalog';
import {expect, test} from 'vitest';

test.each([
  ['c02', 'conus', '2027-05-06T06:00Z', 'c13'],
  ['c02', 'conus', '2027-05-06T18:00Z', undefined],
  // Sunset has reached only the east.
  ['c02', 'conus', '2027-05-07T01:00Z', undefined],
  ['c02', 'state-me', '2027-05-07T01:00Z', 'c13'],
  ['day-fire', 'state-ak', '2027-12-21T11:00Z', 'fire-temperature'],
  ['day-fire', 'state-ak', '2027-06-21T23:00Z', undefined],
  ['night-microphysics', 'conus', '2027-05-06T18:00Z', 'day-cloud-phase-distinction'],
  ['night-microphysics', 'conus', '2027-05-06T06:00Z', undefined],
  ['true-color', 'conus', '2027-05-06T06:00Z', undefined],
])('%s over %s at %s offers %s', (productId, viewId, time, offered) => {
  expect(counterpartForLight(findProduct(productId), homeBox(findView(viewId), 'east'), Date.parse(time))?.id).toBe(offered);
});
