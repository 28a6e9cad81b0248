import type {Database} from '@skyperch/server/db/database';
import type {ColumnDefinitionBuilder} from 'kysely';

const required = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull();
const owner = (column: ColumnDefinitionBuilder): ColumnDefinitionBuilder => column.notNull().references('users.id').onDelete('cascade');

export async function up({schema}: Database): Promise<void> {
  await schema
    .createTable('users')
    .addColumn('id', 'uuid', column => column.primaryKey())
    .addColumn('email', 'text', column => column.notNull().unique())
    .addColumn('created_at', 'timestamptz', required)
    .addColumn('entitlement', 'jsonb', required)
    .addColumn('changed_at', 'timestamptz', required)
    .execute();

  await schema
    .createTable('sessions')
    .addColumn('id', 'text', column => column.primaryKey())
    .addColumn('user_id', 'uuid', owner)
    .execute();
  await schema.createIndex('sessions_by_user').on('sessions').column('user_id').execute();

  await schema
    .createTable('sign_in_attempts')
    .addColumn('key', 'text', column => column.primaryKey())
    .addColumn('attempt', 'jsonb', required)
    .addColumn('started_at', 'timestamptz', required)
    .execute();

  await schema
    .createTable('billing_events')
    .addColumn('user_id', 'uuid', owner)
    .addColumn('id', 'text', required)
    .addColumn('event', 'jsonb', required)
    .addPrimaryKeyConstraint('billing_events_key', ['user_id', 'id'])
    .execute();

  // The owner is part of the key, so an id means nothing outside its account.
  await schema
    .createTable('synced_records')
    .addColumn('user_id', 'uuid', owner)
    .addColumn('kind', 'text', required)
    .addColumn('id', 'uuid', required)
    .addColumn('record', 'jsonb', required)
    .addColumn('deleted', 'boolean', required)
    .addColumn('stored_at', 'timestamptz', required)
    .addPrimaryKeyConstraint('synced_records_key', ['user_id', 'kind', 'id'])
    .execute();
}
