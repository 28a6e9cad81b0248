import {clamp} from '@skyperch/domain/numbers';
import {floorTime, MINUTE, SECOND} from '@skyperch/domain/time';
import type {ServerContext} from '@skyperch/server/capability';
import type {RecurringJob} from '@skyperch/server/jobs/recurringJob';
import type {BucketProduct, IndexedFile} from '@skyperch/server/sources/bucketProduct';
import {sourceUnavailable} from '@skyperch/server/sources/bucketRequest';
import {listBucket} from '@skyperch/server/sources/listBucket';
import type {Listing, ListingStore} from '@skyperch/server/sources/listingStore';
import {fileIdentity} from '@skyperch/server/sources/sourceFile';
import {waitAtMost} from '@skyperch/server/sources/waitAtMost';
import {LRUCache} from 'lru-cache';
import PQueue from 'p-queue';

/** How long after a period's end its last files still arrive as a matter of course. */
const LATE_ARRIVALS = 15 * MINUTE;
const CONCURRENT_LISTINGS = 24;
/** How long a request waits for a period's first listing, and for a fresher one. */
const PATIENCE = {first: 8 * SECOND, again: SECOND};
const PAUSE_BETWEEN_ATTEMPTS = 5 * SECOND;

interface Attempt {
  wait: Promise<void>;
  endedAt?: number;
  failed?: boolean;
}

interface Survey {
  files: IndexedFile[];
  /** Listed, but empty or found unreadable. */
  damaged: IndexedFile[];
}

function periodsBetween({period}: BucketProduct, from: number, to: number): number[] {
  if (to < from) return [];
  const first = floorTime(from, period);
  return Array.from({length: Math.floor((to - first) / period) + 1}, (_, index) => first + index * period);
}

/** A period that may still change is listed less often as it ages: once a minute when it is an hour old. */
function isDue(product: BucketProduct, {periodStart, listedAt, files}: Listing, hasDamage: boolean, now: number): boolean {
  const periodEnd = periodStart + product.period;
  const isFinal = listedAt >= periodEnd + LATE_ARRIVALS && files.length >= product.filesPerPeriod && !hasDamage;
  return !isFinal && now - listedAt >= clamp((now - periodEnd) / 60, 15 * SECOND, 10 * MINUTE);
}

/** Knows which files the buckets hold. Jobs keep the present listed, and any other period is listed when it is asked for. */
export class BucketIndex {
  private readonly requests = new PQueue({concurrency: CONCURRENT_LISTINGS});
  private readonly attempts = new LRUCache<string, Attempt>({max: 10_000});

  constructor(
    private readonly context: ServerContext,
    private readonly store: ListingStore,
    private readonly shutdown: AbortSignal,
  ) {}

  /** The usable files from one instant to another, both included, oldest first. Of two with the same time and part, the later key comes last. */
  async list(product: BucketProduct, from: number, to: number): Promise<IndexedFile[]> {
    return (await this.survey(product, from, to)).files;
  }

  /** With the bucket out of reach it answers from what is stored, and throws only when nothing is. */
  async survey(product: BucketProduct, from: number, to: number): Promise<Survey> {
    const now = this.context.clock.now();
    const periods = periodsBetween(product, from, Math.min(to, now));
    const [damagedIdentities, stored] = await Promise.all([this.store.getDamagedIdentities(now), this.loadListings(product, periods)]);
    const isDamaged = (file: IndexedFile): boolean => file.size === 0 || (damagedIdentities.size > 0 && damagedIdentities.has(fileIdentity(file)));
    const survey: Survey = {files: [], damaged: []};
    for (const {files} of await this.refreshListings(product, periods, stored, isDamaged)) {
      for (const file of files) if (file.time >= from && file.time <= to) (isDamaged(file) ? survey.damaged : survey.files).push(file);
    }
    return survey;
  }

  newestTime(product: BucketProduct): Promise<number | null> {
    return this.store.newestTime(product);
  }

  /** Lists the present period, and the one before while late files still land in it. */
  async listPresent(product: BucketProduct, signal: AbortSignal): Promise<void> {
    const now = this.context.clock.now();
    await Promise.all(periodsBetween(product, now - LATE_ARRIVALS, now).map(periodStart => this.listPeriod(product, periodStart, signal)));
  }

  job(product: BucketProduct, interval: number): RecurringJob {
    return {name: `list-${product.name}`, interval, run: signal => this.listPresent(product, signal)};
  }

  private async loadListings(product: BucketProduct, periods: number[]): Promise<Listing[]> {
    return periods.length === 0 ? [] : this.store.load(product, periods[0], periods[periods.length - 1]);
  }

  private async refreshListings(product: BucketProduct, periods: number[], stored: Listing[], isDamaged: (file: IndexedFile) => boolean): Promise<Listing[]> {
    const waits = periods.toReversed().flatMap(periodStart => {
      const listing = stored.find(candidate => candidate.periodStart === periodStart);
      if (listing && !isDue(product, listing, listing.files.some(isDamaged), this.context.clock.now())) return [];
      return this.listOnDemand(product, periodStart, listing ? PATIENCE.again : PATIENCE.first);
    });
    if (waits.length === 0) return stored;

    await Promise.all(waits);
    const listings = await this.loadListings(product, periods);
    if (listings.length === 0) throw sourceUnavailable();
    return listings;
  }

  /** Requests share one attempt, which goes on behind them once their patience has run out. After a failure nobody waits long. */
  private listOnDemand(product: BucketProduct, periodStart: number, patience: number): Promise<void> {
    const {clock, log} = this.context;
    const key = `${product.name} ${periodStart}`;
    const last = this.attempts.get(key);
    if (last && (last.endedAt === undefined || clock.now() - last.endedAt < PAUSE_BETWEEN_ATTEMPTS)) return last.wait;

    const listing = this.requests
      .add(() => this.listPeriod(product, periodStart, this.shutdown), {priority: periodStart})
      .catch((error: unknown) => {
        attempt.failed = true;
        if (!last?.failed && !this.shutdown.aborted) log.warn({err: error, product: product.name}, 'could not list a bucket');
      })
      .finally(() => (attempt.endedAt = clock.now()));
    const attempt: Attempt = {wait: waitAtMost(last?.failed ? PATIENCE.again : patience, listing)};
    this.attempts.set(key, attempt);
    return attempt.wait;
  }

  private async listPeriod(product: BucketProduct, periodStart: number, signal: AbortSignal): Promise<void> {
    const listedAt = this.context.clock.now();
    const pages = await Promise.all(product.prefixes(periodStart).map(prefix => listBucket(this.context.settings, product.host, prefix, signal)));
    const files = pages.flat().flatMap(({key, size, version}) => {
      const facts = product.parseKey(key);
      return facts ? {url: `https://${product.host}/${key}`, size, version, ...facts} : [];
    });
    await this.store.save(product, {periodStart, listedAt, files: files.sort((a, b) => a.time - b.time)});
  }
}
