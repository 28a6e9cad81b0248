import {ApiError} from '@skyperch/domain/errors';
import {TIER_LIMITS} from '@skyperch/domain/tiers';
import {DAY, HOUR} from '@skyperch/domain/time';
import {ByteCache, MEGABYTE} from '@skyperch/server/cache/byteCache';
import type {Capability, ServerContext} from '@skyperch/server/capability';
import {BlockReader} from '@skyperch/server/sources/blockReader';
import {BucketIndex} from '@skyperch/server/sources/bucketIndex';
import {ListingStore} from '@skyperch/server/sources/listingStore';
import {DamagedFileError, type PrefetchRange, type ReadInto, type ReadRange} from '@skyperch/server/sources/sourceFile';
import {setMaxListeners} from 'node:events';
import {join} from 'node:path';

/** The longest archive, with room for a listing that covers a whole day. */
export const INDEX_RETENTION = TIER_LIMITS.pro.archiveHours * HOUR + 2 * DAY;

const MOST_DAMAGED_IN_A_ROW = 8;

/** The one way to NOAA's buckets, shared by imagery and every other bucket product. */
export interface Sources extends Capability {
  index: BucketIndex;
  readRange: ReadRange;
  readInto: ReadInto;
  prefetchRange: PrefetchRange;
  /** Logs it, drops its cached bytes and takes it out of every process's index until a new copy arrives. */
  reportDamage: (damage: DamagedFileError) => Promise<void>;
  /** Runs work that looks files up and reads them. When one proves damaged it is reported, and the work starts over without it. */
  avoidingDamage: <Result>(work: () => Promise<Result>) => Promise<Result>;
  close: () => Promise<void>;
}

export async function createSources(context: ServerContext): Promise<Sources> {
  const {settings, clock, log, database} = context;
  const shutdown = new AbortController();
  // Each request in flight adds a listener.
  setMaxListeners(Infinity, shutdown.signal);
  const cache = await ByteCache.open({folder: join(settings.CACHE_DIR, 'blocks'), diskBytes: settings.SOURCE_CACHE_MB * MEGABYTE, memoryBytes: 64 * MEGABYTE, log});
  const blocks = new BlockReader(context, cache, shutdown.signal);
  const store = new ListingStore(database);

  const reportDamage: Sources['reportDamage'] = async damage => {
    log.warn({err: damage}, 'skipping a damaged file');
    await Promise.all([blocks.forget(damage.file), store.noteDamage(damage.file, clock.now())]);
  };

  const avoidingDamage: Sources['avoidingDamage'] = async work => {
    for (let attempt = 0; attempt < MOST_DAMAGED_IN_A_ROW; attempt++) {
      try {
        return await work();
      } catch (error) {
        if (!(error instanceof DamagedFileError)) throw error;
        await reportDamage(error);
      }
    }
    throw new ApiError('source_unavailable', 'NOAA’s files for this time are damaged. Try again shortly.');
  };

  return {
    index: new BucketIndex(context, store, shutdown.signal),
    readRange: blocks.readRange,
    readInto: blocks.readInto,
    prefetchRange: blocks.prefetchRange,
    reportDamage,
    avoidingDamage,
    jobs: [{name: 'prune-bucket-index', interval: HOUR, run: () => store.removeBefore(clock.now() - INDEX_RETENTION)}],
    close: () => {
      shutdown.abort();
      return cache.flush();
    },
  };
}
