import {tileBox, type Level} from '@skyperch/domain/frames';
import {getMetadataRanges} from '@skyperch/server/abi/blockingFile';
import {createAtmosphere} from '@skyperch/server/parallax/modelAtmosphere';
import {paintTile, paintTiles, type BlockPainter} from '@skyperch/server/render/canvas';
import {encodeJpeg, encodeWebp} from '@skyperch/server/render/encoding';
import type {ByteSource} from '@skyperch/server/render/pool/fileRequests';
import {createWorkerPool} from '@skyperch/server/render/pool/workerPool';
import type {ChannelFile, EncodedPicture, FrameJob, Renderer} from '@skyperch/server/render/renderer';
import {loadNightEarth} from '@skyperch/server/render/trueColor/nightEarth';
import {availableParallelism} from 'node:os';

const LOOKUP_THREADS = 2;
/** Lowers the paint threads' priority, so that requests and lookups stay fast while every core renders. Only Linux has per-thread nice values. */
const PAINT_NICE_INCREMENT = process.platform === 'linux' ? 5 : 0;

export function createRenderer({threads = availableParallelism(), ...source}: ByteSource & {threads?: number}): Renderer {
  loadNightEarth();
  const paintPool = createWorkerPool(source, threads, PAINT_NICE_INCREMENT);
  // Lookups are short and latency-sensitive, so they have a pool of their own.
  const lookupPool = createWorkerPool(source, Math.min(threads, LOOKUP_THREADS));

  function createBlockPainter(job: FrameJob, {width, height}: Level, signal?: AbortSignal): BlockPainter {
    const levelJob = {...job, grid: {...job.grid, width, height}};
    return {channels: 3, paint: (canvas, box) => paintPool.run('paintImagery', {job: levelJob, canvas, box}, signal)};
  }

  function renderLevel(job: FrameJob, level: Level, signal?: AbortSignal): Promise<EncodedPicture[]> {
    return paintTiles(level, createBlockPainter(job, level, signal), level.width === job.grid.width ? encodeJpeg : encodeWebp);
  }

  function renderPicture(job: FrameJob, signal?: AbortSignal): Promise<EncodedPicture> {
    const level = {width: job.grid.width, height: job.grid.height, columns: 1, rows: 1};
    return paintTile(level, tileBox(level, 0, 0), createBlockPainter(job, level, signal), encodeJpeg);
  }

  /** Prefetches the HDF5 metadata on the main thread, where requests for many files run concurrently. */
  async function prefetchMetadata({file}: ChannelFile): Promise<void> {
    await Promise.all(getMetadataRanges(file).map(([start, end]) => source.prefetchRange(file, start, end)));
  }

  const minimumWithin: Renderer['minimumWithin'] = (image, location, radiusKm) => prefetchMetadata(image).then(() => lookupPool.run('minimumWithin', {image, location, radiusKm}));

  return {
    renderLevel,
    renderPicture,
    footprint: image => prefetchMetadata(image).then(() => lookupPool.run('footprint', image)),
    probe: (image, location) => minimumWithin(image, location, 0),
    minimumWithin,
    // Posting one profile to the worker costs far less than posting the model's fields.
    estimateCloudTop: (image, location, atmosphere) =>
      prefetchMetadata(image).then(() => lookupPool.run('estimateCloudTop', {image, location, profile: createAtmosphere(atmosphere)(location)})),
    runTask: paintPool.run,
    runLookup: lookupPool.run,
    prefetchMetadata,
    close: async () => {
      await Promise.all([paintPool.close(), lookupPool.close()]);
    },
  };
}
