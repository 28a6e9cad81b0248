/** The arena for all rasters of one task. Untouched pages use no memory, and reuse avoids growth between garbage collections. */
export const SCRATCH = new Float32Array(2 ** 27);

let allocatedBytes = 0;

/** Returns uninitialized arena memory that is valid until the task ends. */
export function allocateFloats(length: number): Float32Array {
  const floats = new Float32Array(SCRATCH.buffer, allocatedBytes, length);
  allocatedBytes += floats.byteLength;
  return floats;
}

export function releaseFloats(): void {
  allocatedBytes = 0;
}
