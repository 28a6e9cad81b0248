// Runs the stand-ins alone, and prints the settings that point `npm start` at them.
import {startAccountStandIns} from '@skyperch/dev/accounts/standIns';
import {openSources} from '@skyperch/dev/server/sources';
import {STAND_IN_SETTINGS} from '@skyperch/dev/server/standInSettings';
import {provideStorage, type CleanUp} from '@skyperch/dev/server/startDevServer';

const cleanUps: CleanUp[] = [];
const storage = await provideStorage({}, cleanUps);
const sources = await openSources({});
const accounts = await startAccountStandIns(sources.clock, (email, code) => console.log(`Sign-in code for ${email}: ${code}`));

const {MAIL_FROM, SIGNING_SECRET, BILLING_SECRET} = STAND_IN_SETTINGS;
const settings = {
  ...storage,
  SOURCE_URL_TEMPLATE: sources.noaa?.urlTemplate,
  MAIL_FROM,
  SIGNING_SECRET,
  BILLING_SECRET,
  ...accounts.environment,
};
const assignments = Object.entries(settings).map(([name, value]) => `${name}='${value}' \\\n`);
console.log(`The stand-ins are running. After npm run build, run this in another terminal:\n\n${assignments.join('')}npm start\n`);

await new Promise(resolve => ['SIGINT', 'SIGTERM', 'SIGHUP'].forEach(signal => process.on(signal, resolve)));
await Promise.all([accounts.stop(), sources.close(), ...cleanUps.map(cleanUp => cleanUp())]);
