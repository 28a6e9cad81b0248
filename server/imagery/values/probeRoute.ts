import {ApiError} from '@skyperch/domain/errors';
import type {LatLon} from '@skyperch/domain/geo/coordinates';
import {channelUnit, probeSchema, type Probe} from '@skyperch/domain/probe';
import {instantSchema, toIsoTime} from '@skyperch/domain/time';
import type {Api} from '@skyperch/server/http/api';
import {requirePro} from '@skyperch/server/http/caller';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import {getScanImages, readBestAtmosphere} from '@skyperch/server/imagery/parallax';
import {requireInArchive} from '@skyperch/server/imagery/queries';
import {scanNear, type Scan} from '@skyperch/server/imagery/scans';
import {findScansAtLocation, locationQuerySchema} from '@skyperch/server/imagery/values/findScansAtLocation';
import type {ChannelFile} from '@skyperch/server/render/renderer';

async function readChannel({renderer}: ImageryContext, image: ChannelFile, location: LatLon): Promise<Probe['readings'][number]> {
  const value = await renderer.probe(image, location);
  if (value === null) throw new ApiError('not_found', `The satellite recorded nothing at this point on channel ${image.channel}.`);
  return {channel: image.channel, value, unit: channelUnit(image.channel)};
}

async function findCloudTop(context: ImageryContext, {heightImage, time}: Scan, location: LatLon, parallax: ChannelFile['parallax']): Promise<Probe['cloudTop']> {
  if (!heightImage) return undefined;
  const atmosphere = parallax?.atmosphere ?? (await readBestAtmosphere(context, time));
  return context.renderer.estimateCloudTop({...heightImage, parallax}, location, atmosphere);
}

export function addProbeRoute(api: Api, context: ImageryContext): void {
  const querystring = locationQuerySchema.extend({time: instantSchema.optional()});
  const schema = {summary: 'The nearest source pixel on each channel of a product, and the cloud-top height (Pro)', querystring, response: {200: probeSchema}};

  api.get('/probe', {schema, onRequest: requirePro}, ({query}) => {
    const location = {lat: query.lat, lon: query.lon};
    const time = requireInArchive(query.time, context.clock);
    return context.sources.avoidingDamage(async () => {
      const scan = scanNear(await findScansAtLocation(context, query, [time]), time) as Scan;
      const images = await getScanImages(context, scan, query.parallax);
      const [cloudTop, ...readings] = await Promise.all([findCloudTop(context, scan, location, images[0].parallax), ...images.map(image => readChannel(context, image, location))]);
      return {...location, scanTime: toIsoTime(scan.time), readings: readings.sort((a, b) => a.channel - b.channel), cloudTop};
    });
  });
}
