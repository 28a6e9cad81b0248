import {searchProducts} from '@skyperch/app/components/pickers/searchProducts';

const searchProductIds = query => searchProducts(query).map(product => product.id);

test.each([
  ['fog', ['night-microphysics', 'night-fog', 'day-snow-fog']],
  ['fires', ['c07', 'fire-temperature']],
  ['dust', ['dust', 'split-window', 'true-color']],
  ['volcano', ['ash', 'so2']],
])('"%s" finds products by their use', (query, expectedIds) => {
  expect(searchProductIds(query)).toEqual(expect.arrayContaining(expectedIds));
  expect(searchProductIds(query)).not.toContain('air-mass');
});

test.each(['13', ' Channel  13 ', 'C13', 'ch 13', '10.3', '10.3 µm', 'ir clean'])('"%s" finds only channel 13', query => {
  expect(searchProductIds(query)).toEqual(['c13']);
});

test('regular expression syntax in the query is matched literally', () => {
  expect(searchProductIds('(.*')).toEqual([]);
});
