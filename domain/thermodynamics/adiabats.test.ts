import {findLcl, followMoistAdiabat, getEquivalentPotentialTemperature} from '@skyperch/domain/thermodynamics/adiabats';
import {expect, test} from 'vitest';

// Reference values are from MetPy 1.7.1.

test.each([
  [500, -8.48],
  [200, -61.45],
])('the 20 °C pseudoadiabat reaches %i hPa at %f °C', (pressure, expected) => {
  expect(followMoistAdiabat(20, 1000, pressure)).toBeCloseTo(expected, 0);
});

test('findLcl matches the reference', () => {
  expect(findLcl({pressure: 965, temperature: 29, dewpoint: 21}).pressure).toBeCloseTo(858.5, 0);
});

test('the LCL of supersaturated air is at its own level', () => {
  expect(findLcl({pressure: 900, temperature: 10, dewpoint: 10.3}).pressure).toBeCloseTo(900);
});

test('equivalent potential temperature matches the reference', () => {
  expect(getEquivalentPotentialTemperature({pressure: 850, temperature: 20, dewpoint: 18})).toBeCloseTo(353.9, 0);
});
