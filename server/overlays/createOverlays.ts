import {HOUR, MINUTE} from '@skyperch/domain/time';
import type {Capability, ServerContext} from '@skyperch/server/capability';
import {FEEDS, storedLayer} from '@skyperch/server/overlays/feeds/feeds';
import {PROBSEVERE, probSevereProvider} from '@skyperch/server/overlays/feeds/probSevereProvider';
import {pruneFeatures} from '@skyperch/server/overlays/history/features';
import {readFeedStates} from '@skyperch/server/overlays/history/feedStates';
import {historyProvider} from '@skyperch/server/overlays/history/historyProvider';
import {createPollFeed} from '@skyperch/server/overlays/polling/pollFeed';
import type {OverlayProviders} from '@skyperch/server/overlays/provider';
import {addOverlayRoutes} from '@skyperch/server/overlays/routes';
import type {Sources} from '@skyperch/server/sources/createSources';

/** The feeds' layers, and the routes that they share with the layers of `otherProviders`. */
export function createOverlays(context: ServerContext, sources: Sources, otherProviders: OverlayProviders = {}): Capability {
  const {database, clock} = context;
  const pollFeed = createPollFeed(context);
  const providers: OverlayProviders = {
    ...Object.fromEntries(FEEDS.flatMap(feed => feed.layerIds).map(layerId => [layerId, historyProvider(database, FEEDS, pollFeed, storedLayer(layerId))])),
    probsevere: probSevereProvider(context, sources),
    ...otherProviders,
  };

  return {
    addRoutes: api => addOverlayRoutes(api, clock, providers),
    jobs: [
      ...FEEDS.map(feed => ({name: `poll-${feed.name}`, interval: feed.interval, run: (signal: AbortSignal) => pollFeed(feed, signal)})),
      {name: 'prune-overlays', interval: HOUR, run: () => pruneFeatures(database, clock.now())},
      sources.index.job(PROBSEVERE, MINUTE),
    ],
    sourceTimes: async () => {
      const states = await readFeedStates(database, FEEDS);
      return {...Object.fromEntries(FEEDS.map((feed, index) => [feed.name, states[index].dataTime ?? null])), [PROBSEVERE.name]: await sources.index.newestTime(PROBSEVERE)};
    },
  };
}
