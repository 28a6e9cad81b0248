import {createMapLink} from '@skyperch/app/map/mapLink';
import {serveBoundaryFiles} from '@skyperch/app/map/serveBoundaryFiles';
import {readPhoneAsset} from '@skyperch/app/platform/assets';
import {createLog} from '@skyperch/app/utils/log';
import {Asset} from 'expo-asset';
import {File, Paths} from 'expo-file-system';

/** Resolves to the app's response when the asset is unpacked at `localUri`. */
function requestCities(localUri: string) {
  jest.spyOn(Asset, 'fromModule').mockReturnValue({downloadAsync: async () => ({localUri})});
  const log = createLog('fatal');
  const map = createMapLink(log);
  serveBoundaryFiles(map, {device: {readTextAsset: readPhoneAsset}, log});
  map.receive(JSON.stringify({type: 'ready'}));
  return new Promise(resolve => {
    map.attach({postMessage: text => resolve(JSON.parse(text))});
    map.receive(JSON.stringify({type: 'requestBoundaryFile', name: 'cities'}));
  });
}

test('the page receives the text of the requested asset', async () => {
  const file = new File(Paths.cache, 'cities.mapdata');
  file.write('["Montréal"]');

  expect(await requestCities(file.uri)).toEqual({type: 'boundaryFile', name: 'cities', text: '["Montréal"]'});
});

test('the page receives null for an asset that cannot be read', async () => {
  expect(await requestCities(new File(Paths.cache, 'missing.mapdata').uri)).toEqual({type: 'boundaryFile', name: 'cities', text: null});
});
