import {ApiError} from '@skyperch/domain/errors';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {channelUnit, probeSchema, type Probe} from '@skyperch/domain/probe';
import {instantSchema, toIsoTime} from '@skyperch/domain/time';
import type {Api} from '@skyperch/server/http/api';
import {requirePro} from '@skyperch/server/http/caller';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import {requireInArchive} from '@skyperch/server/imagery/queries';
import {scanNear, type Scan, type ScanImage} from '@skyperch/server/imagery/scans';
import {placeQuerySchema, scansOfPlace} from '@skyperch/server/imagery/values/scansOfPlace';

async function takeReading({renderer}: ImageryContext, image: ScanImage, place: LatLon): Promise<Probe['readings'][number]> {
  const value = await renderer.probe(image, place);
  if (value === null) throw new ApiError('not_found', `The satellite recorded nothing at this point on channel ${image.channel}.`);
  return {channel: image.channel, value, unit: channelUnit(image.channel)};
}

export function addProbeRoute(api: Api, context: ImageryContext): void {
  const querystring = placeQuerySchema.extend({time: instantSchema.optional()});
  const schema = {summary: 'The nearest source pixel on each channel of a product (Pro)', querystring, response: {200: probeSchema}};

  api.get('/probe', {schema, onRequest: requirePro}, ({query}) => {
    const place = {lat: query.lat, lon: query.lon};
    const time = requireInArchive(query.time, context.clock);
    return context.sources.avoidingDamage(async () => {
      const scan = scanNear(await scansOfPlace(context, query, [time]), time) as Scan;
      const readings = await Promise.all(scan.images.map(image => takeReading(context, image, place)));
      return {...place, scanTime: toIsoTime(scan.time), readings: readings.sort((a, b) => a.channel - b.channel)};
    });
  });
}
