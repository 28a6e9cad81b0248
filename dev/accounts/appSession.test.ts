import {NETWORKS, launchHeadlessApp} from '@skyperch/dev-app/testing/headlessApp';
import {startAccountBackend} from '@skyperch/dev/accounts/accountBackend';
import {call, testSession} from '@skyperch/dev/accounts/backendClient';
import {DAY, HOUR, MINUTE} from '@skyperch/domain/time';
import {afterAll, expect, it} from 'vitest';

let currentTime = Date.now();
const clock = {now: () => currentTime};
const backend = await startAccountBackend({clock});
afterAll(backend.stop);

const FAILURE_MODES = ['offline', 'timeout', 'lostResponse', 'serverError', 'badGateway', 'captivePortal200', 'captivePortal401'] as const;

async function launchProApp() {
  const session = await testSession(backend.url, 'pro');
  const app = await launchHeadlessApp(backend.url, clock);
  app.account.signIn(session);
  await app.runSync();
  return {app, session};
}

it.each(FAILURE_MODES)('stays signed in and Pro when a token refresh fails with %s', async failureMode => {
  const {app, session} = await launchProApp();
  currentTime += 2 * HOUR;
  app.setNetwork(config => NETWORKS[config.url === '/auth/refresh' ? failureMode : 'online'](config));

  await expect(app.runSync()).rejects.toThrow();

  const restartedApp = await app.restart();
  expect(restartedApp.account.statusStore.getState()).toMatchObject({user: session.user, tier: 'pro'});
  await expect(restartedApp.runSync()).resolves.toBeUndefined();
});

it('syncs after nine months without use', async () => {
  const {app, session} = await launchProApp();
  currentTime += 270 * DAY;

  const restartedApp = await app.restart();
  await restartedApp.runSync();

  expect(restartedApp.account.statusStore.getState()).toMatchObject({user: session.user, tier: 'pro'});
});

it('shares one token refresh among concurrent requests', async () => {
  const {app} = await launchProApp();
  const requestedUrls: unknown[] = [];
  app.setNetwork(config => {
    requestedUrls.push(config.url);
    return NETWORKS.online(config);
  });
  currentTime += 2 * HOUR;

  await Promise.all(Array.from({length: 10}, () => app.account.refreshEntitlement()));

  expect(requestedUrls.filter(url => url === '/auth/refresh')).toHaveLength(1);
});

it('signs out when the server has revoked the session', async () => {
  const {app, session} = await launchProApp();
  await call(backend.url, 'DELETE /account', undefined, session);

  await expect(app.runSync()).rejects.toMatchObject({code: 'session_revoked'});

  expect(app.account.statusStore.getState()).toMatchObject({user: undefined, tier: 'free'});
});

it('revokes the refresh token of an offline sign-out at the next sync', async () => {
  const {app, session} = await launchProApp();
  app.setNetwork(NETWORKS.offline);
  app.account.signOut();

  await (await app.restart()).runSync();

  expect(await call(backend.url, 'POST /auth/refresh', {refreshToken: session.refreshToken})).toMatchObject({status: 401});
});

it.each([
  {timeAfterExpiry: 3 * DAY - MINUTE, expectedTier: 'pro'},
  {timeAfterExpiry: 3 * DAY, expectedTier: 'free'},
])('is $expectedTier offline, $timeAfterExpiry ms after expiresAt', async ({timeAfterExpiry, expectedTier}) => {
  const {app} = await launchProApp();
  currentTime = Date.parse(app.account.statusStore.getState().entitlement!.expiresAt!) + timeAfterExpiry;

  expect((await app.restart()).account.statusStore.getState().tier).toBe(expectedTier);
});
