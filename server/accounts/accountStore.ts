import type {Entitlement} from '@skyperch/domain/accounts/entitlement';
import type {BillingEvent} from '@skyperch/server/billing/billingEvents';

export interface Account {
  id: string;
  email: string;
  createdAt: number;
  entitlement: Entitlement;
}

/** Sign-in traffic for one address, or for one provider's token. */
export interface SignInAttempt {
  startedAt: number;
  requests: number;
  code?: {hash: string; expiresAt: number; triesLeft: number};
}

export interface AccountStore {
  /** Gives the account that already has this address, if there is one. */
  addAccount: (account: Account) => Promise<Account>;
  findAccount: (field: 'id' | 'email', value: string) => Promise<Account | undefined>;
  /** Its sessions, billing events and synced records go with it. */
  deleteAccount: (userId: string) => Promise<void>;

  addSession: (sessionId: string, userId: string) => Promise<void>;
  findAccountOfSession: (sessionId: string) => Promise<Account | undefined>;
  deleteSession: (sessionId: string) => Promise<void>;

  /** Changes to one key run one at a time. Gives the attempt as it was before; returning nothing removes it. */
  changeAttempt: (key: string, change: (attempt?: SignInAttempt) => SignInAttempt | undefined) => Promise<SignInAttempt | undefined>;
  deleteAttemptsBefore: (time: number) => Promise<void>;

  /** Keeps the event unless its id is known, and sets the entitlement from all of the account's events. */
  addBillingEvent: (userId: string, event: BillingEvent, settle: (events: BillingEvent[]) => Entitlement) => Promise<Entitlement>;
}
