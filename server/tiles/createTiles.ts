import type {Level} from '@skyperch/domain/frames';
import type {Tier} from '@skyperch/domain/tiers';
import {ByteCache, MEGABYTE} from '@skyperch/server/cache/byteCache';
import type {Capability, ServerContext} from '@skyperch/server/capability';
import type {EncodedPicture} from '@skyperch/server/render/renderer';
import {AHEAD_OF_DEMAND, RenderQueue} from '@skyperch/server/tiles/renderQueue';
import {addTileRoute} from '@skyperch/server/tiles/tileRoute';
import {TileStore, type DrawLevel} from '@skyperch/server/tiles/tileStore';
import {encodeLoop, signGrant} from '@skyperch/server/tiles/tileToken';
import {join} from 'node:path';

/** A subject at an instant. The subject is small, plain JSON that travels in the tile's address, and with the time it decides every pixel. */
interface Picture<Subject> {
  subject: Subject;
  time: number;
  levels: Level[];
}

export interface PictureKind<Subject> {
  /** The same for everyone in the tier, and good until `time` leaves that tier's archive. */
  urlTemplate: (picture: Picture<Subject>, tier: Tier) => string;
  /** Draws the levels that are not cached yet, whenever the renderer is idle. */
  renderAhead: (picture: Picture<Subject>, signal: AbortSignal) => Promise<void>;
}

/** Signs, queues, caches and serves the tiles of imagery and of every picture layer. */
export interface Tiles extends Capability {
  addKind: <Subject>(name: string, drawLevel: DrawLevel<Subject>) => PictureKind<Subject>;
  /** For renders that are not tiles, so that they wait their turn too. */
  queue: RenderQueue<EncodedPicture[]>;
  store: Pick<TileStore, 'get'>;
}

export async function createTiles(context: ServerContext): Promise<Tiles> {
  const {settings, log} = context;
  const cache = await ByteCache.open({folder: join(settings.CACHE_DIR, 'tiles'), diskBytes: settings.TILE_CACHE_MB * MEGABYTE, memoryBytes: 128 * MEGABYTE, log});
  const queue = new RenderQueue<EncodedPicture[]>({running: settings.CONCURRENT_RENDERS, waiting: settings.RENDER_QUEUE_LENGTH});
  const store = new TileStore(cache, queue);

  const addKind = <Subject>(kind: string, drawLevel: DrawLevel<Subject>): PictureKind<Subject> => {
    store.painters.set(kind, drawLevel as DrawLevel<unknown>);
    const loopOf = ({subject, levels}: Picture<Subject>): string => encodeLoop({kind, subject, shapes: levels.map(level => [level.columns, level.rows])});
    return {
      urlTemplate: (picture, tier) => `/tiles/${signGrant(settings.SIGNING_SECRET, {loop: loopOf(picture), time: picture.time, tier})}/{z}/{x}/{y}`,
      renderAhead: async (picture, signal) => {
        for (const z of picture.levels.keys()) await store.get({loop: loopOf(picture), time: picture.time, z, x: 0, y: 0}, {caller: AHEAD_OF_DEMAND, signal});
      },
    };
  };

  return {addKind, queue, store, addRoutes: api => addTileRoute(api, context, store), close: () => cache.flush()};
}
