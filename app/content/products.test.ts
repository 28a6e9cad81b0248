import {PRODUCT_TEXTS} from '@skyperch/app/content/products';
import {PRODUCTS} from '@skyperch/domain/products/catalog';

test('PRODUCT_TEXTS has exactly one entry per catalog product', () => {
  expect(Object.keys(PRODUCT_TEXTS).sort()).toEqual(PRODUCTS.map(product => product.id).sort());
});

test('every product has either a color scale or a key', () => {
  expect(PRODUCTS.filter(({id, recipe}) => 'table' in recipe === 'key' in PRODUCT_TEXTS[id])).toEqual([]);
});
