import {randomUUID} from 'node:crypto';
import {existsSync} from 'node:fs';
import {userInfo} from 'node:os';
import pg from 'pg';

// Linux packages sign the current user in by name on this socket, but ask for a password over TCP.
const LINUX_SOCKET_FOLDER = '/var/run/postgresql';

export interface ScratchDatabase {
  url: string;
  drop: () => Promise<void>;
}

function serverUrl(): string {
  const local = new URLSearchParams({host: existsSync(LINUX_SOCKET_FOLDER) ? LINUX_SOCKET_FOLDER : 'localhost', user: userInfo().username});
  return process.env.DATABASE_URL || `postgres:///postgres?${local}`;
}

function databaseUrl(name: string): string {
  return Object.assign(new URL(serverUrl()), {pathname: `/${name}`}).href;
}

async function administer(statement: string, values?: string[]): Promise<pg.QueryResult> {
  const client = new pg.Client(serverUrl());
  try {
    await client.connect();
    return await client.query(statement, values);
  } catch (error) {
    const advice = `Start the local server and let your user create databases (sudo -u postgres createuser --createdb ${userInfo().username}), or set DATABASE_URL.`;
    throw new Error(`Could not use PostgreSQL: ${(error as Error).message || 'it refused the connection'}.\n${advice}`, {cause: error});
  } finally {
    await client.end();
  }
}

export async function ensureDatabase(name: string): Promise<string> {
  const {rowCount} = await administer('select 1 from pg_database where datname = $1', [name]);
  if (rowCount === 0) await administer(`create database ${pg.escapeIdentifier(name)} template template0 encoding 'UTF8'`);
  return databaseUrl(name);
}

export async function createScratchDatabase(): Promise<ScratchDatabase> {
  const name = `skyperch_scratch_${randomUUID().replaceAll('-', '')}`;
  return {url: await ensureDatabase(name), drop: async () => void (await administer(`drop database ${name} with (force)`))};
}

/** Disconnects every client of the database at `url`, and refuses new ones until the returned function is called. */
export async function blockConnections(url: string): Promise<() => Promise<unknown>> {
  const name = new URL(url).pathname.slice(1);
  const setAllowConnections = (isAllowed: boolean): Promise<unknown> => administer(`alter database ${pg.escapeIdentifier(name)} allow_connections ${isAllowed}`);
  await setAllowConnections(false);
  await administer('select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = current_user', [name]);
  return () => setAllowConnections(true);
}
