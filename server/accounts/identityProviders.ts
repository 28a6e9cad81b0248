import {emailSchema, PROVIDER_NAMES, providerSchema, type PlatformProof, type Provider} from '@skyperch/domain/accounts/signIn';
import {ApiError} from '@skyperch/domain/errors';
import {DAY, SECOND, type Clock} from '@skyperch/domain/time';
import type {AccountStore} from '@skyperch/server/accounts/accountStore';
import type {Settings} from '@skyperch/server/settings';
import {createRemoteJWKSet, errors, jwtVerify, type JWTPayload, type JWTVerifyGetKey} from 'jose';
import {LRUCache} from 'lru-cache';
import {createHash} from 'node:crypto';
import {z} from 'zod';

const DISCOVERY_TIMEOUT = 5 * SECOND;
const KEY_OUTAGE_CODES = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

const discoverySchema = z.object({authorization_endpoint: z.url(), jwks_uri: z.url()});
// Apple sends the flag as text.
const verifiedAddressSchema = z.object({email: emailSchema, email_verified: z.literal([true, 'true'])});

interface Discovery {
  authorizationEndpoint: string;
  keys: JWTVerifyGetKey;
}

export interface IdentityProviders {
  configured: Provider[];
  /** The provider's sign-in page, with our client id and these parameters. */
  authorizationUrl: (provider: Provider, parameters: Record<string, string>) => Promise<string>;
  /** Gives the address that the provider vouches for, once per token. */
  verify: (proof: PlatformProof) => Promise<string>;
}

async function discover(issuer: string): Promise<Discovery> {
  const response = await fetch(`${issuer}/.well-known/openid-configuration`, {signal: AbortSignal.timeout(DISCOVERY_TIMEOUT)});
  const document = discoverySchema.parse(await response.json());
  return {authorizationEndpoint: document.authorization_endpoint, keys: createRemoteJWKSet(new URL(document.jwks_uri))};
}

function unreachable(provider: Provider): ApiError {
  return new ApiError('source_unavailable', `${PROVIDER_NAMES[provider]} is not answering. Try again, or sign in by email.`);
}

function refusal(provider: Provider, reason: string): ApiError {
  return new ApiError('unauthorized', `The sign-in with ${PROVIDER_NAMES[provider]} was refused: ${reason}.`);
}

export function createIdentityProviders(store: AccountStore, settings: Settings, clock: Clock): IdentityProviders {
  const clients = {apple: {issuer: settings.APPLE_ISSUER, clientId: settings.APPLE_CLIENT_ID}, google: {issuer: settings.GOOGLE_ISSUER, clientId: settings.GOOGLE_CLIENT_ID}};
  const discoveries = new LRUCache<string, Discovery>({max: providerSchema.options.length, ttl: DAY, fetchMethod: discover});

  async function connect(provider: Provider): Promise<Discovery & {issuer: string; clientId: string}> {
    const {issuer, clientId} = clients[provider];
    if (!clientId) throw new ApiError('invalid_request', `Sign-in with ${PROVIDER_NAMES[provider]} is not set up on this server.`);
    return {issuer, clientId, ...(await discoveries.forceFetch(issuer).catch(() => Promise.reject(unreachable(provider))))};
  }

  async function readClaims({provider, idToken}: PlatformProof): Promise<JWTPayload> {
    const {issuer, clientId, keys} = await connect(provider);
    // Google writes its issuer both with and without the scheme.
    const issuers = provider === 'google' ? [issuer, new URL(issuer).host] : [issuer];
    try {
      const checks = {issuer: issuers, audience: clientId, requiredClaims: ['exp'], maxTokenAge: '1 hour', clockTolerance: '30 seconds', currentDate: new Date(clock.now())};
      return (await jwtVerify(idToken, keys, checks)).payload;
    } catch (error) {
      throw error instanceof errors.JOSEError && !KEY_OUTAGE_CODES.includes(error.code) ? refusal(provider, error.message) : unreachable(provider);
    }
  }

  return {
    configured: providerSchema.options.filter(provider => clients[provider].clientId),

    authorizationUrl: async (provider, parameters) => {
      const {authorizationEndpoint, clientId} = await connect(provider);
      return `${authorizationEndpoint}?${new URLSearchParams({...parameters, client_id: clientId})}`;
    },

    verify: async proof => {
      const claims = await readClaims(proof);
      if (claims.nonce !== proof.nonce) throw refusal(proof.provider, 'the nonce does not match');
      const address = verifiedAddressSchema.safeParse(claims);
      if (!address.success) throw refusal(proof.provider, 'it has no verified email address');

      const key = createHash('sha256').update(JSON.stringify(claims)).digest('base64url');
      if (await store.changeAttempt(key, () => ({startedAt: clock.now(), requests: 1}))) throw refusal(proof.provider, 'its token was already used');
      return address.data.email;
    },
  };
}
