import {blockConnections} from '@skyperch/dev/server/databases';
import {createTestContext} from '@skyperch/dev/testing/testContext';
import {HOUR, SECOND} from '@skyperch/domain/time';
import {queueDueJobs} from '@skyperch/server/jobs/schedule';
import {startJobs} from '@skyperch/server/jobs/startJobs';
import {sql} from 'kysely';
import {once} from 'node:events';
import {afterEach, beforeEach, expect, test, vi} from 'vitest';

let context;
let stops;

beforeEach(async () => {
  context = await createTestContext();
  stops = [];
});

afterEach(async () => {
  await Promise.all(stops.map(stop => stop()));
  await context.close();
});

async function passMinutes(minutes, job) {
  const queued = async () => (await sql`select 1 from graphile_worker.jobs`.execute(context.database)).rows;
  await expect.poll(queued, {timeout: 20_000}).toEqual([]);
  await sql`update job_schedule set queued_at = queued_at - ${minutes} * interval '1 min'`.execute(context.database);
  await queueDueJobs(context.database, [job]);
  await expect.poll(queued, {timeout: 20_000}).toEqual([]);
}

test('two workers run a job once per interval between them', async () => {
  const job = {name: 'poll', interval: HOUR, run: vi.fn(async () => {})};
  stops.push(await startJobs(context, [job]), await startJobs(context, [job]));

  await passMinutes(50, job);
  expect(job.run).toHaveBeenCalledTimes(1);
  await passMinutes(10, job);
  expect(job.run).toHaveBeenCalledTimes(2);
});

test('a failing job is tried again early, then waits longer each time', async () => {
  const job = {name: 'poll', interval: HOUR, run: vi.fn(() => Promise.reject(new Error('down')))};
  stops.push(await startJobs(context, [job]));

  await passMinutes(15, job);
  expect(job.run).toHaveBeenCalledTimes(2);
  await passMinutes(15, job);
  expect(job.run).toHaveBeenCalledTimes(2);
  await passMinutes(15, job);
  expect(job.run).toHaveBeenCalledTimes(3);
});

test('a frequent job runs while hanging jobs occupy every other worker', async () => {
  const hangingJobs = Array.from({length: 10}, (_, index) => ({name: `hanging-${index}`, interval: HOUR, run: async signal => signal.aborted || once(signal, 'abort')}));
  const urgentJob = {name: 'urgent', interval: 30 * SECOND, run: vi.fn(async () => {})};
  stops.push(await startJobs(context, [...hangingJobs, urgentJob]));

  await expect.poll(() => urgentJob.run.mock.calls.length, {timeout: 20_000}).toBe(1);
});

test('jobs resume after a database outage that interrupts a running job', async ({onTestFinished}) => {
  const outageContext = await createTestContext();
  const warn = vi.spyOn(outageContext.log, 'warn');
  let allowConnections;
  const run = vi.fn(async () => {
    allowConnections ??= await blockConnections(outageContext.settings.DATABASE_URL);
  });
  const stopJobs = await startJobs(outageContext, [{name: 'interrupted', interval: 1000, run}]);
  onTestFinished(() => stopJobs().then(outageContext.close));

  await expect.poll(() => warn.mock.calls.filter(([, message]) => message === 'the job runner failed').length, {timeout: 30_000}).toBeGreaterThan(1);
  await allowConnections();

  await expect.poll(() => run.mock.calls.length, {timeout: 30_000}).toBeGreaterThan(1);
});
