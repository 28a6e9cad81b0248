import type {PixelBox} from '@skyperch/domain/frames';
import type {Channel} from '@skyperch/domain/products/channels';
import {readCalibration} from '@skyperch/server/abi/calibration';
import {ChunkReader, findChunkStorage, type ChunkStorage} from '@skyperch/server/abi/chunkReader';
import type {Footprint} from '@skyperch/server/abi/footprint';
import type {HdfFile} from '@skyperch/server/abi/hdfFile';
import {readFootprint} from '@skyperch/server/abi/navigation';
import type {Field, Packing} from '@skyperch/server/render/sampling/field';
import {fileIdentity} from '@skyperch/server/sources/sourceFile';
import {LRUCache} from 'lru-cache';

export interface AbiImage extends Field {
  layout: Footprint;
  /** Starts downloading the chunks under `window`, and no others. */
  prefetch: (window: PixelBox) => void;
}

interface ImageHeader {
  /** The name of the image variable. */
  name: string;
  layout: Footprint;
  calibration: Packing;
  chunkHeight: number;
  storage: ChunkStorage | undefined;
}

// Parsing a header costs more than reading a pixel. The limit covers the files of the longest loop.
const headerCache = new LRUCache<string, ImageHeader, {file: HdfFile; channel: Channel}>({
  max: 128,
  memoMethod: (_key, _stale, {context}) => readImageHeader(context.file, context.channel),
});

function readImageHeader(file: HdfFile, channel: Channel): ImageHeader {
  const name = ['Rad', 'CMI', `CMI_C${String(channel).padStart(2, '0')}`].find(candidate => file.has(candidate));
  if (!name) throw file.damaged(`it has no image variable for channel ${channel}`);
  const {shape, chunks, size} = file.variable(name, variable => variable.metadata);
  if (shape?.length !== 2 || size !== Uint16Array.BYTES_PER_ELEMENT) throw file.damaged(`${name} is not a 16-bit image`);
  const [chunkHeight] = chunks ?? shape;
  const calibration = readCalibration(file, name, channel);
  return {name, layout: readFootprint(file, shape[1], shape[0]), calibration, chunkHeight, storage: findChunkStorage(file, name)};
}

/** Opens one channel of an L1b, CMIP or MCMIP file. */
export function openAbiImage(file: HdfFile, channel: Channel): AbiImage {
  const {name, layout, calibration, chunkHeight, storage} = headerCache.memo(`${fileIdentity(file.bytes.source)} ${channel}`, {context: {file, channel}});
  const chunkReader = storage && new ChunkReader(file.bytes, storage, calibration.fill);

  // One row of chunks at a time, so each chunk is decoded once and memory does not grow with the height of `window`.
  const readRows: Field['readRows'] = (window, onRow) => {
    const bottom = window.top + window.height;
    for (let top = window.top; top < bottom;) {
      const band = {...window, top, height: Math.min(chunkHeight - (top % chunkHeight), bottom - top)};
      const counts = chunkReader ? chunkReader.readBand(band) : file.readCounts(name, band);
      for (let row = 0; row < band.height; row++) onRow(counts.subarray(row * band.width, (row + 1) * band.width));
      top += band.height;
    }
  };

  return {layout, ...calibration, readRows, prefetch: window => chunkReader?.prefetch(window)};
}
