import {HOUR} from '@skyperch/domain/time';
import {execaNode} from 'execa';
import {fileURLToPath} from 'node:url';
import type {MessagePort, ResourceLimits} from 'node:worker_threads';
import {Piscina} from 'piscina';

interface ThreadPoolOptions {
  maxThreads: number;
  resourceLimits?: ResourceLimits;
  niceIncrement?: number;
}

export interface ThreadPool<Input, Result> {
  run: (input: Input, transferList?: MessagePort[]) => Promise<Result>;
  close: () => Promise<void>;
}

const bundleUrls = new Map<string, Promise<string>>();

/** Returns the bundle of `entryUrl` as a data: URL. The bundler runs in a child process, because it keeps 50 MB once it is loaded. */
async function bundleWorker(entryUrl: URL): Promise<string> {
  const {stdout} = await execaNode('printBundle.ts', [fileURLToPath(entryUrl)], {cwd: import.meta.dirname, nodeOptions: ['--import', 'tsx']});
  // Without a sourceURL, stack traces would repeat the whole data: URL on every line.
  const code = `${stdout}\n//# sourceURL=${entryUrl.href}.bundle.js`;
  return `data:text/javascript;base64,${Buffer.from(code).toString('base64')}`;
}

async function createPiscina(entryUrl: URL, options: ThreadPoolOptions): Promise<Piscina> {
  if (!bundleUrls.has(entryUrl.href)) bundleUrls.set(entryUrl.href, bundleWorker(entryUrl));
  const workerData = {bundleUrl: await bundleUrls.get(entryUrl.href)};
  return new Piscina({filename: new URL('workerEntry.js', import.meta.url).href, workerData, execArgv: [], minThreads: 0, idleTimeout: HOUR, ...options});
}

/**
 * Runs the default export of the TypeScript module at `entryUrl` on threads that start on demand.
 *
 * The threads load a bundle, not a TypeScript loader. A loader detaches an ArrayBuffer, after which V8 checks every
 * typed array access on that thread for detachment, and pixel loops run two to three times slower.
 * For the same reason a task must copy or share its buffers, never transfer them.
 */
export function createThreadPool<Input, Result>(entryUrl: URL, options: ThreadPoolOptions): ThreadPool<Input, Result> {
  const piscina = createPiscina(entryUrl, options);
  return {
    run: async (input, transferList) => (await piscina).run(input, {transferList}) as Promise<Result>,
    close: async () => (await piscina).destroy(),
  };
}
