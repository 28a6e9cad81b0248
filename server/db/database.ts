import {SECOND} from '@skyperch/domain/time';
import type {Logger} from '@skyperch/server/capability';
import {Kysely, PostgresDialect} from 'kysely';
import pg from 'pg';

/** It knows no tables: each capability declares its own and calls `withTables`. */
export type Database = Kysely<object>;

/** The pool could not provide a connection, so the query did not run and is safe to retry. */
export class DatabaseConnectionError extends Error {}

export function createPool(url: string, log: Logger): pg.Pool {
  const pool = new pg.Pool({connectionString: url, connectionTimeoutMillis: 10 * SECOND});
  // Without these listeners, a restart of PostgreSQL would crash the process.
  pool.on('error', error => log.warn({err: error}, 'lost an idle database connection'));
  pool.on('connect', client => client.on('error', error => log.debug({err: error}, 'lost a database connection')));
  return pool;
}

export function openDatabase(url: string, log: Logger): Database {
  const pool = createPool(url, log);
  const connect = (): Promise<pg.PoolClient> =>
    pool.connect().catch((error: Error) => {
      throw new DatabaseConnectionError(error.message, {cause: error});
    });
  return new Kysely({dialect: new PostgresDialect({pool: {connect, end: () => pool.end()}})});
}
