import {getWindDirection, toWindVector} from '@skyperch/domain/thermodynamics/wind';
import {getHelicity, getStormMotion} from '@skyperch/domain/thermodynamics/windProfile';
import {KNOTS_PER_METER_PER_SECOND} from '@skyperch/domain/units';
import {expect, test} from 'vitest';

test.each([10, 90, 225, 359])('a wind from %i° keeps its direction through its components', direction => {
  expect(getWindDirection(toWindVector(direction, 20))).toBeCloseTo(direction);
});

test('helicity of a veering semicircular hodograph is twice the area that it sweeps', () => {
  const radius = 10;
  const profile = Array.from({length: 181}, (_, degrees) => ({height: (degrees / 180) * 3000, ...toWindVector(90 + degrees, radius * KNOTS_PER_METER_PER_SECOND)}));
  expect(getHelicity(profile, 3000, {u: 0, v: 0})).toBeCloseTo(Math.PI * radius ** 2, 1);
});

test('in westerly shear the right mover deviates 7.5 m/s south of the mean wind', () => {
  const profile = [
    {height: 0, u: 0, v: 0},
    {height: 6000, u: 60, v: 0},
  ];
  expect(getStormMotion(profile)).toEqual({u: expect.closeTo(30), v: expect.closeTo(-7.5 * KNOTS_PER_METER_PER_SECOND)});
});

test('without shear the storm moves with the wind', () => {
  const profile = [0, 6000].map(height => ({height, u: 10, v: 5}));
  expect(getStormMotion(profile)).toEqual({u: 10, v: 5});
});
