import type {RecordKind, RecordTypes} from '@skyperch/domain/sync/records';
import type {UserRow} from '@skyperch/server/accounts/postgresAccountStore';
import {sessionRevoked} from '@skyperch/server/accounts/sessions';
import type {Database} from '@skyperch/server/db/database';
import {nextStoredTime, type RecordStore, type RecordWrite, type StoredRecord} from '@skyperch/server/sync/recordStore';

type SyncTables = {
  users: UserRow;
  synced_records: {user_id: string; kind: RecordKind; id: string; record: StoredRecord['record']; deleted: boolean; stored_at: Date};
};

export function createPostgresRecordStore(database: Database): RecordStore {
  const tables = database.withTables<SyncTables>();

  return {
    write: <Kind extends RecordKind>({userId, kind, id, now, decide}: RecordWrite<Kind>) =>
      tables.transaction().execute(async transaction => {
        const user = await transaction
          .selectFrom('users')
          .select('changed_at')
          .where('id', '=', userId)
          .forNoKeyUpdate()
          .executeTakeFirstOrThrow(() => sessionRevoked());
        const rows = await transaction
          .selectFrom('synced_records')
          .select('record')
          .where(where => where.and({user_id: userId, kind}))
          .where(where => where.or({id, deleted: false}))
          .execute();
        const records = rows.map(row => row.record as RecordTypes[Kind]);
        const stored = records.find(record => record.id === id);
        const live = records.filter(record => !record.deleted);
        const winner = decide(stored, live);
        if (winner === stored) return winner;

        const change = {record: winner, deleted: winner.deleted, stored_at: new Date(nextStoredTime(user.changed_at.getTime(), now))};
        await transaction.updateTable('users').set({changed_at: change.stored_at}).where('id', '=', userId).execute();
        await transaction
          .insertInto('synced_records')
          .values({user_id: userId, kind, id, ...change})
          .onConflict(conflict => conflict.constraint('synced_records_key').doUpdateSet(change))
          .execute();
        return winner;
      }),

    changesSince: async (userId, since) => {
      // In this order, a write that commits between the two reads is sent twice rather than never.
      const user = await tables
        .selectFrom('users')
        .select('changed_at')
        .where('id', '=', userId)
        .executeTakeFirstOrThrow(() => sessionRevoked());
      const changes = await tables.selectFrom('synced_records').select(['kind', 'record']).where('user_id', '=', userId).where('stored_at', '>', new Date(since)).execute();
      return {changes, changedAt: user.changed_at.getTime()};
    },
  };
}
