import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {archiveStart} from '@skyperch/domain/loop';
import {commaListSchema, numberTextSchema} from '@skyperch/domain/numbers';
import {channelUnit, LARGEST_SERIES_RADIUS_KM, timeSeriesSchema} from '@skyperch/domain/probe';
import {recipeChannels} from '@skyperch/domain/products/recipe';
import {TIER_LIMITS} from '@skyperch/domain/tiers';
import {instantSchema, SECOND, toIsoTime} from '@skyperch/domain/time';
import type {Api} from '@skyperch/server/http/api';
import {requirePro} from '@skyperch/server/http/caller';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import {productParameter, requireInArchive} from '@skyperch/server/imagery/queries';
import type {Scan} from '@skyperch/server/imagery/scans';
import {placeQuerySchema, scansOfPlace} from '@skyperch/server/imagery/values/scansOfPlace';
import {DamagedFileError} from '@skyperch/server/sources/sourceFile';
import {z} from 'zod';

// The longest loop, and as many gaps again.
const MOST_TIMES = 2 * TIER_LIMITS.pro.frames;
const START_JITTER = 5 * SECOND;
const RADIUS_RANGE = `expected 0 to ${LARGEST_SERIES_RADIUS_KM} km`;

const seriesQuerySchema = placeQuerySchema.extend({
  product: productParameter.refine(product => product.channel !== undefined, 'expected a single channel, such as c13'),
  times: commaListSchema.pipe(z.array(instantSchema).max(MOST_TIMES, `expected at most ${MOST_TIMES} times`)),
  radiusKm: numberTextSchema.pipe(z.number().min(0, RADIUS_RANGE).max(LARGEST_SERIES_RADIUS_KM, RADIUS_RANGE)),
});

/** Once the next scan is due and does not come, the one before must not stand in for it. */
function scanUnlessGap(scans: Scan[], time: number): Scan | undefined {
  const scan = scans.findLast(candidate => candidate.time <= time);
  return scan && time < scan.time + scan.cadence - START_JITTER ? scan : undefined;
}

function minimumOf({renderer, sources}: ImageryContext, scan: Scan, place: LatLon, radiusKm: number): Promise<number | null> {
  return renderer.minimumWithin(scan.images[0], place, radiusKm).catch(async (error: unknown) => {
    if (!(error instanceof DamagedFileError)) throw error;
    await sources.reportDamage(error);
    return null;
  });
}

export function addTimeSeriesRoute(api: Api, context: ImageryContext): void {
  const schema = {summary: 'A channel’s lowest value around a point, scan by scan (Pro)', querystring: seriesQuerySchema, response: {200: timeSeriesSchema}};

  api.get('/timeseries', {schema, onRequest: requirePro}, async ({query}) => {
    const {lat, lon, times, radiusKm, product} = query;
    const oldest = archiveStart('pro', context.clock.now());
    requireInArchive(Math.max(...times), context.clock);
    const reachable = times.filter(time => time >= oldest);
    const scans = await context.sources.avoidingDamage(() => scansOfPlace(context, query, reachable));

    const points = times.map(async time => {
      const scan = time >= oldest ? scanUnlessGap(scans, time) : undefined;
      return {scanTime: toIsoTime(scan?.time ?? time), value: scan ? await minimumOf(context, scan, {lat, lon}, radiusKm) : null};
    });
    return {unit: channelUnit(recipeChannels(product.recipe)[0]), points: await Promise.all(points)};
  });
}
