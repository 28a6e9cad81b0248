import {samplePath} from '@skyperch/dev/testing/samples';
import {readSoundingFile} from '@skyperch/dev/testing/soundingFiles';
import {analyzeSounding} from '@skyperch/domain/thermodynamics/analyzeSounding';
import {readFileSync} from 'node:fs';
import {describe, expect, test} from 'vitest';

const {soundings} = JSON.parse(readFileSync(samplePath('soundings', 'expected.json'), 'utf8'));

describe.each(Object.entries(soundings))('%s', (fileName, {levelsUsed, metpy}) => {
  const levels = readSoundingFile(samplePath('soundings', fileName));
  const {parcels, precipitableWaterMm} = analyzeSounding(levels);
  const expectedParcels = [
    {type: 'surface', cape: metpy.cape, cin: metpy.cin},
    {type: 'mixedLayer', cape: metpy.mlCape, cin: metpy.mlCin},
    {type: 'mostUnstable', cape: metpy.muCape, cin: metpy.muCin},
  ];

  test('has as many levels as MetPy used', () => {
    expect(levels).toHaveLength(levelsUsed);
  });

  test.each(expectedParcels)('$type CAPE is within 8 percent or 60 J/kg of MetPy', ({type, cape}) => {
    expect(Math.abs(parcels[type].cape - cape)).toBeLessThanOrEqual(Math.max(0.08 * cape, 60));
  });

  test.each(expectedParcels)('$type CIN is within 25 J/kg of MetPy', ({type, cin}) => {
    expect(Math.abs(parcels[type].cin - cin)).toBeLessThanOrEqual(25);
  });

  test('the LCL is within 3 hPa of MetPy', () => {
    expect(Math.abs(parcels.surface.lclPressure - metpy.lclHpa)).toBeLessThanOrEqual(3);
  });

  test('precipitable water is within 0.5 mm of MetPy', () => {
    expect(precipitableWaterMm).toBeCloseTo(metpy.pwatMm, 0);
  });
});
