import {frameListSchema, type FrameList} from '@skyperch/domain/frames';
import {bboxTextSchema} from '@skyperch/domain/geo/coordinates';
import type {Api} from '@skyperch/server/http/api';
import {listFrames, type LoopChoice} from '@skyperch/server/imagery/frames/listFrames';
import {loopWindow, windowQuerySchema} from '@skyperch/server/imagery/frames/loopWindow';
import type {ImageryContext} from '@skyperch/server/imagery/imageryContext';
import {
  colorTableParameter,
  flagParameter,
  idParameter,
  productParameter,
  requireInSight,
  requireView,
  requireViewAccess,
  satelliteParameter,
} from '@skyperch/server/imagery/queries';
import type {FastifyReply, FastifyRequest} from 'fastify';
import {hash} from 'node:crypto';

const framesQuerySchema = windowQuerySchema.safeExtend({
  sat: satelliteParameter,
  view: idParameter,
  product: productParameter,
  bbox: bboxTextSchema.optional(),
  colorTable: colorTableParameter,
  rapid: flagParameter,
  parallax: flagParameter,
});

/** An open Viewer asks every few seconds, often on a weak signal, and mostly nothing has changed. */
function omitUnchangedBody(request: FastifyRequest, reply: FastifyReply, body: unknown, done: (error: null, body: unknown) => void): void {
  if (reply.statusCode !== 200 || typeof body !== 'string') return done(null, body);
  const etag = `W/"${hash('sha1', body, 'base64url')}"`;
  const isUnchanged = request.headers['if-none-match'] === etag;
  reply.status(isUnchanged ? 304 : 200).headers({etag, 'cache-control': 'private, no-cache'});
  done(null, isUnchanged ? null : body);
}

export function addFramesRoute(api: Api, context: ImageryContext, onWatched: (choice: LoopChoice) => void): void {
  const underWay = new Map<string, Promise<FrameList>>();
  const schema = {summary: 'The frames of a loop, oldest first', querystring: framesQuerySchema, response: {200: frameListSchema}};

  api.get('/frames', {schema, onSend: omitUnchangedBody}, async request => {
    const {sat: satellite, product, colorTable, rapid, parallax, ...query} = request.query;
    const {tier} = await request.caller();
    const view = requireView(query.view, query.bbox);
    requireViewAccess(view, tier);
    requireInSight(view, satellite);

    const choice = {satellite, view, product, colorTable, rapid, parallax};
    if (query.to === undefined && query.after === undefined) onWatched(choice);
    const key = `${tier} ${request.url}`;
    const list = underWay.get(key) ?? listFrames(context, choice, loopWindow(query, tier, context.clock.now()), tier).finally(() => underWay.delete(key));
    underWay.set(key, list);
    return list;
  });
}
