import {createTestContext} from '@skyperch/dev/testing/testContext';
import {ListingStore} from '@skyperch/server/sources/listingStore';
import {expect, onTestFinished, test} from 'vitest';

const FILE = {url: 'https://noaa-test.s3.amazonaws.com/meso.nc', size: 1, version: 'a', time: 0, part: 0};

test('a listing that gains its first file during a load does not affect other empty listings', async () => {
  const {database, close} = await createTestContext();
  onTestFinished(close);
  const writer = new ListingStore(database);
  for (const name of ['meso', 'disk']) await writer.save({name}, {periodStart: 0, listedAt: 0, files: []});
  const saveAfterQuery = {
    transformQuery: ({node}) => node,
    transformResult: ({result}) => writer.save({name: 'meso'}, {periodStart: 0, listedAt: 1, files: [FILE]}).then(() => result),
  };
  const reader = new ListingStore(database.withPlugin(saveAfterQuery));

  await reader.load({name: 'meso'}, 0, 0);

  expect(await reader.load({name: 'disk'}, 0, 0)).toMatchObject([{files: []}]);
});
