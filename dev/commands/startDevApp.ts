import {runInDevApp} from '@skyperch/dev/commands/expo';
import {setTimeout} from 'node:timers/promises';

interface DevAppOptions {
  address: URL;
  apiPort: string;
  lan: boolean;
  signal: AbortSignal;
}

async function waitForPage(url: string, signal: AbortSignal): Promise<string> {
  for (;;) {
    const reply = await fetch(url).catch(() => null);
    if (reply) return reply.text();
    await setTimeout(250, undefined, {signal});
  }
}

/** Metro bundles on the first request, so asking now means that the address works at once when it is printed. */
async function warmUp(url: string, signal: AbortSignal): Promise<void> {
  const script = /<script src="([^"]+)"/.exec(await waitForPage(url, signal));
  if (script) await (await fetch(new URL(script[1], url), {signal})).arrayBuffer();
}

/** Runs Metro until the signal fires. Resolves once the website is bundled. The map page must be built first. */
export async function startDevApp({address: {hostname, port}, apiPort, lan, signal}: DevAppOptions): Promise<void> {
  const metro = runInDevApp('expo', ['start', '--port', port, lan ? '--lan' : '--localhost'], {
    env: {EXPO_PUBLIC_DEV_API_PORT: apiPort, REACT_NATIVE_PACKAGER_HOSTNAME: hostname},
    stdio: ['ignore', 'inherit', 'inherit'],
    cancelSignal: signal,
  });
  await Promise.race([metro, warmUp(`http://localhost:${port}`, signal)]);
}
