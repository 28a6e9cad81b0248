import type {RecordKind, RecordTypes} from '@skyperch/domain/sync/records';

export interface StoredRecord {
  kind: RecordKind;
  record: RecordTypes[RecordKind];
}

export interface RecordWrite<Kind extends RecordKind> {
  userId: string;
  kind: Kind;
  id: string;
  now: number;
  /** Sees the stored version and the account's live records of that kind. Gives the winner, or throws to refuse. */
  decide: (stored: RecordTypes[Kind] | undefined, live: RecordTypes[Kind][]) => RecordTypes[Kind];
}

/**
 * One account's writes run one at a time, and each is stored at a later time than the one before, whatever the clock says.
 * `changedAt` is the last such time that was committed. A write still in flight gets a later one, so no reader skips it.
 */
export interface RecordStore {
  write: <Kind extends RecordKind>(write: RecordWrite<Kind>) => Promise<RecordTypes[Kind]>;
  changesSince: (userId: string, since: number) => Promise<{changes: StoredRecord[]; changedAt: number}>;
}

export function nextStoredTime(changedAt: number, now: number): number {
  return Math.max(now, changedAt + 1);
}
