import type {Database} from '@skyperch/server/db/database';

export async function up(database: Database): Promise<void> {
  await database.schema
    .createTable('source_listings')
    .addColumn('product', 'text', column => column.notNull())
    .addColumn('period_start', 'timestamptz', column => column.notNull())
    .addColumn('listed_at', 'timestamptz', column => column.notNull())
    .addColumn('newest_time', 'timestamptz')
    .addColumn('digest', 'text', column => column.notNull())
    .addColumn('files', 'json', column => column.notNull())
    .addPrimaryKeyConstraint('source_listings_key', ['product', 'period_start'])
    .execute();

  await database.schema
    .createTable('source_damaged_files')
    .addColumn('identity', 'text', column => column.primaryKey())
    .addColumn('noted_at', 'timestamptz', column => column.notNull())
    .execute();

  await database.schema
    .createTable('source_footprints')
    .addColumn('identity', 'text', column => column.primaryKey())
    .addColumn('scan_time', 'timestamptz', column => column.notNull())
    .addColumn('footprint', 'json', column => column.notNull())
    .execute();
}
