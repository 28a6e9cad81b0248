import {TIER_LIMITS} from '@skyperch/domain/tiers';
import {DAY, HOUR} from '@skyperch/domain/time';
import {ByteCache, MEGABYTE} from '@skyperch/server/cache/byteCache';
import type {Capability, ServerContext} from '@skyperch/server/capability';
import {BlockReader} from '@skyperch/server/sources/blockReader';
import {BucketIndex} from '@skyperch/server/sources/bucketIndex';
import {ListingStore} from '@skyperch/server/sources/listingStore';
import type {DamagedFileError, ReadRange} from '@skyperch/server/sources/sourceFile';
import {join} from 'node:path';

/** The longest archive, with room for a listing that covers a whole day. */
export const INDEX_RETENTION = TIER_LIMITS.pro.archiveHours * HOUR + 2 * DAY;

/** The one way to NOAA's buckets, shared by imagery and every other bucket product. */
export interface Sources extends Capability {
  index: BucketIndex;
  readRange: ReadRange;
  /** Logs it, drops its cached bytes and takes it out of every process's index until a new copy arrives. */
  reportDamage: (damage: DamagedFileError) => Promise<void>;
  close: () => Promise<void>;
}

export async function createSources(context: ServerContext): Promise<Sources> {
  const {settings, clock, log, database} = context;
  const shutdown = new AbortController();
  const cache = await ByteCache.open({folder: join(settings.CACHE_DIR, 'blocks'), diskBytes: settings.SOURCE_CACHE_MB * MEGABYTE, memoryBytes: 64 * MEGABYTE, log});
  const blocks = new BlockReader(context, cache, shutdown.signal);
  const store = new ListingStore(database);

  return {
    index: new BucketIndex(context, store, shutdown.signal),
    readRange: blocks.readRange,
    reportDamage: async damage => {
      log.warn({err: damage}, 'skipping a damaged file');
      blocks.forget(damage.file);
      await store.noteDamage(damage.file, clock.now());
    },
    addRoutes: () => undefined,
    jobs: [{name: 'prune-bucket-index', interval: HOUR, run: () => store.removeBefore(clock.now() - INDEX_RETENTION)}],
    close: () => {
      shutdown.abort();
      return cache.flush();
    },
  };
}
