import {buildMapPage} from '@skyperch/dev/commands/expo';
import {prefetchFirstLoop} from '@skyperch/dev/commands/prefetchFirstLoop';
import {startDevApp} from '@skyperch/dev/commands/startDevApp';
import {ensureDatabase} from '@skyperch/dev/server/databases';
import {startDevServer, type DevServer} from '@skyperch/dev/server/startDevServer';
import {instantSchema} from '@skyperch/domain/time';
import getPort from 'get-port';
import {once} from 'node:events';
import {networkInterfaces} from 'node:os';
import {parseArgs} from 'node:util';

const FLAGS = {
  app: {type: 'boolean'},
  live: {type: 'boolean'},
  lan: {type: 'boolean', default: false},
  replay: {type: 'string'},
  now: {type: 'string'},
  coarse: {type: 'boolean'},
} as const;

const COARSE_DETAIL = 0.2;

type Flags = ReturnType<typeof parseArgs<{options: typeof FLAGS}>>['values'];

function readStartTime(text: string): number {
  const {data, error} = instantSchema.safeParse(text);
  if (error) throw new Error(`--now: ${error.issues[0].message}`);
  return data;
}

function findLanAddress(): string {
  const entries = Object.values(networkInterfaces()).flat();
  const address = entries.find(entry => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) throw new Error('--lan: this machine is on no network.');
  return address;
}

async function startServer({live, lan, replay, now, coarse}: Flags, appAddress: URL): Promise<DevServer> {
  if (live && (replay ?? now)) throw new Error('Live data takes neither --replay nor --now.');
  return startDevServer({
    live,
    replay,
    now: now === undefined ? undefined : readStartTime(now),
    detail: coarse ? COARSE_DETAIL : undefined,
    onSignInCode: (email, code) => console.log(`Sign-in code for ${email}: ${code}`),
    environment: {
      PORT: '8080',
      LOG_LEVEL: 'warn',
      SIGN_IN_RETURN_URLS: `${appAddress.origin}/account,skyperch://account,exp://${appAddress.host}/--/account`,
      ...process.env,
      DATABASE_URL: process.env.DATABASE_URL || (await ensureDatabase('skyperch_dev')),
      HOST: lan ? '0.0.0.0' : '127.0.0.1',
    },
  });
}

async function runUntil(signal: AbortSignal): Promise<void> {
  const interrupted = once(signal, 'abort');
  const flags = parseArgs({options: FLAGS}).values;
  const address = new URL(`http://${flags.lan ? findLanAddress() : 'localhost'}:${await getPort({port: 8081, host: 'localhost', exclude: [Number(process.env.PORT ?? 0)]})}`);
  const mapBuild = flags.app ? buildMapPage() : undefined;
  const server = await startServer(flags, address);
  try {
    console.log(`Skyperch API: ${server.url}`);
    if (flags.app) {
      // A failure here recurs in the app, which reports it.
      prefetchFirstLoop(server.url, signal).catch(() => undefined);
      await mapBuild;
      await startDevApp({address, apiPort: new URL(server.url).port, lan: flags.lan, signal});
      console.log(`\nSkyperch is ready: open ${address.origin}${flags.lan ? `, or exp://${address.host} on a phone` : ''}\n`);
    }
    await interrupted;
  } finally {
    await server.stop();
  }
}

const shutdown = new AbortController();
for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => shutdown.abort());

await runUntil(shutdown.signal).catch((error: Error) => {
  if (shutdown.signal.aborted) return;
  console.error(error.message);
  process.exitCode = 1;
  shutdown.abort();
});
