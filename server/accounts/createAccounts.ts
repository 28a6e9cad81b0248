import {tierAt} from '@skyperch/domain/accounts/entitlement';
import {DAY, HOUR} from '@skyperch/domain/time';
import {addAccountRoutes} from '@skyperch/server/accounts/accountRoutes';
import type {AccountStore} from '@skyperch/server/accounts/accountStore';
import {createCodeMailer} from '@skyperch/server/accounts/codeMailer';
import {createIdentityProviders} from '@skyperch/server/accounts/identityProviders';
import {createPostgresAccountStore} from '@skyperch/server/accounts/postgresAccountStore';
import {addProviderRedirects} from '@skyperch/server/accounts/providerRedirects';
import {createSessions} from '@skyperch/server/accounts/sessions';
import {createSignInCodes} from '@skyperch/server/accounts/signInCodes';
import {addBillingRoutes} from '@skyperch/server/billing/billingRoutes';
import type {Capability, ServerContext} from '@skyperch/server/capability';
import type {Database} from '@skyperch/server/db/database';
import type {IdentifyCaller} from '@skyperch/server/http/caller';
import {createPostgresRecordStore} from '@skyperch/server/sync/postgresRecordStore';
import type {RecordStore} from '@skyperch/server/sync/recordStore';
import {addSyncRoutes} from '@skyperch/server/sync/syncRoutes';

export interface AccountStores {
  accounts: AccountStore;
  records: RecordStore;
}

export function postgresStores(database: Database): AccountStores {
  return {accounts: createPostgresAccountStore(database), records: createPostgresRecordStore(database)};
}

/** Sign-in, billing and sync, and the way that every other route learns its caller's tier. */
export function createAccounts({settings, clock, log}: Omit<ServerContext, 'database'>, {accounts: store, records}: AccountStores): Capability & {identifyCaller: IdentifyCaller} {
  const sessions = createSessions(store, settings.SIGNING_SECRET, clock);
  const codes = createSignInCodes(store, createCodeMailer(settings, log), settings.SIGNING_SECRET, clock);
  const providers = createIdentityProviders(store, settings, clock);

  return {
    addRoutes: api => {
      addAccountRoutes(api, {store, sessions, codes, providers}, settings.SIGN_INS_PER_MINUTE);
      addProviderRedirects(api, providers, settings.SIGN_IN_RETURN_URLS);
      addBillingRoutes(api, {store, sessions, clock}, settings.BILLING_SECRET);
      addSyncRoutes(api, {records, sessions, clock});
    },
    jobs: [{name: 'forget-sign-in-attempts', interval: HOUR, run: () => store.deleteAttemptsBefore(clock.now() - DAY)}],
    identifyCaller: async authorization => {
      const {id, entitlement} = await sessions.authenticate(authorization);
      return {userId: id, tier: tierAt(entitlement, clock.now())};
    },
  };
}
