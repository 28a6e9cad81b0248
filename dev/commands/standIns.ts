// Runs the stand-ins alone, and prints the settings that point `npm start` at them.
import {startAccountStandIns} from '@skyperch/dev/accounts/standIns';
import {createScratchDatabase} from '@skyperch/dev/server/databases';
import {openSources} from '@skyperch/dev/server/sources';
import {STAND_IN_SETTINGS} from '@skyperch/dev/server/standInSettings';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const database = await createScratchDatabase();
const cacheDirectory = await mkdtemp(join(tmpdir(), 'skyperch-'));
const sources = await openSources({});
const accounts = await startAccountStandIns(sources.clock, (email, code) => console.log(`Sign-in code for ${email}: ${code}`));

const {MAIL_FROM, SIGNING_SECRET, BILLING_SECRET} = STAND_IN_SETTINGS;
const settings = {
  DATABASE_URL: database.url,
  CACHE_DIR: cacheDirectory,
  SOURCE_URL_TEMPLATE: sources.noaa?.urlTemplate,
  MAIL_FROM,
  SIGNING_SECRET,
  BILLING_SECRET,
  ...accounts.environment,
};
const assignments = Object.entries(settings).map(([name, value]) => `${name}='${value}' \\\n`);
console.log(`The stand-ins are running. After npm run build, run this in another terminal:\n\n${assignments.join('')}npm start\n`);

await new Promise(resolve => ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal => process.on(signal, resolve)));
await Promise.all([accounts.stop(), sources.close(), database.drop(), rm(cacheDirectory, {recursive: true, force: true})]);
