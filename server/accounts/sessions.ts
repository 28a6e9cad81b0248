import {NO_ENTITLEMENT, tierAt} from '@skyperch/domain/accounts/entitlement';
import type {Session, Tokens} from '@skyperch/domain/accounts/signIn';
import {ApiError} from '@skyperch/domain/errors';
import {HOUR, SECOND, toIsoTime, type Clock} from '@skyperch/domain/time';
import type {Account, AccountStore} from '@skyperch/server/accounts/accountStore';
import {errors, jwtVerify, SignJWT} from 'jose';
import {LRUCache} from 'lru-cache';
import {createHash, createHmac, createSecretKey, randomBytes, randomUUID} from 'node:crypto';

const ACCESS_TOKEN_LIFETIME = HOUR;

interface AccessTokenClaims {
  sid: string;
  /** In seconds since the epoch. */
  exp: number;
}

export interface Sessions {
  /** Signs in the owner of a proven address, making the account if it is new. */
  start: (email: string) => Promise<Session>;
  refresh: (refreshToken: string) => Promise<Tokens>;
  end: (refreshToken: string) => Promise<void>;
  /** The account behind an `Authorization` header, read afresh so that a sign-out or a purchase counts at once. */
  authenticate: (authorization: string | undefined) => Promise<Account>;
}

export function sessionRevoked(): ApiError {
  return new ApiError('session_revoked', 'This sign-in has ended. Sign in again.');
}

/** Only this hash is stored, so a copy of the database signs nobody in. */
function sessionIdOf(refreshToken: string): string {
  return createHash('sha256').update(refreshToken).digest('base64url');
}

export function createSessions(store: AccountStore, secret: string, clock: Clock): Sessions {
  const key = createSecretKey(createHmac('sha256', secret).update('access tokens').digest());
  // A Viewer sends the same token every few seconds, and `jwtVerify` queues behind image encoding in the libuv thread pool.
  const verifiedClaims = new LRUCache<string, AccessTokenClaims>({max: 20_000});

  async function issueTokens(refreshToken: string): Promise<Tokens> {
    const expiry = new Date(clock.now() + ACCESS_TOKEN_LIFETIME);
    return {accessToken: await new SignJWT({sid: sessionIdOf(refreshToken)}).setProtectedHeader({alg: 'HS256'}).setExpirationTime(expiry).sign(key), refreshToken};
  }

  async function readSessionId(accessToken: string): Promise<string> {
    const cachedClaims = verifiedClaims.get(accessToken);
    if (cachedClaims && clock.now() < cachedClaims.exp * SECOND) return cachedClaims.sid;
    try {
      const {payload} = await jwtVerify<AccessTokenClaims>(accessToken, key, {algorithms: ['HS256'], currentDate: new Date(clock.now())});
      verifiedClaims.set(accessToken, payload);
      return payload.sid;
    } catch (error) {
      if (error instanceof errors.JWTExpired) throw new ApiError('token_expired', 'This access token has expired. Refresh it.');
      throw new ApiError('unauthorized', 'This access token is not valid.');
    }
  }

  async function accountOf(sessionId: string): Promise<Account> {
    const account = await store.findAccountOfSession(sessionId);
    if (!account) throw sessionRevoked();
    return account;
  }

  return {
    start: async email => {
      const {id, createdAt, entitlement} = await store.addAccount({id: randomUUID(), email, createdAt: clock.now(), entitlement: NO_ENTITLEMENT});
      const refreshToken = randomBytes(32).toString('base64url');
      await store.addSession(sessionIdOf(refreshToken), id);
      return {...(await issueTokens(refreshToken)), user: {id, email, createdAt: toIsoTime(createdAt), tier: tierAt(entitlement, clock.now())}};
    },

    // The refresh token neither rotates nor expires: either would let a lost reply, a second tab or a quiet season sign someone out.
    refresh: async refreshToken => {
      await accountOf(sessionIdOf(refreshToken));
      return issueTokens(refreshToken);
    },

    end: refreshToken => store.deleteSession(sessionIdOf(refreshToken)),

    authenticate: async authorization => {
      if (!authorization) throw new ApiError('unauthorized', 'Sign in first.');
      return accountOf(await readSessionId(authorization.replace(/^bearer +/i, '')));
    },
  };
}
