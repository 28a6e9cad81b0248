import {codeSchema, emailSchema, platformProofSchema, providerListSchema, sessionSchema, tokensSchema} from '@skyperch/domain/accounts/signIn';
import {MINUTE} from '@skyperch/domain/time';
import type {AccountStore} from '@skyperch/server/accounts/accountStore';
import type {IdentityProviders} from '@skyperch/server/accounts/identityProviders';
import type {Sessions} from '@skyperch/server/accounts/sessions';
import type {SignInCodes} from '@skyperch/server/accounts/signInCodes';
import type {Api} from '@skyperch/server/http/api';
import {z} from 'zod';

const sentSchema = z.object({sent: z.literal(true)});
const refreshTokenSchema = tokensSchema.pick({refreshToken: true});

interface AccountServices {
  store: AccountStore;
  sessions: Sessions;
  codes: SignInCodes;
  providers: IdentityProviders;
}

export function addAccountRoutes(api: Api, {store, sessions, codes, providers}: AccountServices, signInsPerMinute: number): void {
  const config = {rateLimit: {max: signInsPerMinute, timeWindow: MINUTE}};

  api.post('/auth/register', {config, schema: {summary: 'Mail a sign-in code', body: z.object({email: emailSchema}), response: {202: sentSchema}}}, async ({body}, reply) => {
    await codes.send(body.email);
    return reply.status(202).send({sent: true});
  });

  api.post(
    '/auth/login',
    {
      config,
      schema: {summary: 'Mail a code, or sign in with one', body: z.object({email: emailSchema, code: codeSchema.optional()}), response: {200: sessionSchema, 202: sentSchema}},
    },
    async ({body: {email, code}}, reply) => {
      if (code === undefined) {
        await codes.send(email);
        return reply.status(202).send({sent: true});
      }
      await codes.redeem(email, code);
      return sessions.start(email);
    },
  );

  api.get('/auth/providers', {schema: {summary: 'The platform sign-ins that are set up', response: {200: providerListSchema}}}, () => ({providers: providers.configured}));

  api.post('/auth/platform', {config, schema: {summary: "Sign in with a provider's ID token", body: platformProofSchema, response: {200: sessionSchema}}}, async ({body}) =>
    sessions.start(await providers.verify(body)),
  );

  api.post('/auth/refresh', {schema: {summary: 'Get a new access token', body: refreshTokenSchema, response: {200: tokensSchema}}}, ({body}) =>
    sessions.refresh(body.refreshToken),
  );

  api.post('/auth/logout', {schema: {summary: "End this device's sign-in", body: refreshTokenSchema}}, async ({body}, reply) => {
    await sessions.end(body.refreshToken);
    return reply.status(204).send();
  });

  api.delete('/account', {schema: {summary: 'Delete the account and all that it holds'}}, async ({headers}, reply) => {
    const account = await sessions.authenticate(headers.authorization);
    await store.deleteAccount(account.id);
    return reply.status(204).send();
  });
}
