import {SECOND, type Clock} from '@skyperch/domain/time';
import {fastify} from 'fastify';
import {exportJWK, generateKeyPair, SignJWT, type JWTPayload} from 'jose';
import {randomUUID} from 'node:crypto';
import {z} from 'zod';

const TOKEN_SECONDS = 600;

const authorizationSchema = z.object({client_id: z.string(), redirect_uri: z.url({protocol: /^http$/}), state: z.string(), nonce: z.string()});

export interface OpenIdProvider {
  issuer: string;
  /** A valid ID token, but for the claims that are given. */
  signIdToken: (claims: JWTPayload) => Promise<string>;
  stop: () => Promise<void>;
}

function escapeHtml(text: string): string {
  return text.replace(/[&<>"']/g, character => `&#${character.charCodeAt(0)};`);
}

function consentPage(action: string, email: string, fields: Record<string, string>): string {
  const inputs = Object.entries(fields).map(([name, value]) => `<input type="hidden" name="${name}" value="${escapeHtml(value)}">`);
  return `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width"><title>Test sign-in</title>
    <body style="font: 16px sans-serif; text-align: center"><h1>Test sign-in</h1>
    <form method="post" action="${escapeHtml(action)}">${inputs.join('')}<button style="font: inherit; padding: 12px">Continue as ${escapeHtml(email)}</button></form>`;
}

/** Stands in for Apple and Google. Each client has one user, named after its id. */
export async function startOpenIdProvider(clock: Clock): Promise<OpenIdProvider> {
  const {publicKey, privateKey} = await generateKeyPair('ES256');
  const server = fastify({forceCloseConnections: true});

  function signIdToken(claims: JWTPayload): Promise<string> {
    const issuedAt = Math.floor(clock.now() / SECOND);
    const defaults = {iss: server.listeningOrigin, jti: randomUUID(), iat: issuedAt, exp: issuedAt + TOKEN_SECONDS, email_verified: true};
    return new SignJWT({...defaults, ...claims}).setProtectedHeader({alg: 'ES256'}).sign(privateKey);
  }

  server.get('/.well-known/openid-configuration', () => {
    const issuer = server.listeningOrigin;
    return {issuer, authorization_endpoint: `${issuer}/authorize`, jwks_uri: `${issuer}/keys`};
  });
  server.get('/keys', async () => ({keys: [await exportJWK(publicKey)]}));
  server.get('/authorize', async (request, reply) => {
    const {client_id: clientId, redirect_uri: redirectUri, state, nonce} = authorizationSchema.parse(request.query);
    const email = `${clientId}@skyperch.test`;
    return reply.type('text/html; charset=utf-8').send(consentPage(redirectUri, email, {state, id_token: await signIdToken({aud: clientId, sub: email, email, nonce})}));
  });

  await server.listen({host: '127.0.0.1', port: 0});
  return {issuer: server.listeningOrigin, signIdToken, stop: () => server.close()};
}
