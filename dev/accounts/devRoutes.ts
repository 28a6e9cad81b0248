import type {MailCatcher} from '@skyperch/dev/accounts/mailCatcher';
import {subscriptionSchema, type Entitlement, type Subscription} from '@skyperch/domain/accounts/entitlement';
import {emailSchema, type Session} from '@skyperch/domain/accounts/signIn';
import {ApiError, errorReplySchema} from '@skyperch/domain/errors';
import {tierSchema, type Tier} from '@skyperch/domain/tiers';
import {DAY, toIsoTime, type Clock} from '@skyperch/domain/time';
import {SIGNATURE_HEADER, signBillingEvent} from '@skyperch/server/billing/billingEvents';
import type {Api} from '@skyperch/server/http/api';
import {randomUUID} from 'node:crypto';
import {z} from 'zod';

/** These routes hold no power of their own: they call the real ones, as a store or a person with a mailbox would. */
export function addDevRoutes(api: Api, mail: MailCatcher, billingSecret: string, clock: Clock): void {
  let lastEventTime = 0;
  let lastSignIn: Promise<unknown> = Promise.resolve();

  async function post<Reply>(url: string, payload: object, headers: Record<string, string> = {}): Promise<Reply> {
    const response = await api.inject({method: 'POST', url, payload, headers});
    if (response.statusCode < 400) return response.json<Reply>();
    const {code, message} = errorReplySchema.parse(response.json());
    throw new ApiError(code, message);
  }

  function report(email: string, subscription: Subscription): Promise<Entitlement> {
    lastEventTime = Math.max(clock.now(), lastEventTime + 1);
    const event = {...subscription, account: email, id: randomUUID(), source: 'dev', occurredAt: toIsoTime(lastEventTime)};
    return post('/billing/events', event, {[SIGNATURE_HEADER]: signBillingEvent(JSON.stringify(event), billingSecret)});
  }

  async function signIn(email: string, tier: Tier): Promise<Session> {
    await post('/auth/login', {email});
    const session = await post<Session>('/auth/login', {email, code: mail.newestCode(email)});
    if (session.user.tier === tier) return session;
    await report(email, tier === 'pro' ? {status: 'active', plan: 'yearly', expiresAt: toIsoTime(clock.now() + 365 * DAY)} : {status: 'none', plan: null, expiresAt: null});
    return {...session, user: {...session.user, tier}};
  }

  api.get('/dev/mail', {schema: {querystring: z.object({to: emailSchema})}}, ({query}) => {
    const code = mail.newestCode(query.to);
    if (!code) throw new ApiError('not_found', 'No mail has gone to that address.');
    return {code};
  });

  api.post('/dev/entitlement', {schema: {body: subscriptionSchema.extend({email: emailSchema})}}, ({body: {email, ...subscription}}) => report(email, subscription));

  api.post('/dev/login', {schema: {body: z.object({tier: tierSchema, email: emailSchema.optional()})}}, ({body: {tier, email = `${tier}@skyperch.test`}}) => {
    // One at a time, since a second code for an address replaces the first.
    const session = lastSignIn.then(() => signIn(email, tier));
    lastSignIn = Promise.allSettled([session]);
    return session;
  });
}
