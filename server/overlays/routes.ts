import {ApiError} from '@skyperch/domain/errors';
import {latLonQuerySchema} from '@skyperch/domain/geo/coordinates';
import {gridValueSchema} from '@skyperch/domain/grids/gridValue';
import {findLayer} from '@skyperch/domain/layers/catalog';
import {isStale, type ServedLayer} from '@skyperch/domain/layers/layer';
import {overlayTextSchema, type OverlayReply} from '@skyperch/domain/overlays/overlay';
import {floorTime, MINUTE, toIsoTime, type Clock} from '@skyperch/domain/time';
import type {Api} from '@skyperch/server/http/api';
import {idParameter} from '@skyperch/server/imagery/queries';
import type {OverlayAnswer, OverlayProvider, OverlayProviders, OverlayRequest} from '@skyperch/server/overlays/provider';
import {chooseInstants, chooseVariable, overlayQuerySchema} from '@skyperch/server/overlays/query';
import type {FastifyReply} from 'fastify';
import {createHash} from 'node:crypto';
import {z} from 'zod';

/** Unchanged features are sent again only this often, to bring their age up to date. */
const DATA_TIME_STEP = 2 * MINUTE;

const layerParamsSchema = z.object({layerId: idParameter});
const valueQuerySchema = overlayQuerySchema.pick({time: true, from: true, variable: true, level: true, sat: true, parallax: true}).extend(latLonQuerySchema.shape);

function findProvider(providers: OverlayProviders, layerId: string): {layer: ServedLayer; provider: OverlayProvider} {
  const [layer, provider] = [findLayer(layerId), providers[layerId]];
  if (layer?.kind === 'bundled') throw new ApiError('not_found', `The ${layer.id} layer comes with the app.`);
  if (!layer || !provider) throw new ApiError('not_found', 'There is no such layer.');
  return {layer, provider};
}

function sendCollection(reply: FastifyReply, {featuresJson, dataTime, failed, skipped = 0, thinned = false, incomplete}: OverlayAnswer, stale: boolean): FastifyReply {
  const head: Omit<OverlayReply, 'features'> = {
    type: 'FeatureCollection',
    dataTime: toIsoTime(dataTime),
    status: failed ? 'failed' : stale ? 'stale' : 'ok',
    skipped,
    thinned,
    incomplete,
  };
  const features = Buffer.from(featuresJson);
  const version = createHash('sha1')
    .update(JSON.stringify({...head, dataTime: floorTime(dataTime, DATA_TIME_STEP)}))
    .update(features)
    .digest('base64url');
  reply.headers({etag: `W/"${version}"`, 'cache-control': 'private, no-cache'});
  if (reply.request.headers['if-none-match']?.includes(version)) return reply.status(304).send();
  return reply.type('application/json; charset=utf-8').send(Buffer.concat([Buffer.from(`${JSON.stringify(head).slice(0, -1)},"features":`), features, Buffer.from('}')]));
}

export function addOverlayRoutes(api: Api, clock: Clock, providers: OverlayProviders): void {
  const featuresSchema = {summary: "A layer's features at an instant, or for a whole loop", params: layerParamsSchema, querystring: overlayQuerySchema};
  api.get('/overlays/:layerId', {schema: featuresSchema}, async (request, reply) => {
    const {layer, provider} = findProvider(providers, request.params.layerId);
    const {bbox, sat, view, live, parallax, packed, retry} = request.query;
    const ask = (): OverlayRequest => ({
      layer,
      bbox,
      sat,
      view,
      live,
      parallax,
      packed,
      ...chooseVariable(layer, request.query),
      ...chooseInstants(request.query, clock.now()),
      caller: () => request.caller(),
    });
    if (retry) await provider.retry?.(ask());

    const asked = ask();
    const answer = await provider.answer(asked);
    return sendCollection(reply, answer, isStale(layer, answer.dataTime, Math.min(asked.time, clock.now())));
  });

  const valueSchema = {summary: "A gridded layer's value at a point", params: layerParamsSchema, querystring: valueQuerySchema, response: {200: gridValueSchema}};
  api.get('/overlays/:layerId/value', {schema: valueSchema}, async request => {
    const {layer, provider} = findProvider(providers, request.params.layerId);
    if (!provider.readValue) throw new ApiError('not_found', `The ${layer.id} layer has no values to read at a point.`);
    const {lat, lon, sat, parallax} = request.query;
    const selection = {...chooseVariable(layer, request.query), ...chooseInstants(request.query, clock.now())};
    return provider.readValue({layer, sat, parallax, ...selection, caller: () => request.caller()}, {lat, lon});
  });

  const textSchema = {summary: "A feature's official text", params: layerParamsSchema.extend({featureId: z.string()}), response: {200: overlayTextSchema}};
  api.get('/overlays/:layerId/text/:featureId', {schema: textSchema}, async ({params}) => {
    const sections = await findProvider(providers, params.layerId).provider.text?.(params.featureId);
    if (!sections?.length) throw new ApiError('not_found', 'There is no text for this feature.');
    return {sections};
  });
}
