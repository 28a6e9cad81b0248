/** The arena for all pixel data of one task. Untouched pages use no memory, and reuse avoids growth between garbage collections. */
export const SCRATCH = new Float32Array(2 ** 27);

const scratchCounts = new Uint16Array(SCRATCH.buffer);

let allocatedBytes = 0;

/** Returns uninitialized arena memory that is valid until the task ends. */
export function allocateFloats(length: number): Float32Array {
  const floats = new Float32Array(SCRATCH.buffer, allocatedBytes, length);
  allocatedBytes += floats.byteLength;
  return floats;
}

/** Like `allocateFloats`, for 16-bit counts. The memory is padded to a multiple of four counts. */
export function allocateCounts(length: number): Uint16Array {
  return new Uint16Array(SCRATCH.buffer, allocateFloats(2 * Math.ceil(length / 4)).byteOffset, length);
}

/** Copies `length` counts between two results of `allocateCounts`, without the subarray that `set` would need. */
export function copyCounts(source: Uint16Array, sourceIndex: number, target: Uint16Array, targetIndex: number, length: number): void {
  const start = (source.byteOffset >> 1) + sourceIndex;
  scratchCounts.copyWithin((target.byteOffset >> 1) + targetIndex, start, start + length);
}

export function releaseScratch(): void {
  allocatedBytes = 0;
}
