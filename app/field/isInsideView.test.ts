import {isInsideView} from '@skyperch/app/field/isInsideView';
import type {Frame} from '@skyperch/domain/frames';
import {findView} from '@skyperch/domain/views/catalog';

const EAST_CONUS_EXTENT: Frame['extent'] = [-3627271, 1583174, 1382772, 4589200];
const POSITIONS = {Norman: {lat: 35.2, lon: -97.4}, Tokyo: {lat: 35.7, lon: 139.7}, Miami: {lat: 25.8, lon: -80.2}, 'the eastern Pacific': {lat: 20, lon: -135}};

test.each([
  ['Norman', 'conus', EAST_CONUS_EXTENT, true],
  ['the eastern Pacific', 'conus', EAST_CONUS_EXTENT, false],
  ['Norman', 'conus', undefined, true],
  ['Tokyo', 'disk', undefined, false],
  ['Norman', 'state-ok', undefined, true],
  ['Miami', 'state-ok', undefined, false],
] as const)('%s in the view %s with extent %j is %s', (name, viewId, extent, expected) => {
  expect(isInsideView(POSITIONS[name], findView(viewId)!, 'east', extent)).toBe(expected);
});
