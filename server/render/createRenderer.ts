import type {Level, PixelBox} from '@skyperch/domain/frames';
import {structureRanges} from '@skyperch/server/abi/blockingFile';
import {encodeJpeg, encodeWebp} from '@skyperch/server/render/encoding';
import type {ByteSource} from '@skyperch/server/render/pool/fileRequests';
import {createWorkerPool} from '@skyperch/server/render/pool/workerPool';
import type {ChannelFile, EncodedPicture, FrameJob, Renderer} from '@skyperch/server/render/renderer';
import {paintWhole, tileBoxes} from '@skyperch/server/render/tiling';
import {availableParallelism} from 'node:os';

const LOOKUP_THREADS = 2;

export function createRenderer({threads = availableParallelism(), ...source}: ByteSource & {threads?: number}): Renderer {
  const painters = createWorkerPool(source, threads);
  // Look-ups are brief and someone is always waiting on them, so they never queue behind a picture.
  const lookups = createWorkerPool(source, Math.min(threads, LOOKUP_THREADS));

  async function renderLevel(job: FrameJob, level: Level, signal?: AbortSignal): Promise<EncodedPicture[]> {
    const levelJob = {...job, grid: {...job.grid, width: level.width, height: level.height}};
    const paint = (box: PixelBox): Promise<ArrayBuffer> => painters.run('paintImagery', {job: levelJob, box}, signal);
    const encode = level.width === job.grid.width ? encodeJpeg : encodeWebp;
    const tiles = tileBoxes(level);
    return Promise.all(tiles.map(async tile => encode(await (tiles.length > 1 ? paint(tile) : paintWhole(level.width, level.height, paint)), tile)));
  }

  /** A loop asks about a hundred files at once. Their round trips overlap here, where on a thread they would take turns. */
  async function prefetchStructures({file}: ChannelFile): Promise<void> {
    await Promise.all(structureRanges(file).map(([start, end]) => source.prefetchRange(file, start, end)));
  }

  const minimumWithin: Renderer['minimumWithin'] = (image, place, radiusKm) => prefetchStructures(image).then(() => lookups.run('minimumWithin', {image, place, radiusKm}));

  return {
    renderLevel,
    renderPicture: async (job, signal) => (await renderLevel(job, {width: job.grid.width, height: job.grid.height, columns: 1, rows: 1}, signal))[0],
    footprint: image => prefetchStructures(image).then(() => lookups.run('footprint', image)),
    probe: (image, place) => minimumWithin(image, place, 0),
    minimumWithin,
    close: async () => {
      await Promise.all([painters.close(), lookups.close()]);
    },
  };
}
