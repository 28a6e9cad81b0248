import {entitlementAt, entitlementSchema} from '@skyperch/domain/accounts/entitlement';
import {emailSchema} from '@skyperch/domain/accounts/signIn';
import {ApiError} from '@skyperch/domain/errors';
import type {Clock} from '@skyperch/domain/time';
import type {AccountStore} from '@skyperch/server/accounts/accountStore';
import type {Sessions} from '@skyperch/server/accounts/sessions';
import {billingEventSchema, settleEntitlement, SIGNATURE_HEADER, signBillingEvent} from '@skyperch/server/billing/billingEvents';
import type {Api} from '@skyperch/server/http/api';
import type {FastifyRequest} from 'fastify';
import {timingSafeEqual} from 'node:crypto';
import {z} from 'zod';

const reportSchema = billingEventSchema.extend({account: z.union([z.guid().toLowerCase(), emailSchema], 'expected the id or the email address of an account')});

interface BillingServices {
  store: AccountStore;
  sessions: Sessions;
  clock: Clock;
}

function readSignedBody({body, headers}: FastifyRequest, secret: string): unknown {
  const text = typeof body === 'string' ? body : '';
  const expected = Buffer.from(signBillingEvent(text, secret), 'hex');
  const given = Buffer.from(String(headers[SIGNATURE_HEADER]), 'hex');
  if (given.length !== expected.length || !timingSafeEqual(given, expected)) throw new ApiError('unauthorized', `The ${SIGNATURE_HEADER} header does not match the body.`);
  try {
    return JSON.parse(text);
  } catch {
    throw new ApiError('invalid_request', 'The body is not JSON.');
  }
}

export function addBillingRoutes(api: Api, {store, sessions, clock}: BillingServices, secret: string): void {
  api.get('/entitlement', {schema: {summary: "The caller's subscription", response: {200: entitlementSchema}}}, async ({headers}) => {
    const account = await sessions.authenticate(headers.authorization);
    return entitlementAt(account.entitlement, clock.now());
  });

  api.register((signed: Api, _options, done) => {
    // The signature covers the exact text, so it is checked before that is parsed.
    signed.addContentTypeParser('application/json', {parseAs: 'string'}, (_request, body, parsed) => parsed(null, body));
    signed.addHook('preValidation', (request, _reply, next) => {
      request.body = readSignedBody(request, secret);
      next();
    });

    signed.post(
      '/billing/events',
      {schema: {summary: 'A store reports a purchase, renewal or lapse', body: reportSchema, response: {200: entitlementSchema}}},
      async ({body: {account: idOrEmail, ...event}}) => {
        const account = await store.findAccount(idOrEmail.includes('@') ? 'email' : 'id', idOrEmail);
        if (!account) throw new ApiError('not_found', 'There is no such account.');
        return entitlementAt(await store.addBillingEvent(account.id, event, settleEntitlement), clock.now());
      },
    );
    done();
  });
}
