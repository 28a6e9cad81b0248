import type {ServerContext} from '@skyperch/server/capability';
import {readFeedStates, recordFailure} from '@skyperch/server/overlays/history/feedStates';
import {saveSnapshot} from '@skyperch/server/overlays/history/saveSnapshot';
import {createDownload} from '@skyperch/server/overlays/polling/download';
import type {Feed, Snapshot} from '@skyperch/server/overlays/polling/feed';

export type PollFeed = (feed: Feed, signal?: AbortSignal) => Promise<void>;

export function createPollFeed(context: ServerContext): PollFeed {
  const {database, clock, log} = context;
  const download = createDownload(context);

  return async (feed, signal) => {
    try {
      const [{dataTime: lastDataTime}] = await readFeedStates(database, [feed]);
      let snapshot: Snapshot | undefined = await feed.read({now: clock.now(), database, lastDataTime, download: address => download(address, signal)});
      if (snapshot.failure) log.warn({err: snapshot.failure, feed: feed.name}, 'a part of a feed failed');
      for (; snapshot; snapshot = await snapshot.followUp?.()) await saveSnapshot(database, feed, snapshot, clock.now());
    } catch (error) {
      if (!signal?.aborted) await recordFailure(database, feed);
      throw error;
    }
  };
}
