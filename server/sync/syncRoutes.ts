import {tierAt} from '@skyperch/domain/accounts/entitlement';
import {ApiError} from '@skyperch/domain/errors';
import {believableTime, supersedes} from '@skyperch/domain/sync/lastWriteWins';
import {findLimitViolation} from '@skyperch/domain/sync/limits';
import {inOrder} from '@skyperch/domain/sync/order';
import {changesSchema, RECORD_KINDS, RECORD_SCHEMAS, recordIdSchema, type RecordKind, type RecordTypes} from '@skyperch/domain/sync/records';
import {instantSchema, toIsoTime, type Clock} from '@skyperch/domain/time';
import type {Account} from '@skyperch/server/accounts/accountStore';
import type {Sessions} from '@skyperch/server/accounts/sessions';
import type {Api} from '@skyperch/server/http/api';
import type {RecordStore, RecordWrite, StoredRecord} from '@skyperch/server/sync/recordStore';
import {z} from 'zod';

const sinceSchema = z.object({since: instantSchema.optional()});

interface SyncServices {
  records: RecordStore;
  sessions: Sessions;
  clock: Clock;
}

function ofKind<Kind extends RecordKind>(changes: StoredRecord[], kind: Kind): RecordTypes[Kind][] {
  return changes.filter(change => change.kind === kind).map(change => change.record as RecordTypes[Kind]);
}

function lastWriteWins<Kind extends RecordKind>(account: Account, kind: Kind, sent: RecordTypes[Kind], now: number): RecordWrite<Kind>['decide'] {
  return (stored, live) => {
    if (stored && !supersedes(sent, stored)) return stored;
    const violation = findLimitViolation(kind, sent, live, tierAt(account.entitlement, now));
    if (violation) throw new ApiError('limit_reached', violation);
    return {...sent, userId: account.id, updatedAt: believableTime(sent.updatedAt, now)};
  };
}

export function addSyncRoutes(api: Api, {records, sessions, clock}: SyncServices): void {
  api.get('/sync', {schema: {summary: 'Favorites and regions stored since a time', querystring: sinceSchema, response: {200: changesSchema}}}, async ({headers, query}) => {
    const account = await sessions.authenticate(headers.authorization);
    const {changes, changedAt} = await records.changesSince(account.id, query.since ?? 0);
    return {favorites: inOrder(ofKind(changes, 'favorites')), regions: ofKind(changes, 'regions'), syncedAt: toIsoTime(changedAt), serverTime: toIsoTime(clock.now())};
  });

  for (const kind of RECORD_KINDS) {
    const record: z.ZodType<RecordTypes[RecordKind]> = RECORD_SCHEMAS[kind];
    const schema = {summary: `Save or delete one of the ${kind}; the newest write wins`, params: z.object({id: recordIdSchema}), body: record, response: {200: record}};

    api.put(`/${kind}/:id`, {schema}, async ({headers, params: {id}, body}) => {
      const account = await sessions.authenticate(headers.authorization);
      if (body.id !== id) throw new ApiError('invalid_request', 'id: expected the same id as in the path');
      const now = clock.now();
      return records.write({userId: account.id, kind, id, now, decide: lastWriteWins(account, kind, body, now)});
    });
  }
}
