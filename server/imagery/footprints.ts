import type {Footprint} from '@skyperch/server/abi/footprint';
import type {Database} from '@skyperch/server/db/database';
import type {ScanImage} from '@skyperch/server/imagery/scans';
import type {Renderer} from '@skyperch/server/render/renderer';
import {fileIdentity} from '@skyperch/server/sources/sourceFile';
import type {JSONColumnType, Kysely} from 'kysely';
import {LRUCache} from 'lru-cache';

type Tables = {source_footprints: {identity: string; scan_time: Date; footprint: JSONColumnType<Footprint>}};

/** Where each image lies. It is read from the file once and kept in PostgreSQL, so that frames still list while the bucket is down. */
export class Footprints {
  private readonly database: Kysely<Tables>;
  private readonly inMemory = new LRUCache<string, Footprint, ScanImage>({
    max: 20_000,
    ignoreFetchAbort: true,
    fetchMethod: async (_identity, _stale, {context: image}) => (await this.newestStored([image])) ?? this.readAndStore(image),
  });

  constructor(
    database: Database,
    private readonly renderer: Renderer,
  ) {
    this.database = database.withTables<Tables>();
  }

  of(image: ScanImage): Promise<Footprint> {
    return this.inMemory.forceFetch(fileIdentity(image.file), {context: image});
  }

  /** Of the newest of these images that any process has opened. */
  async newestStored(images: ScanImage[]): Promise<Footprint | undefined> {
    const identities = images.map(({file}) => fileIdentity(file));
    const row = await this.database
      .selectFrom('source_footprints')
      .select('footprint')
      .where('identity', 'in', identities)
      .orderBy('scan_time', 'desc')
      .limit(1)
      .executeTakeFirst();
    return row?.footprint;
  }

  async removeBefore(time: number): Promise<void> {
    await this.database.deleteFrom('source_footprints').where('scan_time', '<', new Date(time)).execute();
  }

  private async readAndStore(image: ScanImage): Promise<Footprint> {
    const footprint = await this.renderer.footprint(image);
    await this.database
      .insertInto('source_footprints')
      .values({identity: fileIdentity(image.file), scan_time: new Date(image.file.time), footprint: JSON.stringify(footprint)})
      .onConflict(conflict => conflict.doNothing())
      .execute();
    return footprint;
  }
}
