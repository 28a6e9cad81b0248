import type {PixelBox} from '@skyperch/domain/frames';
import type {Channel} from '@skyperch/domain/products/channels';
import {readCalibration} from '@skyperch/server/abi/calibration';
import type {ChunkStorage} from '@skyperch/server/abi/chunkDecoder';
import {ChunkReader, findChunkStorage, splitIntoBands} from '@skyperch/server/abi/chunkReader';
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
  prefetchAll: () => void;
}

interface ImageHeader {
  /** The name of the image variable. */
  name: string;
  layout: Footprint;
  calibration: Packing;
  chunkHeight: number;
  storage: ChunkStorage | undefined;
}

const SINGLE_IMAGE_VARIABLES = ['Rad', 'CMI'];

// Parsing a header costs more than reading a pixel. The limit covers the files of the longest loop.
const headerCache = new LRUCache<string, ImageHeader, {file: HdfFile; channel: Channel}>({
  max: 128,
  memoMethod: (_key, _stale, {context}) => readImageHeader(context.file, context.channel),
});

function readImageHeader(file: HdfFile, channel: Channel): ImageHeader {
  const name = [...SINGLE_IMAGE_VARIABLES, `CMI_C${String(channel).padStart(2, '0')}`].find(candidate => file.has(candidate));
  if (!name) throw file.damaged(`it has no image variable for channel ${channel}`);
  const {shape, chunks, size} = file.variable(name, variable => variable.metadata);
  if (shape?.length !== 2 || size !== Uint16Array.BYTES_PER_ELEMENT) throw file.damaged(`${name} is not a 16-bit image`);
  const [chunkHeight] = chunks ?? shape;
  const calibration = readCalibration(file, name, channel);
  return {name, layout: readFootprint(file, shape[1], shape[0]), calibration, chunkHeight, storage: findChunkStorage(file, name)};
}

function* readBandsWithHdf(file: HdfFile, name: string, bands: PixelBox[]): Generator<Uint16Array> {
  for (const band of bands) yield file.readCounts(name, band);
}

function* splitIntoRows(bands: Iterable<Uint16Array>, width: number): Generator<Uint16Array> {
  for (const counts of bands) for (let start = 0; start < counts.length; start += width) yield counts.subarray(start, start + width);
}

/** Opens one channel of an L1b, CMIP or MCMIP file. */
export function openAbiImage(file: HdfFile, channel: Channel): AbiImage {
  const {name, layout, calibration, chunkHeight, storage} = headerCache.memo(`${fileIdentity(file.bytes.source)} ${channel}`, {context: {file, channel}});
  const chunkReader = storage && new ChunkReader(file.bytes, storage, calibration.fill);

  function readRows(window: PixelBox): Generator<Uint16Array> {
    return splitIntoRows(chunkReader?.readBands(window) ?? readBandsWithHdf(file, name, splitIntoBands(window, chunkHeight)), window.width);
  }

  function prefetchAll(): void {
    // A single-image file holds little else, so its download need not wait for the chunk index.
    if (SINGLE_IMAGE_VARIABLES.includes(name)) file.bytes.prefetch(0, file.bytes.source.size);
    else chunkReader?.prefetch({left: 0, top: 0, width: layout.width, height: layout.height});
  }

  return {layout, ...calibration, readRows, prefetch: window => chunkReader?.prefetch(window), prefetchAll};
}
