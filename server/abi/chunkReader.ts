import type {PixelBox} from '@skyperch/domain/frames';
import type {BlockingFile, PendingRead} from '@skyperch/server/abi/blockingFile';
import {decodeChunk, MAX_CHUNK_PIXELS, type ChunkStorage} from '@skyperch/server/abi/chunkDecoder';
import {findChunkIndex, listChunks, type Chunk} from '@skyperch/server/abi/chunkIndex';
import type {HdfFile} from '@skyperch/server/abi/hdfFile';
import {allocateCounts, copyCounts} from '@skyperch/server/render/sampling/scratch';
import {DamagedFileError, type ByteRange} from '@skyperch/server/sources/sourceFile';

/** Consecutive chunks that one byte range covers. */
interface ChunkRun extends ByteRange {
  chunks: Chunk[];
}

const SUPPORTED_PIPELINES = ['deflate', 'shuffle,deflate'];
/** Large enough for a B-tree node between two chunks. */
const MAX_GAP_BYTES = 16 * 1024;
const MAX_BAND_PIXELS = 2 ** 23;

function groupIntoRuns(chunks: Chunk[]): ChunkRun[] {
  const runs: ChunkRun[] = [];
  for (const chunk of chunks) {
    const run = runs.at(-1);
    if (run && chunk.start >= run.end && chunk.start - run.end <= MAX_GAP_BYTES) {
      run.chunks.push(chunk);
      run.end = chunk.end;
    } else {
      runs.push({start: chunk.start, end: chunk.end, chunks: [chunk]});
    }
  }
  return runs;
}

/** Splits `window` at the boundaries between rows of chunks. Reading band by band decodes each chunk once, in memory that does not grow with the height of `window`. */
export function splitIntoBands(window: PixelBox, chunkHeight: number): PixelBox[] {
  const bands: PixelBox[] = [];
  const bottom = window.top + window.height;
  for (let top = window.top; top < bottom;) {
    const height = Math.min(chunkHeight - (top % chunkHeight), bottom - top);
    bands.push({left: window.left, top, width: window.width, height});
    top += height;
  }
  return bands;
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
    return fitsBuffers ? {filterNames, ...index} : undefined;
  });
}

/** Decodes the chunks of a 16-bit image with Node's zlib, which is more than twice as fast as HDF5's filters in WebAssembly. */
export class ChunkReader {
  private readonly chunkCounts: Uint16Array;

  constructor(
    private readonly file: BlockingFile,
    private readonly storage: ChunkStorage,
    private readonly fill: number,
  ) {
    this.chunkCounts = allocateCounts(storage.chunkWidth * storage.chunkHeight);
  }

  prefetch(window: PixelBox): void {
    for (const {start, end} of groupIntoRuns(listChunks(this.file, this.storage, window))) this.file.prefetch(start, end);
  }

  /** Yields the counts of each band of `window`, overwriting the previous one. The next band is read while the caller processes this one. */
  *readBands(window: PixelBox): Generator<Uint16Array> {
    const {chunkHeight} = this.storage;
    const chunks = listChunks(this.file, this.storage, window);
    const bands = splitIntoBands(window, chunkHeight);
    const bandRuns = bands.map(({top}) => groupIntoRuns(chunks.filter(chunk => chunk.top === top - (top % chunkHeight))));
    const counts = allocateCounts(window.width * Math.min(chunkHeight, window.height));
    let nextRead: PendingRead | undefined;
    for (const [index, band] of bands.entries()) {
      const waitForBytes = nextRead ?? this.file.startRead(bandRuns[index]);
      nextRead = index + 1 < bands.length ? this.file.startRead(bandRuns[index + 1]) : undefined;
      yield this.decodeBand(band, bandRuns[index], waitForBytes(), counts.subarray(0, band.width * band.height));
    }
  }

  private decodeBand(band: PixelBox, runs: ChunkRun[], runBytes: Uint8Array[], bandCounts: Uint16Array): Uint16Array {
    // A chunk that was never written is absent from the index, and reads as the fill value.
    bandCounts.fill(this.fill);
    for (const [index, run] of runs.entries()) {
      for (const chunk of run.chunks) {
        this.loadChunk(chunk, runBytes[index].subarray(chunk.start - run.start, chunk.end - run.start));
        this.copyToBand(chunk, band, bandCounts);
      }
    }
    return bandCounts;
  }

  private loadChunk(chunk: Chunk, storedBytes: Uint8Array): void {
    try {
      decodeChunk(this.storage, chunk, storedBytes, this.chunkCounts);
    } catch (error) {
      throw new DamagedFileError(this.file.source, `its chunk at offset ${chunk.start} is invalid (${String(error)})`);
    }
  }

  private copyToBand(chunk: Chunk, band: PixelBox, bandCounts: Uint16Array): void {
    const {chunkWidth} = this.storage;
    const left = Math.max(chunk.left, band.left);
    const length = Math.min(chunk.left + chunkWidth, band.left + band.width) - left;
    for (let row = 0; row < band.height; row++) {
      copyCounts(this.chunkCounts, (band.top + row - chunk.top) * chunkWidth + left - chunk.left, bandCounts, row * band.width + left - band.left, length);
    }
  }
}
