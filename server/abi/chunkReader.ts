import type {PixelBox} from '@skyperch/domain/frames';
import {MAX_READ_BYTES, type BlockingFile} from '@skyperch/server/abi/blockingFile';
import {findChunkIndex, listChunks, type Chunk, type ChunkIndex} from '@skyperch/server/abi/chunkIndex';
import type {HdfFile} from '@skyperch/server/abi/hdfFile';
import {DamagedFileError} from '@skyperch/server/sources/sourceFile';
import {inflateSync} from 'node:zlib';

export interface ChunkStorage extends ChunkIndex {
  filterNames: string[];
}

/** Consecutive chunks that one read covers. */
interface ChunkRun {
  start: number;
  end: number;
  chunks: Chunk[];
}

const SUPPORTED_PIPELINES = ['deflate', 'shuffle,deflate'];
/** Large enough for a B-tree node between two chunks. */
const MAX_GAP_BYTES = 16 * 1024;
const MAX_CHUNK_PIXELS = 2 ** 20;
const MAX_BAND_PIXELS = 2 ** 23;

// Module constants, for the reason given at `createFloatRows`.
const chunkBytes = new Uint8Array(2 * MAX_CHUNK_PIXELS);
const bandCounts = new Uint16Array(MAX_BAND_PIXELS);

function groupIntoRuns(chunks: Chunk[]): ChunkRun[] {
  const runs: ChunkRun[] = [];
  for (const chunk of chunks) {
    const run = runs.at(-1);
    if (run && chunk.start >= run.end && chunk.start - run.end <= MAX_GAP_BYTES && chunk.end - run.start <= MAX_READ_BYTES) {
      run.chunks.push(chunk);
      run.end = chunk.end;
    } else {
      runs.push({start: chunk.start, end: chunk.end, chunks: [chunk]});
    }
  }
  return runs;
}

/** Copies `length` counts from `chunkBytes` to `bandCounts`. Low bytes are `stride` apart, and each high byte is `highByteOffset` after its low byte. */
function copyCounts(sourceIndex: number, targetIndex: number, length: number, stride: number, highByteOffset: number): void {
  for (let source = sourceIndex * stride, target = targetIndex, end = targetIndex + length; target < end; source = (source + stride) | 0, target++) {
    bandCounts[target] = chunkBytes[source] | (chunkBytes[(source + highByteOffset) | 0] << 8);
  }
}

/** Undefined if the variable `name` is not stored the way NOAA stores images. */
export function findChunkStorage(file: HdfFile, name: string): ChunkStorage | undefined {
  return file.variable(name, variable => {
    const {shape, littleEndian} = variable.metadata;
    const filterNames = variable.filters.map(filter => filter.name);
    // An object reference is the address of the object's header.
    const index = findChunkIndex(file.bytes, Number(Buffer.from(variable.create_reference().ref_data).readBigUInt64LE()));
    if (!index || !shape || !littleEndian || !SUPPORTED_PIPELINES.includes(filterNames.join())) return undefined;
    const fitsBuffers = index.chunkHeight * index.chunkWidth <= MAX_CHUNK_PIXELS && index.chunkHeight * shape[1] <= MAX_BAND_PIXELS;
    return fitsBuffers ? {...index, filterNames} : undefined;
  });
}

/** Decodes the chunks of a 16-bit image with Node's zlib, which is more than twice as fast as HDF5's filters in WebAssembly. */
export class ChunkReader {
  constructor(
    private readonly file: BlockingFile,
    private readonly storage: ChunkStorage,
    private readonly fill: number,
  ) {}

  prefetch(window: PixelBox): void {
    for (const {start, end} of groupIntoRuns(listChunks(this.file, this.storage, window))) this.file.prefetch(start, end);
  }

  /** The counts of `band`, which must lie within one row of chunks. The next call on this thread overwrites the result. */
  readBand(band: PixelBox): Uint16Array {
    // A chunk that was never written is absent from the index, and reads as the fill value.
    const counts = bandCounts.subarray(0, band.width * band.height).fill(this.fill);
    for (const run of groupIntoRuns(listChunks(this.file, this.storage, band))) {
      const bytes = this.file.readRange(run.start, run.end);
      for (const chunk of run.chunks) {
        chunkBytes.set(this.inflateChunk(chunk, bytes.subarray(chunk.start - run.start, chunk.end - run.start)));
        this.copyToBand(chunk, band);
      }
    }
    return counts;
  }

  private hasFilter({filterMask}: Chunk, name: string): boolean {
    const filterIndex = this.storage.filterNames.indexOf(name);
    return filterIndex >= 0 && (filterMask & (1 << filterIndex)) === 0;
  }

  private inflateChunk(chunk: Chunk, stored: Uint8Array): Uint8Array {
    const expectedLength = 2 * this.storage.chunkWidth * this.storage.chunkHeight;
    try {
      // With a `chunkSize` above the output length, zlib allocates a single buffer.
      const bytes = this.hasFilter(chunk, 'deflate') ? inflateSync(stored, {chunkSize: expectedLength + 64, maxOutputLength: expectedLength}) : stored;
      if (bytes.length !== expectedLength) throw new Error(`expected ${expectedLength} bytes, got ${bytes.length}`);
      return bytes;
    } catch (error) {
      throw new DamagedFileError(this.file.source, `its chunk at offset ${chunk.start} is invalid (${String(error)})`);
    }
  }

  private copyToBand(chunk: Chunk, band: PixelBox): void {
    const {chunkWidth, chunkHeight} = this.storage;
    // The shuffle filter stores all low bytes first, then all high bytes.
    const [stride, highByteOffset] = this.hasFilter(chunk, 'shuffle') ? [1, chunkWidth * chunkHeight] : [2, 1];
    const left = Math.max(chunk.left, band.left);
    const length = Math.min(chunk.left + chunkWidth, band.left + band.width) - left;
    for (let row = 0; row < band.height; row++) {
      const sourceIndex = (band.top + row - chunk.top) * chunkWidth + left - chunk.left;
      copyCounts(sourceIndex | 0, (row * band.width + left - band.left) | 0, length | 0, stride | 0, highByteOffset | 0);
    }
  }
}
