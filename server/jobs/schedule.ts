import type {Database} from '@skyperch/server/db/database';
import type {RecurringJob} from '@skyperch/server/jobs/recurringJob';
import {sql} from 'kysely';

/**
 * Queues every job whose time has come. Claiming and queueing are one statement, so any number of processes may call this.
 * After a failure a job waits a quarter of its interval (at least the lesser of the interval and 30 s), then twice as long each time, up to four intervals.
 */
export async function queueDueJobs(database: Database, jobs: RecurringJob[]): Promise<void> {
  await sql`
    with wanted as (
      select name, milliseconds * interval '1 ms' as period
      from unnest(${jobs.map(job => job.name)}::text[], ${jobs.map(job => job.interval)}::float8[]) as job(name, milliseconds)
    ), due as (
      insert into job_schedule as scheduled (name, queued_at) select name, now() from wanted order by name
      on conflict (name) do update set queued_at = now()
      where now() - scheduled.queued_at >= (
        select case scheduled.failures when 0 then period else greatest(least(period, interval '30 s'), period * 2 ^ least(scheduled.failures - 3, 2)) end
        from wanted where wanted.name = scheduled.name
      )
      returning name
    )
    select graphile_worker.add_job(name, job_key => name, max_attempts => 1) from due
  `.execute(database);
}

export async function recordOutcome(database: Database, job: RecurringJob, succeeded: boolean): Promise<void> {
  await sql`update job_schedule set failures = case when ${succeeded} then 0 else failures + 1 end where name = ${job.name}`.execute(database);
}
