import {freshEmail, testFavorite} from '@skyperch/dev/accounts/backendClient';
import {describeContract} from '@skyperch/dev/accounts/contract';
import {DAY, HOUR, MINUTE} from '@skyperch/domain/time';
import {expect, it} from 'vitest';

describeContract('sign-in by code', ({send, pass}) => {
  async function askForCode(email = freshEmail(), route = 'POST /auth/login') {
    expect((await send(route, {email})).status).toBe(202);
    return {email, code: (await send(`GET /dev/mail?to=${encodeURIComponent(email)}`)).body.code};
  }
  const wrong = code => String((Number(code) + 1) % 1e6).padStart(6, '0');

  it('takes an address and a code as people type them, and finds the same account', async () => {
    const first = await askForCode(' Ann@Example.com ', 'POST /auth/register');
    const registered = await send('POST /auth/login', {email: 'ANN@example.com', code: ` ${first.code.slice(0, 3)} ${first.code.slice(3)}\n`});
    expect(registered.body.user).toMatchObject({email: 'ann@example.com', tier: 'free'});
    expect((await send('POST /auth/login', await askForCode('ann@example.com'))).body.user).toEqual(registered.body.user);
  });

  it.each(['ann', 'ann@example.com\r\nBcc: eve@example.com', 'ann@example.com, eve@example.com', `${'a'.repeat(250)}@example.com`])('refuses a bad address (%#)', async email => {
    expect(await send('POST /auth/login', {email})).toMatchObject({status: 400, body: {message: expect.stringContaining('email')}});
  });

  it('lets a code work once, even when it is sent ten times at once', async () => {
    const login = await askForCode();
    const replies = await Promise.all(Array.from({length: 10}, () => send('POST /auth/login', login)));
    expect(replies.filter(reply => reply.status === 200)).toHaveLength(1);
  });

  it('ties a code to its address and its ten minutes', async () => {
    const login = await askForCode();
    expect((await send('POST /auth/login', {...login, email: freshEmail()})).status).toBe(401);
    pass(10 * MINUTE);
    expect(await send('POST /auth/login', login)).toMatchObject({status: 401, body: {message: expect.stringContaining('expired')}});
  });

  it('allows five guesses however many come at once, and then not even the right code', async () => {
    const {email, code} = await askForCode();
    const guesses = await Promise.all(Array.from({length: 12}, () => send('POST /auth/login', {email, code: wrong(code)})));
    expect(guesses.filter(reply => reply.status === 401)).toHaveLength(5);
    expect((await send('POST /auth/login', {email, code})).body.code).toBe('rate_limited');
    expect((await send('POST /auth/login', await askForCode(email))).status).toBe(200);
  });

  it('sends five codes an hour to one address', async () => {
    const email = freshEmail();
    const replies = await Promise.all(Array.from({length: 7}, () => send('POST /auth/login', {email})));
    expect(replies.map(reply => reply.status).sort()).toEqual([202, 202, 202, 202, 202, 429, 429]);
    pass(HOUR);
    await askForCode(email);
  });
});

describeContract('a session', ({send, signIn, pass}) => {
  const REVOKED = {status: 401, body: {code: 'session_revoked'}};

  it('rejects an access token that was accepted before it expired', async () => {
    const session = await signIn('free');
    expect((await send('GET /entitlement', undefined, session)).status).toBe(200);
    pass(DAY);
    expect(await send('GET /entitlement', undefined, session)).toMatchObject({status: 401, body: {code: 'token_expired'}});
  });

  it('can be refreshed after two idle years, and again when the reply was lost', async () => {
    const session = await signIn('free');
    pass(730 * DAY);
    expect(await send('GET /entitlement', undefined, session)).toMatchObject({status: 401, body: {code: 'token_expired'}});
    const lost = await send('POST /auth/refresh', session);
    const repeated = await send('POST /auth/refresh', session);
    for (const tokens of [lost.body, repeated.body]) {
      expect((await send('GET /entitlement', undefined, tokens)).status).toBe(200);
      expect((await send('POST /auth/refresh', tokens)).status).toBe(200);
    }
  });

  it('ends at sign-out, on that device alone', async () => {
    const phone = await signIn('free');
    const tablet = await signIn('free', phone.user.email);
    for (let repeat = 0; repeat < 2; repeat++) expect((await send('POST /auth/logout', phone)).status).toBe(204);
    expect(await send('POST /auth/refresh', phone)).toMatchObject(REVOKED);
    expect(await send('GET /sync', undefined, phone)).toMatchObject(REVOKED);
    expect((await send('GET /sync', undefined, tablet)).status).toBe(200);
  });

  it('ends everywhere when the account is deleted, and leaves nothing to a new account', async () => {
    const phone = await signIn('pro');
    const tablet = await signIn('pro', phone.user.email);
    const favorite = testFavorite();
    await send(`PUT /favorites/${favorite.id}`, favorite, phone);
    expect((await send('DELETE /account', undefined, phone)).status).toBe(204);
    expect(await send('POST /auth/refresh', tablet)).toMatchObject(REVOKED);

    const reborn = await signIn('free', phone.user.email);
    expect(reborn.user.id).not.toBe(phone.user.id);
    expect((await send('GET /sync', undefined, reborn)).body.favorites).toEqual([]);
  });

  it('needs a token that we signed', async () => {
    const {accessToken, refreshToken} = await signIn('free');
    const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${accessToken.split('.')[1]}.`;
    for (const session of [undefined, {accessToken: unsigned}, {accessToken: refreshToken}]) {
      expect(await send('GET /sync', undefined, session)).toMatchObject({status: 401, body: {code: 'unauthorized'}});
    }
  });
});
