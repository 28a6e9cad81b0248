import {describeView} from '@skyperch/app/content/views';
import {findView} from '@skyperch/domain/views/catalog';

test.each([
  [35.2, -97.4, 'Centered near Oklahoma City'],
  [40.5, -101.5, 'Central High Plains, 41°N 102°W'],
  [25, -88, 'Gulf, 25°N 88°W'],
  [55, 178, 'Alaska, 55°N 178°E'],
  [-32, -64, 'Centered on 32°S 64°W'],
])('a sector centered at %f, %f is described as "%s"', (lat, lon, expected) => {
  expect(describeView(findView('meso2'), 'east', {M1: null, M2: {lat, lon}})).toBe(expected);
});
