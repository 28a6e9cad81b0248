import {FEED_ADDRESSES} from '@skyperch/dev/noaa/feeds/addresses';
import {createAlertFiles} from '@skyperch/dev/noaa/feeds/alerts';
import {createAviationFiles} from '@skyperch/dev/noaa/feeds/aviation';
import {createFireFiles} from '@skyperch/dev/noaa/feeds/fires';
import {createProbSevereFiles} from '@skyperch/dev/noaa/feeds/probSevere';
import {createStationFiles} from '@skyperch/dev/noaa/feeds/stations';
import {createStormPredictionFiles} from '@skyperch/dev/noaa/feeds/stormPrediction';
import {createSurfaceFiles} from '@skyperch/dev/noaa/feeds/surface';
import {createTropicalFiles} from '@skyperch/dev/noaa/feeds/tropical';
import type {FeedFiles} from '@skyperch/dev/noaa/feeds/writing';
import {memoryFile, type Sky} from '@skyperch/dev/noaa/sky';
import type {Clock} from '@skyperch/domain/time';

export function createFeedFiles(now: number, address: string, query: URLSearchParams): FeedFiles {
  return {
    ...createAlertFiles(now, address, query),
    ...createStormPredictionFiles(now),
    ...createSurfaceFiles(now),
    ...createStationFiles(now),
    ...createAviationFiles(now),
    ...createFireFiles(now),
    ...createTropicalFiles(now),
  };
}

/** Every vector feed in its agency's format, for the simulated weather at the clock's time. */
export function createSimulatedFeeds(clock: Clock): Sky {
  return (address, query) => {
    const now = clock.now();
    if (address.startsWith(FEED_ADDRESSES.probSevere)) return createProbSevereFiles(now, address);
    if (address.includes('.s3.')) return [];

    const files = createFeedFiles(now, address, query);
    return Object.hasOwn(files, address) ? [memoryFile(address, files[address](), now)] : [];
  };
}
