import {SECOND} from '@skyperch/domain/time';
import type {ServerContext} from '@skyperch/server/capability';
import {createPool} from '@skyperch/server/db/database';
import type {RecurringJob} from '@skyperch/server/jobs/recurringJob';
import {queueDueJobs, recordOutcome} from '@skyperch/server/jobs/schedule';
import {Logger, run, type Task} from 'graphile-worker';

const CONCURRENT_JOBS = 6;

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
  const pgPool = createPool(settings.DATABASE_URL, log);
  const runner = await run({
    pgPool,
    concurrency: CONCURRENT_JOBS,
    noHandleSignals: true,
    parsedCronItems: [],
    logger: new Logger(() => (_level, message) => log.debug(message)),
    taskList: Object.fromEntries(jobs.map(job => [job.name, exclusiveTask(context, job, shutdown.signal)])),
  });
  const queue = (): Promise<void> => queueDueJobs(database, jobs).catch((error: unknown) => log.warn({err: error}, 'could not queue jobs'));
  await queue();
  const timer = setInterval(() => void queue(), SECOND);

  return async () => {
    clearInterval(timer);
    shutdown.abort();
    await runner.stop();
    await pgPool.end();
  };
}
