import type {Entitlement} from '@skyperch/domain/accounts/entitlement';
import type {Account, AccountStore, SignInAttempt} from '@skyperch/server/accounts/accountStore';
import type {BillingEvent} from '@skyperch/server/billing/billingEvents';
import type {Database} from '@skyperch/server/db/database';
import {sql} from 'kysely';

export type UserRow = {id: string; email: string; created_at: Date; entitlement: Entitlement; changed_at: Date};

type AccountTables = {
  users: UserRow;
  sessions: {id: string; user_id: string};
  sign_in_attempts: {key: string; attempt: SignInAttempt; started_at: Date};
  billing_events: {user_id: string; id: string; event: BillingEvent};
};

function toAccount(row: UserRow): Account {
  return {id: row.id, email: row.email, createdAt: row.created_at.getTime(), entitlement: row.entitlement};
}

export function createPostgresAccountStore(database: Database): AccountStore {
  const tables = database.withTables<AccountTables>();

  return {
    addAccount: ({id, email, createdAt, entitlement}) =>
      tables
        .insertInto('users')
        .values({id, email, entitlement, created_at: new Date(createdAt), changed_at: new Date(createdAt)})
        .onConflict(conflict => conflict.column('email').doUpdateSet({email}))
        .returningAll()
        .executeTakeFirstOrThrow()
        .then(toAccount),

    findAccount: async (field, value) => {
      const row = await tables.selectFrom('users').selectAll().where(field, '=', value).executeTakeFirst();
      return row && toAccount(row);
    },

    deleteAccount: async userId => void (await tables.deleteFrom('users').where('id', '=', userId).execute()),

    addSession: async (id, userId) => void (await tables.insertInto('sessions').values({id, user_id: userId}).execute()),

    findAccountOfSession: async sessionId => {
      const row = await tables.selectFrom('sessions').innerJoin('users', 'users.id', 'sessions.user_id').selectAll('users').where('sessions.id', '=', sessionId).executeTakeFirst();
      return row && toAccount(row);
    },

    deleteSession: async sessionId => void (await tables.deleteFrom('sessions').where('id', '=', sessionId).execute()),

    changeAttempt: (key, change) =>
      tables.transaction().execute(async transaction => {
        // The row may not exist yet, so the lock is on its key.
        await sql`select pg_advisory_xact_lock(hashtextextended(${key}, 0))`.execute(transaction);
        const before = await transaction.deleteFrom('sign_in_attempts').where('key', '=', key).returning('attempt').executeTakeFirst();
        const attempt = change(before?.attempt);
        const row = attempt && {key, attempt, started_at: new Date(attempt.startedAt)};
        if (row) await transaction.insertInto('sign_in_attempts').values(row).execute();
        return before?.attempt;
      }),

    deleteAttemptsBefore: async time => void (await tables.deleteFrom('sign_in_attempts').where('started_at', '<', new Date(time)).execute()),

    addBillingEvent: (userId, event, settle) =>
      tables.transaction().execute(async transaction => {
        await transaction.selectFrom('users').select('id').where('id', '=', userId).forNoKeyUpdate().execute();
        await transaction
          .insertInto('billing_events')
          .values({user_id: userId, id: event.id, event})
          .onConflict(conflict => conflict.doNothing())
          .execute();
        const rows = await transaction.selectFrom('billing_events').select('event').where('user_id', '=', userId).execute();
        const entitlement = settle(rows.map(row => row.event));
        await transaction.updateTable('users').set({entitlement}).where('id', '=', userId).execute();
        return entitlement;
      }),
  };
}
