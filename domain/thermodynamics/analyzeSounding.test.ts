import {SUPERCELL_PROFILE} from '@skyperch/dev/testing/supercellProfile';
import {analyzeSounding} from '@skyperch/domain/thermodynamics/analyzeSounding';
import {expect, test} from 'vitest';

// Reference values are from MetPy 1.7.1.

const {parcels, precipitableWaterMm, wind} = analyzeSounding(SUPERCELL_PROFILE);

test.each([
  ['surface', 3759],
  ['mixedLayer', 3190],
])('%s CAPE is within 3 percent of %i J/kg', (type, expected) => {
  expect(Math.abs(parcels[type].cape / expected - 1)).toBeLessThan(0.03);
});

test.each([
  ['surface', -56],
  ['mixedLayer', -126],
])('%s CIN is within 5 J/kg of %i', (type, expected) => {
  expect(Math.abs(parcels[type].cin - expected)).toBeLessThan(5);
});

test('precipitable water matches the reference', () => {
  expect(precipitableWaterMm).toBeCloseTo(32.8, 0);
});

test('0 to 6 km shear matches the reference', () => {
  expect(wind.shear6Km).toBeCloseTo(59.9, 0);
});

test('a shallow buoyant layer below the cap does not lower the LFC', () => {
  const [ground, ...aloft] = SUPERCELL_PROFILE;
  const {surface} = analyzeSounding([{...ground, temperature: 28, dewpoint: 23}, ...aloft]).parcels;
  const belowCap = surface.path.find(point => point.pressure === 875);
  expect(belowCap.parcel).toBeGreaterThan(belowCap.environment);
  expect(surface.lfcPressure).toBeLessThan(850);
});

test('the most unstable parcel starts above a cold surface layer', () => {
  const [ground, ...aloft] = SUPERCELL_PROFILE;
  const {mostUnstable} = analyzeSounding([{...ground, temperature: 10, dewpoint: 8}, ...aloft]).parcels;
  expect(mostUnstable.path[0].pressure).toBe(925);
});

test('a stable profile has no CAPE, CIN, LFC or EL', () => {
  const isothermal = SUPERCELL_PROFILE.map(level => ({...level, temperature: -10, dewpoint: -20}));
  expect(analyzeSounding(isothermal).parcels.surface).toMatchObject({cape: 0, cin: 0, lfcPressure: null, elPressure: null});
});

test('a parcel that is still buoyant at the top of the profile has no EL', () => {
  const {surface} = analyzeSounding(SUPERCELL_PROFILE.filter(level => level.pressure >= 300)).parcels;
  expect(surface).toMatchObject({lfcPressure: expect.any(Number), elPressure: null});
});

test('a profile shallower than 6 km has no wind parameters', () => {
  expect(analyzeSounding(SUPERCELL_PROFILE.filter(level => level.pressure >= 600)).wind).toBeNull();
});
