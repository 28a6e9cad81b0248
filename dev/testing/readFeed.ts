import type {Database} from '@skyperch/server/db/database';
import type {Feed, Snapshot} from '@skyperch/server/overlays/polling/feed';
import {DummyDriver, Kysely, PostgresAdapter, PostgresIntrospector, PostgresQueryCompiler} from 'kysely';

/** Every query returns no rows. */
const EMPTY_DATABASE: Database = new Kysely({
  dialect: {
    createAdapter: () => new PostgresAdapter(),
    createDriver: () => new DummyDriver(),
    createIntrospector: database => new PostgresIntrospector(database),
    createQueryCompiler: () => new PostgresQueryCompiler(),
  },
});

/** Runs a feed's parser without HTTP or PostgreSQL. `getBody` receives each URL's host and path; returning undefined fails that download. */
export function readFeed(feed: Feed, now: number, getBody: (address: string) => string | Uint8Array | undefined): Promise<Snapshot> {
  function download(url: string): Promise<Buffer> {
    const {host, pathname} = new URL(url);
    const body = getBody(host + pathname);
    return body === undefined ? Promise.reject(new Error(`No body for ${url}`)) : Promise.resolve(Buffer.from(body));
  }
  return feed.read({now, database: EMPTY_DATABASE, download});
}
