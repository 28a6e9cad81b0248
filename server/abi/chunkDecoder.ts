import type {Chunk, ChunkIndex} from '@skyperch/server/abi/chunkIndex';
import {preventInlining} from '@skyperch/server/render/sampling/preventInlining';
import {SCRATCH} from '@skyperch/server/render/sampling/scratch';
import {inflateSync} from 'node:zlib';

export interface ChunkStorage extends ChunkIndex {
  filterNames: string[];
}

export const MAX_CHUNK_PIXELS = 2 ** 20;

// Module constants, for the reason given at `createFloatRows`.
const lowBytes = new Uint8Array(MAX_CHUNK_PIXELS);
const highBytes = new Uint8Array(MAX_CHUNK_PIXELS);
const lowWords = new Int32Array(lowBytes.buffer);
const highWords = new Int32Array(highBytes.buffer);
const scratchWords = new Int32Array(SCRATCH.buffer);

function hasFilter({filterNames}: ChunkStorage, {filterMask}: Chunk, name: string): boolean {
  const filterIndex = filterNames.indexOf(name);
  return filterIndex >= 0 && (filterMask & (1 << filterIndex)) === 0;
}

function inflateChunk(storage: ChunkStorage, chunk: Chunk, storedBytes: Uint8Array): Uint8Array {
  const expectedLength = 2 * storage.chunkWidth * storage.chunkHeight;
  // With a `chunkSize` above the output length, zlib allocates a single buffer.
  const bytes = hasFilter(storage, chunk, 'deflate') ? inflateSync(storedBytes, {chunkSize: expectedLength + 64, maxOutputLength: expectedLength}) : storedBytes;
  if (bytes.length !== expectedLength) throw new Error(`expected ${expectedLength} bytes, got ${bytes.length}`);
  return bytes;
}

/** Interleaves `lowBytes` and `highBytes` into `scratchWords` from index `targetStart`, four counts at a time. */
const interleaveBytes = preventInlining((wordCount: number, targetStart: number): void => {
  for (let index = 0, target = targetStart; index < wordCount; index++, target += 2) {
    const evenCounts = (lowWords[index] & 0xff00ff) | ((highWords[index] & 0xff00ff) << 8);
    const oddCounts = ((lowWords[index] >> 8) & 0xff00ff) | (highWords[index] & ~0xff00ff);
    scratchWords[target] = (evenCounts & 0xffff) | (oddCounts << 16);
    scratchWords[target + 1] = (evenCounts >>> 16) | (oddCounts & ~0xffff);
  }
});

/** Decodes the `storedBytes` of `chunk` into `counts`, which must come from `allocateCounts`. */
export function decodeChunk(storage: ChunkStorage, chunk: Chunk, storedBytes: Uint8Array, counts: Uint16Array): void {
  const bytes = inflateChunk(storage, chunk, storedBytes);
  if (!hasFilter(storage, chunk, 'shuffle')) return new Uint8Array(counts.buffer, counts.byteOffset).set(bytes);
  // The shuffle filter stores all low bytes first, then all high bytes.
  lowBytes.set(bytes.subarray(0, counts.length));
  highBytes.set(bytes.subarray(counts.length));
  interleaveBytes((counts.length + 3) >> 2, counts.byteOffset >> 2);
}
