import type {SessionStore} from '@skyperch/app/accounts/sessionStore';
import type {ApiClient} from '@skyperch/app/network/apiClient';
import {tokensSchema, type Tokens} from '@skyperch/domain/accounts/signIn';
import {ApiError, ERROR_STATUS} from '@skyperch/domain/errors';
import type {AxiosRequestConfig} from 'axios';

function addAuthorization(config: AxiosRequestConfig, {accessToken}: Tokens): AxiosRequestConfig {
  return {...config, headers: {...config.headers, authorization: `Bearer ${accessToken}`}};
}

/** Adds the access token to each request, and refreshes it after a 401. Only `session_revoked` from `/auth/refresh` clears the session. */
export function createAuthenticatedClient(anonymousClient: ApiClient, sessionStore: SessionStore): ApiClient {
  /** In-flight refreshes by refresh token, which concurrent requests share. */
  const pendingRefreshes = new Map<string, Promise<Tokens>>();

  /** Does nothing if the session of `refreshToken` ended while the refresh was in flight. */
  function replaceTokens(refreshToken: string, tokens: Tokens | null): void {
    const {session} = sessionStore.getState();
    if (session?.refreshToken === refreshToken) sessionStore.setState({session: tokens && {...session, ...tokens}});
  }

  async function refreshTokens(refreshToken: string): Promise<Tokens> {
    try {
      const tokens = await anonymousClient.request(tokensSchema, {method: 'POST', url: '/auth/refresh', data: {refreshToken}});
      replaceTokens(refreshToken, tokens);
      return tokens;
    } catch (error) {
      if (error instanceof ApiError && error.code === 'session_revoked') replaceTokens(refreshToken, null);
      throw error;
    } finally {
      pendingRefreshes.delete(refreshToken);
    }
  }

  async function getFreshTokens(rejected: Tokens): Promise<Tokens> {
    const {session} = sessionStore.getState();
    const isAlreadyRefreshed = session?.refreshToken === rejected.refreshToken && session.accessToken !== rejected.accessToken;
    if (isAlreadyRefreshed) return session;

    const refresh = pendingRefreshes.get(rejected.refreshToken) ?? refreshTokens(rejected.refreshToken);
    pendingRefreshes.set(rejected.refreshToken, refresh);
    return refresh;
  }

  return {
    request: async (schema, config) => {
      const {session} = sessionStore.getState();
      if (!session) return anonymousClient.request(schema, config);
      try {
        return await anonymousClient.request(schema, addAuthorization(config, session));
      } catch (error) {
        if (!(error instanceof ApiError) || ERROR_STATUS[error.code] !== 401) throw error;
        return anonymousClient.request(schema, addAuthorization(config, await getFreshTokens(session)));
      }
    },
  };
}
