import {FIRST_LAUNCH} from '@skyperch/app/stores/viewerStore';
import {allowChoices} from '@skyperch/app/viewer/allowedChoices';

test.each([
  ['free', true, 1],
  ['pro', false, 2],
  ['pro', true, 4],
])('a quad layout on tier %s with fitsFourPanes=%s has %i panes', (tier, fitsFourPanes, expectedCount) => {
  expect(allowChoices({...FIRST_LAUNCH, paneLayout: 4}, tier, fitsFourPanes).panes).toHaveLength(expectedCount);
});

test('new panes get products that no other pane shows', () => {
  const {panes} = allowChoices({...FIRST_LAUNCH, productId: 'c13', paneLayout: 4}, 'pro', true);

  expect(panes.map(pane => pane.productId)).toEqual(['c13', 'c09', 'air-mass', 'true-color']);
});

test('ids that are not in the catalogs fall back to the defaults', () => {
  const choices = allowChoices({...FIRST_LAUNCH, viewId: 'unknown', productId: 'unknown'}, 'pro', false);

  expect(choices).toMatchObject({view: {id: 'conus'}, panes: [{productId: 'true-color'}]});
});
