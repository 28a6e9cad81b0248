import type {RecordKind, RecordTypes} from '@skyperch/domain/sync/records';
import type {Account, AccountStore, SignInAttempt} from '@skyperch/server/accounts/accountStore';
import type {AccountStores} from '@skyperch/server/accounts/createAccounts';
import {sessionRevoked} from '@skyperch/server/accounts/sessions';
import type {BillingEvent} from '@skyperch/server/billing/billingEvents';
import {nextStoredTime, type RecordStore, type RecordWrite, type StoredRecord} from '@skyperch/server/sync/recordStore';

interface Holdings {
  account: Account;
  sessions: Set<string>;
  events: Map<string, BillingEvent>;
  records: Map<string, StoredRecord & {storedAt: number}>;
  changedAt: number;
}

/** Each step runs without a pause, which is all the locking that one process needs. */
function atomically<Result>(step: () => Result): Promise<Result> {
  return Promise.resolve().then(step);
}

export function createMemoryStores(): AccountStores {
  const users = new Map<string, Holdings>();
  const attempts = new Map<string, SignInAttempt>();
  const findAccount = (matches: (holdings: Holdings) => boolean): Account | undefined => [...users.values()].find(matches)?.account;

  function holdingsOf(userId: string): Holdings {
    const holdings = users.get(userId);
    if (!holdings) throw sessionRevoked();
    return holdings;
  }

  const accounts: AccountStore = {
    addAccount: account =>
      atomically(() => {
        const existing = findAccount(holdings => holdings.account.email === account.email);
        if (!existing) users.set(account.id, {account, sessions: new Set(), events: new Map(), records: new Map(), changedAt: account.createdAt});
        return existing ?? account;
      }),
    findAccount: (field, value) => atomically(() => findAccount(({account}) => account[field] === value)),
    deleteAccount: userId => atomically(() => void users.delete(userId)),
    addSession: (sessionId, userId) => atomically(() => void holdingsOf(userId).sessions.add(sessionId)),
    findAccountOfSession: sessionId => atomically(() => findAccount(({sessions}) => sessions.has(sessionId))),
    deleteSession: sessionId => atomically(() => users.forEach(({sessions}) => sessions.delete(sessionId))),
    changeAttempt: (key, change) =>
      atomically(() => {
        const before = attempts.get(key);
        const after = change(before);
        if (after) attempts.set(key, after);
        else attempts.delete(key);
        return before;
      }),
    deleteAttemptsBefore: time => atomically(() => attempts.forEach(({startedAt}, key) => startedAt < time && attempts.delete(key))),
    addBillingEvent: (userId, event, settle) =>
      atomically(() => {
        const {account, events} = holdingsOf(userId);
        if (!events.has(event.id)) events.set(event.id, event);
        account.entitlement = settle([...events.values()]);
        return account.entitlement;
      }),
  };

  const records: RecordStore = {
    write: <Kind extends RecordKind>({userId, kind, id, now, decide}: RecordWrite<Kind>) =>
      atomically(() => {
        const holdings = holdingsOf(userId);
        const all = [...holdings.records.values()].filter(row => row.kind === kind).map(row => row.record as RecordTypes[Kind]);
        const stored = all.find(record => record.id === id);
        const live = all.filter(record => !record.deleted);
        const winner = decide(stored, live);
        if (winner === stored) return winner;

        holdings.changedAt = nextStoredTime(holdings.changedAt, now);
        holdings.records.set(`${kind}/${id}`, {kind, record: winner, storedAt: holdings.changedAt});
        return winner;
      }),
    changesSince: (userId, since) =>
      atomically(() => {
        const holdings = holdingsOf(userId);
        return {changes: [...holdings.records.values()].filter(({storedAt}) => storedAt > since), changedAt: holdings.changedAt};
      }),
  };

  return {accounts, records};
}
