import {ApiError} from '@skyperch/domain/errors';
import {SECOND} from '@skyperch/domain/time';
import type {Database} from '@skyperch/server/db/database';
import {createFeatureFinder, findText, type Selection} from '@skyperch/server/overlays/history/features';
import {claimRetry, readFeedStates} from '@skyperch/server/overlays/history/feedStates';
import type {Feed} from '@skyperch/server/overlays/polling/feed';
import type {PollFeed} from '@skyperch/server/overlays/polling/pollFeed';
import type {OverlayProvider, OverlayRequest} from '@skyperch/server/overlays/provider';
import {waitAtMost} from '@skyperch/server/sources/waitAtMost';

const RETRY_TIMEOUT = 5 * SECOND;

export interface StoredLayer extends Selection {
  companionLayerId?: string;
}

/** Answers from what the polling jobs stored. */
export function historyProvider(database: Database, feeds: Feed[], pollFeed: PollFeed, stored: StoredLayer): OverlayProvider {
  const findFeatures = createFeatureFinder(database);
  const feedsBehind = ({layer, variable}: OverlayRequest): Feed[] => feeds.filter(feed => feed.layerIds.includes(layer.id) && feed.variable === variable);

  return {
    answer: async request => {
      const states = await readFeedStates(database, feedsBehind(request));
      const dataTimes = states.flatMap(state => state.dataTime ?? []);
      if (states.some(state => state.dataTime === undefined && !state.failing)) throw new ApiError('source_unavailable', `Still waiting for data from ${request.layer.credit}.`);
      if (dataTimes.length === 0) throw new ApiError('source_unavailable', `Could not get data from ${request.layer.credit}.`);
      return {
        ...(await findFeatures(request, {variant: request.variable, ...stored})),
        dataTime: Math.min(...dataTimes),
        failed: states.some(state => state.failing),
        skipped: states.reduce((sum, state) => sum + state.skipped, 0),
      };
    },
    text: featureId => findText(database, stored.storedLayerId, featureId, stored.companionLayerId),
    retry: async request => {
      // A poll records its own failure, which the answer then reports.
      const polls = Promise.allSettled(feedsBehind(request).map(async feed => (await claimRetry(database, feed)) && pollFeed(feed)));
      await waitAtMost(RETRY_TIMEOUT, polls);
    },
  };
}
