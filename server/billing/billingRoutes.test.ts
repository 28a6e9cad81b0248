import {describeContract} from '@skyperch/dev/accounts/contract';
import {DAY, MINUTE} from '@skyperch/domain/time';
import {createHmac, randomUUID} from 'node:crypto';
import {expect, it} from 'vitest';

describeContract('billing events', ({backend, send, signIn, pass, at}) => {
  const event = (status, occurred, expires) => ({id: randomUUID(), source: 'store', status, plan: 'monthly', occurredAt: at(occurred), expiresAt: at(expires)});

  async function report({user}, fields, secret = backend().settings.BILLING_SECRET) {
    const body = JSON.stringify({account: user.id, ...fields}, null, 2);
    const headers = {'content-type': 'application/json', 'x-skyperch-signature': createHmac('sha256', secret).update(body).digest('hex')};
    return (await fetch(`${backend().url}/billing/events`, {method: 'POST', headers, body})).status;
  }
  const entitlementOf = async session => (await send('GET /entitlement', undefined, (await send('POST /auth/refresh', session)).body)).body;

  it('give a client no way to make itself Pro', async () => {
    const session = await signIn('free');
    expect(await report(session, event('active', 0, DAY), 'a guess')).toBe(401);
    expect((await send('POST /billing/events', {...event('active', 0, DAY), account: session.user.id}, session)).status).toBe(401);
    expect(await entitlementOf(session)).toEqual({status: 'none', plan: null, expiresAt: null, source: null, trialAvailable: true});
  });

  it('are refused when malformed or for nobody', async () => {
    expect(await report({user: {id: randomUUID()}}, event('active', 0, DAY))).toBe(404);
    expect(await report({user: {id: randomUUID()}}, event('gold', 0, DAY))).toBe(400);
  });

  it.each(['012', '210', '12021'])('settle the same way when they arrive as %s', async order => {
    const session = await signIn('free');
    const events = [event('trial', -20 * DAY, -6 * DAY), event('expired', -6 * DAY, -6 * DAY), event('active', -DAY, 29 * DAY)];
    for (const index of order) expect(await report(session, events[index])).toBe(200);
    expect(await entitlementOf(session)).toMatchObject({status: 'active', expiresAt: at(29 * DAY), trialAvailable: false});
  });

  it('settle on the newest when they arrive at once', async () => {
    const session = await signIn('free');
    await Promise.all(Array.from({length: 12}, (_, age) => report(session, event(age === 0 ? 'active' : 'expired', -age * MINUTE, DAY))));
    expect((await entitlementOf(session)).status).toBe('active');
  });

  it('grant one trial, of two weeks at most', async () => {
    const session = await signIn('free');
    await report(session, event('trial', 0, 90 * DAY));
    pass(13 * DAY);
    await report(session, event('trial', 0, 14 * DAY));
    expect(await entitlementOf(session)).toMatchObject({status: 'trial', expiresAt: at(DAY), trialAvailable: false});
    pass(DAY);
    await report(session, event('expired', -1, 0));
    await report(session, event('trial', 0, 14 * DAY));
    expect((await entitlementOf(session)).status).toBe('expired');
  });

  it.each([
    ['active', DAY],
    ['grace', 4 * DAY],
  ])('let %s lapse on time without word from the store', async (status, lifetime) => {
    const session = await signIn('free');
    await report(session, event(status, 0, DAY));
    pass(lifetime - 1);
    expect((await entitlementOf(session)).status).toBe(status);
    pass(1);
    expect((await entitlementOf(session)).status).toBe('expired');
  });
});
