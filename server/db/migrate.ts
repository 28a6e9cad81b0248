import type {Database} from '@skyperch/server/db/database';
import {Migrator, type Migration} from 'kysely';
import {readdir} from 'node:fs/promises';
import {parse} from 'node:path';

const MIGRATIONS = new URL('migrations/', import.meta.url);

async function getMigrations(): Promise<Record<string, Migration>> {
  const files = await readdir(MIGRATIONS);
  return Object.fromEntries(await Promise.all(files.map(async file => [parse(file).name, (await import(new URL(file, MIGRATIONS).href)) as Migration] as const)));
}

/** Safe to run from several processes at once: the migrator takes a lock. */
export async function migrate(database: Database): Promise<void> {
  const {error} = await new Migrator({db: database, provider: {getMigrations}}).migrateToLatest();
  if (error instanceof Error) throw new Error(`Could not prepare the database at DATABASE_URL: ${error.message || 'it refused the connection'}`, {cause: error});
}
