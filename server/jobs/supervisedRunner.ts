import {SECOND} from '@skyperch/domain/time';
import type {Logger} from '@skyperch/server/capability';
import {run, type Runner, type RunnerOptions} from 'graphile-worker';
import {once} from 'node:events';
import {setTimeout as sleep} from 'node:timers/promises';

const RESTART_DELAY = SECOND;

// Without batching, graphile-worker does not await a job's completion query, so a database outage would cause an unhandled rejection.
const PRESET = {worker: {completeJobBatchDelay: 0, failJobBatchDelay: 0}};

/** Starts a runner, and replaces it whenever it exits, as it does when a database outage interrupts a job. Resolves to the function that stops it. */
export async function startSupervisedRunner(options: RunnerOptions, log: Logger): Promise<() => Promise<void>> {
  const shutdown = new AbortController();
  const shutdownRequest = once(shutdown.signal, 'abort');
  const startRunner = (): Promise<Runner> => run({...options, preset: PRESET});
  const logFailure = (error: unknown): void => log.warn({err: error}, 'the job runner failed');

  async function waitForExit(runner: Runner): Promise<void> {
    const isShutdown = await Promise.race([runner.promise.then(() => false), shutdownRequest.then(() => true)]);
    if (isShutdown) await runner.stop();
  }

  async function supervise(firstRunner: Runner): Promise<void> {
    await waitForExit(firstRunner).catch(logFailure);
    while (!shutdown.signal.aborted) {
      await startRunner().then(waitForExit).catch(logFailure);
      await Promise.race([sleep(RESTART_DELAY), shutdownRequest]);
    }
  }

  const supervision = supervise(await startRunner());
  return () => {
    shutdown.abort();
    return supervision;
  };
}
