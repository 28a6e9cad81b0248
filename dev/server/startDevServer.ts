import {startAccountStandIns} from '@skyperch/dev/accounts/standIns';
import type {Noaa} from '@skyperch/dev/noaa/startNoaa';
import {createScratchDatabase} from '@skyperch/dev/server/databases';
import {truncateSourceTables} from '@skyperch/dev/server/sourceData';
import {addOutageRoute, openSources, type SourceChoice} from '@skyperch/dev/server/sources';
import {STAND_IN_SETTINGS} from '@skyperch/dev/server/standInSettings';
import type {Clock} from '@skyperch/domain/time';
import {createServer} from '@skyperch/server/createServer';
import {createLog} from '@skyperch/server/log';
import {readSettings, type Environment} from '@skyperch/server/settings';
import {mkdir, mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

export interface DevServerOptions extends SourceChoice {
  /** Without DATABASE_URL it makes a database of its own, and drops it when it stops. */
  environment?: Environment;
  onSignInCode?: (email: string, code: string) => void;
}

export interface DevServer {
  url: string;
  clock: Clock;
  noaa?: Noaa;
  stop: () => Promise<void>;
}

export type CleanUp = () => Promise<void>;

/** Creates a cache directory, and a database unless DATABASE_URL names one. Appends their removal to `cleanUps`. */
export async function provideStorage({DATABASE_URL, CACHE_DIR = tmpdir()}: Environment, cleanUps: CleanUp[]): Promise<Environment> {
  const scratch = DATABASE_URL ? undefined : await createScratchDatabase();
  if (scratch) cleanUps.push(scratch.drop);
  // Each run has a folder of its own, since two skies can hold different pictures for one scan time.
  await mkdir(CACHE_DIR, {recursive: true});
  const folder = await mkdtemp(join(CACHE_DIR, 'skyperch-'));
  cleanUps.push(() => rm(folder, {recursive: true, force: true, maxRetries: 3}));
  return {DATABASE_URL: scratch?.url ?? DATABASE_URL, CACHE_DIR: folder};
}

async function startParts({environment = {}, onSignInCode, ...choice}: DevServerOptions, cleanUps: CleanUp[]): Promise<Omit<DevServer, 'stop'>> {
  const storage = await provideStorage(environment, cleanUps);
  const {clock, setup, noaa, close} = await openSources(choice);
  cleanUps.push(close);
  const accounts = await startAccountStandIns(clock, onSignInCode);
  cleanUps.push(accounts.stop);

  const settings = readSettings({...STAND_IN_SETTINGS, SOURCE_URL_TEMPLATE: noaa?.urlTemplate, ...accounts.environment, ...environment, ...storage});
  const server = await createServer({settings, clock, log: createLog(settings.LOG_LEVEL)});
  cleanUps.push(server.stop);
  server.api.get('/dev/setup', () => setup);
  accounts.addRoutes(server.api, settings);
  if (noaa) addOutageRoute(server.api, noaa, settings.DATABASE_URL);

  await truncateSourceTables(settings.DATABASE_URL);
  await server.start();
  return {url: `http://127.0.0.1:${new URL(server.api.listeningOrigin).port}`, clock, noaa};
}

/** The real server, with every outside service replaced by a stand-in. */
export async function startDevServer(options: DevServerOptions = {}): Promise<DevServer> {
  const cleanUps: CleanUp[] = [];
  const stop = async (): Promise<void> => {
    for (const cleanUp of cleanUps.splice(0).reverse()) await cleanUp();
  };
  try {
    return {...(await startParts(options, cleanUps)), stop};
  } catch (error) {
    await stop();
    throw error;
  }
}
