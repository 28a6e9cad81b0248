import {platformProofSchema, providerSchema} from '@skyperch/domain/accounts/signIn';
import {ApiError} from '@skyperch/domain/errors';
import type {IdentityProviders} from '@skyperch/server/accounts/identityProviders';
import type {Api} from '@skyperch/server/http/api';
import type {FastifyRequest} from 'fastify';
import {z} from 'zod';

const RETURN_PATH = '/auth/platform/return';

const startSchema = z.object({redirect_uri: z.string(), state: z.string().regex(/^[\w-]{1,200}$/), nonce: platformProofSchema.shape.nonce});
const answerSchema = z.object({state: z.string(), id_token: z.string().optional(), error: z.string().optional()});

function originOf(request: FastifyRequest): string {
  return `${request.protocol}://${request.host}`;
}

/**
 * Apple and Google answer only to a registered HTTPS address, and Apple only by a form post.
 * So the browser goes out and comes back through the server, which passes the answer on to the app.
 */
export function addProviderRedirects(api: Api, providers: IdentityProviders, returnUrls: string[]): void {
  function checkReturnUrl(request: FastifyRequest, url: string): void {
    if (url !== `${originOf(request)}/account` && !returnUrls.includes(url)) throw new ApiError('invalid_request', 'This return address is not one of SIGN_IN_RETURN_URLS.');
  }

  api.get(
    '/auth/platform/:provider',
    {schema: {summary: "Go to a provider's sign-in page", params: z.object({provider: providerSchema}), querystring: startSchema}},
    async (request, reply) => {
      const {provider} = request.params;
      const {redirect_uri: returnUrl, state, nonce} = request.query;
      checkReturnUrl(request, returnUrl);
      const wanted = provider === 'apple' ? {response_type: 'code id_token', scope: 'email'} : {response_type: 'id_token', scope: 'openid email'};
      const parameters = {...wanted, response_mode: 'form_post', redirect_uri: originOf(request) + RETURN_PATH, state: `${state}|${returnUrl}`, nonce};
      return reply.redirect(await providers.authorizationUrl(provider, parameters));
    },
  );

  api.register((forms: Api, _options, done) => {
    forms.addContentTypeParser('application/x-www-form-urlencoded', {parseAs: 'string'}, (_request, body, parsed) =>
      parsed(null, Object.fromEntries(new URLSearchParams(body.toString()))),
    );
    forms.post(RETURN_PATH, {schema: {summary: "Pass a provider's answer to the app", body: answerSchema}}, (request, reply) => {
      const [state, returnUrl] = request.body.state.split('|');
      checkReturnUrl(request, returnUrl);
      // In the fragment, the token reaches no server's log.
      return reply.redirect(`${returnUrl}#${new URLSearchParams({...request.body, state})}`, 303);
    });
    done();
  });
}
