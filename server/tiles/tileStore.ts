import {ApiError} from '@skyperch/domain/errors';
import type {ByteCache} from '@skyperch/server/cache/byteCache';
import type {EncodedPicture} from '@skyperch/server/render/renderer';
import type {Demand, RenderQueue} from '@skyperch/server/tiles/renderQueue';
import {decodeLoop} from '@skyperch/server/tiles/tileToken';

/** Draws one level's tiles, row by row from the top left. The subject has been through JSON. */
export type DrawLevel<Subject> = (subject: Subject, time: number, levelIndex: number, signal: AbortSignal) => Promise<EncodedPicture[]>;

export interface TileAddress {
  loop: string;
  time: number;
  z: number;
  x: number;
  y: number;
}

function tileKey({loop, time, z, x, y}: TileAddress): string {
  return `${loop} ${time} ${z}/${x}/${y}`;
}

/** Finds a tile in the cache, or has its whole level drawn and cached. */
export class TileStore {
  readonly painters = new Map<string, DrawLevel<unknown>>();

  constructor(
    private readonly cache: ByteCache,
    private readonly queue: RenderQueue<EncodedPicture[]>,
  ) {}

  getFromMemory(address: TileAddress): Uint8Array | undefined {
    return this.cache.getFromMemory(tileKey(address));
  }

  async get(address: TileAddress, asker: Pick<Demand, 'caller' | 'signal'>): Promise<Uint8Array> {
    return (await this.cache.get(tileKey(address))) ?? this.draw(address, asker);
  }

  private async draw({loop, time, z, x, y}: TileAddress, asker: Pick<Demand, 'caller' | 'signal'>): Promise<Uint8Array> {
    const {kind, subject, shapes} = decodeLoop(loop);
    const [columns, rows] = shapes.at(z) ?? [0, 0];
    const drawLevel = this.painters.get(kind);
    if (!drawLevel || x >= columns || y >= rows) throw new ApiError('not_found', `This picture has no tile ${z}/${x}/${y}.`);

    const tiles = await this.queue.run(`${loop} ${time} ${z}`, {...asker, loop, time}, async signal => {
      const drawn = await drawLevel(subject, time, z, signal);
      drawn.forEach(({bytes}, index) => this.cache.set(tileKey({loop, time, z, x: index % columns, y: Math.floor(index / columns)}), bytes));
      return drawn;
    });
    return tiles[y * columns + x].bytes;
  }
}
