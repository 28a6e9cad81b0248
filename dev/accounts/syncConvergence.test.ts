import {type HeadlessApp, NETWORKS, launchHeadlessApp} from '@skyperch/dev-app/testing/headlessApp';
import {startAccountBackend} from '@skyperch/dev/accounts/accountBackend';
import {freshEmail, testFavorite, testSession} from '@skyperch/dev/accounts/backendClient';
import {inOrder} from '@skyperch/domain/sync/order';
import type {Favorite} from '@skyperch/domain/sync/records';
import {SECOND} from '@skyperch/domain/time';
import fc from 'fast-check';
import {afterAll, expect, it} from 'vitest';

const DEVICE_COUNT = 3;
const FAVORITE_COUNT = 5;

let currentTime = Date.now();
const clock = {now: () => currentTime};
const backend = await startAccountBackend({clock});
afterAll(backend.stop);

const stepArbitrary = fc.record({
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  edit: fc.constantFrom('rename', 'rename', 'move', 'move', 'delete', 'add'),
  favoriteIndex: fc.nat(FAVORITE_COUNT),
  toIndex: fc.nat(FAVORITE_COUNT),
  shouldRestart: fc.boolean(),
  /** The network for the sync's reads and for its writes. */
  pullNetwork: fc.constantFrom('online', 'online', 'offline', 'captivePortal200'),
  pushNetwork: fc.constantFrom('online', 'timeout', 'lostResponse', 'serverError'),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Returns the id of the favorite that was written. */
function applyEdit(app: HeadlessApp, {edit, favoriteIndex, toIndex}: Step): string {
  const favorites = app.listFavorites();
  if (edit === 'add' || favorites.length === 0) {
    const favorite = testFavorite();
    app.records.addRecord('favorites', favorite);
    return favorite.id;
  }
  const {id} = favorites[favoriteIndex % favorites.length];
  if (edit === 'move') app.records.moveFavorite(id, toIndex % favorites.length);
  else app.records.updateRecord('favorites', id, edit === 'delete' ? {deleted: true} : {name: `Renamed at ${currentTime}`});
  return id;
}

/** The first round pushes every queue, and the second pulls the result. */
async function syncAll(apps: HeadlessApp[]) {
  for (const app of [...apps, ...apps]) {
    app.setNetwork(NETWORKS.online);
    await app.runSync();
  }
}

async function launchSyncedDevices() {
  const email = freshEmail();
  const apps = await Promise.all(Array.from({length: DEVICE_COUNT}, () => launchHeadlessApp(backend.url, clock)));
  for (const app of apps) app.account.signIn(await testSession(backend.url, 'pro', email));
  for (let index = 0; index < FAVORITE_COUNT; index++) apps[0].records.addRecord('favorites', testFavorite());
  await syncAll(apps);
  return apps;
}

it('converges three devices on the newest write of each favorite, through random outages', async () => {
  const property = fc.asyncProperty(fc.array(stepArbitrary, {minLength: 10, maxLength: 20}), async steps => {
    const apps = await launchSyncedDevices();
    /** Each favorite as the device that last wrote it saw it, or undefined after a delete. */
    const newestWrites = new Map<string, Favorite | undefined>(apps[0].listFavorites().map(favorite => [favorite.id, favorite]));

    for (const step of steps) {
      currentTime += SECOND;
      if (step.shouldRestart) apps[step.deviceIndex] = await apps[step.deviceIndex].restart();
      const app = apps[step.deviceIndex];
      const writtenId = applyEdit(app, step);
      const writtenFavorite = app.listFavorites().find(({id}) => id === writtenId);
      newestWrites.set(writtenId, writtenFavorite);
      app.setNetwork(config => NETWORKS[config.method === 'put' ? step.pushNetwork : step.pullNetwork](config));
      await Promise.allSettled([app.runSync()]);
    }
    await syncAll(apps);

    const userId = apps[0].account.statusStore.getState().user!.id;
    const expectedFavorites = inOrder([...newestWrites.values()].filter(favorite => favorite !== undefined)).map(favorite => ({...favorite, userId}));
    for (const app of apps) expect(app.listFavorites()).toEqual(expectedFavorites);
  });

  await fc.assert(property, {seed: 20270506, numRuns: 20});
});
