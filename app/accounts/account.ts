import {createAuthenticatedClient} from '@skyperch/app/accounts/authenticatedClient';
import type {BillingService} from '@skyperch/app/accounts/billingService';
import {openSessionStore} from '@skyperch/app/accounts/sessionStore';
import {createApiClient, type ApiClient} from '@skyperch/app/network/apiClient';
import type {AppServices} from '@skyperch/app/services';
import {openStoredStore} from '@skyperch/app/stores/storedStore';
import {cachedProUntil, entitlementSchema, type Entitlement} from '@skyperch/domain/accounts/entitlement';
import type {Session, User} from '@skyperch/domain/accounts/signIn';
import type {Tier} from '@skyperch/domain/tiers';
import {z} from 'zod';
import {createStore, type StoreApi} from 'zustand';

const entitlementCacheSchema = z.object({cached: z.object({userId: z.string(), entitlement: entitlementSchema, fetchedAt: z.number()}).nullable()});
type EntitlementCache = z.infer<typeof entitlementCacheSchema>;

// Only an empty body passes, so a captive portal's HTML page with status 200 is not mistaken for success.
const noContentSchema = z.literal('');

export interface AccountStatus {
  user: User | undefined;
  /** The last response of `GET /entitlement` for `user`. */
  entitlement: Entitlement | undefined;
  tier: Tier;
}

export interface Account {
  api: ApiClient;
  billing: BillingService | undefined;
  statusStore: StoreApi<AccountStatus>;
  /** Why the Paywall is open: the sentence to show, and the action to run after the user subscribes. */
  paywallStore: StoreApi<{reason?: string; pendingAction?: () => void}>;
  /** Recomputes the tier for the current time, because a cached entitlement expires. */
  updateStatus: () => void;
  refreshEntitlement: () => Promise<void>;
  signIn: (session: Session) => void;
  /** Works offline: `revokeSignedOutTokens` notifies the server later. */
  signOut: () => void;
  revokeSignedOutTokens: () => Promise<void>;
  deleteAccount: () => Promise<void>;
}

function computeStatus(user: User | undefined, {cached}: EntitlementCache, now: number): AccountStatus {
  if (!user || cached?.userId !== user.id) return {user, entitlement: undefined, tier: user?.tier ?? 'free'};
  return {user, entitlement: cached.entitlement, tier: now < cachedProUntil(cached.entitlement, cached.fetchedAt) ? 'pro' : 'free'};
}

export async function openAccount(services: AppServices): Promise<Account> {
  const [sessionStore, entitlementCache] = await Promise.all([
    openSessionStore(services),
    openStoredStore(services, 'entitlement', entitlementCacheSchema, {cached: null}, {syncAcrossTabs: true}),
  ]);
  const anonymousClient = createApiClient(services);
  const api = createAuthenticatedClient(anonymousClient, sessionStore);
  const getUser = (): User | undefined => sessionStore.getState().session?.user;
  const getStatus = (): AccountStatus => computeStatus(getUser(), entitlementCache.getState(), services.clock.now());

  const statusStore = createStore(getStatus);
  const updateStatus = (): void => statusStore.setState(getStatus());
  sessionStore.subscribe(updateStatus);
  entitlementCache.subscribe(updateStatus);

  function replaceSession(nextSession: Session | null): void {
    sessionStore.setState(({session, tokensToRevoke}) => ({session: nextSession, tokensToRevoke: session ? [...tokensToRevoke, session.refreshToken] : tokensToRevoke}));
    entitlementCache.setState({cached: null});
  }

  return {
    api,
    billing: services.createBilling?.(getUser),
    statusStore,
    paywallStore: createStore(() => ({})),
    updateStatus,
    signIn: replaceSession,
    signOut: () => replaceSession(null),

    refreshEntitlement: async () => {
      const userId = getUser()?.id;
      if (!userId) return;
      const entitlement = await api.request(entitlementSchema, {url: '/entitlement'});
      if (getUser()?.id === userId) entitlementCache.setState({cached: {userId, entitlement, fetchedAt: services.clock.now()}});
    },

    revokeSignedOutTokens: async () => {
      for (const refreshToken of sessionStore.getState().tokensToRevoke) {
        await anonymousClient.request(noContentSchema, {method: 'POST', url: '/auth/logout', data: {refreshToken}});
        sessionStore.setState(({tokensToRevoke}) => ({tokensToRevoke: tokensToRevoke.filter(token => token !== refreshToken)}));
      }
    },

    deleteAccount: async () => {
      await api.request(noContentSchema, {method: 'DELETE', url: '/account'});
      replaceSession(null);
    },
  };
}
