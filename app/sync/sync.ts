import type {Account} from '@skyperch/app/accounts/account';
import {ANONYMOUS_OWNER, getReplica, type RecordRepository} from '@skyperch/app/sync/recordRepository';
import {applyServerChanges, dequeueWrite, markRejected, type Replica, type Write} from '@skyperch/app/sync/replica';
import {ApiError, type ErrorCode} from '@skyperch/domain/errors';
import {computeClockOffset} from '@skyperch/domain/sync/lastWriteWins';
import {findLimitViolation} from '@skyperch/domain/sync/limits';
import {changesSchema, RECORD_SCHEMAS} from '@skyperch/domain/sync/records';
import type {Clock} from '@skyperch/domain/time';

/** Errors that concern one write, so the rest of the queue is still sent. */
const REJECTION_CODES: ErrorCode[] = ['limit_reached', 'invalid_request', 'too_large'];

/** Pulls the entitlement and the changes, then pushes the queue. Runs are serialized, and one whose `signal` aborts before it starts is skipped. */
export type RunSync = (signal?: AbortSignal) => Promise<void>;

export function createSync(account: Account, records: RecordRepository, clock: Clock): RunSync {
  const readReplica = (ownerId: string): Replica => getReplica(records.store.getState(), ownerId);
  const getUserId = (): string | undefined => account.statusStore.getState().user?.id;
  let previousRun: Promise<unknown> = Promise.resolve();

  async function pullChanges(userId: string): Promise<void> {
    const since = readReplica(userId).syncedAt;
    const changes = await account.api.request(changesSchema, {url: '/sync', params: {since}});
    // The response is stale after a sign-out, or after another tab has advanced `syncedAt`.
    if (getUserId() !== userId || readReplica(userId).syncedAt !== since) return;
    records.updateReplica(userId, replica => applyServerChanges(replica, changes));
    records.store.setState({clockOffset: computeClockOffset(changes.serverTime, clock.now())});
  }

  function importAnonymousRecords(): void {
    for (const write of readReplica(ANONYMOUS_OWNER).queue) {
      if (records.checkLimit(write.kind, write.record)) continue;
      records.addRecord(write.kind, write.record);
      records.updateReplica(ANONYMOUS_OWNER, replica => dequeueWrite(replica, write));
    }
  }

  async function pushWrite(userId: string, write: Write): Promise<void> {
    const {kind, record, rejected} = write;
    if (rejected && findLimitViolation(kind, record, readReplica(userId)[kind], account.statusStore.getState().tier)) return;
    try {
      const storedRecord = await account.api.request<Write['record']>(RECORD_SCHEMAS[kind], {method: 'PUT', url: `/${kind}/${record.id}`, data: record});
      if (getUserId() === userId) records.updateReplica(userId, replica => applyServerChanges(dequeueWrite(replica, write), {[kind]: [storedRecord]}));
    } catch (error) {
      if (!(error instanceof ApiError && REJECTION_CODES.includes(error.code))) throw error;
      records.updateReplica(userId, replica => markRejected(replica, write));
      if (!rejected) records.errorStore.setState({error: {isFavoriteLimit: error.code === 'limit_reached' && kind === 'favorites', message: error.message}});
    }
  }

  async function syncOnce(): Promise<void> {
    await account.revokeSignedOutTokens();
    const userId = getUserId();
    if (!userId) return;

    await Promise.all([account.refreshEntitlement(), pullChanges(userId)]);
    if (getUserId() === userId) importAnonymousRecords();

    // Rejected writes go last, because a delete earlier in the queue can bring them within the limit.
    const {queue} = readReplica(userId);
    for (const write of [...queue.filter(({rejected}) => !rejected), ...queue.filter(({rejected}) => rejected)]) {
      if (getUserId() === userId) await pushWrite(userId, write);
    }
  }

  return signal => {
    const run = previousRun.then(() => (signal?.aborted ? undefined : syncOnce()));
    previousRun = Promise.allSettled([run]);
    return run;
  };
}
