import {openViewer} from '@skyperch/app/viewer/openViewer';
import {openLink, toLink} from '@skyperch/app/viewer/viewerLink';
import {createTestServices} from '@skyperch/dev-app/testing/testServices';

async function roundTripLink(link) {
  const viewer = await openViewer(createTestServices());
  openLink(viewer, link);
  return toLink(viewer.choices.getState());
}

test('a link to a custom region round-trips', async () => {
  const link = {sat: 'west', view: 'custom', bbox: '-125,32,-114,42', product: 'dust', layers: 'warnings,fires'};

  expect(await roundTripLink(link)).toEqual(link);
});

test('case and whitespace are ignored', async () => {
  expect(await roundTripLink({sat: ' West', view: 'DISK ', product: 'C13'})).toMatchObject({sat: 'west', view: 'disk', product: 'c13'});
});

test('invalid parameters are skipped and valid ones applied', async () => {
  expect(await roundTripLink({sat: 'north', view: 'custom', bbox: '1,2', product: 'c13'})).toMatchObject({sat: 'east', view: 'conus', product: 'c13'});
});

test('a view that only the other satellite sees switches the satellite', async () => {
  expect(await roundTripLink({sat: 'east', view: 'state-hi'})).toMatchObject({sat: 'west', view: 'state-hi'});
});
