import {stormTrackSchema} from '@skyperch/domain/analysis/stormTrack';
import {ApiError} from '@skyperch/domain/errors';
import {archiveStart} from '@skyperch/domain/loop';
import {instantSchema} from '@skyperch/domain/time';
import {trackStorm} from '@skyperch/server/analysis/tracking/trackStorm';
import type {Api} from '@skyperch/server/http/api';
import {requirePro} from '@skyperch/server/http/caller';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import {productParameter, requireInArchive} from '@skyperch/server/imagery/queries';
import {scanNear} from '@skyperch/server/imagery/scans';
import {findScansAtLocation, locationQuerySchema} from '@skyperch/server/imagery/values/findScansAtLocation';
import {findScanAt, timesParameter} from '@skyperch/server/imagery/values/seriesScans';
import {askerOf} from '@skyperch/server/tiles/tileRoute';

const TRACKED_PRODUCT = productParameter.parse('c13');

const trackQuerySchema = locationQuerySchema.omit({product: true}).extend({time: instantSchema.optional(), times: timesParameter});

export function addTrackRoute(api: Api, context: ImageryContext): void {
  const schema = {summary: 'A cold cloud top’s track through a list of scans (Pro)', querystring: trackQuerySchema, response: {200: stormTrackSchema}};

  api.get('/track', {schema, onRequest: requirePro}, ({query}, reply) => {
    const {signal} = askerOf(reply);
    const startTime = requireInArchive(query.time ?? Math.max(...query.times), context.clock);
    const times = query.times.filter(time => time >= archiveStart('pro', context.clock.now()));

    return context.sources.avoidingDamage(async () => {
      const sectorScans = await findScansAtLocation(context, {...query, product: TRACKED_PRODUCT}, [startTime, ...times]);
      const startScan = scanNear(sectorScans, startTime);
      if (!startScan) throw new ApiError('not_found', 'There is no infrared scan near that time.');
      const requestedScans = new Set([startScan, ...times.flatMap(time => findScanAt(sectorScans, time) ?? [])]);
      return trackStorm(context, {position: query, startScan, sectorScans, requestedScans, parallax: query.parallax, signal});
    });
  });
}
