import {getDewpoint, getDewpointFromMixingRatio, getMixingRatio} from '@skyperch/domain/thermodynamics/moisture';
import {expect, test} from 'vitest';

test('air at 25 °C and 50 % has a dewpoint of 13.85 °C', () => {
  expect(getDewpoint(25, 50)).toBeCloseTo(13.85, 1);
});

test('the dewpoint is finite at 0 % humidity', () => {
  expect(getDewpoint(-60, 0)).toBeGreaterThan(-100);
});

test('getDewpointFromMixingRatio inverts getMixingRatio', () => {
  expect(getDewpointFromMixingRatio(850, getMixingRatio(850, 12))).toBeCloseTo(12);
});
