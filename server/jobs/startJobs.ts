import {SECOND} from '@skyperch/domain/time';
import type {ServerContext} from '@skyperch/server/capability';
import {createPool} from '@skyperch/server/db/database';
import type {RecurringJob} from '@skyperch/server/jobs/recurringJob';
import {queueDueJobs, recordOutcome} from '@skyperch/server/jobs/schedule';
import {startSupervisedRunner} from '@skyperch/server/jobs/supervisedRunner';
import {Logger, type Task} from 'graphile-worker';
import {setMaxListeners} from 'node:events';

/** Jobs with an interval up to this, such as the alert poll, have their own workers, so that requests to an unresponsive host cannot delay them. */
const MAX_URGENT_INTERVAL = 30 * SECOND;
/** Each worker and each of the two runners holds one of the pool's 10 connections. */
const WORKER_COUNTS = {urgent: 3, other: 5};

async function runAndRecord({database, log}: ServerContext, job: RecurringJob, signal: AbortSignal): Promise<void> {
  try {
    await job.run(signal);
    await recordOutcome(database, job, true);
  } catch (error) {
    if (signal.aborted) return;
    log.warn({err: error, job: job.name}, 'a job failed');
    await recordOutcome(database, job, false);
  }
}

/** A round is skipped while the one before still runs. The lock dies with its connection, so a killed worker blocks nothing. */
function exclusiveTask(context: ServerContext, job: RecurringJob, signal: AbortSignal): Task {
  return (_payload, helpers) =>
    helpers.withPgClient(async client => {
      const {rows} = await client.query<{locked: boolean}>('select pg_try_advisory_lock(hashtext($1)) as locked', [job.name]);
      if (rows[0].locked) await runAndRecord(context, job, signal).finally(() => client.query('select pg_advisory_unlock(hashtext($1))', [job.name]));
    });
}

/** Shares the jobs with every other worker on the database. Resolves to the function that stops this one. */
export async function startJobs(context: ServerContext, jobs: RecurringJob[]): Promise<() => Promise<void>> {
  const {database, log, settings} = context;
  const shutdown = new AbortController();
  // Each request in flight adds a listener.
  setMaxListeners(Infinity, shutdown.signal);
  const pgPool = createPool(settings.DATABASE_URL, log);
  const jobGroups = [
    {concurrency: WORKER_COUNTS.urgent, jobs: jobs.filter(job => job.interval <= MAX_URGENT_INTERVAL)},
    {concurrency: WORKER_COUNTS.other, jobs: jobs.filter(job => job.interval > MAX_URGENT_INTERVAL)},
  ];
  const logger = new Logger(() => (_level, message) => log.debug(message));
  const stopFunctions: (() => Promise<void>)[] = [];
  for (const group of jobGroups) {
    const taskList = Object.fromEntries(group.jobs.map(job => [job.name, exclusiveTask(context, job, shutdown.signal)]));
    if (group.jobs.length > 0)
      stopFunctions.push(await startSupervisedRunner({pgPool, logger, taskList, concurrency: group.concurrency, noHandleSignals: true, parsedCronItems: []}, log));
  }
  const queue = (): Promise<void> => queueDueJobs(database, jobs).catch((error: unknown) => log.warn({err: error}, 'could not queue jobs'));
  await queue();
  const timer = setInterval(() => void queue(), SECOND);

  return async () => {
    clearInterval(timer);
    shutdown.abort();
    await Promise.all(stopFunctions.map(stopRunner => stopRunner()));
    await pgPool.end();
  };
}
