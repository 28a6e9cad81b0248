import {getCloudHeight, MAX_CLOUD_HEIGHT} from '@skyperch/server/parallax/cloudHeight';
import {getPressureAltitude, getStandardProfile} from '@skyperch/server/parallax/standardAtmosphere';
import {expect, test} from 'vitest';

const ICAO_PROFILE = getStandardProfile({lat: 50, lon: 0});

test.each([
  ['clear ground', 285, 0],
  ['a missing value', NaN, 0],
  ['cloud in the troposphere', 255.65, 5000],
  ['cloud above the tropopause', 209.35, 12_000],
  ['an implausibly cold pixel', 100, MAX_CLOUD_HEIGHT],
])('%s at %d K has a height of %d m', (_, temperature, expectedHeight) => {
  expect(getCloudHeight(ICAO_PROFILE, temperature)).toBeCloseTo(expectedHeight, 0);
});

test('a surface inversion is skipped', () => {
  const levels = [
    {height: 0, temperature: 270},
    {height: 1000, temperature: 280},
    {height: 6000, temperature: 240},
  ];
  expect(getCloudHeight({levels, minSurfaceTemperature: 270}, 260)).toBe(3500);
});

test.each([
  [500, 5574],
  [250, 10_363],
  [100, 16_180],
])('%d hPa has a pressure altitude of %d m', (pressure, expectedAltitude) => {
  expect(getPressureAltitude(pressure)).toBeCloseTo(expectedAltitude, -1);
});
