import {openSessionStore} from '@skyperch/app/accounts/sessionStore';
import type {Runtime} from '@skyperch/app/runtime';
import type {AppServices} from '@skyperch/app/services';
import {launchApp} from '@skyperch/dev-app/testing/launchApp';
import {cannedTransport, createTestServices} from '@skyperch/dev-app/testing/testServices';
import {NO_ENTITLEMENT, type Entitlement} from '@skyperch/domain/accounts/entitlement';
import type {Session} from '@skyperch/domain/accounts/signIn';
import type {Tier} from '@skyperch/domain/tiers';
import {toIsoTime} from '@skyperch/domain/time';
import {act} from '@testing-library/react-native';
import type {AxiosAdapter, InternalAxiosRequestConfig} from 'axios';

const ENTITLEMENTS: Record<Tier, Entitlement> = {
  free: NO_ENTITLEMENT,
  pro: {status: 'active', plan: 'yearly', expiresAt: '2099-05-06T12:00:00Z', source: 'test', trialAvailable: false},
};

export interface SignedInApp extends Runtime {
  /** Changes the tier that `GET /entitlement` returns, and resolves after the app has read it. */
  setTier: (tier: Tier) => Promise<void>;
}

export function createTestSession(tier: Tier): Session {
  return {accessToken: 'access-token', refreshToken: 'refresh-token', user: {id: 'test-user', email: 'ann@skyperch.test', createdAt: '2027-01-01T00:00:00Z', tier}};
}

function echoBody({data}: InternalAxiosRequestConfig): unknown {
  return JSON.parse(data as string);
}

/** `launchApp`, signed in at `tier`. The entitlement and sync routes are stubbed, and other requests go to `overrides.transport`. */
export async function launchSignedInApp(tier: Tier, overrides: Partial<AppServices> = {}): Promise<SignedInApp> {
  const {transport: otherRoutes = cannedTransport({}), ...services} = createTestServices(overrides);
  const serverTime = toIsoTime(services.clock.now());
  let currentTier = tier;

  const replies = {
    '/entitlement': () => ENTITLEMENTS[currentTier],
    '/sync': () => ({favorites: [], regions: [], syncedAt: serverTime, serverTime}),
    '/favorites/': echoBody,
    '/regions/': echoBody,
    '/auth/logout': () => '',
  };
  const transport: AxiosAdapter = config => (Object.keys(replies).some(path => config.url?.startsWith(path)) ? cannedTransport(replies)(config) : otherRoutes(config));

  (await openSessionStore(services)).setState({session: createTestSession(tier)});
  const runtime = await launchApp({...services, transport});
  return {
    ...runtime,
    setTier: async nextTier => {
      currentTier = nextTier;
      await act(runtime.account.refreshEntitlement);
    },
  };
}
