import {ApiError} from '@skyperch/domain/errors';
import {archiveStart} from '@skyperch/domain/loop';
import {SECOND} from '@skyperch/domain/time';
import type {ServerContext} from '@skyperch/server/capability';
import type {Api} from '@skyperch/server/http/api';
import type {Demand} from '@skyperch/server/tiles/renderQueue';
import type {TileStore} from '@skyperch/server/tiles/tileStore';
import {verifyGrant, type TileGrant} from '@skyperch/server/tiles/tileToken';
import type {FastifyReply} from 'fastify';
import {LRUCache} from 'lru-cache';
import {z} from 'zod';

const JPEG_FIRST_BYTE = 0xff;

const indexSchema = z
  .string()
  .regex(/^\d{1,4}$/, 'expected a whole number from 0')
  .transform(Number);
const tileParamsSchema = z.object({token: z.string(), z: indexSchema, x: indexSchema, y: indexSchema});

/** Tile requests carry no account, so the address stands for the caller. The signal fires when they hang up. */
export function askerOf(reply: FastifyReply): Pick<Demand, 'caller' | 'signal'> {
  const hungUp = new AbortController();
  if (reply.raw.destroyed) hungUp.abort();
  reply.raw.once('close', () => reply.raw.writableFinished || hungUp.abort());
  return {caller: reply.request.ip, signal: hungUp.signal};
}

export function addTileRoute(api: Api, {settings, clock}: ServerContext, store: TileStore): void {
  const grants = new LRUCache<string, TileGrant>({
    max: 20_000,
    memoMethod: token => {
      const grant = verifyGrant(settings.SIGNING_SECRET, token);
      if (!grant) throw new ApiError('not_found', 'This tile address is not one that the server gave out.');
      return grant;
    },
  });
  const schema = {summary: 'One tile of a frame or a picture layer', params: tileParamsSchema};

  api.get('/tiles/:token/:z/:x/:y', {schema, compress: false, config: {rateLimit: false}}, async (request, reply) => {
    const {token, z, x, y} = request.params;
    const {loop, time, tier} = grants.memo(token);
    const secondsLeft = Math.floor((time - archiveStart(tier, clock.now())) / SECOND);
    if (secondsLeft < 0) throw new ApiError('not_found', 'This picture has left the archive.');

    const address = {loop, time, z, x, y};
    const bytes = store.getFromMemory(address) ?? (await store.get(address, askerOf(reply)));
    reply.type(bytes[0] === JPEG_FIRST_BYTE ? 'image/jpeg' : 'image/webp').header('cache-control', `public, max-age=${secondsLeft}, immutable`);
    return bytes;
  });
}
