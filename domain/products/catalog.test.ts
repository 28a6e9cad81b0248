import {scalePosition} from '@skyperch/domain/colors/colorTable';
import {VAPOR_TABLES, WINDOW_TABLES} from '@skyperch/domain/colors/enhancements';
import {findProduct, PRODUCTS} from '@skyperch/domain/products/catalog';
import {isSolarChannel} from '@skyperch/domain/products/channels';
import {effectiveColorTable, productRecipe} from '@skyperch/domain/products/product';
import {recipeChannels} from '@skyperch/domain/products/recipe';
import {expect, test} from 'vitest';

test('holds 16 channels, 29 RGBs and five other composites, each under its own id', () => {
  expect(PRODUCTS.filter(product => product.channel)).toHaveLength(16);
  expect(PRODUCTS.filter(product => product.recipe.kind === 'rgb')).toHaveLength(29);
  expect(new Set(PRODUCTS.map(product => product.id)).size).toBe(50);
  expect(findProduct('constructor')).toBeUndefined();
});

test.each([
  ['c02', [2]],
  ['true-color', [1, 2, 3, 7, 13]],
  ['air-mass', [8, 10, 12, 13]],
  ['day-microphysics', [3, 7, 13]],
  ['sandwich', [2, 13]],
  ['split-window', [13, 15]],
  ['day-night-microphysics', [2, 5, 7, 13, 15]],
])('%s needs channels %j', (id, channels) => {
  expect(recipeChannels(findProduct(id).recipe)).toEqual(channels);
});

test('whatever reads sunlight is day-only, but for the three that also work in the dark', () => {
  const unmarked = PRODUCTS.filter(product => recipeChannels(product.recipe).some(isSolarChannel) !== Boolean(product.nightCounterpart));
  expect(unmarked.map(product => product.id)).toEqual(['true-color', 'day-night-microphysics', 'fire-temperature']);
});

test('a counterpart exists, and works at the hour that it is offered for', () => {
  for (const {nightCounterpart, dayCounterpart} of PRODUCTS) {
    if (nightCounterpart) expect(findProduct(nightCounterpart).nightCounterpart).toBeUndefined();
    if (dayCounterpart) expect(findProduct(dayCounterpart).dayCounterpart).toBeUndefined();
  }
});

test('every color table ascends, in valid colors, with its ticks inside it', () => {
  const tables = PRODUCTS.flatMap(({recipe, colorTables}) => [recipe.table ?? [], Object.values(colorTables ?? {})].flat());
  for (const table of new Set(tables)) {
    const values = table.stops.map(([value]) => value);
    expect(values).toEqual([...values].sort((first, second) => first - second));
    expect(table.stops.filter(([, color]) => !/^#[0-9a-f]{6}$/.test(color))).toEqual([]);
    expect(table.ticks.filter(({value}) => value < values[0] || value > values.at(-1))).toEqual([]);
    expect(scalePosition(table, values.at(-1))).toBe(1);
  }
});

test('a chosen color table applies only where the product offers it', () => {
  expect(productRecipe(findProduct('c13'), 'dvorak').table).toBe(WINDOW_TABLES.dvorak);
  expect(productRecipe(findProduct('c09'), 'color-blind').table).toBe(VAPOR_TABLES['color-blind']);
  expect(productRecipe(findProduct('c13'), 'from-a-newer-release').table).toBe(WINDOW_TABLES.standard);
  expect(productRecipe(findProduct('c02'), 'dvorak')).toBe(findProduct('c02').recipe);
  expect(effectiveColorTable(findProduct('dust'), 'gray')).toBe('standard');
});
