import {useRuntime} from '@skyperch/app/hooks/useRuntime';
import {PROVIDER_NAMES, type PlatformProof, type Provider, providerListSchema, sessionSchema} from '@skyperch/domain/accounts/signIn';
import {HOUR} from '@skyperch/domain/time';
import {type UseMutationResult, useMutation, useQuery} from '@tanstack/react-query';
import {AuthRequest, ResponseType, makeRedirectUri} from 'expo-auth-session';
import {randomUUID} from 'expo-crypto';

/** The `error` values with which Google and Apple report that the user declined. */
const CANCELLATION_ERRORS = ['access_denied', 'user_cancelled_authorize'];

/** Opens the provider's sign-in page through the server's redirect. Resolves to undefined if the user cancels. */
async function requestIdToken(apiUrl: string, provider: Provider): Promise<PlatformProof | undefined> {
  const nonce = randomUUID();
  const redirectUri = makeRedirectUri({path: 'account'});
  // The server substitutes the client id from its settings.
  const request = new AuthRequest({clientId: provider, redirectUri, responseType: ResponseType.IdToken, usePKCE: false, extraParams: {nonce}});
  const result = await request.promptAsync({authorizationEndpoint: `${apiUrl}/auth/platform/${provider}`});

  if (result.type === 'success') return {provider, idToken: result.params.id_token, nonce};
  if (result.type !== 'error' || CANCELLATION_ERRORS.includes(result.params.error)) return undefined;
  throw new Error(`${PROVIDER_NAMES[provider]} couldn’t sign you in. Try again, or use your email.`);
}

/** The providers that the server has configured. */
export function useProviders(): Provider[] {
  const {api} = useRuntime();
  const {data} = useQuery({queryKey: ['providers'], queryFn: ({signal}) => api.request(providerListSchema, {url: '/auth/providers', signal}), staleTime: HOUR});
  return data?.providers ?? [];
}

export function usePlatformSignIn(provider: Provider): UseMutationResult<void, Error, void> {
  const {api, apiUrl, account} = useRuntime();
  return useMutation({
    mutationFn: async () => {
      const proof = await requestIdToken(apiUrl, provider);
      if (proof) account.signIn(await api.request(sessionSchema, {method: 'POST', url: '/auth/platform', data: proof}));
    },
  });
}
