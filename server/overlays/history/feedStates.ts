import type {Database} from '@skyperch/server/db/database';
import type {Feed} from '@skyperch/server/overlays/polling/feed';
import {sql} from 'kysely';

export interface FeedState {
  /** Absent until the feed has loaded once. */
  dataTime?: number;
  skipped: number;
  failing: boolean;
}

export async function readFeedStates(database: Database, feeds: Feed[]): Promise<FeedState[]> {
  const {rows} = await sql<{name: string; data_time: Date | null; skipped: number; failures: number}>`select * from source_feeds`.execute(database);
  return feeds
    .map(feed => rows.find(row => row.name === feed.name))
    .map(row => ({dataTime: row?.data_time?.getTime(), skipped: row?.skipped ?? 0, failing: Boolean(row?.failures)}));
}

export async function writeFeedState(database: Database, feed: Feed, {dataTime, skipped, failing}: Required<FeedState>): Promise<void> {
  await sql`
    insert into source_feeds as stored (name, data_time, skipped, failures) values (${feed.name}, ${new Date(dataTime)}, ${skipped}, ${Number(failing)})
    on conflict (name) do update
    set data_time = excluded.data_time, skipped = excluded.skipped, failures = case when ${failing} then stored.failures + 1 else 0 end, tried_at = now()
  `.execute(database);
}

export async function recordFailure(database: Database, feed: Feed): Promise<void> {
  await sql`
    insert into source_feeds as stored (name, failures) values (${feed.name}, 1)
    on conflict (name) do update set failures = stored.failures + 1, tried_at = now()
  `.execute(database);
}

/** Whether a failing feed may be tried out of turn. However many users press Retry, the wait between tries grows fourfold, up to a minute. */
export async function claimRetry(database: Database, feed: Feed): Promise<boolean> {
  const {rows} = await sql`
    update source_feeds set tried_at = now()
    where name = ${feed.name} and failures > 0 and now() - tried_at >= least(4 ^ least(failures - 2, 3), 60) * interval '1 s'
    returning name
  `.execute(database);
  return rows.length > 0;
}
