import {PROJECT_ROOT} from '@skyperch/dev/commands/expo';
import {STAND_IN_SETTINGS} from '@skyperch/dev/server/standInSettings';
import type {Environment} from '@skyperch/server/settings';
import {execa} from 'execa';
import getPort from 'get-port';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import type {Readable} from 'node:stream';

export interface ServerProcess {
  url: string;
  /** Sends `signal`, waits for the exit and removes the cache directory. Resolves to the exit code. */
  stop: (signal?: NodeJS.Signals) => Promise<number | undefined>;
}

/** Resolves to false if `output` ends first. */
function waitForStartMessage(output: Readable): Promise<boolean> {
  return new Promise(resolve => {
    createInterface(output)
      .on('line', line => line.includes('"server started"') && resolve(true))
      .on('close', () => resolve(false));
  });
}

/** Runs the entry point of `npm start` in a child process, configured only through `environment`. */
export async function spawnProductionServer(environment: Environment): Promise<ServerProcess> {
  const cacheDirectory = await mkdtemp(join(tmpdir(), 'skyperch-'));
  const env = {
    ...STAND_IN_SETTINGS,
    PORT: String(await getPort({host: '127.0.0.1'})),
    CACHE_DIR: cacheDirectory,
    ...environment,
    LOG_LEVEL: 'info',
  };
  const child = execa('node', ['--import', 'tsx', 'server/main.ts'], {cwd: PROJECT_ROOT, env, buffer: {stdout: false}, reject: false});
  const stop: ServerProcess['stop'] = async (signal = 'SIGTERM') => {
    child.kill(signal);
    const {exitCode} = await child;
    await rm(cacheDirectory, {recursive: true, force: true});
    return exitCode;
  };

  if (await waitForStartMessage(child.stdout)) return {url: `http://127.0.0.1:${env.PORT}`, stop};
  await stop();
  throw new Error(`The server process exited during startup: ${(await child).stderr}`);
}
