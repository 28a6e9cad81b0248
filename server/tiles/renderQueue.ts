import {ApiError} from '@skyperch/domain/errors';
import {MINUTE} from '@skyperch/domain/time';
import {LRUCache} from 'lru-cache';
import {setMaxListeners} from 'node:events';

/** The caller of work that nobody has asked for yet. It runs only while there is nothing else to do. */
export const AHEAD_OF_DEMAND = 'ahead of demand';

/** Who wants a render, and for which frame of which loop. */
export interface Demand {
  caller: string;
  loop: string;
  time: number;
  signal: AbortSignal;
}

interface Waiter<Result> extends Demand {
  job: Job<Result>;
  resolve: (result: Result) => void;
  reject: (error: unknown) => void;
}

interface Job<Result> {
  key: string;
  work: (signal: AbortSignal) => Promise<Result>;
  waiters: Set<Waiter<Result>>;
  retired: AbortController;
}

const busy = (): ApiError => new ApiError('busy', 'The server is busy drawing other pictures. Try again shortly.');
const loopOfCaller = ({caller, loop}: Demand): string => `${caller} ${loop}`;

/** Runs each distinct render once. Callers take turns, and the newest frame of anyone's loop goes ahead of all older frames. */
export class RenderQueue<Result> {
  private readonly jobs = new Map<string, Job<Result>>();
  private readonly running = new Set<Job<Result>>();
  private readonly newestAsked = new LRUCache<string, number>({max: 10_000, ttl: MINUTE, updateAgeOnGet: true});
  private readonly lastTurns = new LRUCache<string, number>({max: 10_000});
  private turn = 0;

  constructor(private readonly limits: {running: number; waiting: number}) {}

  run(key: string, demand: Demand, work: Job<Result>['work']): Promise<Result> {
    if (demand.signal.aborted) return Promise.reject(busy());
    const job = this.jobs.get(key) ?? {key, work, waiters: new Set(), retired: new AbortController()};
    // Each waiter adds a listener.
    setMaxListeners(Infinity, job.retired.signal);
    this.jobs.set(key, job);
    this.newestAsked.set(loopOfCaller(demand), Math.max(demand.time, this.newestAsked.get(loopOfCaller(demand)) ?? demand.time));

    return new Promise((resolve, reject) => {
      const waiter = {...demand, job, resolve, reject};
      job.waiters.add(waiter);
      demand.signal.addEventListener('abort', () => this.turnAway(waiter), {once: true, signal: job.retired.signal});
      this.startJobs();
      while (this.waitingJobs().length > this.limits.waiting) this.turnAway(this.leastDeserving());
    });
  }

  private waitingJobs(): Job<Result>[] {
    return [...this.jobs.values()].filter(job => !this.running.has(job));
  }

  private waitersInOrder(): Waiter<Result>[] {
    return this.waitingJobs()
      .flatMap(job => [...job.waiters])
      .map(waiter => ({waiter, rank: this.rank(waiter), lastTurn: this.lastTurns.get(waiter.caller) ?? 0}))
      .sort((a, b) => a.rank - b.rank || a.lastTurn - b.lastTurn)
      .map(({waiter}) => waiter);
  }

  private rank(demand: Demand): number {
    if (demand.caller === AHEAD_OF_DEMAND) return 2;
    return demand.time === this.newestAsked.get(loopOfCaller(demand)) ? 0 : 1;
  }

  /** The last in line of the caller who has the most in line, so that one caller's flood shuts nobody else out. */
  private leastDeserving(): Waiter<Result> {
    const waiters = this.waitersInOrder();
    const counts = new Map<string, number>();
    const places = waiters.map(({caller}) => counts.set(caller, (counts.get(caller) ?? 0) + 1).get(caller) ?? 0);
    return waiters[places.lastIndexOf(Math.max(...counts.values()))];
  }

  private turnAway(waiter: Waiter<Result>): void {
    waiter.reject(busy());
    waiter.job.waiters.delete(waiter);
    if (waiter.job.waiters.size === 0) this.retire(waiter.job);
  }

  private retire(job: Job<Result>): void {
    if (this.jobs.get(job.key) === job) this.jobs.delete(job.key);
    job.retired.abort();
  }

  private startJobs(): void {
    while (this.running.size < this.limits.running) {
      const next = this.waitersInOrder().at(0);
      if (!next || (next.caller === AHEAD_OF_DEMAND && this.running.size > 0)) return;
      this.lastTurns.set(next.caller, ++this.turn);
      void this.complete(next.job);
    }
  }

  private async complete(job: Job<Result>): Promise<void> {
    this.running.add(job);
    try {
      const result = await job.work(job.retired.signal);
      job.waiters.forEach(waiter => waiter.resolve(result));
    } catch (error) {
      job.waiters.forEach(waiter => waiter.reject(error));
    }
    this.running.delete(job);
    this.retire(job);
    this.startJobs();
  }
}
