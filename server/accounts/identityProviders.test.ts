import {startAccountBackend} from '@skyperch/dev/accounts/accountBackend';
import {call} from '@skyperch/dev/accounts/backendClient';
import {describeContract} from '@skyperch/dev/accounts/contract';
import {startOpenIdProvider} from '@skyperch/dev/accounts/openIdProvider';
import {systemClock} from '@skyperch/domain/time';
import {expect, it, onTestFinished} from 'vitest';

const CLAIMS = {aud: 'google', email: 'Bea@Example.com', nonce: 'once'};
const proof = idToken => ({provider: 'google', idToken, nonce: 'once'});

describeContract('platform sign-in', ({backend, send, signIn}) => {
  it('opens the account of the verified address, once per token', async () => {
    const {user} = await signIn('free', 'bea@example.com');
    const idToken = await backend().openId.signIdToken(CLAIMS);
    expect((await send('POST /auth/platform', proof(idToken))).body.user).toEqual(user);
    expect((await send('POST /auth/platform', proof(idToken))).body.message).toContain('already used');
  });

  it.each([
    [{iss: 'https://other.test'}, '"iss"'],
    [{aud: 'apple'}, '"aud"'],
    [{exp: 1}, '"exp"'],
    [{nonce: 'other'}, 'nonce'],
    [{nonce: undefined}, 'nonce'],
    [{email_verified: 'false'}, 'verified'],
    [{email: undefined}, 'verified'],
  ])('refuses a token with %o', async (claims, cause) => {
    const reply = await send('POST /auth/platform', proof(await backend().openId.signIdToken({...CLAIMS, ...claims})));
    expect(reply).toMatchObject({status: 401, body: {code: 'unauthorized', message: expect.stringContaining(cause)}});
  });

  it('refuses a token signed with another key', async () => {
    const other = await startOpenIdProvider(systemClock);
    onTestFinished(other.stop);
    const reply = await send('POST /auth/platform', proof(await other.signIdToken({...CLAIMS, iss: backend().openId.issuer})));
    expect(reply).toMatchObject({status: 401, body: {message: expect.stringContaining('signature')}});
  });

  it("passes a provider's answer only to the app's own addresses", async () => {
    const answer = returnUrl =>
      fetch(`${backend().url}/auth/platform/return`, {method: 'POST', redirect: 'manual', body: new URLSearchParams({state: `abc|${returnUrl}`, id_token: 'token'})});
    for (const url of ['skyperch://account', `${backend().url}/account`]) expect((await answer(url)).headers.get('location')).toBe(`${url}#state=abc&id_token=token`);
    expect((await answer('https://other.test/account')).status).toBe(400);
  });
});

it('offers only the providers that are set up, and says when one is down', async () => {
  const {url, stop} = await startAccountBackend({environment: {APPLE_CLIENT_ID: '', GOOGLE_ISSUER: 'http://127.0.0.1:0'}});
  onTestFinished(stop);
  expect((await call(url, 'GET /auth/providers')).body).toEqual({providers: ['google']});
  expect((await call(url, 'POST /auth/platform', {...proof('token'), provider: 'apple'})).status).toBe(400);
  expect((await call(url, 'POST /auth/platform', proof('token'))).body.code).toBe('source_unavailable');
});
