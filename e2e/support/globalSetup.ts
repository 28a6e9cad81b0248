import {TEST_START_TIME} from '@skyperch/dev/clock';
import {exportDevWebsite} from '@skyperch/dev/commands/expo';
import {spawnDevServer} from '@skyperch/dev/testing/spawnDevServer';

/** Starts the one server that the tests share. Set E2E_URL to use one that is already running, or E2E_SHARP for imagery fit for screenshots. */
export default async function globalSetup(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.E2E_URL) return undefined;
  process.env.WEBSITE_DIR = await exportDevWebsite();
  const server = await spawnDevServer(['--now', TEST_START_TIME, ...(process.env.E2E_SHARP ? [] : ['--coarse'])], {RENDER_AHEAD_VIEWS: '0'});
  process.env.E2E_URL = server.url;
  return server.stop;
}
