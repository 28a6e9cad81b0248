import {MINUTE} from '@skyperch/domain/time';
import type {Database} from '@skyperch/server/db/database';
import type {BucketProduct, IndexedFile} from '@skyperch/server/sources/bucketProduct';
import {fileIdentity, type SourceFile} from '@skyperch/server/sources/sourceFile';
import {sql, type JSONColumnType, type Kysely} from 'kysely';
import {LRUCache} from 'lru-cache';
import {hash} from 'node:crypto';

const FILES_IN_MEMORY = 300_000;
// A file that was only briefly out of reach comes back under the same version, so each gets another chance.
const DAMAGE_MEMORY = 10 * MINUTE;

type Tables = {
  source_listings: {product: string; period_start: Date; listed_at: Date; newest_time: Date | null; digest: string; files: JSONColumnType<IndexedFile[]>};
  source_damaged_files: {identity: string; noted_at: Date};
};

/** What a bucket held for one period of one product, oldest file first. */
export interface Listing {
  periodStart: number;
  listedAt: number;
  files: IndexedFile[];
}

/** Listings in PostgreSQL, one row each. A process loads a row's files again only when their digest has changed. */
export class ListingStore {
  private readonly database: Kysely<Tables>;
  private pendingDamageQuery: Promise<Set<string>> | undefined;
  private readonly filesCache = new LRUCache<string, IndexedFile[], {product: string; periodStart: Date}>({
    maxSize: FILES_IN_MEMORY,
    sizeCalculation: files => files.length + 1,
    ignoreFetchAbort: true,
    fetchMethod: async (_key, _stale, {context: {product, periodStart}}) => {
      const query = this.database.selectFrom('source_listings').select('files').where('product', '=', product).where('period_start', '=', periodStart);
      return (await query.executeTakeFirstOrThrow()).files;
    },
  });

  constructor(database: Database) {
    this.database = database.withTables<Tables>();
  }

  async load({name: product}: BucketProduct, firstPeriod: number, lastPeriod: number): Promise<Listing[]> {
    const rows = await this.database
      .selectFrom('source_listings')
      .select(['period_start', 'listed_at', 'digest'])
      .where('product', '=', product)
      .where(row => row.between('period_start', new Date(firstPeriod), new Date(lastPeriod)))
      .orderBy('period_start')
      .execute();
    // The digest alone is not a safe key: all empty listings share one, and a row can change before its files are read.
    const files = await Promise.all(
      rows.map(({period_start: periodStart, digest}) => this.filesCache.forceFetch(`${product} ${periodStart.getTime()} ${digest}`, {context: {product, periodStart}})),
    );
    return rows.map((row, position) => ({periodStart: row.period_start.getTime(), listedAt: row.listed_at.getTime(), files: files[position]}));
  }

  async save({name: product}: BucketProduct, listing: Listing): Promise<void> {
    const files = JSON.stringify(listing.files);
    const newest = listing.files.findLast(file => file.size > 0);
    const row = {listed_at: new Date(listing.listedAt), newest_time: newest ? new Date(newest.time) : null, digest: hash('sha1', files)};
    // Naming the stored value keeps PostgreSQL from writing an unchanged list again.
    const filesIfChanged = sql<string>`case when source_listings.digest = excluded.digest then source_listings.files else excluded.files end`;
    await this.database
      .insertInto('source_listings')
      .values({...row, product, period_start: new Date(listing.periodStart), files})
      .onConflict(conflict =>
        conflict
          .columns(['product', 'period_start'])
          .doUpdateSet({...row, files: filesIfChanged})
          .where('source_listings.listed_at', '<=', row.listed_at),
      )
      .execute();
  }

  async newestTime({name}: BucketProduct): Promise<number | null> {
    const query = this.database.selectFrom('source_listings').select(row => row.fn.max('newest_time').as('time'));
    const {time} = await query.where('product', '=', name).executeTakeFirstOrThrow();
    return time?.getTime() ?? null;
  }

  async noteDamage(file: SourceFile, now: number): Promise<void> {
    await this.database
      .insertInto('source_damaged_files')
      .values({identity: fileIdentity(file), noted_at: new Date(now)})
      .onConflict(conflict => conflict.column('identity').doUpdateSet({noted_at: new Date(now)}))
      .execute();
    // A query that started before this insert can lack `file`.
    this.pendingDamageQuery = undefined;
  }

  /** One request surveys several products at once, so concurrent calls share one query. */
  getDamagedIdentities(now: number): Promise<Set<string>> {
    return (this.pendingDamageQuery ??= this.queryDamagedIdentities(now).finally(() => (this.pendingDamageQuery = undefined)));
  }

  private async queryDamagedIdentities(now: number): Promise<Set<string>> {
    const rows = await this.database
      .selectFrom('source_damaged_files')
      .select('identity')
      .where('noted_at', '>', new Date(now - DAMAGE_MEMORY))
      .execute();
    return new Set(rows.map(row => row.identity));
  }

  async removeBefore(time: number): Promise<void> {
    await this.database.deleteFrom('source_listings').where('period_start', '<', new Date(time)).execute();
    await this.database.deleteFrom('source_damaged_files').where('noted_at', '<', new Date(time)).execute();
  }
}
