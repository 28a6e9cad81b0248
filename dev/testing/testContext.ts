import {createScratchDatabase} from '@skyperch/dev/server/databases';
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

/** Every address has port 0 on loopback, which leads nowhere, until a test names a stand-in. */
export function testSettings(environment: Environment = {}): Settings {
  return readSettings({
    DATABASE_URL: 'postgres://127.0.0.1:0/none',
    SOURCE_URL_TEMPLATE: 'http://127.0.0.1:0/{host}',
    SMTP_URL: 'smtp://127.0.0.1:0',
    MAIL_FROM: 'Skyperch <hello@skyperch.test>',
    SIGNING_SECRET: 'signing-secret-for-tests-and-nothing-else',
    BILLING_SECRET: 'billing-secret-for-tests-and-nothing-else',
    PORT: '0',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    ...environment,
  });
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
