import {ANONYMOUS_OWNER} from '@skyperch/app/sync/recordRepository';
import {type HeadlessApp, launchHeadlessApp} from '@skyperch/dev-app/testing/headlessApp';
import {startAccountBackend} from '@skyperch/dev/accounts/accountBackend';
import {freshEmail, testFavorite, testSession} from '@skyperch/dev/accounts/backendClient';
import type {Tier} from '@skyperch/domain/tiers';
import {DAY} from '@skyperch/domain/time';
import {afterAll, expect, it} from 'vitest';

let currentTime = Date.now();
const clock = {now: () => currentTime++};
const backend = await startAccountBackend({clock});
afterAll(backend.stop);

async function signIn(app: HeadlessApp, tier: Tier, email = freshEmail()) {
  app.account.signIn(await testSession(backend.url, tier, email));
  await app.runSync();
  return app;
}

async function launchTwoDevices(tier: Tier) {
  const email = freshEmail();
  const phone = await signIn(await launchHeadlessApp(backend.url, clock), tier, email);
  const tablet = await signIn(await launchHeadlessApp(backend.url, clock), tier, email);
  return {email, phone, tablet};
}

function addFavorite(app: HeadlessApp, name: string) {
  const favorite = testFavorite({name});
  app.records.addRecord('favorites', favorite);
  return favorite.id;
}

async function syncInOrder(...apps: HeadlessApp[]) {
  for (const app of apps) await app.runSync();
}

const listNames = (app: HeadlessApp, ownerId?: string) => app.listFavorites(ownerId).map(({name}) => name);

it('sends a write that was queued before a restart', async () => {
  const {phone, tablet} = await launchTwoDevices('free');
  addFavorite(phone, 'Dryline');

  await syncInOrder(await phone.restart(), tablet);

  expect(listNames(tablet)).toEqual(['Dryline']);
});

it('uploads an anonymous favorite at the first sign-in', async () => {
  const {email, tablet} = await launchTwoDevices('free');
  const laptop = await launchHeadlessApp(backend.url, clock);
  addFavorite(laptop, 'Dryline');

  await syncInOrder(await signIn(laptop, 'free', email), tablet);

  expect(listNames(tablet)).toEqual(['Dryline']);
  expect(listNames(laptop, ANONYMOUS_OWNER)).toEqual([]);
});

it('keeps an anonymous favorite on the device until the account has room', async () => {
  const {email, tablet} = await launchTwoDevices('free');
  const syncedId = addFavorite(tablet, 'Gulf');
  await tablet.runSync();
  const laptop = await launchHeadlessApp(backend.url, clock);
  addFavorite(laptop, 'Dryline');

  await signIn(laptop, 'free', email);
  expect(listNames(laptop, ANONYMOUS_OWNER)).toEqual(['Dryline']);

  laptop.records.updateRecord('favorites', syncedId, {deleted: true});
  await syncInOrder(laptop, tablet);
  expect(listNames(tablet)).toEqual(['Dryline']);
});

it('keeps and reports a favorite that the server rejects with limit_reached', async () => {
  const {phone, tablet} = await launchTwoDevices('free');
  addFavorite(phone, 'Gulf');
  addFavorite(tablet, 'Dryline');

  await syncInOrder(phone, tablet);

  expect(listNames(tablet).sort()).toEqual(['Dryline', 'Gulf']);
  expect(tablet.records.errorStore.getState().error).toMatchObject({isFavoriteLimit: true});
});

it('gives the next account none of the synced or queued records of the previous one', async () => {
  const {phone} = await launchTwoDevices('pro');
  addFavorite(phone, 'Synced');
  await phone.runSync();
  addFavorite(phone, 'Queued');

  phone.account.signOut();
  expect(listNames(phone)).toEqual([]);

  await signIn(phone, 'pro');
  expect(listNames(phone)).toEqual([]);
});

it('sends writes queued before a sign-out when the same account signs in again', async () => {
  const {email, phone, tablet} = await launchTwoDevices('pro');
  addFavorite(phone, 'Queued');
  phone.account.signOut();

  await syncInOrder(await signIn(phone, 'pro', email), tablet);

  expect(listNames(tablet)).toEqual(['Queued']);
});

it('does not let a reorder undo a rename or a delete of another favorite', async () => {
  const {phone, tablet} = await launchTwoDevices('pro');
  const [renamedId, deletedId, movedId] = ['First', 'Second', 'Third'].map(name => addFavorite(phone, name));
  await syncInOrder(phone, tablet);

  phone.records.updateRecord('favorites', renamedId, {name: 'Renamed'});
  phone.records.updateRecord('favorites', deletedId, {deleted: true});
  tablet.records.moveFavorite(movedId, 0);
  await syncInOrder(phone, tablet, phone);

  expect(listNames(phone)).toEqual(['Third', 'Renamed']);
  expect(listNames(tablet)).toEqual(['Third', 'Renamed']);
});

it('lets another device edit a favorite from a device whose clock is a year ahead', async () => {
  const {email, tablet} = await launchTwoDevices('pro');
  const laptop = await signIn(await launchHeadlessApp(backend.url, {now: () => clock.now() + 365 * DAY}), 'pro', email);
  const id = addFavorite(laptop, 'Original');
  await syncInOrder(laptop, tablet);

  tablet.records.updateRecord('favorites', id, {name: 'Renamed'});
  await syncInOrder(tablet, laptop);

  expect(listNames(laptop)).toEqual(['Renamed']);
});
