import {positionListSchema} from '@skyperch/domain/geo/coordinates';
import {archiveStart} from '@skyperch/domain/loop';
import {numberTextSchema} from '@skyperch/domain/numbers';
import {channelUnit, LARGEST_SERIES_RADIUS_KM, timeSeriesSchema} from '@skyperch/domain/probe';
import {recipeChannels} from '@skyperch/domain/products/recipe';
import {toIsoTime} from '@skyperch/domain/time';
import type {Api} from '@skyperch/server/http/api';
import {requirePro} from '@skyperch/server/http/caller';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import {getScanImages} from '@skyperch/server/imagery/parallax';
import {productParameter, requireInArchive} from '@skyperch/server/imagery/queries';
import {findScansAtLocation, locationQuerySchema} from '@skyperch/server/imagery/values/findScansAtLocation';
import {findScanAt, skipDamagedFile, timesParameter} from '@skyperch/server/imagery/values/seriesScans';
import {z} from 'zod';

const RADIUS_RANGE = `expected 0 to ${LARGEST_SERIES_RADIUS_KM} km`;

const seriesQuerySchema = locationQuerySchema
  .extend({
    product: productParameter.refine(product => product.channel !== undefined, 'expected a single channel, such as c13'),
    times: timesParameter,
    /** One center for each of `times`, replacing `lat` and `lon`. */
    track: positionListSchema.optional(),
    radiusKm: numberTextSchema.pipe(z.number().min(0, RADIUS_RANGE).max(LARGEST_SERIES_RADIUS_KM, RADIUS_RANGE)),
  })
  .refine(({times, track}) => !track || track.length === times.length, {path: ['track'], error: 'expected one lat,lon pair for each of times'});

export function addTimeSeriesRoute(api: Api, context: ImageryContext): void {
  const schema = {summary: 'A channel’s lowest value around a point, scan by scan (Pro)', querystring: seriesQuerySchema, response: {200: timeSeriesSchema}};

  api.get('/timeseries', {schema, onRequest: requirePro}, async ({query}) => {
    const {lat, lon, times, track, radiusKm, product} = query;
    const oldest = archiveStart('pro', context.clock.now());
    requireInArchive(Math.max(...times), context.clock);
    const reachable = times.filter(time => time >= oldest);
    const scans = await context.sources.avoidingDamage(() => findScansAtLocation(context, query, reachable));

    const points = times.map(async (time, index) => {
      const scan = time >= oldest ? findScanAt(scans, time) : undefined;
      if (!scan) return {scanTime: toIsoTime(time), value: null};
      const center = track?.[index] ?? {lat, lon};
      const [image] = await getScanImages(context, scan, query.parallax);
      return {scanTime: toIsoTime(scan.time), value: await skipDamagedFile(context.sources, context.renderer.minimumWithin(image, center, radiusKm))};
    });
    return {unit: channelUnit(recipeChannels(product.recipe)[0]), points: await Promise.all(points)};
  });
}
