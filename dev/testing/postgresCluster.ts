import {execa, execaSync} from 'execa';
import getPort from 'get-port';
import {existsSync} from 'node:fs';
import {chown, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const NOBODY_ID = 65_534;

export interface PostgresCluster {
  url: string;
  start: () => Promise<void>;
  /** Stops without a checkpoint, so the next start runs crash recovery. */
  crash: () => Promise<void>;
  remove: () => Promise<void>;
}

/** Undefined when the PostgreSQL server programs are not installed on this machine. */
export function findPostgresBinaryDirectory(): string | undefined {
  const {failed, stdout} = execaSync('pg_config', ['--bindir'], {reject: false});
  return !failed && existsSync(join(stdout, 'initdb')) ? stdout : undefined;
}

/** Starts a temporary PostgreSQL cluster that a test can crash without affecting other tests. */
export async function startPostgresCluster(binaryDirectory: string): Promise<PostgresCluster> {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'skyperch-postgres-'));
  const port = await getPort({host: '127.0.0.1'});
  // PostgreSQL refuses to run as root.
  const owner = process.getuid?.() === 0 ? {uid: NOBODY_ID, gid: NOBODY_ID} : undefined;
  if (owner) await chown(dataDirectory, owner.uid, owner.gid);
  const runProgram = async (program: string, ...options: string[]): Promise<void> => {
    await execa(join(binaryDirectory, program), ['--pgdata', dataDirectory, ...options], {...owner, cwd: dataDirectory});
  };

  const serverOptions = `-p ${port} -h 127.0.0.1 -k ''`;
  const start = (): Promise<void> => runProgram('pg_ctl', '--log', join(dataDirectory, 'server.log'), '--options', serverOptions, 'start');
  const crash = (): Promise<void> => runProgram('pg_ctl', '--mode', 'immediate', 'stop');
  const remove = (): Promise<void> => crash().finally(() => rm(dataDirectory, {recursive: true}));

  await runProgram('initdb', '--auth', 'trust', '--username', 'skyperch', '--encoding', 'UTF8', '--no-locale', '--no-sync');
  await start();
  return {url: `postgres://skyperch@127.0.0.1:${port}/postgres`, start, crash, remove};
}
