import {createScratchDatabase} from '@skyperch/dev/server/databases';
import {STAND_IN_SETTINGS} from '@skyperch/dev/server/standInSettings';
import {systemClock, type Clock} from '@skyperch/domain/time';
import type {ServerContext} from '@skyperch/server/capability';
import {openDatabase} from '@skyperch/server/db/database';
import {migrate} from '@skyperch/server/db/migrate';
import {createLog} from '@skyperch/server/log';
import {readSettings, type Environment, type Settings} from '@skyperch/server/settings';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

export interface TestContext extends ServerContext {
  close: () => Promise<void>;
}

export function testSettings(environment: Environment = {}): Settings {
  return readSettings({...STAND_IN_SETTINGS, ...environment});
}

/** A migrated database and an empty cache folder of its own, for testing one capability. */
export async function createTestContext(environment: Environment = {}, clock: Clock = systemClock): Promise<TestContext> {
  const scratch = await createScratchDatabase();
  const cacheFolder = await mkdtemp(join(tmpdir(), 'skyperch-'));
  const settings = testSettings({DATABASE_URL: scratch.url, CACHE_DIR: cacheFolder, ...environment});
  const log = createLog(settings.LOG_LEVEL);
  const database = openDatabase(settings.DATABASE_URL, log);
  await migrate(database);

  const close = async (): Promise<void> => {
    await database.destroy();
    await Promise.all([scratch.drop(), rm(cacheFolder, {recursive: true, force: true, maxRetries: 3})]);
  };
  return {settings, clock, log, database, close};
}
