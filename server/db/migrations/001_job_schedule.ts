import type {Database} from '@skyperch/server/db/database';

export async function up(database: Database): Promise<void> {
  await database.schema
    .createTable('job_schedule')
    .addColumn('name', 'text', column => column.primaryKey())
    .addColumn('queued_at', 'timestamptz', column => column.notNull())
    .addColumn('failures', 'integer', column => column.notNull().defaultTo(0))
    .execute();
}
