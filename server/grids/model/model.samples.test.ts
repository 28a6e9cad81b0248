import {samplePath} from '@skyperch/dev/testing/samples';
import {findLayer} from '@skyperch/domain/layers/catalog';
import {decodeModelMessage} from '@skyperch/server/grids/model/decodeModelMessage';
import {parseGribIndex} from '@skyperch/server/grids/model/gribIndex';
import {QUANTITIES, type ModelQuantity} from '@skyperch/server/grids/model/quantities';
import {describeStoredField, type ModelLevel} from '@skyperch/server/grids/model/storedFields';
import {readFileSync} from 'node:fs';
import {expect, test} from 'vitest';

test('a real RAP index has the inputs of every variable at every level in the catalog', () => {
  const index = parseGribIndex(readFileSync(samplePath('model/rap.t00z.awp130pgrbf00.grib2.idx'), 'utf8'), Infinity);
  const indexKeys = findLayer('model-shaded')!.variables!.flatMap(({id, levels = ['surface']}) =>
    levels.flatMap(level => QUANTITIES[id as ModelQuantity].inputs.map(name => describeStoredField(name, level as ModelLevel).indexKey)),
  );
  expect(indexKeys.length).toBeGreaterThan(300);
  expect(indexKeys.filter(key => !index.has(key))).toEqual([]);
});

test('vorticity derived from the NAM’s 500 hPa wind agrees with the NAM’s own', async () => {
  const bytes = readFileSync(samplePath('model/nam.t00z.awp21100.tm00.grib2'));
  const fields = await decodeModelMessage({file: {url: 'nam', size: bytes.length, version: '1'}, bytes});
  const [u, v, expected] = ['0/2/2', '0/2/3', '0/2/10'].map(parameter => fields.find(({product}) => product.parameter === parameter && product.surfaceValue === 50_000)!);
  const readVorticity = QUANTITIES.vorticity.createReader([u.values, v.values], u.grid);
  const errors = Array.from(expected.values, (value, index) => readVorticity(index) - value * 1e5);
  // The NAM computes vorticity on its native 12 km grid, and the file's nodes are 81 km apart. Values are typically 10.
  expect(Math.abs(errors.reduce((sum, error) => sum + error)) / errors.length).toBeLessThan(0.1);
  expect(errors.reduce((sum, error) => sum + Math.abs(error), 0) / errors.length).toBeLessThan(2);
});
