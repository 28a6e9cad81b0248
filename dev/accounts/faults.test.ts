import {startAccountBackend} from '@skyperch/dev/accounts/accountBackend';
import {call, testSession} from '@skyperch/dev/accounts/backendClient';
import {expect, it, onTestFinished} from 'vitest';

it('switches the backend between offline, revoked, slow and well', async () => {
  const {url, stop} = await startAccountBackend();
  onTestFinished(stop);
  const session = await testSession(url, 'pro');

  await call(url, 'POST /dev/faults', {mode: 'offline'});
  await expect(call(url, 'GET /entitlement', undefined, session)).rejects.toThrow('fetch failed');

  await call(url, 'POST /dev/faults', {mode: 'revoked'});
  expect((await call(url, 'POST /auth/refresh', session)).body.code).toBe('session_revoked');

  await call(url, 'POST /dev/faults', {mode: 'slow', delay: 300});
  await expect(fetch(`${url}/health`, {signal: AbortSignal.timeout(100)})).rejects.toThrow('timeout');

  await call(url, 'POST /dev/faults', {mode: 'none'});
  expect((await call(url, 'GET /entitlement', undefined, session)).body.status).toBe('active');
});

it('lets the store report a lapse while the app cannot reach the backend', async () => {
  const {url, stop} = await startAccountBackend();
  onTestFinished(stop);
  const {user} = await testSession(url, 'pro');
  await call(url, 'POST /dev/faults', {mode: 'offline'});
  expect((await call(url, 'POST /dev/entitlement', {email: user.email, status: 'expired'})).body.status).toBe('expired');
});
